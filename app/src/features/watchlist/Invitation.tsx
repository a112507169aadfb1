import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { watchlistAtom } from '../../state/user-data';
import { Button, Card } from '../../ui';
import { PopularStocks } from './PopularStocks';
import { useStarting } from './useStarting';

/** A new user's first step, on the screen where the app opens. */
export function Invitation(): ReactElement | null {
  const t = useMessages('watchlist');
  const navigation = useAppNavigation();
  const hasAdded = useAtomValue(watchlistAtom).length > 0;
  const { isStarting, stay } = useStarting();
  if (!isStarting) return null;
  return (
    <Card title={t.inviteTitle} testID="invitation">
      <PopularStocks onPick={stay} />
      {hasAdded && (
        <Button
          compact
          variant="secondary"
          label={t.openWatchlist}
          onPress={() => {
            navigation.navigate('Tabs', { screen: 'Watchlist' });
          }}
        />
      )}
    </Card>
  );
}
