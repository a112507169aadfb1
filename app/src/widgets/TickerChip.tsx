import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { formatPercent, useMessages } from '../i18n';
import { useAppNavigation } from '../navigation';
import { currentExtendedPriceAtom, percentAsFraction, useQuote } from '../state/market';
import { ChangeText, makeStyles, Row, space, Text, Touchable } from '../ui';

/** A symbol with its change in the session under way, which opens its Quote Detail. */
export function TickerChip({ symbol }: { symbol: string }): ReactElement {
  const t = useMessages('market');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const quote = useQuote(symbol);
  const extended = useAtomValue(currentExtendedPriceAtom(symbol));
  const change = extended ? extended.change : percentAsFraction(quote?.change_pct);
  return (
    <Touchable
      role="link"
      testID={`ticker-chip-${symbol}`}
      style={styles.target}
      onPress={() => {
        navigation.navigate('QuoteDetail', { symbol });
      }}
    >
      <Row wrap gap={space.xs} style={styles.chip}>
        <Text variant="label">{`$${symbol}`}</Text>
        {extended && (
          <Text variant="small" tone="muted">
            {t.extended[extended.session]}
          </Text>
        )}
        {change !== null && <ChangeText variant="label" text={formatPercent(change)} />}
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, dark }) => ({
  // The target is taller than the chip, and reaches into the space around it.
  target: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -6, paddingVertical: 6 },
  chip: {
    rowGap: 0,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: space.sm,
    backgroundColor: dark ? colors.fill : colors.page,
  },
}));
