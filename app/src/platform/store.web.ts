import type { Journal, JournalPage } from '@seohak/sync';
import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

interface Schema extends DBSchema {
  pages: { key: number; value: JournalPage };
}

/** One IndexedDB database for each owner: an account's id, or the guest. */
export function openJournal(owner: string): Promise<Journal> {
  const name = `user-data-${owner}`;
  let connection: IDBPDatabase<Schema> | null = null;
  const connect = async (): Promise<IDBPDatabase<Schema>> =>
    (connection ??= await openDB<Schema>(name, 1, {
      upgrade: (created) => created.createObjectStore('pages', { keyPath: 'position' }),
      // A browser may close the connection, as Safari does to a tab in the background.
      terminated: () => (connection = null),
    }));
  const otherTabs = new BroadcastChannel(name);

  return Promise.resolve({
    readAfter: async (position) =>
      (await connect()).getAll('pages', IDBKeyRange.lowerBound(position, true)),

    async append(after, texts, mode) {
      const database = await connect();
      const { store, done } = database.transaction('pages', 'readwrite', { durability: 'strict' });
      const write = async (): Promise<boolean> => {
        const last = await store.openKeyCursor(null, 'prev');
        if ((last?.key ?? 0) !== after) return false;
        try {
          if (mode === 'replace') await store.clear();
          for (const [index, text] of texts.entries()) {
            await store.add({ position: after + index + 1, text });
          }
        } catch (error) {
          // A call that throws before it makes a request would let the earlier ones commit.
          store.transaction.abort();
          throw error;
        }
        return true;
      };
      const [isStored] = await Promise.all([write(), done]);
      if (isStored) otherTabs.postMessage(null);
      // Asks the browser not to evict the data when the disk runs low.
      if (after === 0 && isSecureContext) void navigator.storage.persist();
      return isStored;
    },

    watch(listener) {
      otherTabs.addEventListener('message', listener);
      return () => {
        otherTabs.removeEventListener('message', listener);
      };
    },
  });
}
