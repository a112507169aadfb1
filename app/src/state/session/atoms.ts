import type { Schemas } from '@seohak/contract';
import { atom, getDefaultStore } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { secretStorage } from '../../platform/secret-storage';
import { tokenAtom } from '../api';
import { currencyAtom, storedAtom } from '../preferences';

export type Session = Schemas['NewSession'];

export interface Credentials {
  userId: string;
  token: string;
  /** The same whenever this person signs in this way, even to a new account. */
  identity: string;
}

/** Only the user, or the server's 401, clears it. A failed request never does. */
export const storedSessionAtom = storedAtom<Session | null>('session', null, secretStorage);

/** Null for a guest. Its identity changes only with the token. */
export const credentialsAtom = selectAtom(
  storedSessionAtom,
  (session): Credentials | null =>
    session && { userId: session.profile.id, token: session.token, identity: session.identity },
  (before, after) => before?.token === after?.token,
);

/** As last heard from the server, so it is there offline too. Null for a guest. */
export const profileAtom = atom((get) => get(storedSessionAtom)?.profile ?? null);

/** True once the server has ended the session, until the user has acted on it. */
export const signedOutByServerAtom = storedAtom('signedOutByServer', false);

/** The id of an account that is gone from the server, until its copy here is erased and the user told. */
export const deletedAccountAtom = storedAtom<string | null>('deletedAccount', null);

export const startSessionAtom = atom(null, (_get, set, session: Session) => {
  // A new account takes the device's currency instead, at the next profile sync.
  if (session.profile.nickname_chosen) set(currencyAtom, session.profile.default_currency);
  set(signedOutByServerAtom, false);
  set(deletedAccountAtom, null);
  set(storedSessionAtom, session);
});

const store = getDefaultStore();

function shareToken(): void {
  store.set(tokenAtom, store.get(credentialsAtom)?.token ?? null);
}

store.sub(credentialsAtom, shareToken);
shareToken();
