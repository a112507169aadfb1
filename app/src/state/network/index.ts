import NetInfo from '@react-native-community/netinfo';
import { atom, getDefaultStore } from 'jotai';
import { AppState } from 'react-native';

const connectedAtom = atom(true);

/** Whether the last request got any answer. A phone can have a signal and still reach nothing. */
export const serverReachableAtom = atom(true);

export const onlineAtom = atom((get) => get(connectedAtom) && get(serverReachableAtom));

export const foregroundAtom = atom(true);

/** Keeps the atoms above current, until the returned function is called. */
export function watchDevice(): () => void {
  const store = getDefaultStore();
  // Our own requests tell more than NetInfo's probe, which would also call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    const connected = isConnected !== false;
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
