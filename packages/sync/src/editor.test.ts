import { expect, test } from 'vitest';
import { MemoryJournal, openEditor, purchase } from './testing';
import { viewOf } from './view';

test('one bad entry keeps the whole save out', async () => {
  const { editor, view } = await openEditor();
  const entries = [purchase(1), purchase(2, { quantity: '0' })];
  await expect(editor.save({ entries })).rejects.toMatchObject({ code: 'invalid' });
  expect(view().entries).toEqual([]);
});

test.each([
  { key: 'no-slash', value: 1 },
  { key: 'tax/한글', value: 1 },
  { key: 'watchlist/AAPL', value: 1 },
  { key: 'tax/2024', value: '가'.repeat(22_000) },
])('the document $key is refused', async (document) => {
  const { editor } = await openEditor();
  await expect(editor.save({ documents: [document] })).rejects.toMatchObject({ code: 'invalid' });
});

test('a deleted entry can be saved again, as after undoing and repeating an import', async () => {
  const { editor, view } = await openEditor();
  await editor.save({ entries: [purchase(1)] });
  await editor.save({ deleteEntries: [purchase(1).id] });
  expect(view().entries).toEqual([]);
  await editor.save({ entries: [purchase(1)] });
  expect(view().entries).toMatchObject([purchase(1)]);
});

test("a newer app's kinds and fields survive a restart and an edit", async () => {
  const journal = new MemoryJournal();
  const { replica } = await openEditor(journal);
  const stamps = { created_at: '2027-01-01T00:00:00Z', updated_at: '2027-01-01T00:00:00Z' };
  const records = [purchase(1), purchase(2, { kind: 'spin_off' })].map((draft) => ({
    ...draft,
    ...stamps,
    deleted: false,
    venue: 'ATS',
  }));
  await replica.transact(() => ({
    slots: records.map((record) => [record.id, { confirmed: { version: 'v', record } }]),
  }));

  const { editor, view } = await openEditor(journal);
  await editor.save({ entries: [purchase(1, { quantity: '2' })] });
  expect(view().entries).toMatchObject([
    { quantity: '2', venue: 'ATS' },
    { kind: 'spin_off', venue: 'ATS' },
  ]);
});

test('the watchlist takes 50 different symbols', async () => {
  const { editor, view } = await openEditor(undefined, () => 0);
  const symbols = Array.from({ length: 50 }, (_, index) => `S${50 - index}`);
  for (const symbol of [...symbols, 'S7']) await editor.addSymbol(symbol);
  await expect(editor.addSymbol('AAPL')).rejects.toMatchObject({ code: 'watchlist_full' });
  expect(view().watchlist).toEqual(symbols);
});

test('a reorder keeps a symbol that it does not name, and one added again goes last', async () => {
  const { editor, view } = await openEditor();
  for (const symbol of ['A', 'B', 'C', 'D']) await editor.addSymbol(symbol);
  await editor.reorderSymbols(['C', 'A', 'B', 'GONE']);
  expect(view().watchlist).toEqual(['C', 'A', 'B', 'D']);
  await editor.removeSymbol('C');
  await editor.addSymbol('C');
  expect(view().watchlist).toEqual(['A', 'B', 'D', 'C']);
});

test('a watchlist edit leaves the ledger identical, so that it is not replayed', async () => {
  const { editor, replica, view } = await openEditor();
  await editor.save({ entries: [purchase(1)], documents: [{ key: 'tax/2024', value: {} }] });
  const before = view();
  await editor.addSymbol('AAPL');
  const after = viewOf(replica.state, before);
  expect(after.entries).toBe(before.entries);
  expect(after.documents).toBe(before.documents);
});

test('the next sequence is past every entry, even if the clock is not', async () => {
  const { editor } = await openEditor(undefined, () => Date.UTC(2020, 0, 1));
  await editor.save({ entries: [purchase(1, { sequence: 9e12 })] });
  expect(editor.nextSequence()).toBe(9e12 + 1);
});
