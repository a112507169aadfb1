import { toShares } from '../entries/splits';
import { isInFilter } from '../holdings/holdings';
import { receivingAccountOf } from '../holdings/replay';
import { factorOfCloses } from '../holdings/restatement';
import type { Ledger, Movement, Security } from '../holdings/types';
import { LONGEST_GAP_DAYS, type DailySeries } from '../market/series';
import { ONE, prorate, ZERO, type Decimal } from '../numbers/decimal';

/** Split-adjusted daily closes, by current symbol. */
export type Closes = ReadonlyMap<string, DailySeries>;

export interface DailyValues extends DailySeries {
  /** Symbols that had no close for a while, and were valued at their latest known price. */
  estimated: string[];
}

const NO_CLOSES: DailySeries = { days: [], values: [] };

/** 1 when the movement brings shares into the chosen accounts, -1 when it takes them out. */
export function directionOf(movement: Movement, filter: string): -1 | 0 | 1 {
  const { kind, accountId } = movement.parsed;
  const isOwn = isInFilter(accountId, filter);
  if (kind !== 'transfer') return !isOwn || kind === 'dividend' ? 0 : kind === 'sell' ? -1 : 1;
  if (isOwn === isInFilter(receivingAccountOf(movement), filter)) return 0;
  return isOwn ? -1 : 1;
}

/** The days with a close or an entry, from the first entry through `lastDay`. */
function valuationDays(ledger: Ledger, filter: string, closes: Closes, lastDay: number): number[] {
  const firstDays = [...ledger.securities.values()].map(
    ({ movements }) =>
      movements.find((one) => directionOf(one, filter) > 0)?.parsed.day ?? Infinity,
  );
  const firstDay = firstDays.reduce((a, b) => Math.min(a, b), Infinity);
  if (firstDay > lastDay) return [];
  const isUsed = new Uint8Array(lastDay - firstDay + 1);
  for (const { symbol, movements } of ledger.securities.values()) {
    const { days } = closes.get(symbol) ?? NO_CLOSES;
    for (let at = 0; at < days.length; at += 1) isUsed[(days[at] as number) - firstDay] = 1;
    for (const { parsed } of movements) isUsed[parsed.day - firstDay] = 1;
  }
  const days: number[] = [];
  isUsed.forEach((used, offset) => used && days.push(firstDay + offset));
  return days;
}

/**
 * Adds quantity × price to each day's total, unrounded, in units of 10^-36.
 * Returns whether a price had to stand in for a missing close.
 */
function addSecurity(
  totals: bigint[],
  days: readonly number[],
  security: Security,
  closes: DailySeries,
  filter: string,
): boolean {
  const { movements } = security;
  const { days: closeDays, values: closeValues } = closes;
  const factor = factorOfCloses(security, closes);
  let units = 0n;
  let shares = ZERO;
  let isHeld = false;
  let price = ZERO;
  let closeDay = -Infinity;
  let isEstimated = false;
  let nextClose = 0;
  let nextMovement = 0;
  let nextMovementDay = movements[0]?.parsed.day ?? Infinity;

  for (let at = 0; at < days.length; at += 1) {
    const day = days[at] as number;
    while ((closeDays[nextClose] ?? Infinity) <= day) {
      closeDay = closeDays[nextClose] as number;
      price = closeValues[nextClose] as Decimal;
      nextClose += 1;
    }
    const lacksClose = day - closeDay > LONGEST_GAP_DAYS;
    while (nextMovementDay <= day) {
      const movement = movements[nextMovement] as Movement;
      nextMovement += 1;
      nextMovementDay = movements[nextMovement]?.parsed.day ?? Infinity;
      const direction = directionOf(movement, filter);
      if (direction === 0 || movement.units === 0n) continue;
      units = direction > 0 ? units + movement.units : units - movement.units;
      shares = toShares(units, factor);
      isHeld = units > 0n;
      // Until the day has a close, a trade's own price is the latest known.
      const { kind, amount } = movement.parsed;
      if (closeDay < day && (kind === 'buy' || kind === 'sell')) {
        price = prorate(amount, ONE * factor, movement.units + movement.missingUnits);
      } else if (price === ZERO) price = prorate(movement.cost, ONE * factor, movement.units);
    }
    if (!isHeld) continue;
    totals[at] = (totals[at] as bigint) + shares * price;
    if (lacksClose) isEstimated = true;
  }
  return isEstimated;
}

/** The chosen accounts' value in dollars at each day's close. */
export function dailyValues(
  ledger: Ledger,
  filter: string,
  closes: Closes,
  lastDay: number,
): DailyValues {
  const days = valuationDays(ledger, filter, closes, lastDay);
  const totals = days.map(() => 0n);
  const estimated = [...ledger.securities.values()]
    .filter((one) => addSecurity(totals, days, one, closes.get(one.symbol) ?? NO_CLOSES, filter))
    .map(({ symbol }) => symbol);
  return { days, values: totals.map((total) => prorate(total as Decimal, 1n, ONE)), estimated };
}
