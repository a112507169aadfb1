import { DashPathEffect, Line } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

interface Props {
  y: number;
  width: number;
  color: string;
  dashed?: boolean;
}

/** A level drawn across a chart. */
export function Rule({ y, width, color, dashed = false }: Props): ReactElement {
  return (
    <Line p1={{ x: 0, y }} p2={{ x: width, y }} color={color} strokeWidth={1} style="stroke">
      {dashed && <DashPathEffect intervals={[3, 3]} />}
    </Line>
  );
}
