import type { Journal, JournalPage } from '@seohak/sync';
import { openDatabaseAsync } from 'expo-sqlite';

/** One SQLite file for each owner: an account's id, or the guest. */
export async function openJournal(owner: string): Promise<Journal> {
  const database = await openDatabaseAsync(`user-data-${owner}.db`);
  await database.execAsync(`
    PRAGMA synchronous = FULL;
    PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS pages (position INTEGER PRIMARY KEY, text TEXT NOT NULL);
  `);

  return {
    readAfter: (position) =>
      database.getAllAsync<JournalPage>(
        'SELECT position, text FROM pages WHERE position > ? ORDER BY position',
        position,
      ),

    async append(after, texts, mode) {
      let isAtEnd = false;
      // No other query can join this transaction: a replica runs one call at a time.
      await database.withTransactionAsync(async () => {
        const last = await database.getFirstAsync<{ position: number | null }>(
          'SELECT max(position) AS position FROM pages',
        );
        isAtEnd = (last?.position ?? 0) === after;
        if (!isAtEnd) return;
        if (mode === 'replace') await database.runAsync('DELETE FROM pages');
        for (const [index, text] of texts.entries()) {
          await database.runAsync('INSERT INTO pages VALUES (?, ?)', after + index + 1, text);
        }
      });
      return isAtEnd;
    },

    // A phone runs one copy of the app.
    watch: () => () => undefined,
  };
}
