import { atom, getDefaultStore } from 'jotai';
import { AppState } from 'react-native';
import { watchConnection } from '../../platform/connection';

const connectedAtom = atom(true);

/** Whether the last request got any answer. A phone can have a signal and still reach nothing. */
export const serverReachableAtom = atom(true);

export const onlineAtom = atom((get) => get(connectedAtom) && get(serverReachableAtom));

export const foregroundAtom = atom(true);

/** Keeps the atoms above current, until the returned function is called. */
export function watchDevice(): () => void {
  const store = getDefaultStore();
  const stopNetwork = watchConnection((connected) => {
    if (connected && !store.get(connectedAtom)) store.set(serverReachableAtom, true);
    store.set(connectedAtom, connected);
  });
  const appState = AppState.addEventListener('change', (state) => {
    store.set(foregroundAtom, state !== 'background');
  });
  return () => {
    stopNetwork();
    appState.remove();
  };
}
