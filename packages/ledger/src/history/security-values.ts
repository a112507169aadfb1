import { ALL_ACCOUNTS } from '../accounts/accounts';
import { isInFilter } from '../holdings/holdings';
import { receivingAccountOf } from '../holdings/position';
import type { Movement, Security } from '../holdings/types';
import { LONGEST_GAP_DAYS, type DailySeries } from '../market/series';
import { prorate } from '../numbers/decimal';

/** A day beyond every other. Unlike Infinity, it keeps every day a small integer. */
const NEVER = 100_000_000;

export interface PricedSecurity {
  security: Security;
  closes: DailySeries;
  /** Units in the share that the closes price. */
  share: bigint;
  /** Units in the chosen accounts after each movement. */
  held: readonly bigint[];
}

/** 1 when the movement brings shares into the chosen accounts, -1 when it takes them out. */
export function directionOf(movement: Movement, filter: string): -1 | 0 | 1 {
  const { kind } = movement;
  const isOwn = filter === ALL_ACCOUNTS || movement.parsed.accountId === filter;
  if (kind !== 'transfer') return !isOwn || kind === 'dividend' ? 0 : kind === 'sell' ? -1 : 1;
  if (isOwn === isInFilter(receivingAccountOf(movement), filter)) return 0;
  return isOwn ? -1 : 1;
}

export function heldAfterEach(security: Security, filter: string): readonly bigint[] {
  if (filter === ALL_ACCOUNTS) return security.heldAfter;
  let held = 0n;
  return security.movements.map(
    (movement) => (held += BigInt(directionOf(movement, filter)) * movement.units),
  );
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
  const { security, held } = priced;
  const { movementDays } = security;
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
        const movement = security.movements[nextMovement] as Movement;
        if (directionOf(movement, filter) !== 0) price = priceAfter(movement, price, priced);
      }
      nextMovement += 1;
      nextMovementDay = movementDays[nextMovement] ?? NEVER;
    }
    if (day - closeDay > LONGEST_GAP_DAYS && units > 0n) isEstimated = true;
    totals[at] = (totals[at] as bigint) + units * price;
  }
  return { isEstimated };
}
