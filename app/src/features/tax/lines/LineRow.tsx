import type { Decimal, TaxLine } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatRate, useMessages } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { hasAccountsAtom, useAccountName } from '../../../state/ledger';
import { useSymbolName } from '../../../state/market';
import { useMoney } from '../../../state/money';
import { Badge, CARD_INSET, ChangeText, Row, space, Text, Touchable } from '../../../ui';

export function LineRow({ line }: { line: TaxLine }): ReactElement {
  const t = useMessages('tax');
  const money = useMoney();
  const navigation = useAppNavigation();
  const name = useSymbolName(line.symbol);
  const nameOf = useAccountName();
  const hasAccounts = useAtomValue(hasAccountsAtom);
  const amounts: [string, Decimal | null][] = [
    [t.proceeds, line.proceedsKrw],
    [t.cost, line.costKrw],
    [t.expenses, line.expensesKrw],
  ];
  const acquired =
    line.method === 'average' || !line.acquiredOn
      ? t.methods.average
      : t.acquiredOn(line.acquiredOn);
  const origin = [
    !line.doubts.includes('oversold') && acquired,
    line.symbol,
    hasAccounts && nameOf(line.accountId),
  ];
  const doubts = line.doubts.filter((doubt) => doubt !== 'assumedMethod');

  // Where the cost is unknown, the fault lies with a purchase.
  const open = (): void => {
    if (line.costKrw === null) navigation.navigate('HoldingDetail', { symbol: line.symbol });
    else navigation.navigate('EntryForm', { entryId: line.entryId });
  };

  return (
    <Touchable style={styles.row} testID="tax-line" onPress={open}>
      <Row wrap style={styles.tight}>
        <Text variant="row" style={styles.name}>
          {name} {t.shares(money.quantity(line.quantity))}
        </Text>
        <ChangeText style={styles.end} text={money.krw(line.gainKrw, { signed: true })} />
      </Row>
      <Text variant="caption" tone="muted">
        {t.soldOn(line.settledOn, formatRate(line.saleRate))}
      </Text>
      <Text variant="caption" tone="muted">
        {origin.filter(Boolean).join(' · ')}
      </Text>
      {amounts.map(([label, amount]) => (
        <Row key={label} wrap style={styles.tight}>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text variant="caption" style={styles.end}>
            {money.krw(amount)}
          </Text>
        </Row>
      ))}
      {doubts.length > 0 && (
        <Row wrap gap={space.xs}>
          {doubts.map((doubt) => (
            <Badge key={doubt} label={t.doubts[doubt].badge} tone="warning" />
          ))}
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3, paddingHorizontal: CARD_INSET, paddingVertical: space.md },
  tight: { rowGap: 0 },
  end: { marginLeft: 'auto' },
  name: { flexShrink: 1 },
});
