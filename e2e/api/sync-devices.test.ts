import { randomUUID } from 'node:crypto';
import {
  answerOf,
  CHANGES_PER_PUSH,
  DOCUMENT_BYTES_PER_USER,
  ENTRIES_PER_USER,
  PUSH_BYTES,
} from '@seohak/contract';
import { clearMergedGuest, mergeGuest, viewOf } from '@seohak/sync';
import { MemoryJournal, openEditor, purchase, purchases } from '@seohak/sync/testing';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../support/server';
import { signIn } from '../support/sign-in';
import { openSyncDevice } from '../support/sync-device';

const server = await startServer();
afterAll(() => server.stop());

const DAY_MS = 86_400_000;

/** Two synced devices, whose clocks a test can set off by `clocks`. */
async function pair() {
  const user = await signIn(server);
  const clocks = { a: 0, b: 0 };
  const a = await openSyncDevice(user.api, () => Date.now() + clocks.a);
  const b = await openSyncDevice(user.api, () => Date.now() + clocks.b);
  const syncAll = async () => {
    for (const device of [a, b, a]) await device.sync();
  };
  await syncAll();
  return { ...user, a, b, clocks, syncAll };
}

test('an add on one device survives a reorder on the other', async () => {
  const { a, b, syncAll } = await pair();
  for (const symbol of ['AAPL', 'MSFT', 'NVDA']) await a.editor.addSymbol(symbol);
  await syncAll();
  await b.editor.addSymbol('TSLA');
  await a.editor.reorderSymbols(['NVDA', 'AAPL', 'MSFT']);
  await syncAll();
  for (const { view } of [a, b]) expect(view().watchlist).toEqual(['NVDA', 'AAPL', 'MSFT', 'TSLA']);
});

test.each(['earlier', 'later'])(
  'the %s edit syncs first; the loser can be brought back',
  async (first) => {
    const { a, b, clocks, syncAll } = await pair();
    clocks.a = -60_000;
    await a.editor.save({ entries: [purchase(1, { note: 'earlier' })] });
    await b.editor.save({ entries: [purchase(1, { note: 'later' })] });
    clocks.a = 0;
    const [leader, follower] = first === 'earlier' ? [a, b] : [b, a];
    await leader.sync();
    await syncAll();
    for (const { view } of [a, b]) expect(view().entries).toMatchObject([{ note: 'later' }]);

    const { setAside } = follower.view();
    expect(setAside).toMatchObject([{ reason: 'superseded', record: { note: 'earlier' } }]);
    await follower.editor.restore(setAside[0]!.id);
    await syncAll();
    for (const { view } of [a, b]) {
      expect(view()).toMatchObject({ entries: [{ note: 'earlier' }], setAside: [] });
    }
  },
);

test('an edit made under a clock that jumped a year ahead does not beat later ones', async () => {
  const { a, b, clocks, syncAll } = await pair();
  clocks.a = 365 * DAY_MS;
  await a.editor.save({ entries: [purchase(1, { note: 'fast' })] });
  await a.sync();
  const landed = Date.parse(a.view().entries[0]!.updated_at);
  await expect.poll(() => Date.now(), { timeout: 5_000 }).toBeGreaterThan(landed);
  clocks.b = 60_000;
  await b.editor.save({ entries: [purchase(1, { note: 'right' })] });
  clocks.b = 0;
  await syncAll();
  expect(a.view().entries).toMatchObject([{ note: 'right' }]);
});

test('a refused edit is set aside and holds nothing up', async () => {
  const { a, b, clocks, syncAll } = await pair();
  await a.editor.save({ entries: [purchase(1)] });
  await a.sync();
  clocks.a = 400 * DAY_MS;
  const purchased_on = new Date(Date.now() + 300 * DAY_MS).toISOString().slice(0, 10);
  await a.editor.save({ entries: [purchase(1, { purchased_on }), purchase(2)] });
  await syncAll();
  expect(a.view().setAside).toMatchObject([{ reason: 'invalid_record', record: { purchased_on } }]);
  expect(a.unsent()).toBe(0);
  for (const { view } of [a, b]) expect(view().entries).toMatchObject([purchase(1), purchase(2)]);
});

test('the 51st symbol, made of two offline adds, is reported', async () => {
  const { a, b, syncAll } = await pair();
  for (let count = 0; count < 49; count++) await a.editor.addSymbol(`S${count}`);
  await syncAll();
  await a.editor.addSymbol('AAPL');
  await b.editor.addSymbol('MSFT');
  await syncAll();
  expect(b.view().watchlist).toEqual(a.view().watchlist);
  expect(b.view().setAside).toMatchObject([{ reason: 'watchlist_full' }]);

  await b.editor.removeSymbol('S0');
  await b.editor.restore(b.view().setAside[0]!.id);
  await syncAll();
  expect(a.view().watchlist.slice(-2)).toEqual(['AAPL', 'MSFT']);
});

