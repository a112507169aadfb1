import { answerOf, ApiError, createClient } from '@seohak/contract';
import { getDefaultStore } from 'jotai';

import { secretStorage } from '../../platform/secret-storage';
import { api, serverUrl } from '../api';
import { storedAtom } from '../preferences';
import { deletingAccountAtom, storedSessionAtom } from './atoms';

const store = getDefaultStore();

/** Some keychains refuse values past 2 KB. */
const MAX_KEPT_TOKENS = 5;

/** Tokens signed out here that the server has yet to hear about. */
export const tokensToEndAtom = storedAtom<string[]>('tokensToEnd', [], secretStorage);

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

/** Deletes the account on the server, has `eraseDeviceCopy` remove what is here, and becomes a guest. */
export async function deleteAccount(eraseDeviceCopy: () => Promise<void>): Promise<void> {
  // Other requests meet the dead token first. Ending the session on their 401 would close the
  // account's store before it is erased.
  store.set(deletingAccountAtom, true);
  try {
    await answerOf(api.DELETE('/me'));
    await eraseDeviceCopy().finally(() => {
      store.set(storedSessionAtom, null);
    });
  } finally {
    store.set(deletingAccountAtom, false);
  }
}
