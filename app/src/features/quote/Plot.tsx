import { toFloat } from '@seohak/ledger';
import { memo, type ReactElement, useMemo } from 'react';
import { formatCount, useLanguage, useMessages } from '../../i18n';
import { useSymbolName } from '../../state/market';
import { CandleChart, type ChartCandle, type Reading } from '../../ui/charts';
import type { Chart } from './candles';
import { candleTitle, timeMarks } from './chart-times';
import { useOwnPosition } from './useOwnPosition';
import { useChartUnit } from './usePriceFormat';

const PRICES = ['open', 'high', 'low', 'close'] as const;

interface PlotProps {
  chart: Chart;
  previousClose: string | null | undefined;
  height: number;
}

/** A symbol's candles in the chosen currency, with the user's own cost and trades. */
export const Plot = memo(function Plot({ chart, previousClose, height }: PlotProps): ReactElement {
  const { symbol, range } = chart;
  const t = useMessages('quote');
  const language = useLanguage();
  const { factor, format } = useChartUnit(symbol);
  const { averageCost, trades } = useOwnPosition(symbol);
  const candles = useMemo(
    () =>
      chart.candles.map((candle) => ({
        time: Date.parse(candle.t),
        open: Number(candle.o) * factor,
        high: Number(candle.h) * factor,
        low: Number(candle.l) * factor,
        close: Number(candle.c) * factor,
        volume: candle.v,
      })),
    [chart, factor],
  );
  const times = candles.map(({ time }) => time);
  const hasVolume = candles.some(({ volume }) => volume > 0);
  const read = (candle: ChartCandle): Reading => ({
    title: candleTitle(candle.time, range, language),
    figures: [
      ...PRICES.map((price) => ({ label: t[price], value: format(candle[price]) })),
      ...(hasVolume ? [{ label: t.volume, value: formatCount(candle.volume, language) }] : []),
    ],
  });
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
      trades={range === '1d' ? undefined : trades}
      formatPrice={format}
      timeMarks={timeMarks(times, range, language)}
      read={read}
      label={t.chart(useSymbolName(symbol), t.ranges[range])}
      height={height}
    />
  );
});
