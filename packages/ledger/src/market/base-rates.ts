import * as v from 'valibot';
import { type Documents, readDocuments } from '../documents';
import { memoize } from '../memoize';
import type { Decimal } from '../numbers/decimal';
import { dayOf } from './days';
import { type CalendarValues, type DatedValue, LONGEST_GAP_DAYS, parsePositive } from './series';

/** `entry`: typed or imported with the entry. `estimated`: a market rate standing in for 기준환율. */
export type RateSource = 'entry' | 'official' | 'estimated' | 'sample';

export interface Rate {
  value: Decimal;
  source: RateSource;
  /** The series ends before the day asked for, so the figure will still change. */
  isProvisional: boolean;
}

export interface RateRows {
  rows: readonly DatedValue[];
}

export type RateTable = { source: Exclude<RateSource, 'entry'> } & (RateRows | CalendarValues);

/** The base rate of a day, counted from 1970-01-01. */
export type BaseRates = (day: number) => Rate | null;

/** A table holds decades of rates, so only the days asked for are parsed. */
function indexByDay(table: RateTable): { on: (day: number) => Decimal | null; lastDay: number } {
  if ('rows' in table) {
    const texts = new Map(table.rows.map(([date, text]) => [dayOf(date), text]));
    const lastDay = [...texts.keys()].reduce((last, day) => (day > last ? day : last), -Infinity);
    return { on: (day) => parsePositive(texts.get(day)), lastDay };
  }
  const firstDay = table.start === null ? 0 : dayOf(table.start);
  let length = table.values.length;
  while (table.values[length - 1] === null) length -= 1;
  const on = (day: number): Decimal | null => parsePositive(table.values[day - firstDay]);
  return { on, lastDay: firstDay + length - 1 };
}

/** That day's rate or the latest within ten days before it; on one day, the earlier table's. */
export function baseRates(tables: readonly RateTable[]): BaseRates {
  const indexed = tables.map((table) => ({ source: table.source, ...indexByDay(table) }));
  const lastDay = Math.max(...indexed.map((table) => table.lastDay));
  return memoize((day) => {
    for (let earlier = day; earlier >= day - LONGEST_GAP_DAYS; earlier -= 1) {
      for (const { source, on } of indexed) {
        const value = on(earlier);
        if (value !== null) return { value, source, isProvisional: day > lastDay };
      }
    }
    return null;
  });
}

const KEY_PREFIX = 'tax/rates/';
const yearOfRates = v.record(v.string(), v.string());

/** The official rates that the user has loaded. */
export function readLoadedRates(documents: Documents): RateTable & RateRows {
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
