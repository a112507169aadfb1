import { ApiError } from '@seohak/contract';
import { useAtomValue } from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { quoteAtom } from '../../state/market';
import { onlineAtom } from '../../state/network';
import { EmptyState, ErrorState, Segmented, Skeleton, Text } from '../../ui';
import { type Range, RANGES, useCandles } from './candles';
import { Plot } from './Plot';

function UnknownSymbol(): ReactElement {
  const t = useMessages('quote');
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={SearchX}
      title={t.unknownTitle}
      message={t.unknownMessage}
      action={{ label: t.findStock, onPress: () => navigation.navigate('SymbolSearch') }}
    />
  );
}

export function PriceChart({ symbol }: { symbol: string }): ReactElement {
  const t = useMessages('quote');
  const common = useMessages('common');
  // Lower on a small phone, so that the ranges stay in view under the chart.
  const height = useWindowDimensions().height < 640 ? 216 : 280;
  const isOnline = useAtomValue(onlineAtom);
  const previousClose = useAtomValue(quoteAtom(symbol))?.prev_close;
  const [range, setRange] = useState<Range>('1d');
  const { chart, error, retry } = useCandles(symbol, range);
  if (error instanceof ApiError && [400, 404, 422].includes(error.status)) return <UnknownSymbol />;

  function body(): ReactElement {
    if (chart?.candles.length === 0) return <EmptyState title={t.noCandles} />;
    if (chart) return <Plot chart={chart} previousClose={previousClose} height={height} />;
    if (!error) return <Skeleton height={height} />;
    const message = isOnline ? common.serverError : common.offlineError;
    return <ErrorState title={t.chartFailed} message={message} onRetry={retry} />;
  }

  return (
    <>
      <View testID="quote-chart" style={{ minHeight: height, justifyContent: 'center' }}>
        {body()}
      </View>
      <Segmented
        label={t.range}
        options={RANGES.map((value) => ({
          value,
          label: t.ranges[value],
          testID: `range-${value}`,
        }))}
        value={range}
        onChange={setRange}
      />
      {chart && (chart.stale || error) && (
        <Text variant="small" tone="muted" align="center">
          {t.chartDelayed}
        </Text>
      )}
    </>
  );
}
