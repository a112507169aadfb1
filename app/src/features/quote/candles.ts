import { useIsFocused } from '@react-navigation/native';
import { answerOf, type Schemas } from '@seohak/contract';
import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { api } from '../../state/api';
import { providerAtom, recentItems } from '../../state/market';

export const RANGES = ['1d', '1w', '1m', '3m', '1y', '5y'] as const;
export type Range = (typeof RANGES)[number];
export type Chart = Schemas['CandleSeries'] & { range: Range };

const SAVED_CHARTS = 20;

const useSavedCharts = recentItems<Chart>(
  'charts',
  SAVED_CHARTS,
  ({ symbol, range }) => `${symbol}/${range}`,
);

interface Candles {
  /** The server's last answer, or until there is one, the device's. */
  chart: Chart | undefined;
  error: Error | null;
  retry: () => void;
}

export function useCandles(symbol: string, range: Range): Candles {
  const refetchInterval = range === '1d' ? 15_000 : 300_000;
  const { data, error, refetch } = useQuery({
    queryKey: [useAtomValue(providerAtom), 'candles', symbol, range],
    queryFn: async (): Promise<Chart> => ({
      ...(await answerOf(api.GET('/candles', { params: { query: { symbol, range } } }))),
      range,
    }),
    staleTime: refetchInterval,
    refetchInterval,
    enabled: useIsFocused(),
  });
  const saved = useSavedCharts(useMemo(() => data && [data], [data]));
  return {
    chart: data ?? saved?.find((chart) => chart.symbol === symbol && chart.range === range),
    error,
    retry: () => void refetch(),
  };
}
