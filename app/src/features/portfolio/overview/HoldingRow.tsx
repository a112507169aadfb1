import { useAtomValue } from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatPercent, useMessages } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { valuedHoldingAtom } from '../../../state/ledger';
import { useSymbolName } from '../../../state/market';
import { useMoney } from '../../../state/money';
import { CARD_INSET, ChangeText, Row, Text, TickTint, Touchable, useTheme } from '../../../ui';
import { PendingIcon } from '../figures/PendingIcon';
import { holdingPendingAtom } from './atoms';

/** Below this, at the usual text size, the return moves down a line to leave room for the name. */
const ROOMY_WIDTH = 360;
/** A name wraps down to this width. With less, the figures take a line of their own. */
const NAME_WIDTH = 108;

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
  const name = useSymbolName(symbol);
  const isPending = useAtomValue(holdingPendingAtom(symbol));
  const valued = useAtomValue(valuedHoldingAtom(symbol));
  const { width, fontScale } = useWindowDimensions();
  if (!valued) return null;
  const { holding, value, gainPercent, dayGain } = valued;
  const id = `holding-${symbol}`;
  const isRoomy = width >= ROOMY_WIDTH * fontScale;
  const shares = t.shares(money.quantity(holding.quantity));
  const average = t.averageShort(money.price(holding.averageCost));
  const percent = value !== null && (
    <ChangeText
      variant={isRoomy ? 'row' : 'label'}
      text={formatPercent(gainPercent)}
      testID={`${id}-return`}
    />
  );
  return (
    <Touchable
      testID={id}
      style={styles.row}
      onPress={() => navigation.navigate('HoldingDetail', { symbol })}
    >
      <Row wrap align="flex-start" style={styles.line}>
        <Row gap={4} style={[styles.title, { flexBasis: NAME_WIDTH * fontScale }]}>
          <Text variant="row" style={styles.name}>
            {name}
            {!name.split(' ').includes(symbol) && (
              <Text variant="caption" tone="muted">{` ${symbol}`}</Text>
            )}
          </Text>
          {holding.oversales.length > 0 && <TriangleAlert size={15} color={colors.danger} />}
          {isPending && <PendingIcon />}
        </Row>
        <Row gap={5} style={styles.end}>
          <TickTint value={valued.price?.price}>
            <Text variant="row" testID={`${id}-value`}>
              {money.amount(value)}
            </Text>
          </TickTint>
          {isRoomy && percent}
        </Row>
      </Row>
      {!isRoomy && (
        <Row wrap style={styles.line}>
          <Text variant="caption" tone="muted">
            {shares}
          </Text>
          <View style={styles.end}>{percent}</View>
        </Row>
      )}
      <Row wrap style={styles.line}>
        <Text variant="caption" tone="muted" testID={`${id}-position`} style={styles.name}>
          {isRoomy ? `${shares} · ${average}` : average}
        </Text>
        <Text variant="caption" tone="muted" testID={`${id}-today`} style={styles.end}>
          {t.todayShort(money.amount(dayGain, { signed: true }))}
        </Text>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: CARD_INSET, paddingVertical: 13 },
  line: { rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
  name: { flexShrink: 1 },
  end: { marginLeft: 'auto' },
});
