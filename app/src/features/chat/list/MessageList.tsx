import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import {
  type ReactElement,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, useLanguage, useMessages } from '../../../i18n';
import { Button, space, Text, TOUCH_TARGET } from '../../../ui';
import type { Room, RoomState } from '../room/room';
import type { ChatMessage } from '../wire';
import { MessageBubble } from './MessageBubble';
import { NewestPill } from './NewestPill';
import type { MessageRow, Row } from './rows';

export interface MessageListHandle {
  showNewest: () => void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  room: Room;
  rows: Row[];
  older: RoomState['older'] | 'none';
  onSelect: (message: ChatMessage) => void;
}

const isMessage = (row: Row): row is MessageRow => row.kind === 'message';
const KEEP_PLACE = { data: true, size: true, shouldRestorePosition: isMessage };

export function MessageList({ ref, room, rows, older, onSelect }: MessageListProps): ReactElement {
  const t = useMessages('chat');
  const list = useRef<LegendListRef>(null);
  const [isFollowing, setFollowing] = useState(true);
  const showNewest = (): void => void list.current?.scrollToEnd({ animated: false });
  const loadOlder = (): void => void room.loadOlder();
  useImperativeHandle(ref, () => ({ showNewest }));

  useEffect(() => list.current?.getState().listen('isFollowingEnd', setFollowing), []);
  useEffect(() => {
    room.setFollowing(isFollowing);
  }, [room, isFollowing]);

  const renderItem = useCallback(
    ({ item }: { item: Row }) =>
      isMessage(item) ? (
        <MessageBubble
          message={item.message}
          isOwn={item.isOwn}
          onSelect={item.hasMenu ? onSelect : undefined}
        />
      ) : (
        <DaySeparator date={item.date} />
      ),
    [onSelect],
  );

  return (
    <View role="region" aria-label={t.messages} style={styles.fill}>
      <LegendList
        ref={list}
        testID="chat-list"
        data={rows}
        renderItem={renderItem}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        estimatedItemSize={76}
        recycleItems={false}
        alignItemsAtEnd
        initialScrollAtEnd
        maintainScrollAtEnd
        maintainVisibleContentPosition={KEEP_PLACE}
        onStartReached={loadOlder}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={styles.fill}
        ListHeaderComponent={
          // Keeps its height when empty, so that the last page moves nothing.
          <View style={styles.header}>
            {older !== 'none' && (
              <Button
                compact
                variant="plain"
                label={older === 'failed' ? t.olderFailed : t.loadOlder}
                busy={older === 'loading'}
                onPress={loadOlder}
              />
            )}
          </View>
        }
      />
      {!isFollowing && <NewestPill messages={rows.filter(isMessage)} onPress={showNewest} />}
    </View>
  );
}

function DaySeparator({ date }: { date: string }): ReactElement {
  return (
    <Text variant="label" tone="muted" align="center" testID="chat-day" style={styles.day}>
      {formatDate(date, useLanguage())}
    </Text>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: TOUCH_TARGET, alignItems: 'center' },
  day: { paddingVertical: space.md },
});
