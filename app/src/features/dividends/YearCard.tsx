import { type DividendYear, toFloat, ZERO } from '@seohak/ledger';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../i18n';
import { useMoney } from '../../state/money';
import { Card, FigureRow, makeStyles, Row, Stack, Text } from '../../ui';
import { CurrencyToggle } from '../../widgets';
import { useShownAmounts } from './amounts';

const TALLEST_BAR = 88;
const SHORTEST_BAR = 3;

function MonthBars({ months }: Pick<DividendYear, 'months'>): ReactElement {
  const t = useMessages('dividends');
  const styles = useStyles();
  const { valueOf, textOf } = useShownAmounts();
  const sizes = months.map((month) => toFloat(valueOf(month, 'net') ?? ZERO));
  const largest = Math.max(...sizes);
  const spoken = months.flatMap((month, index) =>
    month.dividends.length > 0 ? `${t.month(index + 1)} ${textOf(month, 'net')}` : [],
  );
  return (
    <Row
      gap={0}
      align="flex-end"
      accessible
      role="img"
      aria-label={t.chart(spoken.join(', '))}
      style={styles.chart}
    >
      {sizes.map((size, index) => (
        <Stack key={index} gap={4} align="center" grow>
          <View
            style={[
              styles.bar,
              size > 0 && [
                styles.paid,
                { height: Math.max(SHORTEST_BAR, (size / largest) * TALLEST_BAR) },
              ],
            ]}
          />
          <Text variant="micro" tone="muted" maxFontSizeMultiplier={1.2}>
            {String(index + 1)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

export function YearCard({ year }: { year: DividendYear }): ReactElement {
  const t = useMessages('dividends');
  const money = useMoney();
  const { textOf } = useShownAmounts();
  return (
    <Card>
      <Stack gap={0}>
        <Row justify="space-between" style={{ marginTop: -8 }}>
          <Text variant="caption" tone="muted" style={{ flexShrink: 1 }}>
            {t.received(year.year)}
          </Text>
          <CurrencyToggle />
        </Row>
        <Text variant="hero" fit testID="dividends-net">
          {textOf(year, 'net')}
        </Text>
      </Stack>
      <MonthBars months={year.months} />
      <FigureRow label={t.gross} value={textOf(year, 'gross')} testID="dividends-gross" />
      <FigureRow label={t.withheld} value={textOf(year, 'withheld')} />
      {year.koreanTaxKrw !== ZERO && (
        <FigureRow label={t.koreanTax} value={money.krw(year.koreanTaxKrw)} />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chart: { marginVertical: 8 },
  bar: { width: '62%', height: SHORTEST_BAR, borderRadius: 4, backgroundColor: colors.line },
  paid: { backgroundColor: colors.success },
}));
