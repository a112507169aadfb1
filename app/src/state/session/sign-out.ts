import { answerOf, ApiError, createClient } from '@seohak/contract';
import { getDefaultStore } from 'jotai';

import { api, serverUrl } from '../api';
import { secretAtom, storedSessionAtom } from './atoms';

const store = getDefaultStore();

/** Some keychains refuse values past 2 KB. */
const MAX_KEPT_TOKENS = 5;

/** Tokens signed out here that the server has yet to hear about. */
export const tokensToEndAtom = secretAtom<string[]>('tokensToEnd', []);

/** Works offline too: the server is told as soon as it can be reached. */
export function endSession(): void {
  const token = store.get(storedSessionAtom)?.token;
  if (token === undefined) return;
  store.set(tokensToEndAtom, (tokens) => [...tokens, token].slice(-MAX_KEPT_TOKENS));
  store.set(storedSessionAtom, null);
}

export async function endTokenOnServer(token: string): Promise<void> {
  try {
    await answerOf(createClient({ baseUrl: serverUrl, token: () => token }).POST('/auth/sign-out'));
  } catch (error) {
    if (!(error instanceof ApiError && error.status === 401)) throw error;
  }
  store.set(tokensToEndAtom, (tokens) => tokens.filter((other) => other !== token));
}

/** Deletes the account on the server. The caller erases the device's copy and ends the session. */
export async function deleteAccountOnServer(): Promise<void> {
  await answerOf(api.DELETE('/me'));
}
