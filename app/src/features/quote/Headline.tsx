import { multiply } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatChange, formatKrw, formatPrice, useMessages } from '../../i18n';
import {
  instrumentOf,
  optionalDecimal,
  percentAsFraction,
  quoteLoadingAtom,
  usdKrwAtom,
  useQuote,
  useSymbolInfo,
  useSymbolName,
} from '../../state/market';
import { currencyAtom } from '../../state/preferences';
import { ChangeText, Row, Skeleton, space, Stack, Text, TickTint } from '../../ui';
import { IndexName } from '../../widgets';
import { usePriceFormat } from './usePriceFormat';

/** Characters past which the price already fills a small phone's width. */
const LONG_PRICE = 10;

function StockName({ symbol }: { symbol: string }): ReactElement {
  const info = useSymbolInfo(symbol);
  return (
    <Row wrap gap={6} style={styles.line}>
      <Text variant="row" testID="quote-name" style={styles.name}>
        {useSymbolName(symbol)}
      </Text>
      {info && <Text variant="caption" tone="muted">{`${symbol} · ${info.exchange}`}</Text>}
    </Row>
  );
}

export function Headline({ symbol }: { symbol: string }): ReactElement {
  const t = useMessages('market');
  const format = usePriceFormat(symbol);
  const instrument = instrumentOf(symbol);
  const quote = useQuote(symbol);
  const isLoading = useAtomValue(quoteLoadingAtom(symbol));
  const currency = useAtomValue(currencyAtom);
  const rate = useAtomValue(usdKrwAtom);

  const price = optionalDecimal(quote?.price);
  const priceText = format(price);
  const change = formatChange(
    format(optionalDecimal(quote?.change), { signed: true, of: price }),
    percentAsFraction(quote?.change_pct),
  );
  const inWon = price === null || rate === null ? null : multiply(price, rate);
  return (
    <Stack gap={2} align="flex-start" style={styles.headline}>
      <Stack role="heading" aria-level={1} style={styles.line}>
        {instrument.kind === 'stock' && <StockName symbol={symbol} />}
        {instrument.kind === 'index' && <IndexName {...instrument} />}
        {instrument.kind === 'fx' && <Text variant="row">{t.fx}</Text>}
      </Stack>
      {isLoading ? (
        <Stack>
          <Skeleton width={160} height={38} />
          <Skeleton width={120} height={18} />
        </Stack>
      ) : (
        <>
          <TickTint value={price}>
            <Text
              variant="hero"
              maxFontSizeMultiplier={priceText.length > LONG_PRICE ? 1 : 1.4}
              testID="quote-price"
            >
              {priceText}
            </Text>
          </TickTint>
          <Row wrap style={styles.line}>
            <ChangeText text={quote ? change : t.noQuote} testID="quote-change" />
            {quote && instrument.kind === 'stock' && (
              <Text variant="caption" tone="muted">
                {currency === 'KRW' ? formatPrice(price) : formatKrw(inWon)}
              </Text>
            )}
          </Row>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  headline: { paddingHorizontal: space.xs },
  line: { rowGap: 0, maxWidth: '100%' },
  name: { flexShrink: 1 },
});
