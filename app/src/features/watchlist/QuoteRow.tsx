import { toFloat } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatPercent, useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import {
  extendedPriceAtom,
  optionalDecimal,
  percentAsFraction,
  quoteAtom,
  quoteLoadingAtom,
  useQuote,
  useSparkline,
} from '../../state/market';
import { useMoney } from '../../state/money';
import {
  Badge,
  CandleSparkline,
  ChangeText,
  COLUMN_WIDTH,
  Row,
  Skeleton,
  space,
  Text,
  TickTint,
  Touchable,
} from '../../ui';
import { RowName, useRowStyles } from './row-parts';

interface Props {
  symbol: string;
}

/** Widths by screen width, at the usual text size. The prices have room for an after-hours line in won. */
const NARROWEST = { candles: 36, prices: 148 };
/** Below this, as with large text, the prices go under the name. */
const NARROWEST_FROM = 300;
const COLUMNS = [
  { from: 440, candles: 88, prices: 176 },
  { from: 385, candles: 64, prices: 162 },
  { from: 360, candles: 46, prices: 162 },
];

function DayCandles({ symbol, width }: Props & { width: number }): ReactElement {
  const sparkline = useSparkline(symbol);
  const previousClose = optionalDecimal(useAtomValue(quoteAtom(symbol))?.prev_close);
  if (!sparkline) return <View style={{ width }} />;
  return (
    <CandleSparkline
      {...sparkline}
      baseline={previousClose === null ? null : toFloat(previousClose)}
      width={width}
      height={42}
      testID={`watch-sparkline-${symbol}`}
    />
  );
}

function Prices({ symbol, isNarrow }: Props & { isNarrow: boolean }): ReactElement {
  const t = useMessages('market');
  const money = useMoney();
  const quote = useQuote(symbol);
  const extended = useAtomValue(extendedPriceAtom(symbol));
  const price = optionalDecimal(quote?.price);
  if (useAtomValue(quoteLoadingAtom(symbol))) return <Skeleton width={96} />;
  return (
    <>
      <Row wrap gap={space.xs} justify="flex-end" style={styles.line}>
        <TickTint value={price}>
          <Text variant="row" testID={`watch-price-${symbol}`}>
            {money.price(price)}
          </Text>
        </TickTint>
        {quote && <ChangeText text={formatPercent(percentAsFraction(quote.change_pct))} />}
      </Row>
      {!quote && (
        <Text variant="small" tone="muted">
          {t.noQuote}
        </Text>
      )}
      {extended && (
        <Row
          wrap
          gap={space.xs}
          justify="flex-end"
          testID={`watch-extended-${symbol}`}
          style={styles.line}
        >
          {isNarrow ? (
            <Text variant="micro">{t.extended[extended.session]}</Text>
          ) : (
            <Badge label={t.extended[extended.session]} />
          )}
          <Text variant="small" tone="muted">
            {money.price(extended.price)}
          </Text>
          <Text variant="small" tone="muted">
            {formatPercent(extended.change)}
          </Text>
        </Row>
      )}
    </>
  );
}

/** Reads no price itself, so that a tick redraws only the figures that changed. */
export const QuoteRow = memo(function QuoteRow({ symbol }: Props): ReactElement {
  const rowStyles = useRowStyles();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, COLUMN_WIDTH) / fontScale;
  const columns = COLUMNS.find(({ from }) => room >= from) ?? NARROWEST;
  const isStacked = room < NARROWEST_FROM;
  return (
    <Touchable
      testID={`watch-row-${symbol}`}
      style={[rowStyles.row, columns === NARROWEST && styles.narrow, isStacked && styles.stacked]}
      onPress={() => {
        navigation.navigate('QuoteDetail', { symbol });
      }}
    >
      <RowName symbol={symbol} />
      <DayCandles symbol={symbol} width={columns.candles * fontScale} />
      <View style={[styles.prices, { width: isStacked ? '100%' : columns.prices * fontScale }]}>
        <Prices symbol={symbol} isNarrow={columns === NARROWEST} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  narrow: { gap: space.xs, marginHorizontal: space.lg },
  stacked: { flexWrap: 'wrap' },
  prices: { alignItems: 'flex-end', gap: 1 },
  line: { rowGap: 0, maxWidth: '100%' },
});
