import type { Schemas } from '@seohak/contract';
import { atom, getDefaultStore } from 'jotai';
import { selectAtom } from 'jotai/utils';

import { secretStorage } from '../../platform/secret-storage';
import { tokenAtom } from '../api';
import { currencyAtom, storedAtom } from '../preferences';

export type Session = Schemas['NewSession'];

/** Only the user, or the server's 401, clears it. A failed request never does. */
export const storedSessionAtom = storedAtom<Session | null>('session', null, secretStorage);

/** Null for a guest. Its identity changes only with the token. */
export const credentialsAtom = selectAtom(
  storedSessionAtom,
  (session) =>
    session && { userId: session.profile.id, token: session.token, identity: session.identity },
  (before, after) => before?.token === after?.token,
);

/** As last heard from the server, so it is there offline too. Null for a guest. */
export const profileAtom = atom((get) => get(storedSessionAtom)?.profile ?? null);

/** True once the server has ended the session, until the user has acted on it. */
export const signedOutByServerAtom = storedAtom('signedOutByServer', false);

export const deletingAccountAtom = atom(false);

export const startSessionAtom = atom(null, (_get, set, session: Session) => {
  // A new account takes the device's currency instead, at the next profile sync.
  if (session.profile.nickname_chosen) set(currencyAtom, session.profile.default_currency);
  set(signedOutByServerAtom, false);
  set(storedSessionAtom, session);
});

/** Call it with the token that got a 401. The account's data stays on the device. */
export const sessionExpiredAtom = atom(null, (get, set, token: string) => {
  if (get(storedSessionAtom)?.token !== token || get(deletingAccountAtom)) return;
  set(storedSessionAtom, null);
  set(signedOutByServerAtom, true);
});

const store = getDefaultStore();

function shareToken(): void {
  store.set(tokenAtom, store.get(credentialsAtom)?.token ?? null);
}

store.sub(credentialsAtom, shareToken);
shareToken();
