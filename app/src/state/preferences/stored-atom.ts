import type { SetStateAction, WritableAtom } from 'jotai';
import { atomWithStorage, createJSONStorage } from 'jotai/utils';
import { settingsStorage } from '../../platform/key-value';

export type StoredAtom<Value> = WritableAtom<Value, [SetStateAction<Value>], void>;

/** A small value that stays on this device, and is known before the first paint. */
export function storedAtom<Value>(
  key: string,
  initial: Value,
  place = settingsStorage,
): StoredAtom<Value> {
  const storage = createJSONStorage<Value>(() => place);
  return atomWithStorage(`seohak.${key}`, initial, storage, { getOnInit: true });
}
