import type { Schemas } from '@seohak/contract';
import * as AppleAuthentication from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { serverUrl } from './server-address';

// In a browser the provider's pop-up ends on this app, which then reports to the tab that opened it.
maybeCompleteAuthSession();

const APPLE_PAGE = 'https://appleid.apple.com/auth/authorize';
const GOOGLE_PAGE = 'https://accounts.google.com/o/oauth2/v2/auth';
const GOOGLE_TOKENS = { tokenEndpoint: 'https://oauth2.googleapis.com/token' };

/** Each provider's client id for this platform, where the server has one. */
export function clientIdsOf({
  apple,
  google,
}: Schemas['SignInProviders']): Record<'apple' | 'google', string | null | undefined> {
  if (Platform.OS === 'ios') return { apple: apple.bundle_id, google: google.ios };
  return {
    apple: apple.services_id,
    google: Platform.OS === 'android' ? google.android : google.web,
  };
}

/** The provider sees only the hash, so its token is worthless without the value, which goes to our server. */
async function newNonce(): Promise<{ nonce: string; hash: string }> {
  const nonce = randomUUID();
  return { nonce, hash: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}

const webReturnUrl = (): string => `${location.origin}/app/sign-in`;

function required(value: string | null | undefined): string {
  if (!value) throw new Error('The provider left out part of its answer');
  return value;
}

/** Shows the provider's page, and gives what it answered; null if the user backed out. */
async function authorize(
  request: AuthRequest,
  page: string,
  returnUrl = request.redirectUri,
): Promise<Record<string, string> | null> {
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint: page });
  const visit = await openAuthSessionAsync(url, returnUrl);
  if (visit.type !== 'success') return null;
  const answer = request.parseReturnUrl(visit.url);
  if (answer.type === 'success') return answer.params;
  const reason = answer.type === 'error' ? answer.error?.code : answer.type;
  if (reason === 'access_denied' || reason === 'user_cancelled_authorize') return null;
  throw new Error(`The provider answered ${String(reason)}`);
}

/** Null if the user backed out. */
export async function askGoogle(clientId: string): Promise<Schemas['IdentityProof'] | null> {
  const { nonce, hash } = await newNonce();
  const common = {
    clientId,
    scopes: ['openid'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce: hash },
  };
  if (Platform.OS === 'web') {
    const request = new AuthRequest({
      ...common,
      redirectUri: webReturnUrl(),
      responseType: 'id_token',
      usePKCE: false,
    });
    const answer = await authorize(request, GOOGLE_PAGE);
    return answer && { identity_token: required(answer.id_token), nonce };
  }
  // Google gives an installed app only a code, at a scheme named after the app's id.
  const { ios, android } = Constants.expoConfig ?? {};
  const redirectUri = `${required(Platform.OS === 'ios' ? ios?.bundleIdentifier : android?.package)}:/oauthredirect`;
  const request = new AuthRequest({ ...common, redirectUri });
  const answer = await authorize(request, GOOGLE_PAGE);
  if (!answer) return null;
  const extraParams = { code_verifier: required(request.codeVerifier) };
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code: required(answer.code), extraParams },
    GOOGLE_TOKENS,
  );
  return { identity_token: required(idToken), nonce };
}

/** Null if the user backed out. No name or address is asked for. */
export function askApple(clientId: string): Promise<Schemas['AppleProof'] | null> {
  return Platform.OS === 'ios' ? askAppleBySheet() : askAppleByPage(clientId);
}

async function askAppleBySheet(): Promise<Schemas['AppleProof'] | null> {
  const { nonce, hash } = await newNonce();
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      nonce: hash,
    });
    return {
      identity_token: required(identityToken),
      authorization_code: required(authorizationCode),
      nonce,
    };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED')
      return null;
    throw error;
  }
}

async function askAppleByPage(clientId: string): Promise<Schemas['AppleProof'] | null> {
  const { nonce, hash } = await newNonce();
  const onWeb = Platform.OS === 'web';
  // Apple returns only to https, so Android comes back by way of our server.
  const redirectUri = onWeb ? webReturnUrl() : `${serverUrl}/auth/apple/return`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    responseType: 'code id_token',
    usePKCE: false,
    // Apple allows a fragment only while no scope is asked for.
    extraParams: { nonce: hash, response_mode: 'fragment' },
  });
  const answer = await authorize(
    request,
    APPLE_PAGE,
    onWeb ? redirectUri : 'seohak://oauthredirect',
  );
  return (
    answer && {
      identity_token: required(answer.id_token),
      authorization_code: required(answer.code),
      redirect_uri: redirectUri,
      nonce,
    }
  );
}
