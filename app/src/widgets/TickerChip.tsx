import type { ReactElement } from 'react';

import { formatPercent } from '../i18n';
import { useAppNavigation } from '../navigation';
import { percentAsFraction, useQuote } from '../state/market';
import { ChangeText, makeStyles, Row, space, Text, Touchable } from '../ui';

/** A symbol with today's change, which opens its Quote Detail. */
export function TickerChip({ symbol }: { symbol: string }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const change = percentAsFraction(useQuote(symbol)?.change_pct);
  return (
    <Touchable
      role="link"
      testID={`ticker-chip-${symbol}`}
      style={styles.target}
      onPress={() => {
        navigation.navigate('QuoteDetail', { symbol });
      }}
    >
      <Row gap={space.xs} style={styles.chip}>
        <Text variant="label">{`$${symbol}`}</Text>
        {change !== null && <ChangeText variant="label" text={formatPercent(change)} />}
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, dark }) => ({
  // The target is taller than the chip, and reaches into the space around it.
  target: { alignSelf: 'flex-start', marginVertical: -6 },
  chip: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: space.sm,
    backgroundColor: dark ? colors.fill : colors.page,
  },
}));
