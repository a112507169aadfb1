import { type Decimal, subtract, toFloat } from '@seohak/ledger';
import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { formatChange, formatNumber, useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { optionalDecimal, percentAsFraction, useSparkline } from '../../state/market';
import { AreaSparkline, Card, ChangeText, Row, Stack, Text, TickTint } from '../../ui';

interface TrendProps {
  symbol: string;
  level: Decimal;
  change: Decimal | null;
}

function Trend({ symbol, level, change }: TrendProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const candles = useSparkline(symbol)?.candles;
  // The line ends on the level beside it, which is newer than the last candle.
  const values = useMemo(
    () =>
      candles?.[0]
        ? [candles[0].open, ...candles.slice(0, -1).map(({ close }) => close), toFloat(level)]
        : [],
    [candles, level],
  );
  return (
    <AreaSparkline
      values={values}
      baseline={change === null ? null : toFloat(subtract(level, change))}
      width={width / fontScale < 360 ? 76 : 112}
      height={56}
    />
  );
}

interface LevelCardProps {
  name: ReactElement;
  symbol: string | undefined;
  level: Decimal | null;
  format: (level: Decimal | null) => string;
  movement?: { change?: string | null; change_pct?: string | null; delay_minutes?: number } | null;
  testID: string;
}

export function LevelCard({
  name,
  symbol,
  level,
  format,
  movement,
  testID,
}: LevelCardProps): ReactElement {
  const t = useMessages('market');
  const navigation = useAppNavigation();
  const change = optionalDecimal(movement?.change);
  const changeText = formatChange(
    formatNumber(change, 2, { signed: true }),
    percentAsFraction(movement?.change_pct),
  );
  const open = (): void => {
    if (symbol !== undefined) navigation.navigate('QuoteDetail', { symbol });
  };
  return (
    <Card testID={testID} onPress={symbol === undefined ? undefined : open}>
      <Row>
        <Stack grow gap={2} align="flex-start">
          {name}
          <TickTint key={symbol} value={level}>
            <Text variant="figure" maxFontSizeMultiplier={1.4} testID={`${testID}-level`}>
              {format(level)}
            </Text>
          </TickTint>
          <Row wrap style={{ rowGap: 0 }}>
            <ChangeText variant="label" text={level === null ? t.noQuote : changeText} />
            {!!movement?.delay_minutes && (
              <Text variant="caption" tone="muted">
                {t.delayedBy(movement.delay_minutes)}
              </Text>
            )}
          </Row>
        </Stack>
        {symbol !== undefined && level !== null && (
          <Trend symbol={symbol} level={level} change={change} />
        )}
      </Row>
    </Card>
  );
}
