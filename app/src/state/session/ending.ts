import { answerOf, ApiError, createClient } from '@seohak/contract';
import { getDefaultStore } from 'jotai';
import { secretStorage } from '../../platform/secret-storage';
import { api, serverUrl } from '../api';
import { storedAtom } from '../preferences';
import { deletedAccountAtom, signedOutByServerAtom, storedSessionAtom } from './atoms';

const store = getDefaultStore();

/** Some keychains refuse values past 2 KB. */
const MAX_KEPT_TOKENS = 5;

const isRefusedToken = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.status === 401;

const isDeletedAccount = (error: unknown): boolean =>
  isRefusedToken(error) && error.code === 'account_deleted';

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
    if (!isRefusedToken(error)) throw error;
  }
  store.set(tokensToEndAtom, (tokens) => tokens.filter((other) => other !== token));
}

/** Call it with any failure of a request that carried `token`. */
export function endSessionIfRefused(error: unknown, token: string): void {
  const session = store.get(storedSessionAtom);
  if (!isRefusedToken(error) || session?.token !== token) return;
  if (isDeletedAccount(error)) store.set(deletedAccountAtom, session.profile.id);
  else store.set(signedOutByServerAtom, true);
  store.set(storedSessionAtom, null);
}

/** Deletes the account on the server and becomes a guest. `deletedAccountAtom` then names it. */
export async function deleteAccount(userId: string): Promise<void> {
  try {
    await answerOf(api.DELETE('/me'));
  } catch (error) {
    // The answer to an earlier try was lost.
    if (!isDeletedAccount(error)) throw error;
  }
  store.set(deletedAccountAtom, userId);
  store.set(signedOutByServerAtom, false);
  store.set(storedSessionAtom, null);
}
