import { parseDecimal, ZERO, type Decimal } from '../numbers/decimal';
import { countThrough, dayOf } from './days';

/** A value a day, in date order. */
export interface DailySeries {
  days: readonly number[];
  values: readonly Decimal[];
}

export type DatedValue = readonly [date: string, value: string];

/** `values[i]` belongs to the calendar day `start` + i, and is null on a day without one. */
export interface CalendarValues {
  start: string | null;
  values: readonly (string | null)[];
}

/** A value this old still stands in for a day without one; Chuseok can close the banks for 10. */
export const LONGEST_GAP_DAYS = 10;

export function parsePositive(text: string | null | undefined): Decimal | null {
  const value = text ? parseDecimal(text) : null;
  return value !== null && value > ZERO ? value : null;
}

export function calendarSeries(calendar: CalendarValues): DailySeries {
  const firstDay = calendar.start === null ? 0 : dayOf(calendar.start);
  const days: number[] = [];
  const values: Decimal[] = [];
  calendar.values.forEach((text, offset) => {
    const value = parsePositive(text);
    if (value === null) return;
    days.push(firstDay + offset);
    values.push(value);
  });
  return { days, values };
}

/** `saved` up to where `fresh` starts, then `fresh`. */
export function extendCalendar(saved: CalendarValues, fresh: CalendarValues): CalendarValues {
  if (fresh.start === null) return saved;
  const length = saved.start === null ? 0 : dayOf(fresh.start) - dayOf(saved.start);
  if (length <= 0) return fresh;
  const kept = Array.from({ length }, (_, offset) => saved.values[offset] ?? null);
  return { start: saved.start, values: [...kept, ...fresh.values] };
}

/** Rows come in any order. The last row of a date wins, and only positive values count. */
export function dailySeries(rows: readonly DatedValue[]): DailySeries {
  const byDay = new Map<number, Decimal>();
  for (const [date, text] of rows) {
    const value = parsePositive(text);
    const day = dayOf(date);
    if (value !== null && !Number.isNaN(day)) byDay.set(day, value);
  }
  const sorted = [...byDay].sort(([a], [b]) => a - b);
  return { days: sorted.map(([day]) => day), values: sorted.map(([, value]) => value) };
}

/** That day's value, or the latest earlier one within ten days. Never a later one. */
export function valueOn(series: DailySeries, day: number): { day: number; value: Decimal } | null {
  const index = countThrough(series.days, day) - 1;
  const found = series.days[index];
  const value = series.values[index];
  if (found === undefined || value === undefined || day - found > LONGEST_GAP_DAYS) return null;
  return { day: found, value };
}
