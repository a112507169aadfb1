import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { answerOf } from '@seohak/contract';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { outcomeOf } from '../support/outcome';
import { startServer, type TestServer } from '../support/server';
import { newEmail } from '../support/sign-in';

const SECRET_KEY = '3f9a1c07be5d48e2a6f0c91d7b24e853';
const inboxes = new Map<string, ParsedMail>();
const refused = new Set<string>();
const smtp = new SMTPServer({
  allowInsecureAuth: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth({ username, password }, _session, done) {
    if (username === 'seohak' && password === 'p@ss/word') done(null, { user: username });
    else done(new Error('Wrong password'));
  },
  onRcptTo({ address }, _session, done) {
    done(refused.has(address) ? new Error(`<${address}> is full`) : null);
  },
  onData(stream, { envelope }, done) {
    simpleParser(stream).then((mail) => {
      for (const { address } of envelope.rcptTo) inboxes.set(address, mail);
      done();
    }, done);
  },
});
let server: TestServer;

beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  const SMTP_URL = `smtp://seohak:p%40ss%2Fword@127.0.0.1:${port}`;
  const logging = { LOG_FORMAT: 'json', LOG_LEVEL: 'trace' };
  server = await startServer({
    env: { SMTP_URL, MAIL_FROM: '서학 <no-reply@seohak.example>', SECRET_KEY, ...logging },
  });
});
afterAll(async () => {
  await server.stop();
  smtp.close();
});

test('the code arrives in a Korean mail, signs in, and stays out of the log and the database', async () => {
  const email = newEmail();
  const { challenge } = await answerOf(server.api.POST('/auth/code', { body: { email } }));
  const mail = inboxes.get(email)!;
  const code = /^\d{8}$/m.exec(mail.text!)![0];
  expect(mail.subject).toBe(`[서학] 로그인 인증번호 ${code}`);
  expect(mail.text).toContain('10분 동안 한 번만 쓸 수 있어요');
  expect(mail.from?.value).toEqual([{ name: '서학', address: 'no-reply@seohak.example' }]);

  const { token, profile } = await answerOf(
    server.api.POST('/auth/verify', { body: { challenge, code } }),
  );
  expect(profile.email).toBe(email);
  await answerOf(server.api.GET('/me', { headers: { authorization: `Bearer ${token}` } }));
  const passwords = ['p@ss', 'p%40ss', new URL(server.databaseUrl).password];
  const log = server.log();
  expect(
    [code, email, token, SECRET_KEY, ...passwords].filter((secret) => log.includes(secret)),
  ).toEqual([]);
  for (const line of log.split('\n').slice(0, -1)) expect(JSON.parse(line)).toHaveProperty('level');
  const [stored] = await server.sql('SELECT code_digest FROM sign_in_codes WHERE challenge = $1', [
    challenge,
  ]);
  expect(stored.code_digest.includes(code)).toBe(false);
});

test('a mail that is refused is reported, and can be asked for again at once', async () => {
  const email = newEmail();
  const ask = () => outcomeOf(server.api.POST('/auth/code', { body: { email } }));
  refused.add(email);
  expect(await ask()).toBe('503 mail_failed');
  await expect.poll(server.log).toContain('the mail server answered 550');
  expect(server.log()).not.toContain(email);
  refused.clear();
  expect(await ask()).toBe('200');
});
