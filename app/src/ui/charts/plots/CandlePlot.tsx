import { Canvas, Path } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Candlestick, type PointsArray } from 'victory-native';
import { Text } from '../../Text';
import { makeStyles, radius, useTheme } from '../../theme';
import type { CandleSeries, ChartCandle, Size } from '../types';
import { TimeAxis, ValueAxis } from './Axes';
import { type CandleLayout, layOutCandles } from './candle-layout';
import { Crosshair } from './Crosshair';
import { type TradeMark, tradeMarks } from './geometry';
import { Rule } from './Rule';

const COST_LABEL_HEIGHT = 17;

function volumeBars(
  candles: readonly ChartCandle[],
  { x, plot, volumeHeight, candleWidth }: CandleLayout,
  rising: boolean,
): string {
  const most = Math.max(1, ...candles.map(({ volume }) => volume));
  return candles
    .map(({ open, close, volume }, index) => {
      if (close >= open !== rising) return '';
      const left = x(index) - candleWidth / 2;
      return `M${left} ${plot.height}v${(-volume / most) * volumeHeight}h${candleWidth}V${plot.height}z`;
    })
    .join('');
}

/** A purchase points up from under its candle, and a sale points down from above. */
function tradeArrows(
  candles: readonly ChartCandle[],
  marks: readonly TradeMark[],
  { x, y }: CandleLayout,
): string {
  return marks
    .map(({ index, side }) => {
      const candle = candles[index];
      if (!candle) return '';
      return side === 'buy'
        ? `M${x(index)} ${y(candle.low) + 4}l5 8h-10z`
        : `M${x(index)} ${y(candle.high) - 4}l5 -8h-10z`;
    })
    .join('');
}

export function CandlePlot(props: CandleSeries & Size): ReactElement | null {
  const { candles, previousClose, averageCost, trades, formatPrice, width, height } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const layout = useMemo(
    () => layOutCandles({ candles, previousClose, formatPrice }, { width, height }),
    [candles, previousClose, formatPrice, width, height],
  );
  const marks = useMemo(() => tradeMarks(candles, trades ?? []), [candles, trades]);
  const [first] = candles;
  if (!first) return null;

  const { x, y, ticks, plot, candleWidth, volumeHeight } = layout;
  const points = (field: 'open' | 'high' | 'low' | 'close'): PointsArray =>
    candles.map((candle, index) => ({
      x: x(index),
      xValue: index,
      y: y(candle[field]),
      yValue: candle[field],
    }));
  const arrows = (side: TradeMark['side']): string =>
    tradeArrows(
      candles,
      marks.filter((mark) => mark.side === side),
      layout,
    );
  const candleAt = (index: number): ChartCandle => candles[index] ?? first;

  // An average cost far from the price would flatten the candles, so it is named at the edge that it lies beyond.
  const floor = plot.height - volumeHeight;
  const costRow = averageCost ? y(averageCost.price) : 0;
  const beyond = costRow < 0 ? '↑ ' : costRow > floor ? '↓ ' : '';
  const costLabelTop =
    costRow > floor ? plot.height - COST_LABEL_HEIGHT : Math.max(0, costRow - COST_LABEL_HEIGHT);

  return (
    <View style={{ width, height }}>
      <Canvas style={plot}>
        {previousClose != null && (
          <Rule y={y(previousClose)} width={plot.width} color={colors.muted} dashed />
        )}
        {averageCost && !beyond && <Rule y={costRow} width={plot.width} color={colors.warning} />}
        <Path path={volumeBars(candles, layout, true)} color={colors.up} opacity={0.3} />
        <Path path={volumeBars(candles, layout, false)} color={colors.down} opacity={0.3} />
        <Candlestick
          openPoints={points('open')}
          highPoints={points('high')}
          lowPoints={points('low')}
          closePoints={points('close')}
          chartBounds={{ left: 0, top: 0, right: plot.width, bottom: plot.height }}
          candleWidth={candleWidth}
          wickStrokeWidth={Math.min(1, candleWidth / 2)}
          candleColors={{ positive: colors.up, negative: colors.down, neutral: colors.muted }}
        />
        <Path path={arrows('buy')} color={colors.up} />
        <Path path={arrows('sell')} color={colors.down} />
      </Canvas>
      {averageCost && (
        <View testID="average-cost-mark" style={[styles.cost, { top: costLabelTop }]}>
          <Text variant="micro" tone="warning" allowFontScaling={false}>
            {`${beyond}${averageCost.label} ${formatPrice(averageCost.price)}`}
          </Text>
        </View>
      )}
      <ValueAxis ticks={ticks} y={y} format={formatPrice} />
      <TimeAxis marks={props.timeMarks} x={x} width={plot.width} />
      <Crosshair
        {...plot}
        count={candles.length}
        x={x}
        rowOf={(index) => y(candleAt(index).close)}
        read={(index) => props.read(candleAt(index))}
        label={props.label}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cost: {
    position: 'absolute',
    left: 0,
    paddingHorizontal: 4,
    borderRadius: radius.badge,
    backgroundColor: colors.card,
  },
}));
