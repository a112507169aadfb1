import { expect, test } from 'vitest';
import { MemoryJournal, openEditor, purchase, purchases } from './testing';

test('a restart finds each edit, and its queue entry', async () => {
  const journal = new MemoryJournal();
  const first = await openEditor(journal);
  await first.editor.addSymbol('AAPL');
  await first.editor.save({
    entries: [purchase(1, { note: '첫 매수 😀' })],
    documents: [{ key: 'tax/2024', value: { method: null } }],
  });

  const second = await openEditor(journal);
  expect(second.view()).toEqual(first.view());
  expect(second.view().entries).toMatchObject([{ note: '첫 매수 😀', fee_usd: null }]);
  expect(second.replica.state.pendingKeys.size).toBe(3);
});

test('a write that fails changes nothing, and the next one works', async () => {
  const journal = new MemoryJournal();
  const { editor, view } = await openEditor(journal);
  await editor.save({ entries: [purchase(1)] });

  journal.failure = new Error('The disk is full');
  await expect(editor.save({ entries: purchases(5) })).rejects.toMatchObject({
    code: 'store_failed',
  });
  expect(view().entries).toHaveLength(1);

  journal.failure = null;
  await editor.save({ entries: purchases(5) });
  expect((await openEditor(journal)).view().entries).toHaveLength(5);
});

test("two tabs that write at once keep both edits, and see each other's", async () => {
  const journal = new MemoryJournal();
  const tabs = [await openEditor(journal), await openEditor(journal)];
  for (const { replica } of tabs) replica.subscribe(() => undefined);
  await Promise.all(tabs.map(({ editor }, index) => editor.save({ entries: [purchase(index)] })));
  for (const { view } of tabs) await expect.poll(() => view().entries).toHaveLength(2);
});

test('one edit of a large ledger writes little, and old pages do not pile up', async () => {
  const journal = new MemoryJournal();
  const [{ editor }, idleTab] = [await openEditor(journal), await openEditor(journal)];
  await editor.save({ entries: purchases(2_500) });
  await editor.save({ entries: [purchase(1, { quantity: '1' })] });
  expect(journal.pages.at(-1)?.text.length).toBeLessThan(1_000);

  for (let quantity = 2; quantity <= 1_000; quantity++) {
    await editor.save({ entries: [purchase(1, { quantity: String(quantity) })] });
  }
  expect(journal.pages.length).toBeLessThan(350);
  await idleTab.editor.save({ deleteEntries: [purchase(2).id] });
  expect(idleTab.view().entries).toHaveLength(2_499);
  expect(idleTab.view().entries[0]?.quantity).toBe('1000');
});

test('a wipe leaves no trace, in this tab or another', async () => {
  const journal = new MemoryJournal();
  const [first, second] = [await openEditor(journal), await openEditor(journal)];
  second.replica.subscribe(() => undefined);
  await second.editor.save({ entries: [purchase(1)] });
  await first.replica.keepOnly(() => ({}));
  expect(JSON.stringify(journal.pages)).not.toContain('AAPL');
  await expect.poll(() => second.view().entries).toEqual([]);
});

test.each(['{"format":2}', '{"format":1,"slo'])(
  'the page %s stops the store from opening',
  async (text) => {
    const journal = new MemoryJournal([{ position: 1, text }]);
    await expect(openEditor(journal)).rejects.toMatchObject({ code: 'store_failed' });
    expect(journal.pages).toEqual([{ position: 1, text }]);
  },
);

test('a save fails, rather than waits for ever, if the storage was cleared meanwhile', async () => {
  const journal = new MemoryJournal();
  const { editor } = await openEditor(journal);
  await editor.addSymbol('AAPL');
  journal.pages = [];
  await expect(editor.addSymbol('MSFT')).rejects.toMatchObject({ code: 'store_failed' });
});

test('what is unsent, set-aside versions included, outlasts the rest of a store', async () => {
  const { replica, editor, view } = await openEditor();
  await editor.save({ entries: [purchase(1), purchase(2)] });
  const [synced] = view().entries;
  await replica.transact(() => ({
    slots: [[synced.id, { confirmed: { version: 'synced', record: synced } }]],
    setAside: [['lost', { id: 'lost', reason: 'superseded', record: synced }]],
    bookmarks: { checkpoint: 'seen', cursor: 7 },
  }));
  await replica.keepOnly((state) => state.unsent());
  expect(view()).toMatchObject({ entries: [purchase(2)], setAside: [{ id: 'lost' }] });
  expect(replica.state.unsentCount).toBe(2);
  expect(replica.state.bookmarks).toMatchObject({ checkpoint: null, cursor: 0 });
});
