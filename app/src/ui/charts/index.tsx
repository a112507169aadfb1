import type { ReactElement } from 'react';
import { ChartFrame } from './ChartFrame';
import type { CandleSeries, DonutSeries, HistorySeries } from './types';

export type { ChartCandle, ChartTrade, HistoryLine, Reading, TimeMark } from './types';

export function CandleChart({
  height = 280,
  ...series
}: CandleSeries & { height?: number }): ReactElement {
  return (
    <ChartFrame height={height} testID="candle-chart">
      {({ CandlePlot }, size) => <CandlePlot {...series} {...size} />}
    </ChartFrame>
  );
}

export function DonutChart({ diameter, slices }: DonutSeries & { diameter: number }): ReactElement {
  return (
    <ChartFrame width={diameter} height={diameter} testID="donut-chart">
      {({ DonutPlot }, size) => <DonutPlot slices={slices} {...size} />}
    </ChartFrame>
  );
}

export function HistoryChart(series: HistorySeries): ReactElement {
  return (
    <ChartFrame height={240} testID="history-chart">
      {({ HistoryPlot }, size) => <HistoryPlot {...series} {...size} />}
    </ChartFrame>
  );
}
