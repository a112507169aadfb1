import { groupBy } from '../group-by';
import type { Ledger } from '../holdings/types';
import { calendarSeries, type DailySeries } from '../market/series';
import { add, prorate, ZERO, type Decimal } from '../numbers/decimal';
import { directionOf, SecurityCursor } from './cursor';

/** Split-adjusted daily closes, by current symbol. */
export type Closes = ReadonlyMap<string, DailySeries>;

export interface DailyValues {
  days: number[];
  values: Decimal[];
  /** Symbols that had no close for a while, and were valued at their latest known price. */
  estimated: string[];
}

const NO_CLOSES = calendarSeries({ start: null, values: [] });

/** The days with a close or an entry, from the first entry through `lastDay`. */
function valuationDays(cursors: SecurityCursor[], filter: string, lastDay: number): number[] {
  const firstDay = cursors.reduce((first, { security }) => {
    const arrival = security.movements.find((movement) => directionOf(movement, filter) > 0);
    return Math.min(first, arrival?.day ?? Infinity);
  }, Infinity);
  if (firstDay > lastDay) return [];
  // A typed array ignores the writes that fall outside it.
  const isUsed = new Uint8Array(lastDay - firstDay + 1);
  for (const { security, closes } of cursors) {
    for (const day of closes.days) isUsed[day - firstDay] = 1;
    for (const { day } of security.movements) isUsed[day - firstDay] = 1;
  }
  const days: number[] = [];
  isUsed.forEach((used, offset) => used && days.push(firstDay + offset));
  return days;
}

/** The hot loop. The cursors count in the same units and steps, so it needs no division. */
function totalOn(day: number, cursors: SecurityCursor[]): bigint {
  let total = 0n;
  for (let at = 0, count = cursors.length; at < count; at += 1) {
    const cursor = cursors[at] as SecurityCursor;
    cursor.advanceTo(day);
    total += cursor.units * cursor.price;
  }
  return total;
}

/** The chosen accounts' value in dollars at each day's close. */
export function dailyValues(
  ledger: Ledger,
  filter: string,
  closes: Closes,
  lastDay: number,
): DailyValues {
  const cursors = [...ledger.securities.values()].map(
    (security) => new SecurityCursor(security, closes.get(security.symbol) ?? NO_CLOSES, filter),
  );
  const days = valuationDays(cursors, filter, lastDay);
  let values = days.map(() => ZERO);
  for (const alike of groupBy(cursors, (one) => `${one.closes.step}/${one.share}`).values()) {
    const { closes: series, share } = alike[0] as SecurityCursor;
    values = values.map((value, at) =>
      add(value, prorate(series.step, totalOn(days[at] as number, alike), share)),
    );
  }
  const estimated = cursors.filter((one) => one.isEstimated).map((one) => one.security.symbol);
  return { days, values, estimated };
}
