import type { ReactElement } from 'react';
import { Pie, PolarChart } from 'victory-native';
import { useTheme } from '../../theme';
import type { DonutSeries, Size } from '../types';

const TWELVE_O_CLOCK = -90;

export function DonutPlot({ slices, width, height }: DonutSeries & Size): ReactElement {
  const { colors } = useTheme();
  const gap = { angularStrokeWidth: slices.length > 1 ? 2 : 0, angularStrokeColor: colors.card };
  return (
    <PolarChart
      data={[...slices]}
      labelKey="label"
      valueKey="share"
      colorKey="color"
      explicitSize={{ width, height }}
    >
      <Pie.Chart innerRadius="62%" startAngle={TWELVE_O_CLOCK}>
        {() => (
          <>
            <Pie.Slice />
            <Pie.SliceAngularInset angularInset={gap} />
          </>
        )}
      </Pie.Chart>
    </PolarChart>
  );
}
