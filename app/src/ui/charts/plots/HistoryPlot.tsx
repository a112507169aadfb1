import { Canvas, DashPathEffect, Group } from '@shopify/react-native-skia';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Area, Line } from 'victory-native';
import { useTheme } from '../../theme';
import type { HistorySeries, Size } from '../types';
import { TimeAxis, ValueAxis } from './Axes';
import { Crosshair } from './Crosshair';
import { axisWidth, slotScale, spreadIndexes, TIME_AXIS_HEIGHT, valueScale } from './geometry';
import { Rule } from './Rule';

const MARGIN = 10;
const TICKS = 4;
/** The least width that each label of the time axis gets. */
const DAY_LABEL_ROOM = 80;

export function HistoryPlot(props: HistorySeries & Size): ReactElement | null {
  const { lines, formatValue, width, height } = props;
  const { colors } = useTheme();
  const count = lines[0]?.values.length ?? 0;
  const { x, y, ticks, plot } = useMemo(() => {
    const plotHeight = height - TIME_AXIS_HEIGHT;
    const known = lines.flatMap(({ values }) => values.filter((value) => value !== null));
    const y = valueScale(known, MARGIN, plotHeight - MARGIN);
    const ticks = y.ticks(TICKS);
    const plotWidth = width - axisWidth(ticks.map(formatValue));
    const plot = { width: plotWidth, height: plotHeight };
    return { x: slotScale(count, plotWidth), y, ticks, plot };
  }, [lines, count, formatValue, width, height]);
  if (count === 0) return null;

  const rowOf = (value: number | null | undefined): number | null =>
    value == null ? null : y(value);
  const marks = spreadIndexes(count, Math.min(4, Math.floor(plot.width / DAY_LABEL_ROOM))).map(
    (index) => ({ index, label: props.formatDay(index) }),
  );
  return (
    <View style={{ width, height }}>
      <Canvas style={plot}>
        {ticks.map((tick) => (
          <Rule key={tick} y={y(tick)} width={plot.width} color={colors.line} />
        ))}
        {lines.map(({ values, color, shape }) => {
          const points = values.map((value, index) => ({
            x: x(index),
            xValue: index,
            y: rowOf(value),
            yValue: value,
          }));
          return (
            <Group key={shape}>
              {shape === 'area' && (
                <Area points={points} y0={plot.height} color={color} opacity={0.1} />
              )}
              <Line
                points={points}
                color={color}
                strokeWidth={shape === 'area' ? 2 : 1.5}
                strokeJoin="round"
                curveType={shape === 'steps' ? 'stepAfter' : 'linear'}
              >
                {shape === 'steps' && <DashPathEffect intervals={[4, 3]} />}
              </Line>
            </Group>
          );
        })}
      </Canvas>
      <ValueAxis ticks={ticks} y={y} format={formatValue} />
      <TimeAxis marks={marks} x={x} width={plot.width} />
      <Crosshair
        {...plot}
        count={count}
        x={x}
        rowOf={(index) => rowOf(lines[0]?.values[index])}
        read={props.read}
        label={props.label}
      />
    </View>
  );
}
