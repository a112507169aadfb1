import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../Text';
import type { TimeMark } from '../types';
import { placeLabels, type Scale } from './geometry';

const LABEL_HEIGHT = 16;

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
  marks: readonly TimeMark[];
  x: Scale;
  width: number;
}

export function TimeAxis({ marks, x, width }: TimeAxisProps): ReactElement {
  return (
    <>
      {placeLabels(marks, x, width).map(({ label, left }) => (
        <View key={left} aria-hidden style={{ position: 'absolute', bottom: 0, left }}>
          <AxisLabel>{label}</AxisLabel>
        </View>
      ))}
    </>
  );
}
