import { ZERO } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { formatRate, useMessages } from '../../../i18n';
import { useAccountName, valuedHoldingAtom } from '../../../state/ledger';
import { quoteLoadingAtom } from '../../../state/market';
import { useMoney } from '../../../state/money';
import { Card, Divider, FigureRow, Stack, Text } from '../../../ui';
import { Headline } from '../figures/Headline';
import { ValuationFigures } from '../figures/ValuationFigures';

export function HoldingSummary({ symbol }: { symbol: string }): ReactElement {
  const t = useMessages('portfolio');
  const money = useMoney();
  const nameOf = useAccountName();
  const valued = useAtomValue(valuedHoldingAtom(symbol));
  const isLoading = useAtomValue(quoteLoadingAtom(symbol));
  if (!valued || valued.holding.quantity === ZERO) {
    return (
      <Card testID="holding-closed">
        <Text variant="caption" tone="muted">
          {symbol}
        </Text>
        <Text variant="heading">{t.noneHeld}</Text>
      </Card>
    );
  }
  const { holding, price } = valued;
  const isWon = money.currency === 'KRW';
  return (
    <Card>
      <Headline
        label={`${symbol} ${t.value}`}
        valuation={valued}
        isLoading={isLoading}
        scope="holding"
      />
      <ValuationFigures valuation={valued} scope="holding" />
      <Divider />
      <Stack gap={6}>
        <FigureRow
          dense
          label={t.quantity}
          value={t.shares(money.quantity(holding.quantity))}
          testID="holding-quantity"
        />
        <FigureRow
          dense
          label={isWon ? t.averageCostAtTodaysRate : t.averageCost}
          value={money.price(holding.averageCost)}
          testID="holding-average"
        />
        <FigureRow dense label={t.price} value={money.price(price?.price)} />
        {isWon && <FigureRow dense label={t.averageRate} value={formatRate(holding.averageRate)} />}
        {holding.accounts.length > 1 &&
          holding.accounts.map(({ accountId, quantity }) => (
            <FigureRow
              dense
              key={accountId}
              label={nameOf(accountId)}
              value={t.shares(money.quantity(quantity))}
            />
          ))}
      </Stack>
    </Card>
  );
}
