// Friday 2025-10-10, a sell-off, as Yahoo reported it that evening. No whole answer of that day was
// recorded, so quotes and charts are put together from its recorded bars.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { bundledSymbols } from '@seohak/contract/symbols';
import { RECORDINGS } from '../support/recordings';
import type { Bar, QuoteRow, YahooData } from './yahoo';

const DAY = '2025-10-10';
/** 17:20 in New York, just after the last recorded bar. */
export const REPLAY_START_TIME = `${DAY}T21:20:00Z`;
const CLOSING_BELL = seconds(`${DAY}T20:00:00Z`);
const DAYS_IN_RANGE: Record<string, number> = { '1mo': 21, '3mo': 63, '1y': 252, '5y': 1260 };

export const recordingPath = (name: string): string => join(RECORDINGS, 'market', name);

/** A time, or a date's morning in New York. */
function seconds(text: string): number {
  return Date.parse(text.length === 10 ? `${text}T14:30:00Z` : text.replace(' ', 'T')) / 1000;
}

const parsed = new Map<string, number[][]>();

function rows(name: string): number[][] {
  return parsed.get(name) ?? parsed.set(name, readRows(name)).get(name) ?? [];
}

/** The rows up to the replayed day, each as its time and its numbers. */
function readRows(name: string): number[][] {
  if (!existsSync(recordingPath(name))) return [];
  const lines = readFileSync(recordingPath(name), 'utf8').trim().split('\n').slice(1);
  return lines
    .filter((line) => line.slice(0, 10) <= DAY)
    .map((line) => line.split(',').map((field, at) => (at === 0 ? seconds(field) : Number(field))));
}

function bars(name: string): Bar[] {
  return rows(name).map(([time = 0, open = 0, high = 0, low = 0, close = 0, volume = 0]) => ({
    time,
    open,
    high,
    low,
    close,
    volume,
  }));
}

const daily = (symbol: string): Bar[] => bars(`prices/daily/${symbol}.csv`);
const intraday = (symbol: string): Bar[] =>
  bars(`prices/intraday/${symbol.replace('=', '_')}_5m_${DAY}.csv`);

function quote(symbol: string): QuoteRow | undefined {
  if (symbol === 'KRW=X') {
    const [before, now] = rows('fx/DEXKOUS.csv').slice(-2);
    return {
      regularMarketPrice: now?.[1],
      regularMarketPreviousClose: before?.[1],
      regularMarketTime: now?.[0],
    };
  }
  const latest = intraday(symbol).at(-1);
  if (symbol.endsWith('=F')) {
    return latest && { regularMarketPrice: latest.close, regularMarketTime: latest.time };
  }
  const [before, day] = daily(symbol).slice(-2);
  return (
    day && {
      regularMarketPrice: day.close,
      regularMarketPreviousClose: before?.close,
      regularMarketTime: CLOSING_BELL,
      regularMarketOpen: day.open,
      regularMarketDayHigh: day.high,
      regularMarketDayLow: day.low,
      regularMarketVolume: day.volume,
      postMarketPrice: latest?.close,
      postMarketTime: latest?.time,
    }
  );
}

function events(symbol: string): object {
  const splits = bundledSymbols.find((bundled) => bundled.symbol === symbol)?.splits ?? [];
  const byDate = (all: { date?: number }[]): object =>
    Object.fromEntries(all.map((event) => [String(event.date), event]));
  return {
    dividends: byDate(
      rows(`prices/daily/${symbol}_dividends.csv`).map(([date, amount]) => ({ date, amount })),
    ),
    splits: byDate(
      splits.map((split) => ({
        date: seconds(split.date),
        numerator: split.ratio_new,
        denominator: split.ratio_old,
      })),
    ),
  };
}

export const recordedDay: YahooData = {
  quote,
  chart(symbol, query) {
    if (query.get('interval')?.endsWith('m')) return { bars: intraday(symbol) };
    const days = DAYS_IN_RANGE[query.get('range') ?? ''] ?? Infinity;
    return { bars: daily(symbol).slice(-days), events: events(symbol) };
  },
};
