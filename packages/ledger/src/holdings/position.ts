import type { Rate } from '../market/base-rates';
import { add, multiply, prorate, subtract, ZERO, type Decimal } from '../numbers/decimal';
import type { Movement, Position, RateDoubt } from './types';

const DOUBTS: readonly (RateDoubt | null)[] = [null, 'provisional', 'estimated', 'sample'];

export function worseDoubt(a: RateDoubt | null, b: RateDoubt | null): RateDoubt | null {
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

/** The rate at which the user's own money moved. */
export function cashRate({ parsed, baseRate }: Movement): Rate | null {
  return parsed.paidRate ?? baseRate;
}

export function emptyPosition(): Position {
  return {
    units: 0n,
    cost: ZERO,
    paidKrw: ZERO,
    rateDoubt: null,
    realized: ZERO,
    realizedKrw: ZERO,
    fees: ZERO,
    dividends: ZERO,
    withheld: ZERO,
  };
}

export function putIn(position: Position, movement: Movement, doubt: RateDoubt | null): void {
  position.units += movement.units;
  position.cost = add(position.cost, movement.cost);
  position.paidKrw = addKnown(position.paidKrw, movement.paidKrw);
  position.rateDoubt = worseDoubt(position.rateDoubt, doubt);
}

/** Removes the movement's units, and notes on it the cost that leaves with them pro rata. */
export function takeOut(position: Position, movement: Movement): void {
  const { units, paidKrw } = position;
  movement.cost = prorate(position.cost, movement.units, units);
  movement.paidKrw = paidKrw === null ? null : prorate(paidKrw, movement.units, units);
  position.units -= movement.units;
  position.cost = subtract(position.cost, movement.cost);
  position.paidKrw = subtractKnown(paidKrw, movement.paidKrw);
  if (position.units > 0n) return;
  position.paidKrw = ZERO;
  position.rateDoubt = null;
}

/** A sale's share of `amount` for the shares that were really held. */
export function covered(amount: Decimal, { units, missingUnits }: Movement): Decimal {
  return missingUnits === 0n ? amount : prorate(amount, units, units + missingUnits);
}
