import { answerOf, type Schemas } from '@seohak/contract';
import { atom, getDefaultStore } from 'jotai';
import { api } from '../api';
import { currencyAtom } from '../preferences';
import { storedSessionAtom } from './atoms';
import { endSessionIfRefused } from './ending';

const store = getDefaultStore();

/**
 * One round with the server. A device currency that differs from the stored profile's is a choice
 * the server has not heard of yet, so a choice made offline needs no queue.
 */
async function exchange(nickname?: string): Promise<void> {
  const before = store.get(storedSessionAtom);
  if (!before) return;
  const currency = store.get(currencyAtom);
  const default_currency = currency === before.profile.default_currency ? undefined : currency;
  let profile: Schemas['Profile'];
  try {
    profile = await answerOf(
      nickname === undefined && default_currency === undefined
        ? api.GET('/me')
        : api.PATCH('/me', { body: { nickname, default_currency } }),
    );
  } catch (error) {
    endSessionIfRefused(error, before.token);
    throw error;
  }
  const now = store.get(storedSessionAtom);
  if (now?.token !== before.token) return;
  // The currency goes first: another tab that saw the profile alone would send the old one back.
  if (store.get(currencyAtom) === currency) store.set(currencyAtom, profile.default_currency);
  if (JSON.stringify(profile) !== JSON.stringify(now.profile))
    store.set(storedSessionAtom, { ...now, profile });
}

let previous: Promise<unknown> = Promise.resolve();

/** Rounds take turns, so that a slow answer cannot undo a later change. */
function exchangeInTurn(nickname?: string): Promise<void> {
  const round = previous.then(() => exchange(nickname));
  previous = round.catch(() => undefined);
  return round;
}

/** Sends the currency if it was changed here, and takes what changed elsewhere. */
export const syncProfile = (): Promise<void> => exchangeInTurn();

export const changeNickname = (nickname: string): Promise<void> => exchangeInTurn(nickname);

/** For a screen that has just learnt that the profile is out of date. A failure waits for the next sync. */
export const refreshProfileAtom = atom(null, () => {
  syncProfile().catch(() => undefined);
});
