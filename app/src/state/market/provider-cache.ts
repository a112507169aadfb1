import { cacheStorage } from '../../platform/key-value';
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
