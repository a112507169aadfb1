import { answerOf, type Schemas } from '@seohak/contract';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { api, queryClient } from '../../state/api';
import { providerAtom, recentItems } from '../../state/market';

export type Story = Schemas['NewsItem'];

const REFRESH_MS = 60_000;
/** A symbol's feed is read only once someone looks at it, so its first stories come a little late. */
const EMPTY_REFRESH_MS = 10_000;
const SAVED_STORIES = 100;

const useSavedStories = recentItems<Story>('news', SAVED_STORIES, ({ id }) => id);

const storyKey = (provider: string | null, id: string): unknown[] => [provider, 'story', id];

function newestFirst(a: Story, b: Story): number {
  return Date.parse(b.published_at) - Date.parse(a.published_at);
}

export interface Feed {
  /** Undefined until the server or the device has given any. */
  stories: Story[] | undefined;
  hasFailed: boolean;
  hasMore: boolean;
  loadMore: () => void;
  refresh: () => Promise<unknown>;
}

/** The news about `symbols`, or all news. It is refreshed while `isShown`. */
export function useFeed(symbols: readonly string[] | null, isShown: boolean): Feed {
  const provider = useAtomValue(providerAtom);
  const filter = symbols?.join(',');
  const query = useInfiniteQuery({
    queryKey: [provider, 'news', filter],
    queryFn: async ({ pageParam: before }) => {
      const page = await answerOf(
        api.GET('/news', { params: { query: { symbols: filter, before } } }),
      );
      for (const story of page.items) queryClient.setQueryData(storyKey(provider, story.id), story);
      return page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    enabled: isShown && filter !== '',
    staleTime: REFRESH_MS,
    // A reader who has scrolled on keeps their place until they ask for more recent news.
    refetchInterval: ({ state: { data } }) =>
      (data?.pages.length ?? 0) <= 1 &&
      (data?.pages[0]?.items.length ? REFRESH_MS : EMPTY_REFRESH_MS),
  });

  const fetched = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  const saved = useSavedStories(fetched);

  const stories = useMemo(() => {
    const isWanted = (story: Story): boolean =>
      symbols === null || story.tickers.some((ticker) => symbols.includes(ticker));
    const offline = saved?.filter(isWanted).sort(newestFirst);
    return fetched ?? (offline?.length ? offline : undefined);
  }, [fetched, saved, symbols]);

  return {
    stories,
    hasFailed: query.isError,
    hasMore: query.hasNextPage,
    loadMore: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
    refresh: query.refetch,
  };
}

export function useStory(id: string): { story: Story | undefined; query: UseQueryResult<Story> } {
  const provider = useAtomValue(providerAtom);
  const saved = useSavedStories();
  const query = useQuery({
    queryKey: storyKey(provider, id),
    queryFn: () => answerOf(api.GET('/news/{id}', { params: { path: { id } } })),
    staleTime: REFRESH_MS,
  });
  return { story: query.data ?? saved?.find((story) => story.id === id), query };
}
