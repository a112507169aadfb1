import { type HistoryRange, toFloat } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, useLanguage, useMessages } from '../../i18n';
import { currencyAtom, hideAmountsAtom } from '../../state/preferences';
import { Card, ChangeText, Row, Stack, Text, toneOf, useTheme } from '../../ui';
import { HistoryChart } from '../../ui/charts';
import { axisLabel } from './axis-label';
import { useHistoryMoney } from './useHistoryMoney';

const SERIES = [
  { name: 'value', shape: 'area' },
  { name: 'putIn', shape: 'steps' },
  { name: 'benchmark', shape: 'line' },
] as const;

interface ValueCardProps {
  range: HistoryRange;
  /** The choice of range, under the chart. */
  children: ReactNode;
}

export function ValueCard({ range: { points, gain }, children }: ValueCardProps): ReactElement {
  const t = useMessages('history');
  const language = useLanguage();
  const { colors, series } = useTheme();
  const format = useHistoryMoney();
  const sign = useAtomValue(currencyAtom) === 'KRW' ? '₩' : '$';
  const isHidden = useAtomValue(hideAmountsAtom);
  const gainText = format(gain, { signed: true });
  const tone = toneOf(gainText);

  const lines = useMemo(() => {
    const colorOf = {
      value: colors[tone === 'muted' ? 'ink' : tone],
      putIn: colors.muted,
      benchmark: series[2] ?? colors.warning,
    };
    return SERIES.map(({ name, shape }) => ({
      name,
      shape,
      color: colorOf[name],
      values: points.map(({ [name]: value }) => (value === null ? null : toFloat(value))),
    }));
  }, [points, colors, series, tone]);

  const last = points[points.length - 1];
  const dateOf = (index: number): string => points[index]?.date ?? '';
  return (
    <Card>
      <Stack gap={2}>
        <Text variant="caption" tone="muted">
          {t.valueOn(formatDate(dateOf(points.length - 1), language))}
        </Text>
        <Text variant="hero" fit testID="history-value">
          {format(last?.value)}
        </Text>
        <Row wrap gap={6} style={styles.wrapping}>
          <ChangeText text={gainText} testID="history-gain" />
          <Text variant="caption" tone="muted">
            {t.gain}
          </Text>
        </Row>
      </Stack>
      <HistoryChart
        label={t.chart}
        lines={lines}
        formatValue={(value) => (isHidden ? '' : axisLabel(value, sign, language))}
        formatDay={(index) =>
          t.axisDay(dateOf(index).slice(2, 4), dateOf(index).slice(5, 7), dateOf(index).slice(8))
        }
        read={(index) => ({
          title: formatDate(dateOf(index), language),
          lines: SERIES.map(({ name }) => `${t[name]} ${format(points[index]?.[name])}`),
        })}
      />
      <Row wrap gap={14} style={styles.wrapping}>
        {lines.map(({ name, color }) => (
          <Row key={name} gap={5}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text variant="caption" tone="muted">
              {t[name]}
            </Text>
          </Row>
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  wrapping: { rowGap: 2 },
  swatch: { width: 12, height: 3, borderRadius: 2 },
});
