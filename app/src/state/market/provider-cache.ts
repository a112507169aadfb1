import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getDefaultStore, useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { cacheStorage } from '../../platform/key-value';
import { queryClient } from '../api';
import { storedAtom } from '../preferences';

/** Whose market data the server gave last. Null until it has answered once on this device. */
export const providerAtom = storedAtom<string | null>('provider', null);

interface ProviderCache<Value> {
  read(provider: string): Promise<Value | undefined>;
  write(provider: string, value: Value): Promise<void>;
}

/**
 * A value kept on the device for each provider, so that sample and real data never mix.
 * All of it can be fetched again, so a storage failure counts as a miss.
 */
export function providerCache<Value>(name: string): ProviderCache<Value> {
  const key = (provider: string): string => `cache/${provider}/${name}`;
  return {
    read: (provider) =>
      cacheStorage.read(key(provider)).then(
        (saved) => (saved ?? undefined) as Value | undefined,
        () => undefined,
      ),
    write: (provider, value) => cacheStorage.write(key(provider), value).catch(() => undefined),
  };
}

/** The queries saved since the server last named its provider. */
const unconfirmed = new Set<string>();

/** An answer does not say whose data it is, so those filed under the wrong provider are dropped. */
export function confirmCachedQueries(assumed: string | null, actual: string): void {
  if (assumed !== null && assumed !== actual) {
    for (const key of unconfirmed) void providerCache(key).write(assumed, null);
    queryClient.removeQueries({ queryKey: [assumed] });
  }
  unconfirmed.clear();
}

interface CachedQuery<Value> {
  key: string;
  fetch: () => Promise<Value>;
  staleTime?: number;
  refetchInterval?: number;
  enabled?: boolean;
}

/** A query that paints its last answer from the device while the server is asked again. */
export function useCachedQuery<Value>({
  key,
  fetch,
  ...options
}: CachedQuery<Value>): UseQueryResult<Value> {
  const provider = useAtomValue(providerAtom);

  useEffect(() => {
    const queryKey = [provider, key];
    const isEmpty = (): boolean => queryClient.getQueryData(queryKey) === undefined;
    if (provider === null || !isEmpty()) return;
    void providerCache<Value>(key)
      .read(provider)
      .then((saved) => {
        if (isEmpty()) queryClient.setQueryData(queryKey, saved, { updatedAt: 0 });
      });
  }, [provider, key]);

  return useQuery({
    ...options,
    queryKey: [provider, key],
    queryFn: async () => {
      const value = await fetch();
      if (provider !== null && provider === getDefaultStore().get(providerAtom)) {
        unconfirmed.add(key);
        void providerCache<Value>(key).write(provider, value);
      }
      return value;
    },
  });
}
