import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import 'fake-indexeddb/auto';
import { openEditor, purchase, purchases } from '@seohak/sync/testing';
import Database from 'libsql';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import saved from '../../../data/saved/device-store-1.json';
import { openJournal } from './store';
import { openJournal as openWebJournal } from './store.web';

let folder: string;
let databases: Database.Database[];
let afterStatement: () => void;

// expo-sqlite's calls, on libSQL's build of SQLite and real files.
vi.mock('expo-sqlite', () => ({
  openDatabaseAsync: async (name: string) => {
    const database = new Database(join(folder, name));
    databases.push(database);
    return {
      execAsync: async (sql: string) => database.exec(sql),
      getAllAsync: async (sql: string, ...values: number[]) => database.prepare(sql).all(values),
      getFirstAsync: async (sql: string) => database.prepare(sql).get(),
      async runAsync(sql: string, ...values: (number | string)[]) {
        database.prepare(sql).run(values);
        afterStatement();
      },
      async withTransactionAsync(task: () => Promise<void>) {
        try {
          database.exec('BEGIN');
          await task();
          database.exec('COMMIT');
        } catch (error) {
          database.exec('ROLLBACK');
          throw error;
        }
      },
    };
  },
}));

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'seohak-store-'));
  databases = [];
  afterStatement = () => undefined;
  vi.stubGlobal('indexedDB', new IDBFactory());
  vi.stubGlobal('isSecureContext', false);
});

afterEach(() => {
  for (const database of databases) database.close();
  rmSync(folder, { recursive: true });
});

describe.each([
  ['SQLite', openJournal],
  ['IndexedDB', openWebJournal],
])('%s', (_, open) => {
  test('appends only at the end, and replaces in one step', async () => {
    const [first, second] = [await open('guest'), await open('guest')];
    expect(await first.append(0, ['a', '나😀'], 'extend')).toBe(true);
    expect(await second.append(0, ['lost'], 'replace')).toBe(false);
    expect(await second.readAfter(1)).toEqual([{ position: 2, text: '나😀' }]);
    expect(await second.append(2, ['c'], 'replace')).toBe(true);
    expect(await first.append(1, ['lost'], 'extend')).toBe(false);
    expect(await first.readAfter(0)).toEqual([{ position: 3, text: 'c' }]);
  });

  test('keeps each owner apart', async () => {
    await (await open('guest')).append(0, ['a'], 'extend');
    expect(await (await open('account')).readAfter(0)).toEqual([]);
  });
});

test('a full disk refuses the whole save, and loses nothing', async () => {
  const { editor } = await openEditor(await openJournal('guest'));
  await editor.save({ entries: [purchase(1)] });
  // Room for the first of the three pages.
  databases[0]!.exec('PRAGMA max_page_count = 150');
  const entries = purchases(2_500);
  await expect(editor.save({ entries })).rejects.toMatchObject({ code: 'store_failed' });
  expect((await openEditor(await openJournal('guest'))).view().entries).toHaveLength(1);

  databases[0]!.exec('PRAGMA max_page_count = 10000');
  await editor.save({ entries });
  expect((await openEditor(await openJournal('guest'))).view().entries).toHaveLength(2_500);
});

test('the files as a kill would leave them, after any statement, hold all that was saved', async () => {
  const journal = await openJournal('guest');
  await journal.append(0, ['saved'.repeat(50_000)], 'extend');
  const before = await journal.readAfter(0);
  // So small a cache that the unfinished transaction reaches the file.
  databases[0]!.exec('PRAGMA cache_size = 2');
  const kills: string[] = [];
  afterStatement = () => {
    const owner = `killed-${kills.length}`;
    for (const suffix of ['.db', '.db-journal']) {
      cpSync(join(folder, `user-data-guest${suffix}`), join(folder, `user-data-${owner}${suffix}`));
    }
    kills.push(owner);
  };
  await journal.append(1, ['a'.repeat(300_000), 'b'.repeat(300_000)], 'replace');

  expect(kills).toHaveLength(3);
  for (const owner of kills) expect(await (await openJournal(owner)).readAfter(0)).toEqual(before);
});

test("the first release's file on a phone still opens", async () => {
  const file = new URL('../../../data/saved/device-store-1.db', import.meta.url);
  cpSync(file, join(folder, 'user-data-account.db'));
  const { view, replica } = await openEditor(await openJournal('account'));
  const { documents, ...rest } = view();
  expect({ ...rest, documents: Object.fromEntries(documents) }).toMatchObject(saved.holds);
  expect([...replica.state.pendingKeys]).toEqual(saved.unsent);
});
