import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  formatCount,
  formatKoreaDateTime,
  formatPercent,
  formatRecentTime,
  useLanguage,
  useMessages,
} from '../../i18n';
import {
  extendedPriceAtom,
  marketMinuteAtom,
  optionalDecimal,
  quoteAtom,
} from '../../state/market';
import { useMoney } from '../../state/money';
import { Card, ChangeText, COLUMN_WIDTH, Figure, Row, space, Text } from '../../ui';
import { useOwnPosition } from './useOwnPosition';
import { usePriceFormat } from './usePriceFormat';

export function ExtendedHours({ symbol }: { symbol: string }): ReactElement | null {
  const t = useMessages('market');
  const language = useLanguage();
  const money = useMoney();
  const now = useAtomValue(marketMinuteAtom);
  const extended = useAtomValue(extendedPriceAtom(symbol));
  if (!extended) return null;
  return (
    <Card testID="quote-extended">
      <Row wrap justify="space-between" style={styles.line}>
        <Row wrap gap={6} style={styles.line}>
          <Text variant="row">{t.sessions[extended.session]}</Text>
          <Text variant="caption" tone="muted">
            {formatRecentTime(extended.asOf, now, language)}
          </Text>
        </Row>
        <Row wrap gap={6} style={styles.line}>
          <Text variant="row">{money.price(extended.price)}</Text>
          <ChangeText variant="body" text={formatPercent(extended.change)} />
        </Row>
      </Row>
    </Card>
  );
}

/** The page's and the card's padding, on both sides. */
const MARGINS = 68;
const CHARACTER_WIDTH = 10;

export function DayFigures({ symbol }: { symbol: string }): ReactElement | null {
  const t = useMessages('quote');
  const { delayedBy } = useMessages('market');
  const language = useLanguage();
  const format = usePriceFormat(symbol);
  const { width, fontScale } = useWindowDimensions();
  const quote = useAtomValue(quoteAtom(symbol));
  const { averageCost } = useOwnPosition(symbol);
  if (!quote) return null;

  const figures = [
    { label: t.open, value: format(optionalDecimal(quote.open)) },
    { label: t.high, value: format(optionalDecimal(quote.high)) },
    { label: t.low, value: format(optionalDecimal(quote.low)) },
    { label: t.previousClose, value: format(optionalDecimal(quote.prev_close)) },
    ...(quote.volume == null
      ? []
      : [{ label: t.volume, value: formatCount(quote.volume, language) }]),
    ...(averageCost === null ? [] : [{ label: t.myAverageCost, value: format(averageCost) }]),
  ];
  const longest = Math.max(...figures.map(({ value }) => value.length));
  const fitting =
    (Math.min(width, COLUMN_WIDTH) - MARGINS) / (fontScale * CHARACTER_WIDTH * (longest + 1));
  const columns = Math.max(1, Math.min(3, Math.floor(fitting)));
  const asOf = t.asOf(formatKoreaDateTime(Date.parse(quote.as_of), language));
  return (
    <Card testID="quote-figures">
      <Row wrap gap={0} align="flex-start" style={styles.grid}>
        {figures.map((figure) => (
          <View key={figure.label} style={{ width: `${99.9 / columns}%` }}>
            <Figure {...figure} />
          </View>
        ))}
      </Row>
      <Text variant="small" tone="muted">
        {quote.delay_minutes > 0 ? `${asOf} · ${delayedBy(quote.delay_minutes)}` : asOf}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0, maxWidth: '100%' },
  grid: { rowGap: space.md, paddingBottom: space.xs },
});
