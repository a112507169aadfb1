import { dateOf, DAY_MS, startOf } from '@seohak/contract';
import { memoize } from '../memoize';

/** Days since 1970-01-01 of a `YYYY-MM-DD` date. */
export const dayOf = memoize((date: string): number => Math.round(startOf(date) / DAY_MS));

export const dateOfDay = memoize((day: number): string => dateOf(day * DAY_MS));

export function yearOf(date: string): number {
  return Number(date.slice(0, 4));
}

/** How many of the ascending `days` are on or before `day`. */
export function countThrough(days: readonly number[], day: number): number {
  let low = 0;
  let high = days.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((days[middle] ?? Infinity) <= day) low = middle + 1;
    else high = middle;
  }
  return low;
}
