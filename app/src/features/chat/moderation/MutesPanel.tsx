import { answerOf } from '@seohak/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { formatKoreaDateTime, useLanguage, useMessages } from '../../../i18n';
import { api } from '../../../state/api';
import { Chip, ListRow } from '../../../ui';
import { PanelList, type PanelProps } from './PanelList';
import { MODERATION_KEY } from './requests';

export function MutesPanel({ decide, isBusy }: PanelProps): ReactElement {
  const t = useMessages('chat');
  const language = useLanguage();
  const mutes = useQuery({
    queryKey: [...MODERATION_KEY, 'mutes'],
    queryFn: () => answerOf(api.GET('/chat/moderation/mutes')),
    staleTime: 0,
  });
  return (
    <PanelList query={mutes} emptyTitle={t.nobodyMuted}>
      {mutes.data?.items.map(({ author_id, nickname, muted_until }) => (
        <ListRow
          key={author_id}
          title={nickname}
          subtitle={t.until(formatKoreaDateTime(Date.parse(muted_until), language))}
          trailing={
            <Chip
              label={t.unmute}
              disabled={isBusy}
              onPress={() => {
                decide({ action: 'unmute', author_id });
              }}
            />
          }
        />
      ))}
    </PanelList>
  );
}
