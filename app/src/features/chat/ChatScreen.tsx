import { useAtomValue } from 'jotai';
import Info from 'lucide-react-native/icons/info';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useMessages } from '../../i18n';
import { onlineAtom } from '../../state/network';
import { EmptyState, ErrorState, IconButton, Screen } from '../../ui';
import { MarketStatusBar } from '../../widgets';
import { AboutSheet } from './AboutSheet';
import { Composer } from './composer/Composer';
import { MessageList, type MessageListHandle } from './list/MessageList';
import { MessageSkeleton } from './list/MessageSkeleton';
import { toRows } from './list/rows';
import { MessageMenu } from './MessageMenu';
import { ModerationSheet } from './moderation/ModerationSheet';
import { ReviewBanner } from './moderation/ReviewBanner';
import { useRoom } from './room/useRoom';
import { useViewer } from './standing';
import type { ChatMessage } from './wire';

/** It scrolls, because on an iPhone only a touch on a scroll view puts the keyboard away. */
function Centred({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
      {children}
    </ScrollView>
  );
}

export function ChatScreen(): ReactElement {
  const t = useMessages('chat');
  const common = useMessages('common');
  const isOnline = useAtomValue(onlineAtom);
  const [room, { history, connection, older }] = useRoom();
  const { isSignedIn, standing, isLoading } = useViewer();
  const list = useRef<MessageListHandle>(null);
  const [sheet, setSheet] = useState<'about' | 'moderation' | null>(null);
  const [selected, setSelected] = useState<ChatMessage | null>(null);
  const rows = useMemo(() => (history ? toRows(history, standing) : []), [history, standing]);
  const isModerator = standing?.is_moderator ?? false;
  const reconnecting = connection === 'reconnecting' ? t.reconnecting : undefined;

  const show = (next: typeof sheet) => (): void => {
    setSheet(next);
  };

  function content(): ReactElement {
    if (!history && connection === 'reconnecting') {
      const message = isOnline ? common.serverError : common.offlineError;
      return (
        <Centred>
          <ErrorState message={message} onRetry={room.enter} />
        </Centred>
      );
    }
    if (!history || isLoading) return <MessageSkeleton />;
    if (rows.length === 0 && !history.hasOlder) {
      return (
        <Centred>
          <EmptyState icon={MessagesSquare} title={t.emptyTitle} message={t.emptyMessage} />
        </Centred>
      );
    }
    return (
      <MessageList
        ref={list}
        room={room}
        rows={rows}
        older={history.hasOlder ? older : 'none'}
        onSelect={setSelected}
      />
    );
  }

  return (
    <Screen
      tab
      title={common.tabs.Chat}
      scroll={false}
      testID="chat-screen"
      actions={
        <>
          {isModerator && (
            <IconButton icon={ShieldCheck} label={t.moderation} onPress={show('moderation')} />
          )}
          <IconButton icon={Info} label={t.about} onPress={show('about')} />
        </>
      }
      banner={
        <>
          <MarketStatusBar disconnection={isOnline ? reconnecting : t.offline} />
          {isModerator && <ReviewBanner onPress={show('moderation')} />}
        </>
      }
      footer={
        <Composer
          isSignedIn={isSignedIn}
          isOnline={isOnline}
          mutedUntil={standing?.muted_until ?? null}
          onShowRules={show('about')}
          onSent={(message) => {
            room.addSent(message);
            list.current?.showNewest();
          }}
        />
      }
    >
      {content()}
      <MessageMenu
        message={selected}
        isSignedIn={isSignedIn}
        standing={standing}
        onClose={() => {
          setSelected(null);
        }}
      />
      {sheet === 'about' && <AboutSheet standing={standing} onClose={show(null)} />}
      {sheet === 'moderation' && isModerator && <ModerationSheet onClose={show(null)} />}
    </Screen>
  );
}
