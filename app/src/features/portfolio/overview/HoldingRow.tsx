import { useAtomValue } from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatPercent, useMessages } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { valuedHoldingAtom } from '../../../state/ledger';
import { useSymbolName } from '../../../state/market';
import { useMoney } from '../../../state/money';
import { ChangeText, Row, Text, TickTint, Touchable, useTheme } from '../../../ui';
import { CARD_INSET } from '../../../ui/CardList';
import { PendingIcon } from '../figures/PendingIcon';
import { SIGNED, useShares } from '../figures/text';
import { holdingPendingAtom } from './atoms';

/** Reads its own holding, so that a tick redraws only the rows whose price moved. */
export const HoldingRow = memo(function HoldingRow({
  symbol,
}: {
  symbol: string;
}): ReactElement | null {
  const t = useMessages('portfolio');
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const money = useMoney();
  const shares = useShares();
  const name = useSymbolName(symbol);
  const isPending = useAtomValue(holdingPendingAtom(symbol));
  const valued = useAtomValue(valuedHoldingAtom(symbol));
  if (!valued) return null;
  const { holding, value, gainPercent, dayGain } = valued;
  const id = `holding-${symbol}`;
  return (
    <Touchable
      testID={id}
      style={styles.row}
      onPress={() => navigation.navigate('HoldingDetail', { symbol })}
    >
      <Row wrap style={styles.line}>
        <Row gap={4} style={styles.title}>
          <Text variant="row" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {name !== symbol && (
            <Text variant="caption" tone="muted">
              {symbol}
            </Text>
          )}
          {holding.oversales.length > 0 && <TriangleAlert size={15} color={colors.danger} />}
          {isPending && <PendingIcon />}
        </Row>
        <Row gap={5} style={styles.end}>
          <TickTint value={valued.price?.price}>
            <Text variant="row" testID={`${id}-value`}>
              {money.amount(value)}
            </Text>
          </TickTint>
          {value !== null && (
            <ChangeText text={formatPercent(gainPercent)} testID={`${id}-return`} />
          )}
        </Row>
      </Row>
      <Row wrap style={styles.line}>
        <Text variant="caption" tone="muted" testID={`${id}-position`} style={styles.name}>
          {`${shares(holding.quantity)} · ${t.averageShort(money.price(holding.averageCost))}`}
        </Text>
        <Text variant="caption" tone="muted" testID={`${id}-today`} style={styles.end}>
          {t.todayShort(money.amount(dayGain, SIGNED))}
        </Text>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: CARD_INSET, paddingVertical: 13 },
  line: { rowGap: 0 },
  // The name gives way first; past this width the figures take a line of their own.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
  name: { flexShrink: 1 },
  end: { marginLeft: 'auto' },
});
