import { historyRange } from '@seohak/ledger';
import { useAtomValue } from 'jotai';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { type ReactElement, useMemo, useState } from 'react';
import { useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { isDemoAtom, usDateAtom, useHistory } from '../../state/ledger';
import { onlineAtom } from '../../state/network';
import { currencyAtom } from '../../state/preferences';
import { Card, EmptyState, ErrorState, Notice, Screen, Segmented, Skeleton } from '../../ui';
import {
  AccountFilter,
  CurrencyToggle,
  MarketStatusBar,
  SymbolsNotice,
  UserDataGate,
} from '../../widgets';
import { RANGE_NAMES, type RangeName, startOfRange } from './ranges';
import { ReturnCards } from './ReturnCards';
import { ValueCard } from './ValueCard';

function HistoryContent(): ReactElement {
  const t = useMessages('history');
  const portfolio = useMessages('portfolio');
  const common = useMessages('common');
  const navigation = useAppNavigation();
  const isOnline = useAtomValue(onlineAtom);
  const isDemo = useAtomValue(isDemoAtom);
  const { history, status, isStale, retry } = useHistory(useAtomValue(currencyAtom));
  const [rangeName, setRangeName] = useState<RangeName>('year');
  const from = startOfRange(rangeName, useAtomValue(usDateAtom));
  const range = useMemo(() => historyRange(history, from), [history, from]);

  if (status === 'loading') {
    return (
      <Card>
        <Skeleton width="60%" height={32} />
        <Skeleton width="100%" height={280} />
      </Card>
    );
  }
  if (status === 'failed' || history.days.length < 2) {
    const record = {
      label: portfolio.recordPurchase,
      onPress: () => navigation.navigate('EntryForm'),
    };
    return (
      <Card>
        {status === 'failed' && history.days.length > 0 ? (
          <ErrorState message={isOnline ? undefined : common.offlineError} onRetry={retry} />
        ) : (
          <EmptyState
            icon={ChartLine}
            title={t.emptyTitle}
            message={t.emptyMessage}
            action={record}
          />
        )}
      </Card>
    );
  }
  const { estimated, rateDoubt } = history;
  const lacksRate = range.gain === null || range.points.some(({ putIn }) => putIn === null);
  return (
    <>
      {isDemo && <Notice message={portfolio.demoNotice} />}
      {isStale && isOnline && (
        <Notice tone="warning" message={t.stale} action={{ label: common.retry, onPress: retry }} />
      )}
      <ValueCard range={range}>
        <Segmented
          label={t.range}
          value={rangeName}
          onChange={setRangeName}
          options={RANGE_NAMES.map((name) => ({
            value: name,
            label: t.ranges[name],
            testID: `range-${name}`,
          }))}
        />
      </ValueCard>
      {lacksRate && <Notice tone="warning" message={t.missingRate} />}
      <ReturnCards range={range} />
      <SymbolsNotice symbols={estimated} message={t.estimated} />
      {rateDoubt === 'estimated' && <Notice message={t.estimatedRates} />}
    </>
  );
}

export function HistoryScreen(): ReactElement {
  const t = useMessages('history');
  return (
    <UserDataGate title={t.title}>
      <Screen
        title={t.title}
        actions={<CurrencyToggle />}
        banner={<MarketStatusBar />}
        testID="history"
      >
        <AccountFilter />
        <HistoryContent />
      </Screen>
    </UserDataGate>
  );
}
