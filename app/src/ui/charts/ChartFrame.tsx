import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { type DimensionValue, View } from 'react-native';
import { useMessages } from '../../i18n';
import { Skeleton } from '../status/Skeleton';
import { Text } from '../Text';
import { useAfterPaint } from '../useAfterPaint';
import { loadPlots } from './load-plots';
import type * as Plots from './plots';
import type { Size } from './types';

type Loading = typeof Plots | 'loading' | 'failed';

let loaded: typeof Plots | undefined;

/** Starts after the first paint, so that a screen's figures never wait for its chart. A later visit tries again. */
function usePlots(): Loading {
  const isPainted = useAfterPaint();
  const wanted = useIsFocused() && isPainted;
  const [plots, setPlots] = useState<Loading>(loaded ?? 'loading');
  useEffect(() => {
    if (!wanted || loaded) return;
    loadPlots().then(
      (module) => {
        loaded = module;
        setPlots(module);
      },
      () => setPlots('failed'),
    );
  }, [wanted]);
  return loaded ?? plots;
}

interface Props {
  width?: DimensionValue;
  height: number;
  testID: string;
  children: (plots: typeof Plots, size: Size) => ReactElement;
}

/** Holds a chart's place while its code loads, and says so where it cannot be drawn. */
export function ChartFrame({ width = '100%', height, testID, children }: Props): ReactElement {
  const t = useMessages('history');
  const plots = usePlots();
  const [measured, setMeasured] = useState(0);
  return (
    <View
      testID={testID}
      style={{ width, height, justifyContent: 'center' }}
      onLayout={(event) => setMeasured(event.nativeEvent.layout.width)}
    >
      {plots === 'failed' ? (
        <Text variant="caption" tone="muted" align="center">
          {t.chartUnavailable}
        </Text>
      ) : plots === 'loading' || measured === 0 ? (
        <Skeleton height={height} isRound={width === height} />
      ) : (
        children(plots, { width: measured, height })
      )}
    </View>
  );
}
