import { answerOf, type Schemas } from '@seohak/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { formatKoreaDateTime, useLanguage, useMessages } from '../../../i18n';
import { api } from '../../../state/api';
import { Badge, Button, Chip, Row, Stack, Text } from '../../../ui';
import { limitLines } from '../list/rows';
import { PanelList, type PanelProps } from './PanelList';
import { MODERATION_KEY } from './requests';

export function LogPanel(props: PanelProps): ReactElement {
  const t = useMessages('chat');
  const log = useInfiniteQuery({
    queryKey: [...MODERATION_KEY, 'log'],
    queryFn: ({ pageParam: before }) =>
      answerOf(api.GET('/chat/moderation/log', { params: { query: { before } } })),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ items, has_older }) => (has_older ? items.at(-1)?.id : undefined),
    staleTime: 0,
  });
  return (
    <>
      <PanelList query={log} emptyTitle={t.emptyLog}>
        {log.data?.pages
          .flatMap(({ items }) => items)
          .map((entry) => (
            <LogEntry key={entry.id} entry={entry} {...props} />
          ))}
      </PanelList>
      {log.hasNextPage && (
        <Button
          compact
          variant="secondary"
          label={log.isFetchNextPageError ? t.olderFailed : t.moreLog}
          busy={log.isFetchingNextPage}
          onPress={() => void log.fetchNextPage()}
        />
      )}
    </>
  );
}

function LogEntry({
  entry,
  decide,
  isBusy,
}: PanelProps & { entry: Schemas['AuditEntry'] }): ReactElement {
  const t = useMessages('chat');
  const language = useLanguage();
  const time = (instant: string): string => formatKoreaDateTime(Date.parse(instant), language);
  const { action, message_id, body, muted_until } = entry;
  const impersonal: Partial<Record<typeof action, string>> = {
    auto_hide: t.byReports,
    grant: t.byServer,
    revoke: t.byServer,
  };
  const canRestore = entry.is_removed && (action === 'hide' || action === 'confirm');
  return (
    <Row testID="chat-log-entry">
      <Stack grow gap={4}>
        <Row wrap gap={6}>
          <Badge label={t.actions[action]} />
          <Text variant="row">{entry.subject ?? t.deletedUser}</Text>
        </Row>
        {body !== null && <Text>{limitLines(body)}</Text>}
        {muted_until !== null && <Text>{t.until(time(muted_until))}</Text>}
        <Text variant="caption" tone="muted">
          {`${impersonal[action] ?? entry.moderator ?? t.deletedUser} · ${time(entry.created_at)}`}
        </Text>
      </Stack>
      {canRestore && message_id && (
        <Chip
          label={t.restore}
          disabled={isBusy}
          onPress={() => {
            decide({ action: 'restore', id: message_id });
          }}
        />
      )}
    </Row>
  );
}
