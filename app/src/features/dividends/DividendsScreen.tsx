import { useAtomValue } from 'jotai';
import Coins from 'lucide-react-native/icons/coins';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { currentYearAtom } from '../../state/ledger';
import { Card, CardList, EmptyState, IconButton, Screen, Text } from '../../ui';
import { MarketStatusBar, UserDataGate, YearPicker } from '../../widgets';
import { dividendYearAtom, proposalsAtom, yearsWithDividendsAtom } from './atoms';
import { ProposalsCard, ProposalsNotice } from './ProposalsCard';
import { historyItems, HistoryRow } from './rows';
import { ThresholdCard } from './ThresholdCard';
import { YearCard } from './YearCard';

function Dividends(): ReactElement {
  const t = useMessages('dividends');
  const navigation = useAppNavigation();
  const current = useAtomValue(currentYearAtom);
  const years = useAtomValue(yearsWithDividendsAtom);
  const [chosen, choose] = useState<number>();
  const year = useAtomValue(dividendYearAtom(chosen ?? years[0] ?? current));
  const items = useMemo(() => historyItems(year), [year]);
  const hasProposals = useAtomValue(proposalsAtom).length > 0;
  const record = {
    label: t.record,
    onPress: () => navigation.navigate('EntryForm', { kind: 'dividend' }),
  };

  return (
    <Screen
      title={t.title}
      scroll={false}
      banner={<MarketStatusBar />}
      actions={
        <>
          <YearPicker
            years={[current, current - 1, ...years]}
            value={year.year}
            onChange={choose}
          />
          <IconButton icon={Plus} testID="add-dividend" {...record} />
        </>
      }
    >
      <CardList
        testID="dividends"
        items={items}
        keyOf={({ key }) => key}
        renderRow={(item) => <HistoryRow item={item} />}
        heading={
          <Text variant="row" role="heading" aria-level={2}>
            {t.history}
          </Text>
        }
        before={
          <>
            {items.length > 0 && <YearCard year={year} />}
            <ProposalsCard />
            {items.length === 0 && !hasProposals && (
              <Card>
                <EmptyState icon={Coins} title={t.empty} message={t.emptyHelp} action={record} />
              </Card>
            )}
            <ThresholdCard year={year} />
          </>
        }
        after={<ProposalsNotice />}
      />
    </Screen>
  );
}

export function DividendsScreen(): ReactElement {
  return (
    <UserDataGate title={useMessages('dividends').title}>
      <Dividends />
    </UserDataGate>
  );
}
