import { ALL_ACCOUNTS } from '../accounts/accounts';
import { toShares, type AppliedSplit } from '../entries/splits';
import { add, ONE, prorate, ratio, sum, ZERO, type Decimal } from '../numbers/decimal';
import { addKnown, emptyPosition, worseDoubt } from './position';
import type { Ledger, Oversale, Position, RateDoubt, Security } from './types';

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
  rateDoubt: RateDoubt | null;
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

function combine(a: Position, b: Position): Position {
  return {
    units: a.units + b.units,
    cost: add(a.cost, b.cost),
    paidKrw: addKnown(a.paidKrw, b.paidKrw),
    rateDoubt: worseDoubt(a.rateDoubt, b.rateDoubt),
    realized: add(a.realized, b.realized),
    realizedKrw: addKnown(a.realizedKrw, b.realizedKrw),
    fees: add(a.fees, b.fees),
    dividends: add(a.dividends, b.dividends),
    withheld: add(a.withheld, b.withheld),
  };
}

/** Null when the chosen accounts have no entry about the security. */
export function holdingOf(security: Security, filter: string = ALL_ACCOUNTS): Holding | null {
  const positions = [...security.positions].filter(([accountId]) => isInFilter(accountId, filter));
  if (positions.length === 0) return null;
  const { units, ...totals } = positions.map(([, held]) => held).reduce(combine, emptyPosition());
  const factor = security.scale.current;
  return {
    ...totals,
    symbol: security.symbol,
    quantity: toShares(units, factor),
    averageCost: units === 0n ? null : prorate(totals.cost, ONE * factor, units),
    averageRate: ratio(totals.paidKrw, totals.cost),
    accounts: positions
      .filter(([, held]) => held.units > 0n)
      .map(([accountId, held]) => ({
        accountId,
        quantity: toShares(held.units, factor),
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
    realized: sum(all.map((holding) => holding.realized)),
    realizedKrw: all.map((holding) => holding.realizedKrw).reduce(addKnown, ZERO),
    fees: sum(all.map((holding) => holding.fees)),
    dividends: sum(all.map((holding) => holding.dividends)),
    withheld: sum(all.map((holding) => holding.withheld)),
  };
}
