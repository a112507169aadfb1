import { atom, useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';

import { useMessages } from '../../../i18n';
import { Sections, useAppNavigation } from '../../../navigation';
import { holdingsAtom, pricedSymbolsAtom, shownLedgerAtom } from '../../../state/ledger';
import { refreshMarket, useLiveQuotes } from '../../../state/market';
import { syncNow } from '../../../state/user-data';
import { Card, EmptyState, IconButton, Screen, useRefresh } from '../../../ui';
import { useAfterPaint } from '../../../ui/useAfterPaint';
import { CurrencyToggle, MarketStatusBar } from '../../../widgets';
import { AccountFilter } from '../../../widgets/AccountFilter';
import { UserDataGate } from '../../../widgets/UserDataGate';
import { CardList } from '../../../ui/CardList';
import { DemoNotice, isDemoAtom } from '../demo/DemoPortfolio';
import { SettledCard } from '../figures/SettledCard';
import { AllocationCard } from './AllocationCard';
import { orderedSymbolsAtom } from './atoms';
import { FirstSteps } from './FirstSteps';
import { HoldingRow } from './HoldingRow';
import { HoldingsHeading } from './HoldingsHeading';
import { PortfolioLinks } from './PortfolioLinks';
import { PortfolioNotices } from './PortfolioNotices';
import { SummaryCard } from './SummaryCard';

/** Below a longer list than this, the links to tax and the rest would be out of reach. */
const SHORT_LIST = 12;

const isEmptyAtom = atom((get) => get(shownLedgerAtom).securities.size === 0);

const Overview = memo(function Overview(): ReactElement {
  const t = useMessages('portfolio');
  const { open } = useAtomValue(holdingsAtom);
  return (
    <>
      <DemoNotice />
      <AccountFilter />
      {open.length > 0 ? (
        <SummaryCard />
      ) : (
        <Card>
          <EmptyState title={t.nothingHeld} testID="nothing-held" />
        </Card>
      )}
      <PortfolioNotices />
      <AllocationCard />
    </>
  );
});

const More = memo(function More(): ReactElement {
  const holdings = useAtomValue(holdingsAtom);
  const isDemo = useAtomValue(isDemoAtom);
  // Other features work out tax and dividends for their sections.
  const isPainted = useAfterPaint();
  return (
    <>
      <SettledCard settled={holdings} scope="total" />
      {isPainted && !isDemo && <Sections slot="portfolio" />}
      <PortfolioLinks />
    </>
  );
});

function Holdings(): ReactElement {
  useLiveQuotes(useAtomValue(pricedSymbolsAtom));
  const symbols = useAtomValue(orderedSymbolsAtom);
  const refresh = useRefresh(() => Promise.all([refreshMarket(), syncNow()]));
  const isShort = symbols.length <= SHORT_LIST;
  return (
    <CardList
      testID="holdings-list"
      items={symbols}
      keyOf={(symbol) => symbol}
      renderRow={(symbol) => <HoldingRow symbol={symbol} />}
      heading={<HoldingsHeading count={symbols.length} />}
      before={
        <>
          <Overview />
          {!isShort && <More />}
        </>
      }
      after={isShort && <More />}
      refreshControl={refresh.control}
    />
  );
}

export function PortfolioScreen(): ReactElement {
  const t = useMessages('portfolio');
  const title = useMessages('common').tabs.Portfolio;
  const navigation = useAppNavigation();
  const isEmpty = useAtomValue(isEmptyAtom);
  const actions = (
    <>
      <CurrencyToggle />
      <IconButton
        icon={Plus}
        label={t.recordPurchase}
        testID="add-entry"
        onPress={() => navigation.navigate('EntryForm')}
      />
    </>
  );
  return (
    <UserDataGate tab title={title}>
      <Screen
        tab
        title={title}
        actions={actions}
        banner={<MarketStatusBar />}
        scroll={isEmpty}
        testID="portfolio"
      >
        {isEmpty ? <FirstSteps /> : <Holdings />}
      </Screen>
    </UserDataGate>
  );
}
