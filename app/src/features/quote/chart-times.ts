import { usTradeDate } from '@seohak/contract';
import {
  formatDate,
  formatKoreaDateTime,
  formatKoreaTime,
  formatMonthDay,
  koreaDate,
} from '../../i18n/format-time';
import type { Language } from '../../i18n/language';
import type { TimeMark } from '../../ui/charts';
import type { Range } from './candles';

interface Period {
  /** Equal for the candles of one period. */
  of: (instant: number) => string;
  label: (instant: number, language: Language) => string;
}

const DAY: Period = {
  of: usTradeDate,
  label: (instant, language) => formatMonthDay(usTradeDate(instant), language),
};
const monthOf = (instant: number): string => usTradeDate(instant).slice(0, 7).replace('-', '.');
const yearOf = (instant: number): string => usTradeDate(instant).slice(0, 4);

/** Candles within a day are timed in Korea. Longer ones carry their US trading date. */
const PERIODS: Record<Range, Period> = {
  '1d': { of: (instant) => formatKoreaTime(instant).slice(0, 2), label: formatKoreaTime },
  '1w': { ...DAY, label: (instant, language) => formatMonthDay(koreaDate(instant), language) },
  '1m': DAY,
  '3m': DAY,
  '1y': { of: monthOf, label: monthOf },
  '5y': { of: yearOf, label: yearOf },
};

/** The candles that begin an hour, a day, a month or a year, whichever suits the range. */
export function timeMarks(times: readonly number[], range: Range, language: Language): TimeMark[] {
  const { of, label } = PERIODS[range];
  const periods = times.map(of);
  const marks = times.flatMap((time, index) =>
    periods[index] === periods[index - 1] ? [] : { index, label: label(time, language) },
  );
  // Five years begin late in one, whose label would crowd out the first whole year's.
  return range === '5y' && marks.length > 1 ? marks.slice(1) : marks;
}

export function candleTitle(time: number, range: Range, language: Language): string {
  return range === '1d' || range === '1w'
    ? formatKoreaDateTime(time, language)
    : formatDate(usTradeDate(time), language);
}
