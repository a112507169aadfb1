import { randomUUID } from 'node:crypto';
import { answerOf } from '@seohak/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { listen, readHistory, say, seedHistory, signInMany } from '../support/chat';
import { startServer, type TestServer } from '../support/server';
import { signIn, type TestUser } from '../support/sign-in';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const post = (user: Pick<TestUser, 'api'>, body: { body: string; id?: string }) =>
  answerOf(user.api.POST('/chat/messages', { body }));
const page = (before: string) =>
  answerOf(server.api.GET('/chat/messages', { params: { query: { before } } }));
const setLastPost = (user: TestUser, when: string) =>
  server.sql(`UPDATE chat_authors SET last_message_at = ${when} WHERE user_id = $1`, [
    user.profile.id,
  ]);

test('a guest hears and reads a post, without learning the user’s id, and cannot post', async () => {
  const [user, guest] = await Promise.all([
    signIn(server, { nickname: '새벽매수' }),
    listen(server),
  ]);
  const message = await post(user, { body: '  hello $TSLA\n' });

  expect(message).toMatchObject({ nickname: '새벽매수', body: 'hello $TSLA', ticker: 'TSLA' });
  expect(JSON.stringify(message)).not.toContain(user.profile.id);
  await expect.poll(() => guest.events).toContainEqual({ event: 'new_message', payload: message });
  expect((await page('')).items[0]).toEqual(message);
  await expect(post(server, { body: 'hello' })).rejects.toMatchObject({ status: 401 });
});

test('the ticker is the first listed symbol, and never an amount', async () => {
  const user = await signIn(server);
  const tickers = { $TSLA는: 'TSLA', '$brk.b': 'BRK.B', $100: null, '$NOSUCH $nvda': 'NVDA' };
  for (const [body, ticker] of Object.entries(tickers)) {
    expect(await say(server, user, body)).toMatchObject({ body, ticker });
  }
});

test('refused text gives its reason and does not use up the turn', async () => {
  const user = await signIn(server);
  for (const [body, code] of [
    [' ', 'message_empty'],
    ['🚀'.repeat(301), 'message_too_long'],
    ['a\0b', 'message_unprintable'],
    ['무료 리딩 open.kakao.com/o/abc', 'tip_room_invitation'],
    ['문의 010-0000-5678', 'tip_room_invitation'],
  ] as const) {
    await expect(post(user, { body })).rejects.toMatchObject({ status: 400, code });
  }
  expect((await post(user, { body: '🚀'.repeat(300) })).body).toHaveLength(600);
});

test('the next post is taken no sooner than three seconds after the last', async () => {
  const user = await signIn(server);
  const start = Date.now();
  await post(user, { body: 'first' });
  const next = async () =>
    (await user.api.POST('/chat/messages', { body: { body: 'next' } })).response.status;
  await expect.poll(next).toBe(200);
  expect(Date.now() - start).toBeGreaterThanOrEqual(3000);
});

test('inside the wait a new post is refused, but a retry is answered and stored once', async () => {
  const [user, other] = await signInMany(server, 2);
  const first = { id: randomUUID(), body: 'once' };
  const message = await post(user!, first);
  await setLastPost(user!, `now() + interval '1 minute'`);

  await expect(post(user!, { body: 'too soon' })).rejects.toMatchObject({ status: 429 });
  expect(await post(user!, first)).toEqual(message);
  await expect(post(other!, first)).rejects.toMatchObject({ code: 'message_id_taken' });
  await setLastPost(user!, `now() - interval '3 seconds'`);
  await post(user!, { body: 'twice' });
  expect((await page('')).items.slice(0, 2).map(({ body }) => body)).toEqual(['twice', 'once']);
});

test('pages through messages of one instant with none missed or doubled', async () => {
  await seedHistory(server, await signIn(server), 120);
  await server.sql(
    `UPDATE chat_messages SET created_at = '2020-01-01Z' WHERE body LIKE 'message %'`,
  );
  const stored = await server.sql('SELECT id FROM chat_messages ORDER BY created_at, id');

  expect((await readHistory(server)).map(({ id }) => ({ id }))).toEqual(stored);
  expect(await page('2020-01-01T09:00:01+09:00')).toMatchObject({ has_older: true });
  expect(await page('-009000-01-01T00:00:00Z')).toEqual({ items: [], has_older: false });
  for (const before of ['yesterday', '\0', randomUUID()]) {
    await expect(page(before)).rejects.toMatchObject({ status: 400 });
  }
});

test('a deleted account’s messages read "Deleted user", in open rooms too', async () => {
  const [user, guest] = await Promise.all([signIn(server), listen(server)]);
  const { id, author_id } = await post(user, { body: 'goodbye' });
  await answerOf(user.api.DELETE('/me'));

  await expect
    .poll(() => guest.events)
    .toContainEqual({ event: 'forget_author', payload: { author_id } });
  expect((await page('')).items[0]).toMatchObject({
    id,
    nickname: 'Deleted user',
    author_id: null,
  });
});

test('a block is the user’s own, and can be undone', async () => {
  const [user, pest] = await Promise.all([signIn(server), signIn(server, { nickname: '도배왕' })]);
  const params = { path: { author_id: (await post(pest, { body: 'spam' })).author_id! } };
  const block = (by: TestUser) => answerOf(by.api.PUT('/chat/blocks/{author_id}', { params }));

  await block(user);
  expect((await block(user)).blocked).toEqual([{ ...params.path, nickname: '도배왕' }]);
  expect((await answerOf(pest.api.GET('/chat/me'))).blocked).toEqual([]);
  await expect(block(pest)).rejects.toMatchObject({ code: 'own_message' });
  expect((await answerOf(user.api.DELETE('/chat/blocks/{author_id}', { params }))).blocked).toEqual(
    [],
  );
});

test('the block list has a limit', async () => {
  const user = await signIn(server);
  const { author_id } = await answerOf(user.api.GET('/chat/me'));
  const [spare] = await server.sql(
    `WITH people AS (
       INSERT INTO profiles (id, nickname, nickname_key)
       SELECT gen_random_uuid(), 'many' || n, 'many' || n FROM generate_series(0, 1000) n RETURNING id
     ), authors AS (INSERT INTO chat_authors (user_id) SELECT id FROM people RETURNING id),
     blocks AS (INSERT INTO chat_blocks SELECT $1, id FROM authors ORDER BY id OFFSET 1)
     SELECT id FROM authors ORDER BY id LIMIT 1`,
    [author_id],
  );
  const params = { path: { author_id: spare.id } };
  await expect(
    answerOf(user.api.PUT('/chat/blocks/{author_id}', { params })),
  ).rejects.toMatchObject({
    code: 'too_many_blocks',
  });
  expect((await answerOf(user.api.GET('/chat/me'))).blocked).toHaveLength(1000);
});
