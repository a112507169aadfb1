import { useIsFocused } from '@react-navigation/native';
import { ApiError } from '@seohak/contract';
import { toFloat } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useLanguage, useMessages } from '../../i18n';
import { quoteAtom } from '../../state/market';
import { onlineAtom } from '../../state/network';
import { EmptyState, ErrorState, Segmented, Skeleton, Text } from '../../ui';
import { CandleChart } from '../../ui/charts';
import { type CandleSeries, type Range, RANGES, timeFormats, useCandles } from './candles';
import { useOwnPosition } from './useOwnPosition';
import { useChartUnit } from './usePriceFormat';

/** Lower on a small phone, so that the ranges stay in view under the chart. */
function useChartHeight(): number {
  return useWindowDimensions().height < 640 ? 216 : 280;
}

interface PlotProps {
  series: CandleSeries;
  range: Range;
  previousClose: string | null | undefined;
}

const Plot = memo(function Plot({ series, range, previousClose }: PlotProps): ReactElement {
  const t = useMessages('quote');
  const language = useLanguage();
  const height = useChartHeight();
  const { factor, format } = useChartUnit(series.symbol);
  const { averageCost, trades } = useOwnPosition(series.symbol);
  const candles = useMemo(
    () =>
      series.candles.map((candle) => ({
        time: Date.parse(candle.t),
        open: Number(candle.o) * factor,
        high: Number(candle.h) * factor,
        low: Number(candle.l) * factor,
        close: Number(candle.c) * factor,
        volume: candle.v,
      })),
    [series, factor],
  );
  return (
    <CandleChart
      candles={candles}
      previousClose={range === '1d' && previousClose ? Number(previousClose) * factor : null}
      averageCost={
        averageCost === null
          ? null
          : { price: toFloat(averageCost) * factor, label: t.myAverageCost }
      }
      // A trade has a date but no time of day, so it has no place within one day.
      trades={
        range === '1d'
          ? undefined
          : trades.map((trade) => ({ ...trade, price: trade.price * factor }))
      }
      formatPrice={format}
      {...timeFormats(series.interval, range, language)}
      label={t.chart(series.symbol, t.ranges[range])}
      height={height}
    />
  );
});

function Candles({ symbol, range }: { symbol: string; range: Range }): ReactElement {
  const t = useMessages('quote');
  const common = useMessages('common');
  const height = useChartHeight();
  const isOnline = useAtomValue(onlineAtom);
  const previousClose = useAtomValue(quoteAtom(symbol))?.prev_close;
  const { data: series, error, refetch } = useCandles(symbol, range, useIsFocused());
  if (series?.candles.length === 0) return <EmptyState title={t.noCandles} />;
  if (series) {
    return (
      <>
        <Plot series={series} range={range} previousClose={previousClose} />
        {series.stale && (
          <Text variant="small" tone="muted" align="center">
            {t.chartDelayed}
          </Text>
        )}
      </>
    );
  }
  if (!error) return <Skeleton height={height} />;
  if (error instanceof ApiError && [400, 404, 422].includes(error.status)) {
    return <EmptyState icon={SearchX} title={t.unknownTitle} message={t.unknownMessage} />;
  }
  return (
    <ErrorState
      title={t.chartFailed}
      message={isOnline ? common.serverError : common.offlineError}
      onRetry={() => void refetch()}
    />
  );
}

export function PriceChart({ symbol }: { symbol: string }): ReactElement {
  const t = useMessages('quote');
  const minHeight = useChartHeight();
  const [range, setRange] = useState<Range>('1d');
  return (
    <>
      <View testID="quote-chart" style={{ minHeight, justifyContent: 'center' }}>
        <Candles symbol={symbol} range={range} />
      </View>
      <Segmented
        label={t.range}
        options={RANGES.map((value) => ({
          value,
          label: t.ranges[value],
          testID: `range-${value}`,
        }))}
        value={range}
        onChange={setRange}
      />
    </>
  );
}
