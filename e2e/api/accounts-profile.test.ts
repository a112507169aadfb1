import { answerOf } from '@seohak/contract';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { outcomeOf, tally } from '../support/outcome';
import { startServer, type TestServer } from '../support/server';
import { signIn, type TestUser } from '../support/sign-in';

let server: TestServer;

beforeAll(async () => {
  const operator = { OPERATOR_NAME: '<b>서학</b> & Co', OPERATOR_EMAIL: 'help@seohak.example' };
  server = await startServer({ env: operator });
});
afterAll(() => server.stop());

const rename = (user: TestUser, nickname: string) =>
  outcomeOf(user.api.PATCH('/me', { body: { nickname } }));
const status = (user: TestUser) => outcomeOf(user.api.GET('/me'));

describe('the profile', () => {
  test('shows a change on the other device, and a refused one nowhere', async () => {
    const phone = await signIn(server, { nickname: ' 새벽매수７ ' });
    const tablet = await signIn(server, { email: phone.email });
    await answerOf(phone.api.PATCH('/me', { body: { default_currency: 'KRW' } }));
    const refused = phone.api.PATCH('/me', { body: { nickname: '가', default_currency: 'USD' } });
    expect(await outcomeOf(refused)).toBe('400 invalid_nickname');
    expect(await answerOf(tablet.api.GET('/me'))).toMatchObject({
      nickname: '새벽매수7',
      nickname_chosen: true,
      default_currency: 'KRW',
    });
  });

  test('gives a nickname and its lookalikes to one user', async () => {
    const users = await Promise.all([signIn(server), signIn(server), signIn(server)]);
    const claims = ['BullMoon', 'bullmoon', 'Bu11M00n'].map((name, index) =>
      rename(users[index]!, name),
    );
    expect(await tally(claims)).toEqual({ 200: 1, '409 nickname_taken': 2 });
    expect(await rename(users[0], '운영자')).toBe('400 reserved_nickname');
  });

  test('takes no rights from its own user', async () => {
    const user = await signIn(server);
    const body = { default_currency: 'USD' as const, is_moderator: true, id: 'other' };
    expect(await answerOf(user.api.PATCH('/me', { body }))).toEqual(user.profile);
  });
});

describe('a session', () => {
  test('ends at sign-out, on that device alone', async () => {
    const phone = await signIn(server);
    const tablet = await signIn(server, { email: phone.email });
    await answerOf(phone.api.POST('/auth/sign-out'));
    expect([await status(phone), await status(tablet)]).toEqual(['401 unauthorized', '200']);
  });

  test('ends everywhere at deletion, and the address then starts a new account', async () => {
    const phone = await signIn(server, { nickname: '떠나는개미' });
    const tablet = await signIn(server, { email: phone.email });
    await answerOf(phone.api.DELETE('/me'));
    const returned = await signIn(server, { email: phone.email, nickname: '떠나는개미' });
    expect(returned.profile.id).not.toBe(phone.profile.id);
    expect(returned.identity).toBe(phone.identity);
    expect((await signIn(server)).identity).not.toBe(phone.identity);
    expect([await status(phone), await status(tablet)]).toEqual([
      '401 account_deleted',
      '401 account_deleted',
    ]);
  });

  test('gives way to the fifty-first', async () => {
    const first = await signIn(server);
    const second = await signIn(server, { email: first.email });
    for (let count = 2; count < 51; count++) await signIn(server, { email: first.email });
    expect([await status(first), await status(second)]).toEqual(['401 unauthorized', '200']);
  });
});

test.each([
  ['terms', '이용약관', 'terms of use'],
  ['privacy', '개인정보 처리방침', 'privacy policy'],
  ['account-deletion', '계정 삭제', 'Deleting your'],
])('the %s page names the operator, as text, in both languages', async (page, korean, english) => {
  for (const [query, title] of [
    ['', korean],
    ['?lang=en', english],
  ]) {
    const html = await (await fetch(`${server.url}/legal/${page}${query}`)).text();
    expect(/<h1>(.*)<\/h1>/.exec(html)?.[1]).toContain(title);
    expect(html).toContain('&lt;b&gt;서학&lt;&#x2f;b&gt; &amp; Co');
    expect(html).toContain('mailto:help@seohak.example');
    expect(html).not.toContain('{{');
  }
});

test('production accepts neither mail in the clear nor an unnamed operator', async () => {
  const env = { SMTP_URL: 'smtp://smtp.invalid', MAIL_FROM: 'no-reply@seohak.example' };
  const { stderr } = await execa(process.env.SERVER_BINARY!, ['check'], {
    env,
    extendEnv: false,
    reject: false,
  });
  expect(stderr).toContain('SMTP_URL must use');
  expect(stderr).toContain('OPERATOR_NAME and OPERATOR_EMAIL');
});
