import { answerOf } from '@seohak/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  decide,
  listen,
  readHistory,
  report,
  say,
  seedHistory,
  signInMany,
  signInModerator,
} from '../support/chat';
import { startServer, type TestServer } from '../support/server';
import { signIn, type TestUser } from '../support/sign-in';

let server: TestServer;
let moderator: TestUser;
beforeAll(async () => {
  server = await startServer();
  moderator = await signInModerator(server, '지킴이');
});
afterAll(() => server.stop());

const isShown = async ({ id }: { id: string }) =>
  (await readHistory(server)).some((each) => each.id === id);
const queue = async () => (await answerOf(moderator.api.GET('/chat/moderation/queue'))).items;
const log = async () => (await answerOf(moderator.api.GET('/chat/moderation/log'))).items;
const MUTES = '/chat/moderation/mutes/{author_id}';
const mute = (by: TestUser, author_id: string, minutes: number) =>
  answerOf(by.api.PUT(MUTES, { params: { path: { author_id } }, body: { minutes } }));

test('three distinct reports hide a message; once restored, reports no longer do', async () => {
  const [author, first, second, third, ...later] = await signInMany(server, 7);
  const room = await listen(server);
  const message = await say(server, author!, 'disputed');

  await expect(report(author!, message)).rejects.toMatchObject({ code: 'own_message' });
  for (const reporter of [first!, first!, first!, second!]) await report(reporter, message);
  expect(await isShown(message)).toBe(true);
  await report(third!, message);
  expect(await isShown(message)).toBe(false);
  expect(await queue()).toContainEqual(message);

  await decide(moderator, 'restore', message);
  await Promise.all(later.map((reporter) => report(reporter, message)));
  expect(await isShown(message)).toBe(true);
  expect(await queue()).not.toContainEqual(message);
  await expect
    .poll(() => room.events)
    .toEqual([
      { event: 'new_message', payload: message },
      { event: 'hide_message', payload: { id: message.id } },
      { event: 'restore_message', payload: message },
    ]);
});

test('racing reports hide a message once, and a moderator confirms it', async () => {
  const [author, ...reporters] = await signInMany(server, 9);
  const message = await say(server, author!, 'spam');
  await Promise.all(reporters.map((reporter) => report(reporter, message)));
  await Promise.all([decide(moderator, 'hide', message), decide(moderator, 'hide', message)]);

  expect(await isShown(message)).toBe(false);
  expect(await queue()).not.toContainEqual(message);
  expect((await log()).filter(({ message_id }) => message_id === message.id)).toMatchObject([
    { action: 'confirm', moderator: '지킴이', subject: message.nickname, body: 'spam' },
    { action: 'auto_hide', moderator: null, is_removed: true },
  ]);
});

test('reports are capped daily, even when they race, and suspended after five are overturned', async () => {
  const [author, eager, wrong] = await signInMany(server, 3);
  await seedHistory(server, author!, 35);
  const messages = (await readHistory(server)).slice(0, 35);

  const outcomes = await Promise.allSettled(messages.map((message) => report(eager!, message)));
  const refusals = outcomes.flatMap((each) =>
    each.status === 'rejected' ? [each.reason.code] : [],
  );
  expect(refusals).toEqual(Array(5).fill('too_many_reports'));

  for (const message of messages.slice(0, 5)) {
    await report(wrong!, message);
    await decide(moderator, 'restore', message);
  }
  await expect(report(wrong!, messages[5]!)).rejects.toMatchObject({ code: 'reporting_suspended' });
});

test('a muted user learns until when, and posts again after an unmute or the end', async () => {
  const user = await signIn(server);
  const author_id = (await say(server, user, 'loud')).author_id!;
  const mutes = async () => (await answerOf(moderator.api.GET('/chat/moderation/mutes'))).items;

  await mute(moderator, author_id, 600);
  const { muted_until } = await answerOf(user.api.GET('/chat/me'));
  expect((Date.parse(muted_until!) - Date.now()) / 3_600_000).toBeCloseTo(10, 0);
  await expect(say(server, user, 'again')).rejects.toMatchObject({
    status: 403,
    body: { code: 'muted', muted_until },
  });
  expect(await mutes()).toMatchObject([{ author_id, muted_until }]);

  await answerOf(moderator.api.DELETE(MUTES, { params: { path: { author_id } } }));
  await say(server, user, 'sorry');
  expect((await log()).slice(0, 2)).toMatchObject([
    { action: 'unmute' },
    { action: 'mute', muted_until },
  ]);

  await mute(moderator, author_id, 1);
  await server.sql('UPDATE profiles SET muted_until = now() WHERE id = $1', [user.profile.id]);
  await say(server, user, 'back');
  expect(await mutes()).toEqual([]);
  await expect(mute(moderator, author_id, 0)).rejects.toMatchObject({ status: 400 });
});

test('only the server command makes a moderator, and revoking takes effect at once', async () => {
  const user = await signIn(server, { nickname: '도우미' });
  const message = await say(server, moderator, 'notice');
  const params = { path: { author_id: message.author_id! } };
  const attempts = () => [
    decide(user, 'hide', message),
    decide(user, 'restore', message),
    mute(user, message.author_id!, 60),
    answerOf(user.api.DELETE(MUTES, { params })),
    answerOf(user.api.GET('/chat/moderation/queue')),
    answerOf(user.api.GET('/chat/moderation/mutes')),
    answerOf(user.api.GET('/chat/moderation/log')),
  ];
  const codes = () =>
    Promise.all(
      attempts().map((each) =>
        each.then(
          () => 'ok',
          ({ code }) => code,
        ),
      ),
    );

  expect(message.from_moderator).toBe(true);
  expect(await codes()).toEqual(Array(7).fill('forbidden'));
  await server.command('moderator', 'grant', '도우미');
  expect(await codes()).toEqual(['ok', 'ok', 'cannot_mute_moderator', 'ok', 'ok', 'ok', 'ok']);
  expect((await server.command('moderator', 'list')).stdout).toContain(`${user.profile.id} 도우미`);
  await server.command('moderator', 'revoke', user.profile.id);
  expect(await codes()).toEqual(Array(7).fill('forbidden'));
  expect((await log())[0]).toMatchObject({ action: 'revoke', subject: '도우미' });
  await expect(server.command('moderator', 'grant', 'nobody')).rejects.toThrow('No user has');
});
