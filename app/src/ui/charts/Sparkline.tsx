// Drawn in SVG: a browser allows about 16 WebGL canvases, too few for one in each row.
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { useTheme } from '../theme';
import {
  candlePaths,
  linePath,
  mergeCandles,
  type Size,
  type SparkCandle,
  verticalScale,
} from './sparkline-paths';

interface SparklineProps extends Size {
  /** The previous close, drawn as a dashed line. */
  baseline?: number | null;
  testID?: string;
}

const MIN_CANDLE_STEP = 2.4;

function Baseline({ y, width }: { y: number; width: number }): ReactElement {
  const stroke = useTheme().colors.muted;
  return (
    <Line x1={0} x2={width} y1={y} y2={y} stroke={stroke} strokeDasharray="2 3" opacity={0.6} />
  );
}

export const CandleSparkline = memo(function CandleSparkline({
  candles,
  slots = candles.length,
  baseline,
  width,
  height,
  testID,
}: SparklineProps & {
  candles: readonly SparkCandle[];
  /** The candles of a whole day, so that a day under way fills only its part. */
  slots?: number;
}): ReactElement {
  const { colors } = useTheme();
  if (candles.length === 0) return <View style={{ width, height }} />;
  const whole = Math.max(slots, candles.length);
  const size = Math.ceil((whole * MIN_CANDLE_STEP) / width);
  const merged = mergeCandles(candles, size);
  const prices = merged.flatMap(({ high, low }) => [high, low]);
  const y = verticalScale(baseline == null ? prices : [...prices, baseline], height);
  const paths = candlePaths(merged, width / Math.ceil(whole / size), y);
  return (
    <View aria-hidden testID={testID}>
      <Svg width={width} height={height}>
        {baseline != null && <Baseline y={y(baseline)} width={width} />}
        <Path d={paths.up} fill={colors.up} />
        <Path d={paths.down} fill={colors.down} />
      </Svg>
    </View>
  );
});

export const AreaSparkline = memo(function AreaSparkline({
  values,
  baseline,
  tone,
  width,
  height,
  testID,
}: SparklineProps & {
  values: readonly number[];
  /** By default, whether the last value is above the baseline, or else above the first. */
  tone?: 'up' | 'down' | 'muted';
}): ReactElement {
  const { colors } = useTheme();
  if (values.length < 2) return <View style={{ width, height }} />;
  const y = verticalScale(baseline == null ? values : [...values, baseline], height);
  const rose = (values.at(-1) ?? 0) >= (baseline ?? values[0] ?? 0);
  const color = colors[tone ?? (rose ? 'up' : 'down')];
  const line = linePath(values, width, y);
  return (
    <View aria-hidden testID={testID}>
      <Svg width={width} height={height}>
        <Path d={`${line}V${height}H0z`} fill={color} opacity={0.1} />
        {baseline != null && <Baseline y={y(baseline)} width={width} />}
        <Path d={line} fill="none" stroke={color} strokeWidth={1.6} strokeLinejoin="round" />
      </Svg>
    </View>
  );
});
