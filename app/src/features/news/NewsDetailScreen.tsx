import { ApiError } from '@seohak/contract';
import { openBrowserAsync } from 'expo-web-browser';
import { useAtomValue } from 'jotai';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n';
import { useGoBack } from '../../navigation';
import { onlineAtom } from '../../state/network';
import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  Screen,
  SkeletonRows,
  space,
  Stack,
  Text,
  toast,
} from '../../ui';
import { MarketStatusBar } from '../../widgets';
import { Byline } from './Byline';
import { type Story, useStory } from './stories';
import { Tickers } from './Tickers';

function Article({ story }: { story: Story }): ReactElement {
  const t = useMessages('news');
  return (
    <>
      <Card>
        <Stack gap={space.md}>
          <Text variant="heading" role="heading" aria-level={2}>
            {story.title_ko}
          </Text>
          <Byline story={story} />
          {story.summary_ko !== '' && <Text selectable>{story.summary_ko}</Text>}
          <Tickers symbols={story.tickers} />
        </Stack>
      </Card>
      {story.translated && (
        <Card testID="news-english">
          <Text variant="caption" tone="muted">
            {t.original}
          </Text>
          <Text variant="row">{story.title_en}</Text>
          {story.summary_en !== '' && (
            <Text selectable tone="muted">
              {story.summary_en}
            </Text>
          )}
        </Card>
      )}
      {(story.sample || story.translated) && (
        <Text variant="caption" tone="muted" align="center">
          {story.sample ? t.sampleNote : t.machineNote}
        </Text>
      )}
    </>
  );
}

export function NewsDetailScreen({ id }: { id: string }): ReactElement {
  const t = useMessages('news');
  const common = useMessages('common');
  const isOnline = useAtomValue(onlineAtom);
  const goBack = useGoBack();
  const { story, query } = useStory(id);
  const openOriginal = (url: string): void => {
    openBrowserAsync(url, { windowFeatures: { noopener: true } }).catch(() =>
      toast.error(t.cannotOpen),
    );
  };

  function body(): ReactElement {
    if (story) return <Article story={story} />;
    if (query.error instanceof ApiError && query.error.status === 404) {
      return (
        <EmptyState
          icon={Newspaper}
          title={t.gone}
          action={{ label: common.back, onPress: goBack }}
        />
      );
    }
    return query.isError ? (
      <ErrorState
        message={isOnline ? undefined : common.offlineError}
        onRetry={() => void query.refetch()}
      />
    ) : (
      <SkeletonRows count={4} />
    );
  }

  return (
    <Screen
      title={common.tabs.News}
      testID="news-detail"
      banner={<MarketStatusBar />}
      footer={
        story && (
          <Button
            icon={ExternalLink}
            label={t.openOriginal}
            testID="open-original"
            onPress={() => openOriginal(story.url)}
          />
        )
      }
    >
      {body()}
    </Screen>
  );
}
