import { randomUUID } from 'node:crypto';
import { answerOf } from '@seohak/contract';
import { decodeJwt, type JWTPayload, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  CLIENTS,
  type IdentityProviders,
  ISSUERS,
  KEY_URLS,
  newSigningKey,
  type Provider,
  startIdentityProviders,
} from '../support/identity-providers';
import { outcomeOf, tally } from '../support/outcome';
import { startServer, type TestServer } from '../support/server';
import { signIn } from '../support/sign-in';

let providers: IdentityProviders;
let server: TestServer;

beforeAll(async () => {
  providers = await startIdentityProviders();
  server = await startServer({ env: providers.env });
});
afterAll(() => Promise.all([server.stop(), providers.stop()]));

const REJECTED = '401 identity_rejected';
const send = (
  provider: Provider,
  body: Awaited<ReturnType<IdentityProviders['proof']>>,
  on = server,
) => on.api.POST(`/auth/${provider}`, { body });
const attempt = async (provider: Provider, claims: JWTPayload = {}) =>
  send(provider, await providers.proof(provider, claims));
const now = () => Math.floor(Date.now() / 1000);

describe.each(['apple', 'google'] as const)('%s', (provider) => {
  const other = provider === 'apple' ? 'google' : 'apple';

  test('one subject is one account, on any of our clients, even when first sign-ins race', async () => {
    const sub = randomUUID();
    const clients = [
      CLIENTS[provider],
      provider === 'apple' ? CLIENTS.appleWeb : CLIENTS.googleIos,
    ];
    const [first, second] = await Promise.all(
      clients.map((aud) => answerOf(attempt(provider, { sub, aud }))),
    );
    expect(first!.profile).toMatchObject({
      id: second!.profile.id,
      sign_in_method: provider,
      email: null,
    });
    expect(decodeJwt(first!.token).sub).toBe(first!.profile.id);
  });

  test('a matching verified address, or subject, does not lead into another account', async () => {
    const { email, profile } = await signIn(server);
    const claims = { sub: email, email, email_verified: true };
    const sessions = [
      await answerOf(attempt(provider, claims)),
      await answerOf(attempt(other, claims)),
    ];
    expect(new Set([profile.id, ...sessions.map((session) => session.profile.id)]).size).toBe(3);
  });

  test.each<[string, JWTPayload]>([
    ['another issuer', { iss: ISSUERS[other] }],
    ['no issuer', { iss: undefined }],
    ['another audience', { aud: 'another.app' }],
    ['no audience', { aud: undefined }],
    ['a past expiry', { exp: now() - 120 }],
    ['no expiry', { exp: undefined }],
    ['a future start', { nbf: now() + 3600 }],
    ['another nonce', { nonce: 'a'.repeat(64) }],
    ['no nonce', { nonce: undefined }],
    ['no subject', { sub: undefined }],
  ])('refuses a token with %s', async (_, claims) => {
    expect(await outcomeOf(attempt(provider, claims))).toBe(REJECTED);
  });

  test('refuses a token that the provider did not sign', async () => {
    const proof = await providers.proof(provider);
    const claims = decodeJwt(proof.identity_token);
    const { kid, jwk } = providers.state.keys[provider];
    const forgeries = [
      await providers.sign(provider, claims, { ...(await newSigningKey()), kid }),
      await providers.sign(provider, claims, providers.state.keys[other]),
      await new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256', kid })
        .sign(Buffer.from(jwk.n!, 'base64url')),
      new UnsecuredJWT(claims).encode(),
      'not a token',
    ];
    for (const identity_token of forgeries) {
      expect(await outcomeOf(send(provider, { ...proof, identity_token }))).toBe(REJECTED);
    }
    expect(await outcomeOf(send(provider, proof))).toBe('200');
  });

  test('a token is useless without its nonce, and works once with it', async () => {
    const proof = await providers.proof(provider);
    const { nonce: hash, sub } = decodeJwt(proof.identity_token);
    expect(await outcomeOf(send(provider, { ...proof, nonce: String(hash) }))).toBe(REJECTED);
    expect(await outcomeOf(send(provider, proof))).toBe('200');
    const authorization_code = providers.issueCode(sub!, CLIENTS.apple);
    expect(await outcomeOf(send(provider, { ...proof, authorization_code }))).toBe(REJECTED);
  });
});

test("Google's issuer may lack the scheme", async () => {
  expect(await outcomeOf(attempt('google', { iss: 'accounts.google.com' }))).toBe('200');
});

test('a server offers only the providers that it is set up for', async () => {
  expect(await answerOf(server.api.GET('/auth/providers'))).toEqual({
    apple: { bundle_id: CLIENTS.apple, services_id: CLIENTS.appleWeb },
    google: { web: CLIENTS.google, ios: CLIENTS.googleIos, android: null },
  });
  const plain = await startServer({ env: { UPSTREAM_URL: providers.url } });
  onTestFinished(async () => void (await plain.stop()));
  for (const provider of ['apple', 'google'] as const) {
    expect(await outcomeOf(send(provider, await providers.proof(provider), plain))).toBe(
      '404 provider_not_configured',
    );
  }
});

describe('signing keys', () => {
  async function withOwnProviders(
    work: (
      own: IdentityProviders,
      tryKey: (key?: IdentityProviders['state']['keys']['google']) => Promise<string>,
    ) => Promise<void>,
  ) {
    const own = await startIdentityProviders();
    const ownServer = await startServer({ env: own.env });
    try {
      await work(own, async (key) =>
        outcomeOf(send('google', await own.proof('google', {}, key), ownServer)),
      );
    } finally {
      await Promise.all([ownServer.stop(), own.stop()]);
    }
  }
  const fetches = (own: IdentityProviders) =>
    own.calls.filter(({ url }) => url.href === KEY_URLS.google).length;

  test('are fetched once, followed through a rotation, and not fetched for each unknown id', () =>
    withOwnProviders(async (own, tryKey) => {
      expect(await tally([tryKey(), tryKey(), tryKey()])).toEqual({ 200: 3 });
      expect(fetches(own)).toBe(1);
      const retired = own.state.keys.google;
      own.state.keys.google = await newSigningKey();
      await expect.poll(() => tryKey(), { interval: 500 }).toBe('200');
      expect(await tally(Array.from({ length: 20 }, () => tryKey(retired)))).toEqual({
        [REJECTED]: 20,
      });
      expect(fetches(own)).toBeLessThan(10);
    }));

  test('stop working when their lifetime has passed and they are withdrawn', () =>
    withOwnProviders(async (own, tryKey) => {
      own.state.keyLifetimeSeconds = 1;
      const withdrawn = own.state.keys.google;
      expect(await tryKey()).toBe('200');
      own.state.keys.google = await newSigningKey();
      await expect.poll(() => tryKey(withdrawn), { interval: 500 }).toBe(REJECTED);
    }));

  test('outlast an outage of the provider, which is a 503 only before any were fetched', () =>
    withOwnProviders(async (own, tryKey) => {
      Object.assign(own.state, { down: true, keyLifetimeSeconds: 0 });
      expect(await tryKey()).toBe('503 unavailable');
      own.state.down = false;
      await expect.poll(() => tryKey(), { interval: 500 }).toBe('200');
      own.state.down = true;
      const before = fetches(own);
      await expect
        .poll(async () => (await tryKey()) === '200' && fetches(own) > before, { interval: 500 })
        .toBe(true);
    }));
});
