import { ALL_ACCOUNTS } from '../accounts/accounts';
import { toShares } from '../entries/share-scale';
import type { AppliedSplit } from '../entries/splits';
import { type Decimal, prorate, ratio, sum, ZERO } from '../numbers/decimal';
import { addKnown, toWon, worseDoubt } from './position';
import type { Ledger, Oversale, PaidDoubt, Position, Security } from './types';

/** Money that has already come in or gone out, in dollars but for `realizedKrw`. */
export interface Settled {
  /** Proceeds − average cost, before fees. */
  realized: Decimal;
  /** The same with the currency's move: won received − won paid. */
  realizedKrw: Decimal | null;
  fees: Decimal;
  /** Before tax. */
  dividends: Decimal;
  withheld: Decimal;
}

/** One security over the chosen accounts. A closed position has a quantity of zero. */
export interface Holding extends Settled {
  symbol: string;
  quantity: Decimal;
  cost: Decimal;
  averageCost: Decimal | null;
  /** Unknown when a purchase has no rate. */
  paidKrw: Decimal | null;
  /** Won paid for a dollar, on average. */
  averageRate: Decimal | null;
  rateDoubt: PaidDoubt | null;
  /** The accounts that hold some. */
  accounts: { accountId: string; quantity: Decimal; cost: Decimal }[];
  splits: readonly AppliedSplit[];
  oversales: Oversale[];
  accountFilter: string;
  security: Security;
}

export interface Holdings extends Settled {
  /** By symbol. */
  open: Holding[];
  closed: Holding[];
}

export function isInFilter(accountId: string, filter: string): boolean {
  return filter === ALL_ACCOUNTS || accountId === filter;
}

function settledOf({ realized, realizedWon, fees, dividends, withheld }: Position): Settled {
  return { realized, realizedKrw: toWon(realizedWon), fees, dividends, withheld };
}

function totalOf(parts: readonly Settled[]): Settled {
  return {
    realized: sum(parts.map((part) => part.realized)),
    realizedKrw: parts.map((part) => part.realizedKrw).reduce(addKnown, ZERO),
    fees: sum(parts.map((part) => part.fees)),
    dividends: sum(parts.map((part) => part.dividends)),
    withheld: sum(parts.map((part) => part.withheld)),
  };
}

/** Null when the chosen accounts have no entry about the security. */
export function holdingOf(security: Security, filter: string = ALL_ACCOUNTS): Holding | null {
  const positions = [...security.positions].filter(([accountId]) => isInFilter(accountId, filter));
  if (positions.length === 0) return null;
  const parts = positions.map(([, held]) => held);
  const units = parts.reduce((total, part) => total + part.units, 0n);
  const cost = sum(parts.map((part) => part.cost));
  const paidKrw = parts.map((part) => toWon(part.paid)).reduce(addKnown);
  const share = security.scale.current;
  const { realized, realizedKrw, fees, dividends, withheld } = totalOf(parts.map(settledOf));
  return {
    realized,
    realizedKrw,
    fees,
    dividends,
    withheld,
    symbol: security.symbol,
    quantity: toShares(units, share),
    cost,
    averageCost: units === 0n ? null : prorate(cost, share, units),
    paidKrw,
    averageRate: ratio(paidKrw, cost),
    rateDoubt: parts.map((part) => part.rateDoubt).reduce(worseDoubt),
    accounts: positions
      .filter(([, held]) => held.units > 0n)
      .map(([accountId, held]) => ({
        accountId,
        quantity: toShares(held.units, share),
        cost: held.cost,
      })),
    splits: security.splits,
    oversales: security.oversales.filter(({ accountId }) => isInFilter(accountId, filter)),
    accountFilter: filter,
    security,
  };
}

export function holdingsOf(ledger: Ledger, filter: string = ALL_ACCOUNTS): Holdings {
  const all = [...ledger.securities.values()]
    .flatMap((security) => holdingOf(security, filter) ?? [])
    .sort((a, b) => (a.symbol < b.symbol ? -1 : 1));
  return {
    open: all.filter((holding) => holding.quantity > ZERO),
    closed: all.filter((holding) => holding.quantity === ZERO),
    ...totalOf(all),
  };
}
