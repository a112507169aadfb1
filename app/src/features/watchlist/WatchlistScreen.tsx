import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import {
  isArrivingAtom,
  userDataStatusAtom,
  useUserDataActions,
  watchlistAtom,
} from '../../state/user-data';
import {
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  Screen,
  SkeletonRows,
  space,
  Stack,
  Text,
} from '../../ui';
import { CurrencyToggle, MarketStatusBar, useFullRefresh } from '../../widgets';
import { PopularStocks } from './PopularStocks';
import { Rows } from './Rows';
import { useStarting } from './useStarting';

export function WatchlistScreen(): ReactElement {
  const t = useMessages('watchlist');
  const common = useMessages('common');
  const navigation = useAppNavigation();
  const actions = useUserDataActions();
  const symbols = useAtomValue(watchlistAtom);
  const isAwaited = useAtomValue(isArrivingAtom) && symbols.length === 0;
  const stored = useAtomValue(userDataStatusAtom);
  const status = isAwaited ? 'loading' : stored;
  const { isStarting, stay } = useStarting();
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const refresh = useFullRefresh();
  const [isEditing, setEditing] = useState(false);
  if (isEditing && symbols.length === 0) setEditing(false);

  const openSearch = (): void => {
    navigation.navigate('SymbolSearch');
  };
  const listActions = (
    <>
      {symbols.length > 0 && (
        <Button
          compact
          variant="plain"
          label={isEditing ? common.done : common.edit}
          testID="watchlist-edit"
          onPress={() => {
            setEditing(!isEditing);
          }}
        />
      )}
      {refresh.button}
    </>
  );

  return (
    <Screen
      tab
      title={common.tabs.Watchlist}
      surface="card"
      scroll={false}
      actions={
        <>
          <CurrencyToggle />
          <IconButton icon={Plus} label={t.add} testID="watchlist-add" onPress={openSearch} />
        </>
      }
      banner={<MarketStatusBar actions={listActions} />}
    >
      <Animated.ScrollView ref={scroller} testID="watchlist" refreshControl={refresh.control}>
        <Rows symbols={symbols} scroller={scroller} isEditing={isEditing} />
        <Stack style={styles.below}>
          {status === 'loading' && <SkeletonRows count={6} />}
          {status === 'failed' && (
            <ErrorState
              message={t.unreadable}
              onRetry={() => {
                actions.reopen();
              }}
            />
          )}
          {status === 'ready' && symbols.length === 0 && (
            <EmptyState
              icon={Star}
              title={t.emptyTitle}
              message={t.emptyMessage}
              action={{ label: t.search, onPress: openSearch, testID: 'watchlist-search' }}
            />
          )}
          {isStarting && !isEditing && (
            <>
              <Text variant="label" tone="muted" align="center" style={styles.popular}>
                {t.popular}
              </Text>
              <PopularStocks centred onPick={stay} />
            </>
          )}
        </Stack>
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  below: { paddingHorizontal: 20, paddingBottom: space.xl },
  popular: { paddingTop: space.lg },
});
