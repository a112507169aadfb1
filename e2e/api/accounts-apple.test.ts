import { randomUUID } from 'node:crypto';
import { answerOf, createClient } from '@seohak/contract';
import type { JWTPayload } from 'jose';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  CLIENTS,
  type IdentityProviders,
  startIdentityProviders,
} from '../support/identity-providers';
import { outcomeOf } from '../support/outcome';
import { startServer, type TestServer } from '../support/server';

let apple: IdentityProviders;
let server: TestServer;

beforeAll(async () => {
  apple = await startIdentityProviders();
  server = await startServer({ env: apple.env });
});
beforeEach(() => {
  apple.state.down = false;
});
afterAll(() => Promise.all([server.stop(), apple.stop()]));

async function signInWithApple(sub: string = randomUUID(), aud = CLIENTS.apple) {
  const body = await apple.proof('apple', { sub, aud });
  const { token, profile } = await answerOf(server.api.POST('/auth/apple', { body }));
  return { sub, profile, api: createClient({ baseUrl: server.url, token: () => token }) };
}

const grantsOf = (sub: string) =>
  [...apple.state.grants].flatMap(([token, owner]) => (owner === sub ? [token] : []));
const orphans = () => server.sql('SELECT id FROM apple_grants WHERE user_id IS NULL');

describe("Apple's refresh token", () => {
  test('is stored encrypted, and revoked for each client when the account is deleted', async () => {
    const [user, bystander] = [await signInWithApple(), await signInWithApple()];
    await signInWithApple(user.sub, CLIENTS.appleWeb);
    const stored = await server.sql('SELECT sealed_token FROM apple_grants WHERE user_id = $1', [
      user.profile.id,
    ]);
    const sealed = Buffer.concat(stored.map((row) => row.sealed_token));
    expect(grantsOf(user.sub).map((token) => sealed.includes(token))).toEqual([false, false]);

    await answerOf(user.api.DELETE('/me'));
    expect(grantsOf(user.sub)).toEqual([]);
    expect(grantsOf(bystander.sub)).toHaveLength(1);
    expect(await orphans()).toEqual([]);
  });

  test('is revoked later when Apple is down at the deletion', async () => {
    const user = await signInWithApple();
    apple.state.down = true;
    await answerOf(user.api.DELETE('/me'));
    expect(await outcomeOf(user.api.GET('/me'))).toBe('401 account_deleted');
    expect(grantsOf(user.sub)).toHaveLength(1);

    apple.state.down = false;
    await server.stop();
    server = await startServer({ env: apple.env, databaseUrl: server.databaseUrl });
    await expect.poll(orphans).toEqual([]);
    expect(grantsOf(user.sub)).toEqual([]);
  });

  test("is needed to sign in, and must be the user's own", async () => {
    const attempt = async (change = {}) =>
      outcomeOf(
        server.api.POST('/auth/apple', { body: { ...(await apple.proof('apple')), ...change } }),
      );
    expect(await attempt({ authorization_code: 'made up' })).toBe('401 identity_rejected');
    expect(
      await attempt({ authorization_code: apple.issueCode('someone else', CLIENTS.apple) }),
    ).toBe('401 identity_rejected');
    apple.state.down = true;
    expect(await attempt()).toBe('503 unavailable');
  });
});

describe('a notification from Apple', () => {
  async function notify(
    events: unknown,
    claims: JWTPayload = {},
    signer: 'apple' | 'google' = 'apple',
  ) {
    const payload = await apple.sign('apple', { events, ...claims }, apple.state.keys[signer]);
    return outcomeOf(server.api.POST('/auth/apple/notifications', { body: { payload } }));
  }

  test('of withdrawn consent ends the sessions before it, and keeps the account', async () => {
    const user = await signInWithApple();
    const event = JSON.stringify({ type: 'consent-revoked', sub: user.sub });
    expect(await notify(event, { iat: Math.floor(Date.now() / 1000) - 3600 })).toBe('200');
    expect(await outcomeOf(user.api.GET('/me'))).toBe('200');
    expect(await notify(event)).toBe('200');
    expect(await outcomeOf(user.api.GET('/me'))).toBe('401 unauthorized');
    expect((await signInWithApple(user.sub)).profile.id).toBe(user.profile.id);
  });

  test.each(['account-deleted', 'account-delete'])(
    'of %s deletes the account, and may be repeated',
    async (type) => {
      const { sub, profile, api } = await signInWithApple();
      expect([
        await notify({ type, sub }, { exp: undefined }),
        await notify({ type, sub }),
      ]).toEqual(['200', '200']);
      expect(await server.sql('SELECT id FROM profiles WHERE id = $1', [profile.id])).toEqual([]);
      expect(await outcomeOf(api.GET('/me'))).toBe('401 account_deleted');
      expect(await orphans()).toEqual([]);
    },
  );

  test('changes nothing when it is about mail, forged, or meant for another app', async () => {
    const { sub, api } = await signInWithApple();
    const deletion = { type: 'account-deleted', sub };
    expect(await notify({ type: 'email-disabled', sub })).toBe('200');
    expect(await notify(deletion, {}, 'google')).toBe('401 identity_rejected');
    expect(await notify(deletion, { aud: 'another.app' })).toBe('401 identity_rejected');
    expect(await outcomeOf(api.GET('/me'))).toBe('200');
  });
});

test("Apple's return address leads on to the Android app", async () => {
  const response = await fetch(`${server.url}/auth/apple/return`, { redirect: 'manual' });
  expect([response.status, response.headers.get('location')]).toEqual([
    307,
    'seohak://oauthredirect',
  ]);
});
