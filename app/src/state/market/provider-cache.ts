import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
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
      (cacheStorage.read(key(provider)) as Promise<Value | undefined>).catch(() => undefined),
    write: (provider, value) => cacheStorage.write(key(provider), value).catch(() => undefined),
  };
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
      if (provider !== null) void providerCache<Value>(key).write(provider, value);
      return value;
    },
  });
}
