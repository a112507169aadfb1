import { randomUUID } from 'node:crypto';
import { answerOf, type ApiClient } from '@seohak/contract';
import { afterAll, describe, expect, test } from 'vitest';
import cases from '../../data/cases/entries.json';
import { newLot } from '../support/lots';
import { startServer } from '../support/server';
import { signIn } from '../support/sign-in';

const server = await startServer();
afterAll(() => server.stop());

const at = (id: string) => ({ params: { path: { id } } });
const post = (api: ApiClient, body: object) => answerOf(api.POST('/lots', { body }));
const patch = (api: ApiClient, id: string, body: object) =>
  answerOf(api.PATCH('/lots/{id}', { ...at(id), body }));
const remove = (api: ApiClient, id: string) => answerOf(api.DELETE('/lots/{id}', at(id)));
const list = (api: ApiClient, since?: number) =>
  answerOf(api.GET('/lots', { params: { query: { since } } }));
const put = (api: ApiClient, base_rev: number, symbols: string[]) =>
  answerOf(api.PUT('/watchlist', { body: { base_rev, symbols } }));
const everything = async (api: ApiClient) => (await answerOf(api.GET('/sync'))).records;

describe('/lots', () => {
  test('six fields make a purchase, and racing repeats change nothing', async () => {
    const { api } = await signIn(server);
    const lot = newLot();
    const answers = await Promise.all([1, 2, 3, 4].map(() => post(api, lot)));
    const updated_at = '2024-03-04T10:00:00.000Z';
    expect(answers[0]).toMatchObject({
      ...lot,
      updated_at,
      kind: 'buy',
      note: null,
      deleted: false,
    });
    for (const answer of answers) expect(answer).toEqual(answers[0]);
    expect(await list(api)).toMatchObject({ items: [answers[0]], cursor: 1, has_more: false });
  });

  test('PATCH changes only what it names, and its repeat is no change', async () => {
    const { api } = await signIn(server);
    const { id } = await post(api, { ...newLot(), note: 'kept', fee_usd: '1' });
    const changed = await patch(api, id, { quantity: '3', fee_usd: null });
    expect(changed).toMatchObject({ quantity: '3', fee_usd: null, note: 'kept' });
    const { cursor } = await list(api);
    expect(await patch(api, id, { quantity: '3' })).toEqual(changed);
    expect((await list(api, cursor)).items).toEqual([]);
    await expect(patch(api, id, { quantity: '0' })).rejects.toMatchObject({ status: 400 });
  });

  test('a refusal names the field, a misspelt one too, and an answer can be sent back', async () => {
    const { api } = await signIn(server);
    const lot = await post(api, newLot());
    for (const [field, value] of [
      ['quantity', 10],
      ['unit_price_usd', '-1'],
      ['purchased_on', '9 March'],
      ['qty', '4'],
    ]) {
      await expect(patch(api, lot.id, { [field]: value })).rejects.toThrow(`${field}: `);
    }
    await expect(put(api, 0, [7] as never)).rejects.toThrow(/^symbols\[0\]: /);
    await expect(list(api, 'soon' as never)).rejects.toThrow(/^since: /);
    expect(await patch(api, lot.id, lot)).toEqual(lot);
  });

  test('an older write loses, and one from the future wins only once', async () => {
    const { api } = await signIn(server);
    const lot = { ...newLot(), updated_at: '2999-01-01T00:00:00Z' };
    expect(Date.parse((await post(api, lot)).updated_at)).toBeLessThanOrEqual(Date.now());
    const older = { quantity: '1', updated_at: '2024-01-01T00:00:00Z' };
    expect((await patch(api, lot.id, older)).quantity).toBe(lot.quantity);
    await patch(api, lot.id, { quantity: '2' });
    expect((await post(api, lot)).quantity).toBe('2');
  });

  test('a deletion stays, until an edit that is later', async () => {
    const { api } = await signIn(server);
    const lot = newLot();
    await post(api, lot);
    const tombstone = await remove(api, lot.id);
    expect(await remove(api, lot.id)).toEqual(tombstone);
    await post(api, lot);
    await post(api, { ...lot, updated_at: '2024-06-01T00:00:00Z' });
    await expect(patch(api, lot.id, { note: 'x' })).rejects.toMatchObject({ status: 404 });
    expect((await list(api)).items).toEqual([{ ...tombstone, deleted: true }]);

    await expect.poll(() => Date.now()).toBeGreaterThan(Date.parse(tombstone.updated_at) + 1);
    const later = { updated_at: new Date().toISOString() };
    expect((await patch(api, lot.id, later)).deleted).toBe(false);
  });

  test('the shared cases are stored unchanged, or refused with 400', async () => {
    const { api } = await signIn(server);
    for (const accepted of cases.accepted) {
      expect(await post(api, { ...newLot(), ...accepted.with })).toMatchObject(accepted.with);
    }
    // The others depend on the cases' own date.
    for (const rejected of cases.rejected.filter(({ problem }) => problem !== 'future')) {
      const refusal = { status: 400, code: 'invalid_request' };
      await expect(post(api, { ...cases.base, ...rejected.with })).rejects.toMatchObject(refusal);
    }
    const future = post(api, { ...newLot(), purchased_on: '9999-12-31' });
    await expect(future).rejects.toThrow('purchased_on: is in the future');
  });
});

