import { answerOf } from '@seohak/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n';
import { api } from '../../state/api';
import { Chip, Divider, ListRow, Notice, Row, Sheet, Stack, Text } from '../../ui';
import { useSetBlocked } from './standing';
import { useErrorText } from './useErrorText';
import type { Author, Standing } from './wire';

interface AboutSheetProps {
  standing: Standing | undefined;
  onClose: () => void;
}

export function AboutSheet({ standing, onClose }: AboutSheetProps): ReactElement {
  const t = useMessages('chat');
  const contact = useQuery({
    queryKey: ['chat', 'contact'],
    queryFn: () => answerOf(api.GET('/chat/contact')),
  }).data?.contact;
  return (
    <Sheet visible title={t.rulesTitle} testID="chat-about" onClose={onClose}>
      {t.rules.map((rule, index) => (
        <Row key={rule} align="flex-start">
          <Text variant="row" tone="muted">
            {index + 1}
          </Text>
          <Stack grow>
            <Text>{rule}</Text>
          </Stack>
        </Row>
      ))}
      {contact && (
        <Text selectable variant="caption" tone="muted">
          {t.contact}: {contact}
        </Text>
      )}
      {standing && <BlockedList blocked={standing.blocked} />}
    </Sheet>
  );
}

function BlockedList({ blocked }: { blocked: Author[] }): ReactElement {
  const t = useMessages('chat');
  const errorText = useErrorText();
  const { mutate, error } = useSetBlocked();
  return (
    <>
      <Divider />
      <Text variant="row" role="heading" aria-level={3}>
        {t.blockedTitle}
      </Text>
      {error && <Notice tone="danger" message={errorText(error)} />}
      {blocked.length === 0 && <Text tone="muted">{t.nobodyBlocked}</Text>}
      {blocked.map(({ author_id, nickname }) => (
        <ListRow
          key={author_id}
          title={nickname}
          trailing={
            <Chip
              label={t.unblock}
              onPress={() => {
                mutate({ author_id, isBlocked: false });
              }}
            />
          }
        />
      ))}
    </>
  );
}
