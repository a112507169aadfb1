import { expect, test } from 'vitest';
import { clearMergedGuest, hasUnmergedData, mergeGuest, passToGuest, previewMerge } from './merge';
import { State } from './state';
import { openEditor, purchase } from './testing';

async function guestAndAccount() {
  const [guest, account] = [await openEditor(), await openEditor()];
  return {
    guest,
    account,
    preview: () => previewMerge(guest.replica.state, account.replica.state),
    isOffered: () => hasUnmergedData(guest.replica.state, account.replica.state),
    merge: (skipDuplicates: boolean) =>
      mergeGuest(guest.replica.state, account.replica, account.device, { skipDuplicates }),
  };
}

test("the guest's symbols follow the account's, as far as there is room", async () => {
  const { guest, account, preview, merge } = await guestAndAccount();
  const held = Array.from({ length: 48 }, (_, index) => `S${index}`);
  for (const symbol of held) await account.editor.addSymbol(symbol);
  for (const symbol of ['Z', 'S3', 'A', 'M']) await guest.editor.addSymbol(symbol);
  expect(preview()).toMatchObject({ symbols: ['Z', 'A'], overflow: ['M'] });
  await merge(false);
  expect(account.view().watchlist).toEqual([...held, 'Z', 'A']);
});

test.each([
  [true, 3],
  [false, 4],
])('with skipDuplicates %s, the account ends with %i entries', async (skip, count) => {
  const { guest, account, preview, merge } = await guestAndAccount();
  const shared = purchase(9, { symbol: 'MSFT' });
  await account.editor.save({ entries: [purchase(1, { unit_price_usd: '100.00' }), shared] });
  await guest.editor.save({ entries: [purchase(2), purchase(3), shared] });
  expect(preview()).toMatchObject({ entries: 2, duplicates: [{ id: purchase(2).id }] });
  await merge(skip);
  expect(account.view().entries).toHaveLength(count);
  expect(account.view().setAside).toEqual([]);
});

test("where both have a setting, the account's stands and the guest's is set aside", async () => {
  const { guest, account, merge } = await guestAndAccount();
  await account.editor.save({ documents: [{ key: 'tax/2024', value: 'fifo' }] });
  await guest.editor.save({ documents: [{ key: 'tax/2024', value: 'average' }] });
  await merge(false);
  expect(account.view().documents.get('tax/2024')).toBe('fifo');
  expect(account.view().setAside).toMatchObject([{ record: { value: 'average' } }]);
});

test('a merge is offered only while the guest holds something new', async () => {
  const { guest, isOffered, merge } = await guestAndAccount();
  await guest.editor.addSymbol('AAPL');
  await guest.editor.removeSymbol('AAPL');
  expect(isOffered()).toBe(false);
  await guest.editor.save({ entries: [purchase(1)] });
  expect(isOffered()).toBe(true);
  await merge(false);
  expect(isOffered()).toBe(false);
  expect(guest.view().entries).toHaveLength(1);
});

test("a lost account's store passes on its differing and set-aside versions, by way of the guest", async () => {
  const { guest, account, merge } = await guestAndAccount();
  const setting = (value: string) => ({ key: 'tax/2024', value, deleted: false, updated_at: '' });
  const lost = new State();
  lost.apply({
    slots: [['tax/2024', { confirmed: { version: 'synced', record: setting('fifo') } }]],
    setAside: [['refused', { id: 'refused', reason: 'documents_full', record: setting('none') }]],
  });
  await guest.editor.save({ documents: [{ key: 'tax/2024', value: 'average' }] });
  await mergeGuest(lost, guest.replica, guest.device, { skipDuplicates: false });
  await merge(false);
  await account.replica.transact(() => ({ slots: [['tax/2024', null]] }));
  await clearMergedGuest(account.replica, async () => guest.replica);
  expect(account.view().setAside.map(({ id }) => id)).toEqual(['refused', 'synced']);
  expect(guest.view().setAside).toEqual([]);
});

test("a lost account's symbols that the guest has no room for are set aside, and can be added later", async () => {
  const { guest, account: lost } = await guestAndAccount();
  for (let index = 0; index < 49; index += 1) await guest.editor.addSymbol(`S${index}`);
  for (const symbol of ['AAPL', 'S3', 'MSFT']) await lost.editor.addSymbol(symbol);
  await passToGuest(lost.replica, guest.replica, guest.device);
  expect(lost.view().watchlist).toEqual([]);
  const { setAside } = guest.view();
  expect(setAside).toMatchObject([{ reason: 'watchlist_full', record: { key: 'watchlist/MSFT' } }]);

  await guest.editor.removeSymbol('S0');
  await guest.editor.restore(setAside[0].id);
  expect(guest.view().watchlist.slice(-2)).toEqual(['AAPL', 'MSFT']);
});
