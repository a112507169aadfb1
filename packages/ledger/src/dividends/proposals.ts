import { toShares } from '../entries/share-scale';
import { receivingAccountOf } from '../holdings/position';
import type { Ledger, Movement, Security } from '../holdings/types';
import { dayOf } from '../market/days';
import { decimal, multiply, round, subtract, ZERO, type Decimal } from '../numbers/decimal';

export interface KnownDividend {
  /** The ex-date. */
  date: string;
  /** Dollars a share, as shares stood on that date. */
  amount: string;
}

/** A dividend that an account was due and has not recorded. Dollars, rounded to cents. */
export interface DividendProposal {
  /** The key of the document that dismisses it. */
  key: string;
  symbol: string;
  accountId: string;
  exDate: string;
  quantity: Decimal;
  perShare: Decimal;
  gross: Decimal;
  withheld: Decimal;
  net: Decimal;
}

/** The rate in Article 12 of the Korea–US tax treaty. */
const US_WITHHOLDING = decimal('0.15');
/** A dividend is paid within this long of its ex-date. */
const PAYMENT_DELAY_DAYS = 60;

export function usWithholding(gross: Decimal): Decimal {
  return round(multiply(gross, US_WITHHOLDING), 2);
}

function addUnits(held: Map<string, bigint>, accountId: string, units: bigint): void {
  held.set(accountId, (held.get(accountId) ?? 0n) + units);
}

function propose(
  { symbol }: Security,
  accountId: string,
  dividend: KnownDividend,
  quantity: Decimal,
): DividendProposal {
  const perShare = decimal(dividend.amount);
  const gross = round(multiply(quantity, perShare), 2);
  const withheld = usWithholding(gross);
  const key = `dividend/${symbol}/${dividend.date}/${accountId}`;
  const net = subtract(gross, withheld);
  return {
    key,
    symbol,
    accountId,
    exDate: dividend.date,
    quantity,
    perShare,
    gross,
    withheld,
    net,
  };
}

/** Each recorded dividend answers for the latest open one that it could be the payment of. */
function unrecorded(security: Security, known: readonly KnownDividend[]): DividendProposal[] {
  const held = new Map<string, bigint>();
  const open = new Map<string, DividendProposal[]>();
  let next = 0;

  const proposeThrough = (day: number): void => {
    for (; next < known.length; next += 1) {
      const dividend = known[next] as KnownDividend;
      const exDay = dayOf(dividend.date);
      if (exDay > day) return;
      for (const [accountId, units] of held) {
        if (units === 0n) continue;
        const quantity = toShares(units, security.scale.on(exDay));
        const proposals = open.get(accountId) ?? [];
        proposals.push(propose(security, accountId, dividend, quantity));
        open.set(accountId, proposals);
      }
    }
  };

  const apply = (movement: Movement): void => {
    const { kind, accountId, day } = movement.parsed;
    if (kind === 'dividend') {
      const proposals = open.get(accountId) ?? [];
      const latest = proposals[proposals.length - 1];
      if (latest && day - dayOf(latest.exDate) <= PAYMENT_DELAY_DAYS) proposals.pop();
      return;
    }
    const leaves = kind === 'sell' || kind === 'transfer';
    addUnits(held, accountId, leaves ? -movement.units : movement.units);
    if (kind === 'transfer') addUnits(held, receivingAccountOf(movement), movement.units);
  };

  for (const movement of security.movements) {
    // A trade on the ex-date comes too late to change who is paid.
    proposeThrough(movement.parsed.day);
    apply(movement);
  }
  proposeThrough(Infinity);
  return [...open.values()].flat();
}

/** Newest first. Each symbol's known dividends are in date order. */
export function dividendProposals(
  ledger: Ledger,
  known: ReadonlyMap<string, readonly KnownDividend[]>,
  today: string,
): DividendProposal[] {
  return [...ledger.securities.values()]
    .flatMap((security) => unrecorded(security, known.get(security.symbol) ?? []))
    .filter(({ exDate, gross }) => exDate <= today && gross > ZERO)
    .sort((a, b) => dayOf(b.exDate) - dayOf(a.exDate));
}
