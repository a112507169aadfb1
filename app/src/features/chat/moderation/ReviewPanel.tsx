import { type ReactElement, useState } from 'react';
import { formatKoreaDateTime, useLanguage, useMessages } from '../../../i18n';
import { Button, Chip, Row, Stack, Text } from '../../../ui';
import { limitLines, nicknameOf } from '../list/rows';
import type { ChatMessage } from '../wire';
import { PanelList, type PanelProps } from './PanelList';
import { type Decision, MUTE_LENGTHS, useReviewQueue } from './requests';

export function ReviewPanel(props: PanelProps): ReactElement {
  const t = useMessages('chat');
  const queue = useReviewQueue();
  return (
    <PanelList query={queue} emptyTitle={t.nothingToReview}>
      {queue.data?.items.map((message) => (
        <ReviewCard key={message.id} message={message} {...props} />
      ))}
    </PanelList>
  );
}

function ReviewCard({
  message,
  decide,
  isBusy,
}: PanelProps & { message: ChatMessage }): ReactElement {
  const t = useMessages('chat');
  const { cancel } = useMessages('common');
  const time = formatKoreaDateTime(Date.parse(message.created_at), useLanguage());
  const [mute, setMute] = useState<'offered' | 'choosing' | 'done'>('offered');
  const { id, author_id } = message;
  const deciding = (decision: Decision): { disabled: boolean; onPress: () => void } => ({
    disabled: isBusy,
    onPress: () => {
      decide(decision, {
        onSuccess: () => {
          if (decision.action === 'mute') setMute('done');
        },
      });
    },
  });
  return (
    <Stack gap={6} testID="chat-review">
      <Row wrap justify="space-between">
        <Text variant="caption" tone="muted">
          <Text variant="label">{nicknameOf(message, t)}</Text> {time}
        </Text>
        {mute !== 'done' && author_id && !message.from_moderator && (
          <Chip
            label={mute === 'offered' ? t.mute : cancel}
            onPress={() => {
              setMute(mute === 'offered' ? 'choosing' : 'offered');
            }}
          />
        )}
      </Row>
      {mute === 'choosing' && author_id && (
        <Row wrap style={{ rowGap: 0 }}>
          <Text variant="label">{t.muteLength}</Text>
          {MUTE_LENGTHS.map(({ name, minutes }) => (
            <Chip
              key={name}
              label={t.muteLengths[name]}
              {...deciding({ action: 'mute', author_id, minutes })}
            />
          ))}
        </Row>
      )}
      {mute === 'done' && (
        <Text variant="caption" tone="warning" role="status">
          {t.muted(message.nickname)}
        </Text>
      )}
      <Text>{limitLines(message.body)}</Text>
      <Row align="stretch" style={{ marginTop: 6 }}>
        <Button
          grow
          compact
          variant="secondary"
          label={t.restore}
          {...deciding({ action: 'restore', id })}
        />
        <Button grow compact label={t.confirmHide} {...deciding({ action: 'hide', id })} />
      </Row>
    </Stack>
  );
}
