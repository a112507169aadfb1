import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n';
import { Sections } from '../../navigation';
import { feedStateAtom, overviewAtom, refreshMarket } from '../../state/market';
import { Card, ErrorState, Screen, Skeleton } from '../../ui';
import { MarketStatusBar } from '../../widgets';
import { FxCard, IndexCard } from './cards';
import { SessionBanner } from './SessionBanner';

function LoadingCard(): ReactElement {
  return (
    <Card>
      <Skeleton width={90} height={18} />
      <Skeleton width={140} height={26} />
      <Skeleton width={110} height={14} />
    </Card>
  );
}

function Cards(): ReactElement {
  const t = useMessages('common');
  const overview = useAtomValue(overviewAtom);
  const feedState = useAtomValue(feedStateAtom);
  if (overview) {
    return (
      <>
        {overview.indices.map((index) => (
          <IndexCard key={index.code} index={index} />
        ))}
        <FxCard fx={overview.fx} />
      </>
    );
  }
  if (feedState === 'loading') {
    return (
      <>
        {[0, 1, 2, 3].map((key) => (
          <LoadingCard key={key} />
        ))}
      </>
    );
  }
  return (
    <ErrorState
      message={feedState === 'unreachable' ? t.offlineError : t.serverError}
      onRetry={() => void refreshMarket()}
    />
  );
}

export function MarketScreen(): ReactElement {
  const t = useMessages('common');
  return (
    <Screen
      tab
      title={t.tabs.Market}
      banner={<MarketStatusBar />}
      testID="market"
      onRefresh={refreshMarket}
    >
      <SessionBanner />
      <Cards />
      <Sections slot="market" />
    </Screen>
  );
}
