import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../Text';
import { spreadIndexes, TIME_AXIS_HEIGHT, type Scale } from './geometry';

const LABEL_HEIGHT = 16;
const TIME_LABEL_WIDTH = 72;

/** Axes are ordinary text over the canvas: it needs no font file, and it is crisp in any language. */
function AxisLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="micro" tone="muted" numberOfLines={1} allowFontScaling={false}>
      {children}
    </Text>
  );
}

interface ValueAxisProps {
  ticks: readonly number[];
  y: Scale;
  format: (value: number) => string;
}

export function ValueAxis({ ticks, y, format }: ValueAxisProps): ReactElement {
  return (
    <>
      {ticks.map((tick) => (
        <View
          key={tick}
          aria-hidden
          style={{ position: 'absolute', right: 0, top: y(tick) - LABEL_HEIGHT / 2 }}
        >
          <AxisLabel>{format(tick)}</AxisLabel>
        </View>
      ))}
    </>
  );
}

interface TimeAxisProps {
  count: number;
  width: number;
  format: (index: number) => string;
}

export function TimeAxis({ count, width, format }: TimeAxisProps): ReactElement {
  const fitting = Math.max(2, Math.min(4, Math.floor(width / TIME_LABEL_WIDTH)));
  return (
    <View
      aria-hidden
      style={{
        position: 'absolute',
        left: 0,
        bottom: 0,
        width,
        height: TIME_AXIS_HEIGHT,
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
      }}
    >
      {spreadIndexes(count, fitting).map((index) => (
        <AxisLabel key={index}>{format(index)}</AxisLabel>
      ))}
    </View>
  );
}
