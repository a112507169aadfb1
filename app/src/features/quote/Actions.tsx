import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useSymbolInfo } from '../../state/market';
import { watchlistAtom } from '../../state/user-data';
import { Button, Row } from '../../ui';
import { useWatchlistEdits } from '../../widgets';

export function Actions({ symbol }: { symbol: string }): ReactElement | null {
  const t = useMessages('quote');
  const navigation = useAppNavigation();
  const { add, remove } = useWatchlistEdits();
  const isWatched = useAtomValue(watchlistAtom).includes(symbol);
  const isListed = useSymbolInfo(symbol) !== undefined;
  if (!isListed && !isWatched) return null;
  return (
    <Row align="stretch">
      <Button
        grow
        variant="secondary"
        label={isWatched ? t.removeFromWatchlist : t.addToWatchlist}
        testID="quote-watch"
        onPress={() => {
          (isWatched ? remove : add)(symbol);
        }}
      />
      <Button
        grow
        label={t.recordPurchase}
        disabled={!isListed}
        testID="quote-record"
        onPress={() => {
          navigation.navigate('EntryForm', { symbol });
        }}
      />
    </Row>
  );
}
