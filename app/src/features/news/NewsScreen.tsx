import { useIsFocused } from '@react-navigation/native';
import { MAX_NEWS_SYMBOLS } from '@seohak/contract';
import { holdingsOf } from '@seohak/ledger';
import { atom, useAtom, useAtomValue } from 'jotai';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { ledgerAtom } from '../../state/ledger';
import { storedAtom } from '../../state/preferences';
import { watchlistAtom } from '../../state/user-data';
import { EmptyState, Screen, Segmented, useRefresh } from '../../ui';
import { MarketStatusBar } from '../../widgets';
import { useFeed } from './stories';
import { StoryList } from './StoryList';

const filterAtom = storedAtom<'all' | 'mine'>('news-filter', 'all');

/** Null for all news, else the watchlist and what is held in any account. */
const symbolsAtom = atom((get) => {
  if (get(filterAtom) === 'all') return null;
  const held = holdingsOf(get(ledgerAtom)).open.map((holding) => holding.symbol);
  return [...new Set([...get(watchlistAtom), ...held])].slice(0, MAX_NEWS_SYMBOLS).sort();
});

export function NewsScreen(): ReactElement {
  const t = useMessages('news');
  const { tabs } = useMessages('common');
  const navigation = useAppNavigation();
  const [filter, setFilter] = useAtom(filterAtom);
  const symbols = useAtomValue(symbolsAtom);
  const feed = useFeed(symbols, useIsFocused());
  const refresh = useRefresh(feed.refresh);
  const options = [
    { value: 'all', label: t.all, testID: 'news-all' },
    { value: 'mine', label: t.mine, testID: 'news-mine' },
  ] as const;
  const addStocks = (): void => {
    navigation.navigate('SymbolSearch');
  };
  return (
    <Screen
      tab
      title={tabs.News}
      testID="news"
      scroll={symbols?.length === 0}
      actions={
        <>
          <Segmented
            compact
            label={t.filter}
            options={options}
            value={filter}
            onChange={setFilter}
          />
          {refresh.button}
        </>
      }
      banner={<MarketStatusBar />}
    >
      {symbols?.length === 0 ? (
        <EmptyState
          icon={Star}
          title={t.noStocksTitle}
          message={t.noStocksMessage}
          action={{ label: t.addStocks, onPress: addStocks }}
        />
      ) : (
        <StoryList key={filter} feed={feed} refreshControl={refresh.control} />
      )}
    </Screen>
  );
}
