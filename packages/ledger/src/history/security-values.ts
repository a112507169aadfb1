import type { Movement } from '../holdings/types';
import { type DailySeries, LONGEST_GAP_DAYS } from '../market/series';
import { prorate } from '../numbers/decimal';
import { directionOf, type Timeline } from './timelines';

/** A day beyond every other. Unlike Infinity, it keeps every day a small integer. */
const NEVER = 100_000_000;

export interface PricedSecurity {
  timeline: Timeline;
  closes: DailySeries;
  /** Units in the share that the closes price. */
  share: bigint;
}

/** Until the day has a close, a trade's own price is the latest known. In steps of the closes. */
function priceAfter(movement: Movement, before: bigint, { closes, share }: PricedSecurity): bigint {
  const { kind, units, missingUnits, carried } = movement;
  if (units === 0n) return before;
  if (kind === 'buy' || kind === 'sell') {
    return prorate(movement.parsed.amount, share, (units + missingUnits) * closes.step);
  }
  return before === 0n && carried ? prorate(carried.cost, share, units * closes.step) : before;
}

/**
 * The hot loop: adds each day's units held × latest price to that day's total, with no division.
 * Tells whether the security was held on a day with no close in the ten before.
 */
export function addValues(
  totals: bigint[],
  days: readonly number[],
  priced: PricedSecurity,
  filter: string,
): { isEstimated: boolean } {
  const { days: movementDays, held, movementAt } = priced.timeline;
  const { days: closeDays, counts } = priced.closes;
  const closeCount = closeDays.length;
  let units = 0n;
  let price = 0n;
  let isEstimated = false;
  let closeDay = -NEVER;
  let nextClose = 0;
  let nextMovement = 0;
  let nextMovementDay = movementDays[0] ?? NEVER;

  for (let at = 0, dayCount = days.length; at < dayCount; at += 1) {
    const day = days[at] as number;
    while (closeDay < day && nextClose < closeCount && (closeDays[nextClose] as number) <= day) {
      closeDay = closeDays[nextClose] as number;
      price = counts[nextClose] as bigint;
      nextClose += 1;
    }
    while (nextMovementDay <= day) {
      units = held[nextMovement] as bigint;
      if (closeDay !== day) {
        const movement = movementAt(nextMovement) as Movement;
        // Shares that a merger brings in were traded earlier, at another security's price.
        const isTelling = movement.day === nextMovementDay || price === 0n;
        if (isTelling && directionOf(movement, filter) !== 0)
          price = priceAfter(movement, price, priced);
      }
      nextMovement += 1;
      nextMovementDay = movementDays[nextMovement] ?? NEVER;
    }
    if (day - closeDay > LONGEST_GAP_DAYS && units > 0n) isEstimated = true;
    totals[at] = (totals[at] as bigint) + units * price;
  }
  return { isEstimated };
}
