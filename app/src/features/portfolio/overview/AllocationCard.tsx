import { toFloat } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatPercent, useMessages } from '../../../i18n';
import { allocationAtom } from '../../../state/ledger';
import { Card, Row, Stack, Text, useTheme } from '../../../ui';
import { DonutChart } from '../../../ui/charts';
import { pricesLoadingAtom } from './atoms';

const NARROW_SCREEN = 360;

export function AllocationCard(): ReactElement | null {
  const t = useMessages('portfolio');
  const { series, colors } = useTheme();
  const { width } = useWindowDimensions();
  const isLoading = useAtomValue(pricesLoadingAtom);
  const slices = useAtomValue(allocationAtom).map(({ symbol, holdingCount, share }, index) => ({
    id: symbol ?? 'others',
    label: symbol ?? t.others(holdingCount),
    share: toFloat(share),
    percent: formatPercent(share, { signed: false, places: 1 }),
    color: series[index] ?? colors.muted,
  }));

  if (slices.length === 0 || isLoading) return null;
  return (
    <Card testID="allocation">
      <Row wrap gap={20} justify="center">
        <DonutChart diameter={width < NARROW_SCREEN ? 96 : 116} slices={slices} />
        <Stack gap={4} role="list" aria-label={t.allocation} style={styles.legend}>
          {slices.map(({ id, label, percent, color }) => (
            <Row key={id} role="listitem">
              <View style={[styles.dot, { backgroundColor: color }]} />
              <Text variant="caption" style={styles.label}>
                {label}
              </Text>
              <Text variant="label" testID={`allocation-${id}`}>
                {percent}
              </Text>
            </Row>
          ))}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexGrow: 1, flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flexGrow: 1 },
});
