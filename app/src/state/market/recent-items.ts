import { useQuery } from '@tanstack/react-query';
import { getDefaultStore, useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { queryClient } from '../api';
import { providerAtom, providerCache } from './provider-cache';

/** Takes the items just fetched, and returns those on the device once they have been read. */
type UseRecentItems<Item> = (fetched?: readonly Item[]) => readonly Item[] | undefined;

const names = new Set<string>();

/** Keeps the `limit` items that were fetched last on the device, to paint first and to read offline. */
export function recentItems<Item>(
  name: string,
  limit: number,
  idOf: (item: Item) => string,
): UseRecentItems<Item> {
  const cache = providerCache<Item[]>(name);
  names.add(name);

  function keep(provider: string, fetched: readonly Item[]): void {
    if (provider !== getDefaultStore().get(providerAtom)) return;
    const queryKey = [provider, 'recent', name];
    const ids = new Set(fetched.map(idOf));
    const others = queryClient
      .getQueryData<Item[]>(queryKey)
      ?.filter((item) => !ids.has(idOf(item)));
    const kept = [...fetched, ...(others ?? [])].slice(0, limit);
    queryClient.setQueryData(queryKey, kept);
    void cache.write(provider, kept);
  }

  return function useRecentItems(fetched) {
    const provider = useAtomValue(providerAtom);
    const { data, isSuccess } = useQuery({
      queryKey: [provider, 'recent', name],
      queryFn: async () => (provider === null ? [] : ((await cache.read(provider)) ?? [])),
      staleTime: Infinity,
    });
    useEffect(() => {
      if (provider !== null && isSuccess && fetched?.length) keep(provider, fetched);
    }, [provider, isSuccess, fetched]);
    return data;
  };
}

/** In memory only. Other queries are left alone, since screens may be waiting for them. */
export function emptyRecentItems(): void {
  queryClient.setQueriesData({ queryKey: [getDefaultStore().get(providerAtom), 'recent'] }, []);
}

/** Drops the answers that no screen is showing. Recent items stay empty, or they would be read back. */
export function forgetIdleAnswers(): void {
  emptyRecentItems();
  void queryClient.resetQueries({
    type: 'inactive',
    predicate: ({ queryKey }) => queryKey[1] !== 'recent',
  });
}

/** An item does not say whose it is, so the last ones filed under a provider may be its successor's. */
export function forgetRecentItems(provider: string): void {
  for (const name of names) void providerCache(name).write(provider, null);
  queryClient.removeQueries({ queryKey: [provider] });
}
