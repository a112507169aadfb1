import { LegendList } from '@legendapp/list/react-native';
import { useAtomValue } from 'jotai';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { type RefreshControlProps, ScrollView, StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n';
import { onlineAtom } from '../../state/network';
import { Button, Card, EmptyState, ErrorState, space, Text } from '../../ui';
import { Headline } from './Headline';
import type { Feed, Story } from './stories';
import { StorySkeletons } from './StorySkeletons';
import { Tickers } from './Tickers';

const CHIPS_ON_A_CARD = 3;

interface StoryListProps {
  feed: Feed;
  refreshControl?: ReactElement<RefreshControlProps>;
}

function renderStory({ item }: { item: Story }): ReactElement {
  return (
    <View style={styles.row}>
      <Card>
        <Headline story={item} />
        <Tickers symbols={item.tickers.slice(0, CHIPS_ON_A_CARD)} />
      </Card>
    </View>
  );
}

function ListEnd({ feed }: { feed: Feed }): ReactElement {
  const t = useMessages('news');
  const retry = (): void => (feed.hasMore ? feed.loadMore() : void feed.refresh());
  if (feed.hasMore && !feed.hasFailed) return <StorySkeletons count={2} />;
  return (
    <View style={styles.end}>
      {feed.hasFailed ? (
        <Button variant="secondary" label={t.loadMore} onPress={retry} />
      ) : (
        <Text variant="caption" tone="muted" align="center" testID="news-end">
          {t.end}
        </Text>
      )}
    </View>
  );
}

export function StoryList({ feed, refreshControl }: StoryListProps): ReactElement {
  const t = useMessages('news');
  const { offlineError } = useMessages('common');
  const isOnline = useAtomValue(onlineAtom);
  if (feed.stories === undefined && !feed.hasFailed) return <StorySkeletons count={5} />;
  if (!feed.stories?.length) {
    return (
      <ScrollView tabIndex={0} refreshControl={refreshControl}>
        {feed.stories ? (
          <EmptyState icon={Newspaper} title={t.emptyTitle} message={t.emptyMessage} />
        ) : (
          <ErrorState
            message={isOnline ? undefined : offlineError}
            onRetry={() => void feed.refresh()}
          />
        )}
      </ScrollView>
    );
  }
  return (
    <LegendList
      testID="news-list"
      style={styles.list}
      data={feed.stories}
      keyExtractor={(story) => story.id}
      renderItem={renderStory}
      estimatedItemSize={130}
      recycleItems={false}
      onEndReached={feed.loadMore}
      refreshControl={refreshControl}
      ListFooterComponent={<ListEnd feed={feed} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  row: { paddingHorizontal: space.lg, paddingBottom: space.gap },
  end: { padding: space.lg },
});
