import { atom, useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useMessages } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { holdingsAtom, pricedSymbolsAtom, shownLedgerAtom } from '../../../state/ledger';
import { useLiveQuotes } from '../../../state/market';
import { isArrivingAtom } from '../../../state/user-data';
import { Card, CardList, EmptyState, IconButton, Screen, SkeletonRows } from '../../../ui';
import {
  AccountFilter,
  CurrencyToggle,
  MarketStatusBar,
  useFullRefresh,
  UserDataGate,
} from '../../../widgets';
import { DemoNotice } from '../demo/DemoPortfolio';
import { SettledCard } from '../figures/SettledCard';
import { AllocationCard } from './AllocationCard';
import { orderedSymbolsAtom } from './atoms';
import { FirstSteps } from './FirstSteps';
import { HoldingRow } from './HoldingRow';
import { HoldingsHeading } from './HoldingsHeading';
import { PortfolioLinks } from './PortfolioLinks';
import { PortfolioNotices } from './PortfolioNotices';
import { Shortcuts } from './Shortcuts';
import { SummaryCard } from './SummaryCard';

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
      <Shortcuts />
      <AllocationCard />
    </>
  );
});

const More = memo(function More(): ReactElement {
  const holdings = useAtomValue(holdingsAtom);
  return (
    <>
      <SettledCard settled={holdings} scope="total" />
      <PortfolioLinks />
    </>
  );
});

function Holdings(): ReactElement {
  useLiveQuotes(useAtomValue(pricedSymbolsAtom));
  const symbols = useAtomValue(orderedSymbolsAtom);
  const refresh = useFullRefresh();
  return (
    <CardList
      testID="holdings-list"
      items={symbols}
      keyOf={(symbol) => symbol}
      renderRow={(symbol) => <HoldingRow symbol={symbol} />}
      heading={<HoldingsHeading count={symbols.length} />}
      before={<Overview />}
      after={<More />}
      refreshControl={refresh.control}
    />
  );
}

function NoEntries(): ReactElement {
  const isArriving = useAtomValue(isArrivingAtom);
  return isArriving ? (
    <Card>
      <SkeletonRows />
    </Card>
  ) : (
    <FirstSteps />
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
        {isEmpty ? <NoEntries /> : <Holdings />}
      </Screen>
    </UserDataGate>
  );
}
