// Stands in for Apple's and Google's key and token services, as their documentation describes them.
import { createHash, randomUUID } from 'node:crypto';
import { exportJWK, exportPKCS8, generateKeyPair, type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { type OutsideCall, startOutsideService } from './outside-service';

export type Provider = 'apple' | 'google';
export type IdentityProviders = Awaited<ReturnType<typeof startIdentityProviders>>;

export const ISSUERS = {
  apple: 'https://appleid.apple.com',
  google: 'https://accounts.google.com',
};
export const CLIENTS = {
  apple: 'app.seohak',
  appleWeb: 'app.seohak.web',
  google: 'web.example',
  googleIos: 'ios.example',
};
export const KEY_URLS = {
  apple: 'https://appleid.apple.com/auth/keys',
  google: 'https://www.googleapis.com/oauth2/v3/certs',
};

export async function newSigningKey() {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const kid = randomUUID();
  return {
    kid,
    privateKey,
    jwk: { ...(await exportJWK(publicKey)), kid, alg: 'RS256', use: 'sig' },
  };
}

export async function startIdentityProviders() {
  const ourKey = await generateKeyPair('ES256', { extractable: true });
  const state = {
    keys: { apple: await newSigningKey(), google: await newSigningKey() },
    keyLifetimeSeconds: 3600,
    down: false,
    /** Apple's refresh tokens that are not revoked, with their users. */
    grants: new Map<string, string>(),
  };
  const codes = new Map<string, { sub: string; aud: string; redirectUri: string | null }>();

  /** A claim set to `undefined` is left out. */
  function sign(provider: Provider, claims: JWTPayload, key = state.keys[provider]) {
    const iat = Math.floor(Date.now() / 1000);
    const all = { iss: ISSUERS[provider], aud: CLIENTS[provider], iat, exp: iat + 600, ...claims };
    return new SignJWT(all).setProtectedHeader({ alg: 'RS256', kid: key.kid }).sign(key.privateKey);
  }

  function issueCode(sub: string, aud: string, redirectUri: string | null = null) {
    const code = randomUUID();
    codes.set(code, { sub, aud, redirectUri });
    return code;
  }

  async function answerAsApple(path: string, form: URLSearchParams) {
    const refuse = (error: string) => Response.json({ error }, { status: 400 });
    const clientId = form.get('client_id')!;
    const rules = {
      issuer: 'TEAM123456',
      audience: ISSUERS.apple,
      subject: clientId,
      requiredClaims: ['iat', 'exp'],
    };
    const secret = await jwtVerify(form.get('client_secret')!, ourKey.publicKey, rules).catch(
      () => null,
    );
    if (secret?.protectedHeader.kid !== 'KEY1234567') return refuse('invalid_client');
    if (path === '/auth/revoke') {
      if (form.get('token_type_hint') === 'refresh_token') state.grants.delete(form.get('token')!);
      return new Response();
    }
    if (form.get('grant_type') !== 'authorization_code') return refuse('unsupported_grant_type');
    const code = codes.get(form.get('code')!);
    codes.delete(form.get('code')!);
    if (code?.aud !== clientId || code.redirectUri !== form.get('redirect_uri'))
      return refuse('invalid_grant');
    const refresh_token = randomUUID();
    state.grants.set(refresh_token, code.sub);
    return Response.json({
      refresh_token,
      id_token: await sign('apple', { sub: code.sub, aud: clientId }),
    });
  }

  function answer({ url, body }: OutsideCall) {
    if (state.down) return new Response('Service Unavailable', { status: 503 });
    if (url.href === KEY_URLS.apple) return Response.json({ keys: [state.keys.apple.jwk] });
    if (url.href === KEY_URLS.google) {
      const headers = {
        'cache-control': `public, max-age=${state.keyLifetimeSeconds}, must-revalidate`,
      };
      return Response.json({ keys: [state.keys.google.jwk] }, { headers });
    }
    return url.origin === ISSUERS.apple
      ? answerAsApple(url.pathname, new URLSearchParams(body))
      : undefined;
  }

  const service = await startOutsideService(answer);
  return {
    ...service,
    state,
    sign,
    issueCode,
    /** The settings of a server that offers both. */
    env: {
      UPSTREAM_URL: service.url,
      APPLE_BUNDLE_ID: CLIENTS.apple,
      APPLE_SERVICES_ID: CLIENTS.appleWeb,
      APPLE_TEAM_ID: 'TEAM123456',
      APPLE_KEY_ID: 'KEY1234567',
      APPLE_PRIVATE_KEY: await exportPKCS8(ourKey.privateKey),
      GOOGLE_WEB_CLIENT_ID: CLIENTS.google,
      GOOGLE_IOS_CLIENT_ID: CLIENTS.googleIos,
    },
    /** What the app sends once the provider has signed a user in. */
    async proof(provider: Provider, claims: JWTPayload = {}, key = state.keys[provider]) {
      const nonce = randomUUID();
      const all = {
        sub: randomUUID(),
        nonce: createHash('sha256').update(nonce).digest('hex'),
        ...claims,
      };
      return {
        nonce,
        identity_token: await sign(provider, all, key),
        authorization_code: issueCode(all.sub, String(claims.aud ?? CLIENTS.apple)),
      };
    },
  };
}
