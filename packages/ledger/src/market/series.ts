import { type Decimal, parseDecimal, stepOf, ZERO } from '../numbers/decimal';
import { countThrough, dayOf } from './days';

/**
 * A value a day, in date order, each a count of `step`. Counts are small enough for an engine to
 * multiply them as machine integers.
 */
export interface DailySeries {
  days: readonly number[];
  counts: readonly bigint[];
  step: Decimal;
}

export type DatedValue = readonly [date: string, value: string];

/** `values[i]` belongs to the calendar day `start` + i, and is null on a day without one. */
export interface CalendarValues {
  start: string | null;
  values: readonly (string | null)[];
}

/** A value this old still stands in for a day without one; Chuseok can close the banks for 10. */
export const LONGEST_GAP_DAYS = 10;

/** Decimals of a quoted or typed price. */
const PRICE_PLACES = 4;
const UNSIGNED = /^(\d{1,30})(?:\.(\d{1,18})\d*)?$/;

export function parsePositive(text: string | null | undefined): Decimal | null {
  const value = text ? parseDecimal(text) : null;
  return value !== null && value > ZERO ? value : null;
}

/** Only positive values count. */
export function calendarSeries({ start, values }: CalendarValues): DailySeries {
  const firstDay = start === null ? 0 : dayOf(start);
  const numbers = values.map((text) => (text === null ? null : UNSIGNED.exec(text)));
  const places = numbers.reduce(
    (most, parts) => Math.max(most, parts?.[2]?.length ?? 0),
    PRICE_PLACES,
  );
  const days: number[] = [];
  const counts: bigint[] = [];
  numbers.forEach((parts, offset) => {
    const count = parts ? BigInt((parts[1] ?? '') + (parts[2] ?? '').padEnd(places, '0')) : 0n;
    if (count === 0n) return;
    days.push(firstDay + offset);
    counts.push(count);
  });
  return { days, counts, step: stepOf(places) };
}

/** Rows come in any order, and the last row of a date wins. */
export function dailySeries(rows: readonly DatedValue[]): DailySeries {
  const dates = rows.map(([date]) => date).sort();
  const [start = null, end = start] = [dates[0], dates[dates.length - 1]];
  if (start === null || end === null) return calendarSeries({ start, values: [] });
  const values = new Array<string | null>(dayOf(end) - dayOf(start) + 1).fill(null);
  for (const [date, text] of rows) values[dayOf(date) - dayOf(start)] = text;
  return calendarSeries({ start, values });
}

/** `saved` up to where `fresh` starts, then `fresh`. */
export function extendCalendar(saved: CalendarValues, fresh: CalendarValues): CalendarValues {
  if (fresh.start === null) return saved;
  const length = saved.start === null ? 0 : dayOf(fresh.start) - dayOf(saved.start);
  if (length <= 0) return fresh;
  const kept = Array.from({ length }, (_, offset) => saved.values[offset] ?? null);
  return { start: saved.start, values: [...kept, ...fresh.values] };
}

/** That day's value, or the latest earlier one within ten days. Never a later one. */
export function valueOn({ days, counts, step }: DailySeries, day: number): Decimal | null {
  const index = countThrough(days, day) - 1;
  const count = counts[index];
  if (count === undefined || day - (days[index] ?? day) > LONGEST_GAP_DAYS) return null;
  return (count * step) as Decimal;
}