describe('/watchlist', () => {
  test('PUT replaces the list, numbers it from 0, and keeps the ids', async () => {
    const { api, profile } = await signIn(server);
    expect(await answerOf(api.GET('/watchlist'))).toEqual({ rev: 0, items: [] });
    const first = await put(api, 0, ['MSFT', 'AAPL', 'BRK.B']);
    await post(api, newLot());
    const second = await put(api, first.rev, ['BRK.B', 'NVDA', 'MSFT']);
    expect(second.items).toMatchObject([
      { symbol: 'BRK.B', position: 0, id: first.items[2]!.id, user_id: profile.id },
      { symbol: 'NVDA', position: 1 },
      { symbol: 'MSFT', position: 2, added_at: first.items[0]!.added_at },
    ]);
    expect(await put(api, second.rev, ['BRK.B', 'NVDA', 'MSFT'])).toEqual(second);
  });

  test('of racing PUTs one wins, and the others get 409 with its list', async () => {
    const { api } = await signIn(server);
    const results = await Promise.allSettled(['A', 'B', 'C'].map((one) => put(api, 0, [one])));
    const current = await answerOf(api.GET('/watchlist'));
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(
      Array(2).fill({ reason: { status: 409, code: 'stale_watchlist', body: current } }),
    );
  });

  test('50 symbols can be swapped for 50 others; 51, a duplicate or rubbish is refused', async () => {
    const { api } = await signIn(server);
    const fifty = (letter: string) => Array.from({ length: 50 }, (_, n) => `${letter}${n}`);
    const { rev } = await put(api, (await put(api, 0, fifty('A'))).rev, fifty('B'));
    for (const symbols of [[...fifty('B'), 'C'], ['A', 'A'], ['order'], [''], ['A\0']]) {
      await expect(put(api, rev, symbols)).rejects.toMatchObject({ status: 400 });
    }
  });
});

describe("another user's token and a dead one", () => {
  async function owner() {
    const user = await signIn(server);
    const lot = await post(user.api, newLot());
    const { rev } = await put(user.api, 0, ['AAPL']);
    const { checkpoint } = await answerOf(user.api.GET('/sync'));
    const record = { ...lot, quantity: '1', updated_at: new Date().toISOString() };
    const changes = [{ operation_id: randomUUID(), based_on: [], record }];
    return { ...user, lot, rev, checkpoint, record, changes, held: await everything(user.api) };
  }

  test("a stranger reaches only their own records, even with the owner's ids", async () => {
    const { api: ownerApi, lot, rev, checkpoint, record, changes, held } = await owner();
    const { api } = await signIn(server);
    expect(await everything(api)).toEqual([]);
    expect((await list(api)).items).toEqual([]);
    expect((await answerOf(api.GET('/watchlist'))).items).toEqual([]);
    await expect(patch(api, lot.id, record)).rejects.toMatchObject({ status: 404 });
    await expect(remove(api, lot.id)).rejects.toMatchObject({ status: 404 });
    await expect(put(api, rev, [])).rejects.toMatchObject({ body: { items: [] } });
    const withCheckpoint = answerOf(api.POST('/sync', { body: { checkpoint, changes } }));
    await expect(withCheckpoint).rejects.toMatchObject({ code: 'history_changed' });

    const { outcomes } = await answerOf(api.POST('/sync', { body: { changes } }));
    expect(outcomes).toMatchObject([{ status: 'saved', replaced: null }]);
    await post(api, { ...record, quantity: '2' });
    await remove(api, lot.id);
    await put(api, 0, ['TSLA']);
    expect(await everything(ownerApi)).toEqual(held);
  });

  test('a token that was signed out gets 401 on every route', async () => {
    const { api, email, lot, rev, record, changes, held } = await owner();
    await answerOf(api.POST('/auth/sign-out'));
    const results = await Promise.allSettled([
      everything(api),
      answerOf(api.POST('/sync', { body: { changes } })),
      answerOf(api.GET('/watchlist')),
      put(api, rev, []),
      list(api),
      post(api, record),
      patch(api, lot.id, record),
      remove(api, lot.id),
    ]);
    expect(results).toMatchObject(Array(8).fill({ reason: { status: 401 } }));
    expect(await everything((await signIn(server, { email })).api)).toEqual(held);
  });

  test('deleting the account leaves no row', async () => {
    const { api, profile } = await owner();
    await answerOf(api.DELETE('/me'));
    for (const table of ['entries', 'documents', 'checkpoints']) {
      expect(await server.sql(`SELECT FROM ${table} WHERE user_id = $1`, [profile.id])).toEqual([]);
    }
  });
});
