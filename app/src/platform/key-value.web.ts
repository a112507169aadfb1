import { type IDBPDatabase, openDB } from 'idb';
import type * as phone from './key-value';

export const settingsStorage: typeof phone.settingsStorage = localStorage;

const TABLE = 'values';
let opening: Promise<IDBPDatabase> | undefined;

function database(): Promise<IDBPDatabase> {
  opening ??= openDB('seohak-cache', 1, {
    upgrade(created) {
      created.createObjectStore(TABLE);
    },
  });
  return opening;
}

export const cacheStorage: typeof phone.cacheStorage = {
  read: async (key): Promise<unknown> => (await database()).get(TABLE, key),
  async write(key, value) {
    await (await database()).put(TABLE, value, key);
  },
  clear: async () => (await database()).clear(TABLE),
};
