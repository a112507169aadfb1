import { DEFAULT_ACCOUNT_ID } from '../accounts/accounts';
import type { Rate } from '../market/base-rates';
import {
  add,
  type Decimal,
  fromProduct,
  multiply,
  prorate,
  subtract,
  ZERO,
} from '../numbers/decimal';
import type { Basis, Movement, PaidDoubt, Position, RateDoubt, WonProduct } from './types';

const DOUBTS: readonly (PaidDoubt | null)[] = [
  null,
  'provisional',
  'estimated',
  'sample',
  'opening',
];

export function worseDoubt<Doubt extends PaidDoubt | null>(a: Doubt, b: Doubt): Doubt {
  return a === b || DOUBTS.indexOf(a) > DOUBTS.indexOf(b) ? a : b;
}

export function doubtOf(rate: Rate | null): RateDoubt | null {
  if (rate?.source === 'estimated' || rate?.source === 'sample') return rate.source;
  return rate?.isProvisional ? 'provisional' : null;
}

/** A sum with an unknown part is unknown. */
export function addKnown(a: Decimal | null, b: Decimal | null): Decimal | null {
  return a === null || b === null ? null : add(a, b);
}

export function subtractKnown(a: Decimal | null, b: Decimal | null): Decimal | null {
  return a === null || b === null ? null : subtract(a, b);
}

/** Dollars in won; unknown when either the amount or the rate is. */
export function inWon(usd: Decimal | null, rate: Decimal | null | undefined): Decimal | null {
  return usd === null || rate === null || rate === undefined ? null : multiply(usd, rate);
}

export function toWon(product: WonProduct | null): Decimal | null {
  return product === null ? null : fromProduct(product);
}

/** The rate at which the user's own money moved. */
export function cashRate({ parsed, baseRate }: Pick<Movement, 'parsed' | 'baseRate'>): Rate | null {
  return parsed.paidRate ?? baseRate;
}

export function receivingAccountOf({ parsed }: Movement): string {
  return parsed.entry.to_account_id ?? DEFAULT_ACCOUNT_ID;
}

export function emptyPosition(): Position {
  return {
    units: 0n,
    cost: ZERO,
    paid: 0n,
    rateDoubt: null,
    realized: ZERO,
    realizedWon: 0n,
    fees: ZERO,
    dividends: ZERO,
    withheld: ZERO,
  };
}

export function putIn(
  position: Position,
  units: bigint,
  basis: Basis,
  doubt: PaidDoubt | null,
): void {
  const { paid } = position;
  position.units += units;
  position.cost = add(position.cost, basis.cost);
  position.paid = paid === null || basis.paid === null ? null : paid + basis.paid;
  if (doubt !== null) position.rateDoubt = worseDoubt(position.rateDoubt, doubt);
}

/**
 * Removes units, and gives the cost that leaves with them pro rata.
 * What the division drops stays with the shares that are left, so no cost is lost.
 */
export function takeOut(position: Position, units: bigint): Basis {
  const { units: held, cost, paid } = position;
  const costTaken = ((cost * units) / held) as Decimal;
  const paidTaken = paid === null ? null : (paid * units) / held;
  position.units = held - units;
  position.cost = subtract(cost, costTaken);
  position.paid = paid === null || paidTaken === null ? null : paid - paidTaken;
  if (units === held) {
    position.paid = 0n;
    position.rateDoubt = null;
  }
  return { cost: costTaken, paid: paidTaken };
}

export function realize(position: Position, sale: Movement, { cost, paid }: Basis): void {
  const proceeds = covered(sale.parsed.amount, sale);
  const rate = cashRate(sale);
  const before = position.realizedWon;
  position.realized = add(position.realized, subtract(proceeds, cost));
  position.realizedWon =
    before === null || rate === null || paid === null
      ? null
      : before + proceeds * rate.value - paid;
}

/** A sale's share of `amount` for the shares that were really held. */
export function covered(amount: Decimal, { units, missingUnits }: Movement): Decimal {
  return missingUnits === 0n ? amount : prorate(amount, units, units + missingUnits);
}

export function moveAll(from: Position, into: Position): void {
  const { units, rateDoubt } = from;
  if (units > 0n) putIn(into, units, takeOut(from, units), rateDoubt);
}
