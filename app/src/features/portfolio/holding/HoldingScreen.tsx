import { decimal, type Security, ZERO } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { type ReactElement, useMemo } from 'react';
import { formatQuantity, useMessages } from '../../../i18n';
import { Sections, useAppNavigation } from '../../../navigation';
import { accountFilterAtom, holdingAtom, isDemoAtom, shownLedgerAtom } from '../../../state/ledger';
import { useLiveQuotes, useSymbolName } from '../../../state/market';
import { Button, Card, CardList, EmptyState, IconButton, Row, Screen, Text } from '../../../ui';
import { AccountFilter, CurrencyToggle, MarketStatusBar, UserDataGate } from '../../../widgets';
import { DemoNotice } from '../demo/DemoPortfolio';
import { SettledCard } from '../figures/SettledCard';
import { entryLines, findSecurity } from './entry-lines';
import { EntryRow } from './EntryRow';
import { HoldingNotices } from './HoldingNotices';
import { HoldingQuestions } from './HoldingQuestions';
import { HoldingSummary } from './HoldingSummary';

function Entries({ security }: { security: Security }): ReactElement {
  const t = useMessages('portfolio');
  const { symbol } = security;
  const filter = useAtomValue(accountFilterAtom);
  const holding = useAtomValue(holdingAtom(symbol));
  const isDemo = useAtomValue(isDemoAtom);
  const lines = useMemo(() => entryLines(security, filter), [security, filter]);
  return (
    <CardList
      testID="entries-list"
      items={lines}
      keyOf={({ parsed }) => parsed.entry.id}
      renderRow={(line) => <EntryRow {...line} />}
      heading={
        <Text variant="row" role="heading" aria-level={2} testID="entry-count">
          {t.entries(formatQuantity(decimal(lines.length)))}
        </Text>
      }
      before={
        <>
          <DemoNotice />
          <AccountFilter />
          {holding && <HoldingQuestions holding={holding} />}
          <HoldingSummary symbol={symbol} />
          {holding && <HoldingNotices holding={holding} />}
          {holding && <SettledCard settled={holding} scope="holding" />}
          {!isDemo && <Sections slot="holdingDetail" symbol={symbol} />}
        </>
      }
    />
  );
}

export function HoldingScreen(props: { symbol: string }): ReactElement {
  const t = useMessages('portfolio');
  const navigation = useAppNavigation();
  const security = findSecurity(useAtomValue(shownLedgerAtom), props.symbol);
  const symbol = security?.symbol ?? props.symbol;
  const name = useSymbolName(symbol);
  const held = useAtomValue(holdingAtom(symbol))?.quantity ?? ZERO;
  const canSell = !useAtomValue(isDemoAtom) && held > ZERO;
  useLiveQuotes(security ? [symbol] : []);
  const record = (kind: string) => () => navigation.navigate('EntryForm', { symbol, kind });
  return (
    <UserDataGate title={name}>
      <Screen
        title={name}
        testID="holding-detail"
        scroll={!security}
        banner={<MarketStatusBar />}
        actions={
          <>
            <IconButton
              icon={ChartCandlestick}
              label={t.seeQuote}
              testID="see-quote"
              onPress={() => navigation.navigate('QuoteDetail', { symbol })}
            />
            <CurrencyToggle />
          </>
        }
        footer={
          <Row align="stretch">
            {canSell && (
              <Button
                grow
                variant="secondary"
                label={t.recordSale}
                testID="holding-sell"
                onPress={record('sell')}
              />
            )}
            <Button grow label={t.recordPurchase} testID="holding-buy" onPress={record('buy')} />
          </Row>
        }
      >
        {security ? (
          <Entries security={security} />
        ) : (
          <Card>
            <EmptyState title={t.emptyTitle} message={t.emptyMessage} testID="holding-empty" />
          </Card>
        )}
      </Screen>
    </UserDataGate>
  );
}
