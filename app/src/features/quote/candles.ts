import { answerOf, type Schemas, usTradeDate } from '@seohak/contract';
import type { UseQueryResult } from '@tanstack/react-query';

import {
  formatDate,
  formatKoreaDateTime,
  formatKoreaTime,
  formatMonthDay,
  koreaDate,
  type Language,
} from '../../i18n';
import { api } from '../../state/api';
import { useCachedQuery } from '../../state/market';

export const RANGES = ['1d', '1w', '1m', '3m', '1y', '5y'] as const;
export type Range = (typeof RANGES)[number];
export type CandleSeries = Schemas['CandleSeries'];

export function useCandles(
  symbol: string,
  range: Range,
  isShown: boolean,
): UseQueryResult<CandleSeries> {
  const refetchInterval = range === '1d' ? 15_000 : 300_000;
  return useCachedQuery({
    key: `candles/${symbol}/${range}`,
    fetch: () => answerOf(api.GET('/candles', { params: { query: { symbol, range } } })),
    staleTime: refetchInterval,
    refetchInterval,
    enabled: isShown,
  });
}

interface TimeFormats {
  formatTime: (instant: number) => string;
  formatCrosshairTime: (instant: number) => string;
}

/** Candles within a day are timed in Korea. Longer ones carry their US trading date. */
export function timeFormats(
  interval: CandleSeries['interval'],
  range: Range,
  language: Language,
): TimeFormats {
  if (interval === '5m' || interval === '30m') {
    return {
      formatTime: (instant) =>
        range === '1d' ? formatKoreaTime(instant) : formatMonthDay(koreaDate(instant), language),
      formatCrosshairTime: (instant) => formatKoreaDateTime(instant, language),
    };
  }
  return {
    formatTime: (instant) =>
      range === '1y' || range === '5y'
        ? usTradeDate(instant).slice(0, 7).replace('-', '.')
        : formatMonthDay(usTradeDate(instant), language),
    formatCrosshairTime: (instant) => formatDate(usTradeDate(instant), language),
  };
}
