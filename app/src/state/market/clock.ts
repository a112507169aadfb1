import { sessionAt } from '@seohak/contract';
import { atom, getDefaultStore } from 'jotai';
import { overviewAtom } from './atoms';

const MINUTE_MS = 60_000;

export const clockShiftAtom = atom(0);

/** The device's time, in epoch milliseconds. It alone chooses the session. */
export function marketNow(): number {
  return Date.now() + getDefaultStore().get(clockShiftAtom);
}

function currentMinute(): number {
  return Math.floor(marketNow() / MINUTE_MS) * MINUTE_MS;
}

/** `marketNow`, cut to the minute, on which every session starts. */
export const marketMinuteAtom = atom(currentMinute());

export function tickClock(): void {
  getDefaultStore().set(marketMinuteAtom, currentMinute());
}

export const sessionAtom = atom((get) =>
  sessionAt(get(marketMinuteAtom), get(overviewAtom)?.extra_closures),
);

export const sessionNameAtom = atom((get) => get(sessionAtom).session);

/** When the current or most recent pre-market or after-hours session began. */
export const extendedSinceAtom = atom((get) => {
  const { session, hours, lastOpened } = get(sessionAtom);
  return session === 'PRE' || session === 'REGULAR' ? hours.preStart : lastOpened.close;
});
