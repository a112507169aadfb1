import { memoize } from './memoize';

export interface LazyMap<Key, Value> {
  get: (key: Key) => Value | undefined;
  keys: () => Iterable<Key>;
  values: () => Iterable<Value>;
}

/** `source` with each value converted when it is first read. */
export function lazyMap<Key, Source, Value>(
  source: ReadonlyMap<Key, Source>,
  convert: (value: Source) => Value,
): LazyMap<Key, Value> {
  const converted = memoize(convert);
  return {
    get(key) {
      const value = source.get(key);
      return value === undefined ? undefined : converted(value);
    },
    keys: () => source.keys(),
    values: () => [...source.values()].map(converted),
  };
}
