import { randomUUID } from 'node:crypto';
import { answerOf, createClient } from '@seohak/contract';
import pWaitFor from 'p-wait-for';
import type { TestServer } from './server';

export type TestUser = Awaited<ReturnType<typeof signIn>>;

export const newEmail = () => `${randomUUID()}@example.com`;

/** Does `request`, and returns the code that the development mailer logs for `email` as a result. */
export async function codeLoggedBy(
  server: TestServer,
  email: string,
  request: () => Promise<unknown>,
) {
  const start = server.log().length;
  await request();
  const prefix = `sign-in code for ${email.toLowerCase()}: `;
  const find = () =>
    server
      .log()
      .slice(start)
      .split(prefix)[1]
      ?.match(/^\d{8}/)?.[0];
  await pWaitFor(() => find() !== undefined, { interval: 10, timeout: 30_000 });
  return find()!;
}

export async function requestCode(server: TestServer, email: string) {
  let challenge = '';
  const code = await codeLoggedBy(server, email, async () => {
    ({ challenge } = await answerOf(server.api.POST('/auth/code', { body: { email } })));
  });
  return { challenge, code };
}

/** Signs a new user in, or with the `email` of an earlier one, that user's next device. */
export async function signIn(
  server: TestServer,
  options: { email?: string; nickname?: string } = {},
) {
  const { email = newEmail(), nickname } = options;
  const body = await requestCode(server, email);
  const session = await answerOf(server.api.POST('/auth/verify', { body }));
  const { token, identity } = session;
  const api = createClient({ baseUrl: server.url, token: () => token });
  const profile = nickname
    ? await answerOf(api.PATCH('/me', { body: { nickname } }))
    : session.profile;
  return { email, token, identity, profile, api };
}
