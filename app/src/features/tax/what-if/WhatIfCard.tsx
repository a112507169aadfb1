import {
  abs,
  lastTradeDate,
  QUANTITY_PLACES,
  type SalePreview,
  toPlain,
  ZERO,
} from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { formatMonthDay, useLanguage, useMessages } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { hasAccountsAtom, useAccountName } from '../../../state/ledger';
import { useLiveQuotes, useSymbolName } from '../../../state/market';
import { useMoney } from '../../../state/money';
import { Card, Divider, LinkCard, ListRow, Row, space, Text, Touchable } from '../../../ui';
import { lossesAtom, ownHoldingsAtom, saleContextAtom, saleYearAtom } from './atoms';

const MOST_SUGGESTIONS = 5;

function LossRow({ loss }: { loss: SalePreview }): ReactElement {
  const t = useMessages('tax');
  const money = useMoney();
  const navigation = useAppNavigation();
  const name = useSymbolName(loss.symbol);
  const nameOf = useAccountName();
  const hasAccounts = useAtomValue(hasAccountsAtom);
  const realizes = t.realizesLoss(money.krw(abs(loss.gainKrw ?? ZERO)));
  const params = {
    symbol: loss.symbol,
    account: loss.accountId,
    quantity: toPlain(loss.quantity, QUANTITY_PLACES),
  };
  return (
    <Touchable
      testID={`loss-${loss.symbol}`}
      style={{ paddingVertical: space.xs }}
      onPress={() => navigation.navigate('WhatIf', params)}
    >
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <Text
          variant="row"
          style={{ flexShrink: 1 }}
        >{`${name} ${t.shares(money.quantity(loss.quantity))}`}</Text>
        <Text variant="row" style={{ marginLeft: 'auto' }}>
          {t.taxChangeOf(money.krw(loss.taxChange))}
        </Text>
      </Row>
      <Text variant="caption" tone="muted">
        {hasAccounts ? `${realizes} · ${nameOf(loss.accountId)}` : realizes}
      </Text>
    </Touchable>
  );
}

function Suggestions({ onTry }: { onTry: () => void }): ReactElement {
  const t = useMessages('tax');
  const language = useLanguage();
  const holdings = useAtomValue(ownHoldingsAtom);
  const year = useAtomValue(saleYearAtom);
  const losses = useAtomValue(lossesAtom);
  const context = useAtomValue(saleContextAtom);
  useLiveQuotes(holdings.map(({ symbol }) => symbol));
  const isKnown = context?.taxYearOf(year).assessment != null;
  return (
    <Card title={t.whatIf} testID="what-if-card">
      <Text variant="caption" tone="muted">
        {t.lastTradeDate(formatMonthDay(lastTradeDate(year), language), year)}
      </Text>
      {losses.slice(0, MOST_SUGGESTIONS).map((loss) => (
        <LossRow key={loss.symbol + loss.accountId} loss={loss} />
      ))}
      {isKnown && losses.length !== 1 && (
        <Text variant="caption" tone="muted">
          {losses.length === 0 ? t.noLosses : t.eachAlone}
        </Text>
      )}
      <Divider />
      <ListRow title={t.tryQuantity} testID="open-what-if" onPress={onTry} />
    </Card>
  );
}

/** Savings are suggested only under the year that a sale would change. */
export function WhatIfCard({ shownYear }: { shownYear: number }): ReactElement | null {
  const t = useMessages('tax');
  const navigation = useAppNavigation();
  const year = useAtomValue(saleYearAtom);
  const open = (): void => navigation.navigate('WhatIf');
  if (useAtomValue(ownHoldingsAtom).length === 0) return null;
  if (year === shownYear) return <Suggestions onTry={open} />;
  return (
    <LinkCard title={t.whatIf} subtitle={t.countsIn(year)} testID="open-what-if" onPress={open} />
  );
}
