import { memo, type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { formatKoreaTime, useMessages } from '../../../i18n';
import { Badge, makeStyles, Row, space, Text, Touchable } from '../../../ui';
import { TickerChip } from '../../../widgets';
import type { ChatMessage } from '../wire';
import { limitLines, nicknameOf } from './rows';

interface MessageBubbleProps {
  message: ChatMessage;
  isOwn: boolean;
  onSelect?: (message: ChatMessage) => void;
}

/** The body is plain text, so no link in it can be tapped. */
export const MessageBubble = memo(function MessageBubble({
  message,
  isOwn,
  onSelect,
}: MessageBubbleProps): ReactElement {
  const t = useMessages('chat');
  const styles = useStyles();
  const select = (): void => onSelect?.(message);
  const isHeld = useRef(false);
  const body = (
    <Text tone={isOwn ? 'onInk' : 'ink'} testID="chat-body">
      {limitLines(message.body)}
    </Text>
  );
  return (
    <View testID="chat-message" style={[styles.message, isOwn && styles.ownMessage]}>
      <Row gap={space.xs} wrap>
        {!isOwn && (
          <Text variant="label" tone="muted">
            {nicknameOf(message, t)}
          </Text>
        )}
        {message.from_moderator && <Badge label={t.moderatorBadge} />}
        <Text variant="caption" tone="muted">
          {formatKoreaTime(Date.parse(message.created_at))}
        </Text>
      </Row>
      <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>
        {onSelect ? (
          <Touchable
            accessibilityHint={t.openMenu}
            style={styles.text}
            onPress={select}
            onLongPress={() => {
              isHeld.current = true;
              select();
            }}
            onTouchEnd={(event) => {
              // A browser would turn the lifted finger into a click on the menu that just opened.
              if (isHeld.current) event.preventDefault();
              isHeld.current = false;
            }}
          >
            {body}
          </Touchable>
        ) : (
          <View style={styles.text}>{body}</View>
        )}
        {message.ticker !== null && (
          <View style={styles.chip}>
            <TickerChip symbol={message.ticker} />
          </View>
        )}
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  message: { alignItems: 'flex-start', gap: 3, paddingHorizontal: space.lg, paddingVertical: 5 },
  ownMessage: { alignItems: 'flex-end' },
  bubble: { maxWidth: '86%', borderRadius: 16, overflow: 'hidden' },
  otherBubble: { borderTopLeftRadius: 4, backgroundColor: colors.card },
  ownBubble: { borderTopRightRadius: 4, backgroundColor: colors.ink },
  text: { paddingHorizontal: 14, paddingVertical: 11 },
  chip: { alignSelf: 'flex-start', paddingHorizontal: 14, marginTop: -space.sm, marginBottom: 6 },
}));
