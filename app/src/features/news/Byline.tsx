import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { formatRelativeTime, useLanguage, useMessages } from '../../i18n';
import { marketMinuteAtom } from '../../state/market';
import { Badge, Row, Text } from '../../ui';
import type { Story } from './stories';

/** A story's source and age, and whether it is made up or untranslated. */
export function Byline({ story }: { story: Story }): ReactElement {
  const t = useMessages('news');
  const now = useAtomValue(marketMinuteAtom);
  const age = formatRelativeTime(Date.parse(story.published_at), now, useLanguage());
  return (
    <Row wrap gap={6}>
      <Text variant="caption" tone="muted">{`${story.source} · ${age}`}</Text>
      {story.sample && <Badge label={t.sample} />}
      {!story.translated && <Badge label={t.untranslated} testID="untranslated" />}
    </Row>
  );
}
