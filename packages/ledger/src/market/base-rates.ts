import * as v from 'valibot';
import { readDocuments, type Documents } from '../documents';
import { memoize } from '../memoize';
import type { Decimal } from '../numbers/decimal';
import { dayOf } from './days';
import { dailySeries, valueOn, type DatedValue } from './series';

/** `entry`: typed or imported with the entry. `estimated`: a market rate standing in for 기준환율. */
export type RateSource = 'entry' | 'official' | 'estimated' | 'sample';

export interface Rate {
  value: Decimal;
  source: RateSource;
  /** The series ends before the day asked for, so the figure will still change. */
  isProvisional: boolean;
}

export interface RateTable {
  source: Exclude<RateSource, 'entry'>;
  rows: readonly DatedValue[];
}

/** The base rate of a day, counted from 1970-01-01. */
export type BaseRates = (day: number) => Rate | null;

/** The nearest day wins; on the same day, the earlier table. */
export function baseRates(tables: readonly RateTable[]): BaseRates {
  const all = tables.map(({ source, rows }) => ({ source, series: dailySeries(rows) }));
  const lastDay = Math.max(...all.map(({ series }) => series.days[series.days.length - 1] ?? 0));
  return memoize((day) => {
    let best: Rate | null = null;
    let bestDay = -Infinity;
    for (const { source, series } of all) {
      const found = valueOn(series, day);
      if (!found || found.day <= bestDay) continue;
      best = { value: found.value, source, isProvisional: day > lastDay };
      bestDay = found.day;
    }
    return best;
  });
}

export function baseRateOn(rates: BaseRates, date: string): Rate | null {
  return rates(dayOf(date));
}

const KEY_PREFIX = 'tax/rates/';
const yearOfRates = v.record(v.string(), v.string());

/** The official rates that the user has loaded. */
export function readLoadedRates(documents: Documents): RateTable {
  const rows = [...readDocuments(documents, KEY_PREFIX, yearOfRates)].flatMap(([year, rates]) =>
    Object.entries(rates).map(([day, rate]): DatedValue => [`${year}-${day}`, rate]),
  );
  return { source: 'official', rows };
}

/** The documents to save, one a year, so that `rows` join the rates already loaded. */
export function loadedRateDocuments(
  documents: Documents,
  rows: readonly DatedValue[],
): { key: string; value: Record<string, string> }[] {
  const stored = readDocuments(documents, KEY_PREFIX, yearOfRates);
  const changed = new Map<string, Record<string, string>>();
  for (const [date, rate] of rows) {
    const year = date.slice(0, 4);
    const rates = changed.get(year) ?? { ...stored.get(year) };
    rates[date.slice(5)] = rate;
    changed.set(year, rates);
  }
  return [...changed].map(([year, value]) => ({ key: KEY_PREFIX + year, value }));
}
