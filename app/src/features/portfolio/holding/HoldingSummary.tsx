import { ZERO } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { formatRate, useMessages } from '../../../i18n';
import { useAccountName, valuedHoldingAtom } from '../../../state/ledger';
import { quoteLoadingAtom } from '../../../state/market';
import { useMoney } from '../../../state/money';
import { Card, Divider, Notice, Stack, Text } from '../../../ui';
import { FigureLine } from '../figures/FigureLine';
import { Headline } from '../figures/Headline';
import { MissingRateNotice } from '../figures/MissingRateNotice';
import { useShares } from '../figures/text';
import { ValuationFigures } from '../figures/ValuationFigures';

export function HoldingSummary({ symbol }: { symbol: string }): ReactElement {
  const t = useMessages('portfolio');
  const money = useMoney();
  const shares = useShares();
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
    <>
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
          <FigureLine
            label={t.quantity}
            value={shares(holding.quantity)}
            testID="holding-quantity"
          />
          <FigureLine
            label={isWon ? t.averageCostAtTodaysRate : t.averageCost}
            value={money.price(holding.averageCost)}
            testID="holding-average"
          />
          <FigureLine label={t.price} value={money.price(price?.price)} />
          {isWon && <FigureLine label={t.averageRate} value={formatRate(holding.averageRate)} />}
          {holding.accounts.length > 1 &&
            holding.accounts.map(({ accountId, quantity }) => (
              <FigureLine key={accountId} label={nameOf(accountId)} value={shares(quantity)} />
            ))}
        </Stack>
      </Card>
      {!price && !isLoading && <Notice tone="warning" message={t.missingPrice(symbol)} />}
      {price?.previousClose === null && <Notice message={t.missingPreviousClose(symbol)} />}
      <MissingRateNotice />
      {isWon && holding.paidKrw === null && <Notice message={t.missingRate(symbol)} />}
    </>
  );
}
