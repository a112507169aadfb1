import { randomUUID } from 'node:crypto';
import { answerOf } from '@seohak/contract';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { outcomeOf, tally } from '../support/outcome';
import { startServer, type TestServer } from '../support/server';
import { newEmail, requestCode, signIn } from '../support/sign-in';

let server: TestServer;
/** Another instance on the same database: every limit must hold across both. */
let twin: TestServer;

beforeAll(async () => {
  server = await startServer({ env: { TRUSTED_PROXIES: '127.0.0.1/32' } });
  twin = await startServer({ databaseUrl: server.databaseUrl });
});
afterAll(() => Promise.all([server.stop(), twin.stop()]));

const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));
const either = (index: number) => (index % 2 ? server : twin);
const ask = (email: string, on = server, headers = {}) =>
  outcomeOf(on.api.POST('/auth/code', { body: { email }, headers }));
const verify = (body: { challenge: string; code: string }, on = server) =>
  outcomeOf(on.api.POST('/auth/verify', { body }));
const age = (email: string, interval: string) =>
  server.sql('UPDATE sign_in_codes SET created_at = created_at - $2::interval WHERE email = $1', [
    email,
    interval,
  ]);

describe('a code', () => {
  test('signs one address into one account, however it is typed, twice in a row', async () => {
    const first = await signIn(server);
    const second = await signIn(twin, { email: first.email.toUpperCase() });
    expect(second.profile).toEqual(first.profile);
    expect(second.token).not.toBe(first.token);
    expect(first.profile).toMatchObject({
      email: first.email,
      nickname_chosen: false,
      is_moderator: false,
    });
  });

  test('works once, even when ten requests race', async () => {
    const body = await requestCode(server, newEmail());
    expect(await tally(times(10, (index) => verify(body, either(index))))).toEqual({
      200: 1,
      '401 code_expired': 9,
    });
  });

  test('works only with its own challenge', async () => {
    const email = newEmail();
    const first = await requestCode(server, email);
    await age(email, '61 seconds');
    const second = await requestCode(server, email);
    expect(await verify({ ...second, code: first.code })).toBe('401 wrong_code');
    expect(await verify({ ...first, challenge: randomUUID() })).toBe('401 code_expired');
    expect(await verify(first)).toBe('200');
  });

  test.each([
    ['5 minutes', '200'],
    ['10 minutes', '401 code_expired'],
  ])('after %s gives %s', async (interval, outcome) => {
    const email = newEmail();
    const body = await requestCode(server, email);
    await age(email, interval);
    expect(await verify(body)).toBe(outcome);
  });

  test('allows five wrong guesses, even when they race', async () => {
    const body = await requestCode(server, newEmail());
    const guesses = times(12, (index) => verify({ ...body, code: 'wrong\0' }, either(index)));
    expect(await tally(guesses)).toEqual({ '401 wrong_code': 5, '401 code_expired': 7 });
    expect(await verify(body)).toBe('401 code_expired');
  });

  test('stops after twenty wrong guesses a day at one address, and ends no session', async () => {
    const { email, api } = await signIn(server);
    for (let round = 0; round < 4; round++) {
      const body = await requestCode(server, email);
      await tally(times(5, () => verify({ ...body, code: '' })));
      await age(email, '61 seconds');
    }
    expect(await verify(await requestCode(server, email))).toBe('429 too_many_guesses');
    expect(await outcomeOf(api.GET('/me'))).toBe('200');
    await age(email, '1 day');
    expect(await verify(await requestCode(server, email))).toBe('200');
  });
});

describe('asking for a code', () => {
  test('does not tell whether the address has an account', async () => {
    const { email } = await signIn(server);
    for (const address of [email, newEmail()]) {
      const answer = await answerOf(server.api.POST('/auth/code', { body: { email: address } }));
      expect(answer).toEqual({ challenge: expect.stringMatching(/^[\da-f-]{36}$/) });
      expect(await ask(address)).toBe('429 code_just_sent');
    }
  });

  test.each([
    '',
    'ant',
    'a\0@example.com',
    'a@example.com\r\nBcc: b@example.com',
    `${'a'.repeat(300)}@example.com`,
  ])('refuses a malformed address (%#)', async (email) => {
    expect(await ask(email)).toBe('400 invalid_email');
  });

  test('sends one mail when requests race', async () => {
    const email = newEmail();
    expect(await tally(times(10, (index) => ask(email, either(index))))).toEqual({
      200: 1,
      '429 code_just_sent': 9,
    });
  });

  test('stops at ten unused codes a day for an address', async () => {
    const email = newEmail();
    for (let sent = 0; sent < 10; sent++) {
      expect(await ask(email)).toBe('200');
      await age(email, '61 seconds');
    }
    expect(await ask(email)).toBe('429 too_many_codes');
  });

  test('stops at thirty for all the aliases of an inbox', async () => {
    const aliases = times(33, (index) => ask(`ant+${index}@example.com`, either(index)));
    expect(await tally(aliases)).toEqual({ 200: 30, '429 too_many_codes': 3 });
  });

  test('stops at two hundred an hour from one network, but not for its neighbour', async () => {
    const askFrom = (address: string) => ask(newEmail(), server, { 'x-forwarded-for': address });
    for (let batch = 0; batch < 20; batch++) {
      expect(await tally(times(10, () => askFrom('203.0.113.9')))).toEqual({ 200: 10 });
    }
    expect(await askFrom('203.0.113.9')).toBe('429 too_many_codes');
    expect(await askFrom('203.0.113.10')).toBe('200');
  });

  test('pauses when too many codes go unused overall', async () => {
    const small = await startServer({ env: { UNUSED_CODES_PER_HOUR: '2' } });
    onTestFinished(async () => void (await small.stop()));
    await signIn(small);
    const outcomes = [
      await ask(newEmail(), small),
      await ask(newEmail(), small),
      await ask(newEmail(), small),
    ];
    expect(outcomes).toEqual(['200', '200', '429 too_many_codes']);
  });
});

test('old codes and expired sessions are pruned, and recent ones kept', async () => {
  const [old, recent] = [await signIn(server), await signIn(server)];
  await age(old.email, '25 hours');
  await server.sql(
    `UPDATE sessions SET created_at = now() - interval '366 days' WHERE user_id = $1`,
    [old.profile.id],
  );
  await twin.stop();
  twin = await startServer({ databaseUrl: server.databaseUrl });
  await expect.poll(() => outcomeOf(old.api.GET('/me'))).toBe('401 unauthorized');
  expect(await outcomeOf(recent.api.GET('/me'))).toBe('200');
  const kept = await server.sql('SELECT email FROM sign_in_codes WHERE email = ANY($1)', [
    [old.email, recent.email],
  ]);
  expect(kept).toEqual([{ email: recent.email }]);
});
