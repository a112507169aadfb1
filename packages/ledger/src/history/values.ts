import { groupBy } from '../group-by';
import { shareOfCloses } from '../holdings/restatement';
import type { Ledger } from '../holdings/types';
import { calendarSeries, type DailySeries } from '../market/series';
import { add, type Decimal, prorate, ZERO } from '../numbers/decimal';
import { addValues, type PricedSecurity } from './security-values';
import { timelinesOf } from './timelines';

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
function valuationDays(priced: PricedSecurity[], lastDay: number): number[] {
  const firstDay = priced.reduce((first, { timeline }) => {
    const arrival = timeline.days[timeline.held.findIndex((units) => units > 0n)];
    return Math.min(first, arrival ?? Infinity);
  }, Infinity);
  if (firstDay > lastDay) return [];
  // A typed array ignores the writes that fall outside it.
  const isUsed = new Uint8Array(lastDay - firstDay + 1);
  const use = (days: readonly number[]): void => {
    for (let at = 0, count = days.length; at < count; at += 1)
      isUsed[(days[at] as number) - firstDay] = 1;
  };
  for (const { timeline, closes } of priced) {
    use(closes.days);
    use(timeline.days);
  }
  const days: number[] = [];
  isUsed.forEach((used, offset) => used && days.push(firstDay + offset));
  return days;
}

/** The chosen accounts' value in dollars at each day's close. */
export function dailyValues(
  ledger: Ledger,
  filter: string,
  closes: Closes,
  lastDay: number,
): DailyValues {
  const priced = [...ledger.securities.values()].flatMap((security) =>
    timelinesOf(security, filter).map((timeline): PricedSecurity => {
      const series = timeline.isAbsorbed ? NO_CLOSES : (closes.get(security.symbol) ?? NO_CLOSES);
      return { timeline, closes: series, share: shareOfCloses(security, series) };
    }),
  );
  const days = valuationDays(priced, lastDay);
  const estimated: string[] = [];
  let values = days.map(() => ZERO);
  // Securities that count in the same units and steps share one division a day.
  for (const alike of groupBy(priced, (one) => `${one.closes.step}/${one.share}`).values()) {
    const totals = days.map(() => 0n);
    for (const one of alike) {
      if (addValues(totals, days, one, filter).isEstimated) estimated.push(one.timeline.symbol);
    }
    const { closes: series, share } = alike[0] as PricedSecurity;
    values = values.map((value, at) => add(value, prorate(series.step, totals[at] ?? 0n, share)));
  }
  return { days, values, estimated };
}
