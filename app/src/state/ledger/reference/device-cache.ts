import { atom, type Atom, getDefaultStore } from 'jotai';
import { atomFamily } from 'jotai-family';
import { providerAtom, providerCache } from '../../market';
import { credentialsAtom } from '../../session';

type Values<Value> = ReadonlyMap<string, Value>;

export interface DeviceCache<Value> {
  /** What has been read or saved for the current provider. */
  valuesAtom: Atom<Values<Value>>;
  /** Brings these keys in from the device, and gives all that is then in memory. */
  load: (provider: string, keys: readonly string[]) => Promise<Values<Value>>;
  /** A value with the same content keeps its identity, so that nothing is replayed for it. */
  save: (provider: string, values: Values<Value>) => Promise<void>;
}

const store = getDefaultStore();

/** Closes and splits show which symbols were held, so each sign-out starts the caches afresh. */
export const signOutsAtom = atom(0);

store.sub(credentialsAtom, () => {
  if (store.get(credentialsAtom) === null) store.set(signOutsAtom, (count) => count + 1);
});

export function isSameJson(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

export function deviceCache<Value>(name: string): DeviceCache<Value> {
  const memory = atomFamily((_provider: string | null) => atom<Values<Value>>(new Map()));
  const disk = (key: string): ReturnType<typeof providerCache<Value>> =>
    providerCache(`${name}/${key}`);
  const remember = (provider: string, added: (readonly [string, Value])[]): void => {
    if (added.length > 0) store.set(memory(provider), (held) => new Map([...held, ...added]));
  };

  store.sub(signOutsAtom, () => {
    for (const provider of memory.getParams()) store.set(memory(provider), new Map());
  });

  return {
    valuesAtom: atom((get) => get(memory(get(providerAtom)))),

    async load(provider, keys) {
      // What the device still holds from before a sign-out is being erased.
      if (store.get(signOutsAtom) > 0) return store.get(memory(provider));
      const isMissing = (key: string): boolean => !store.get(memory(provider)).has(key);
      const read = await Promise.all(
        keys.filter(isMissing).map(async (key) => [key, await disk(key).read(provider)] as const),
      );
      remember(
        provider,
        read.flatMap(([key, value]) => (value && isMissing(key) ? [[key, value] as const] : [])),
      );
      return store.get(memory(provider));
    },

    async save(provider, values) {
      const held = store.get(memory(provider));
      const changed = [...values].filter(([key, value]) => !isSameJson(held.get(key), value));
      remember(provider, changed);
      await Promise.all(changed.map(([key, value]) => disk(key).write(provider, value)));
    },
  };
}