test('a large first sync goes in batches with progress, and later ones carry only changes', async () => {
  const { api, a, b } = await pair();
  const documents = [{ key: 'import/odd', value: { text: 'a\0\ud83d', number: 0.1 + 0.2 } }];
  await a.editor.save({ entries: purchases(2_500), documents });
  const before = a.view();
  await a.sync();
  await b.sync();
  expect(b.view()).toEqual(a.view());
  expect(b.view().documents.get('import/odd')).toEqual(documents[0]!.value);
  expect(a.progress.length).toBeGreaterThan(2);
  expect(b.progress).toEqual(
    [1_000, 2_000].map((done) => ({ direction: 'down', done, total: 2_501 })),
  );
  expect(viewOf(a.replica.state, before).documents).toBe(before.documents);

  const { cursor: since } = a.replica.state.bookmarks;
  await b.editor.save({ deleteEntries: [purchase(7).id] });
  await b.sync();
  const { records } = await answerOf(api.GET('/sync', { params: { query: { since } } }));
  expect(records).toMatchObject([{ record: { id: purchase(7).id, deleted: true } }]);
  expect(await answerOf(api.GET('/lots'))).toMatchObject({ has_more: true, cursor: 1_002 });
});

test('a device away for longer than checkpoints are kept brings nothing old back', async () => {
  const { a, b, profile, syncAll } = await pair();
  await a.editor.save({ entries: purchases(2) });
  await syncAll();
  await server.sql('UPDATE checkpoints SET number = -5000 WHERE user_id = $1', [profile.id]);
  await a.editor.save({ deleteEntries: [purchase(1).id] });
  await a.sync();
  await server.sql('UPDATE checkpoints SET number = 0 WHERE user_id = $1 AND number > -5000', [
    profile.id,
  ]);
  for (let quantity = 1; quantity <= 40; quantity++) {
    await a.editor.save({ entries: [purchase(2, { quantity: String(quantity) })] });
    await a.sync();
  }
  const kept = await server.sql('SELECT FROM checkpoints WHERE user_id = $1', [profile.id]);
  expect(kept).toHaveLength(41);

  await syncAll();
  for (const { view } of [a, b]) {
    expect(view()).toMatchObject({ entries: [{ quantity: '40' }], setAside: [] });
  }
});

test('a reader that polls during racing writes misses none', async () => {
  const { api, b } = await pair();
  let isWriting = true;
  const writes = Promise.all(
    purchases(60).map((body) => answerOf(api.POST('/lots', { body }))),
  ).finally(() => (isWriting = false));
  while (isWriting) await b.sync();
  await writes;
  await b.sync();
  expect(b.view().entries).toHaveLength(60);
});

test("the guest's data is cleared only once the server has it", async () => {
  const { a, b, syncAll } = await pair();
  const disk = new MemoryJournal();
  const guest = await openEditor(disk);
  const clear = () => clearMergedGuest(a.replica, () => Promise.resolve(guest.replica));
  await guest.editor.save({ entries: [purchase(1)] });
  await mergeGuest(guest.replica.state, a.replica, a.device, { skipDuplicates: false });
  await guest.editor.addSymbol('LATE');
  await clear();
  expect(guest.view().entries).toHaveLength(1);

  await syncAll();
  await clear();
  expect(guest.view()).toMatchObject({ entries: [], watchlist: ['LATE'] });
  expect(JSON.stringify(disk.pages)).not.toContain('AAPL');
  expect(b.view().entries).toMatchObject([purchase(1)]);
});

test('a full account refuses new records, and still takes edits', async () => {
  const { a, profile } = await pair();
  await a.editor.save({ entries: [purchase(1)] });
  await a.sync();
  await server.sql('UPDATE checkpoints SET entries = $2, document_bytes = $3 WHERE user_id = $1', [
    profile.id,
    ENTRIES_PER_USER,
    DOCUMENT_BYTES_PER_USER,
  ]);
  const entries = [purchase(1, { quantity: '1' }), purchase(2)];
  await a.editor.save({ entries, documents: [{ key: 'tax/2024', value: 1 }] });
  await a.sync();
  expect(a.view().setAside.map(({ reason }) => reason)).toEqual(['documents_full', 'ledger_full']);
  expect(a.view().entries).toMatchObject([{ quantity: '1' }]);
});

test('a push is limited, and each malformed record is refused on its own', async () => {
  const { api } = await signIn(server);
  const push = (records: unknown[]) => {
    const changes = records.map((record) => ({ operation_id: randomUUID(), based_on: [], record }));
    return answerOf(api.POST('/sync', { body: { changes } as never }));
  };
  await expect(push(Array(CHANGES_PER_PUSH + 1).fill(1))).rejects.toMatchObject({ status: 400 });
  await expect(push(['x'.repeat(PUSH_BYTES)])).rejects.toMatchObject({ status: 413 });

  const document = (key: string, value: unknown) => ({
    key,
    value,
    updated_at: '9999-01-01T00:00:00Z',
    deleted: false,
  });
  const bad = [
    null,
    [],
    { id: 5 },
    document('a/\0', 1),
    document('a/big', 'x'.repeat(70_000)),
    document('watchlist/AAPL', null),
    document('watchlist/order', [[]]),
  ];
  const { outcomes } = await push([...bad, document('a/fine', null), ...bad]);
  const refusals = bad.map(() => 'refused');
  expect(outcomes.map(({ status }) => status)).toEqual([...refusals, 'saved', ...refusals]);
});
