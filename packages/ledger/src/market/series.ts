import { parseDecimal, ZERO, type Decimal } from '../numbers/decimal';
import { countThrough, dayOf } from './days';

/** A value a day, in date order. */
export interface DailySeries {
  days: readonly number[];
  values: readonly Decimal[];
}

export type DatedValue = readonly [date: string, value: string];

/** A value this old still stands in for a day without one; Chuseok can close the banks for 10. */
export const LONGEST_GAP_DAYS = 10;

/** Rows come in any order. The last row of a date wins, and only positive values count. */
export function dailySeries(rows: readonly DatedValue[]): DailySeries {
  const byDay = new Map<number, Decimal>();
  for (const [date, text] of rows) {
    const value = parseDecimal(text);
    const day = dayOf(date);
    if (value !== null && value > ZERO && !Number.isNaN(day)) byDay.set(day, value);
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
