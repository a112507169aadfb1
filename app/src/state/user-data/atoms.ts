import { atom, type Atom } from 'jotai';
import { credentialsAtom } from '../session';
import { OpenStore, type Snapshot } from './open-store';
import { GUEST } from './replicas';

const ownerAtom = atom((get) => get(credentialsAtom)?.userId ?? GUEST);

export const openStoreAtom = atom((get) => new OpenStore(get(ownerAtom)));

const snapshotAtom = atom((get) => get(get(openStoreAtom).snapshotAtom));

const part = <Name extends keyof Snapshot>(name: Name): Atom<Snapshot[Name]> =>
  atom((get) => get(snapshotAtom)[name]);

export const userDataStatusAtom = part('status');
export const watchlistAtom = part('watchlist');
/** Live entries in no particular order. */
export const entriesAtom = part('entries');
export const documentsAtom = part('documents');
/** What the server does not have yet. Always empty for a guest. */
export const pendingAtom = part('pending');
export const setAsideAtom = part('setAside');
export const syncProgressAtom = part('progress');

/** While it is true, a store that looks empty is not known to be. */
export const isArrivingAtom = atom((get) => {
  const { awaitsFirstSync, progress } = get(snapshotAtom);
  return awaitsFirstSync || progress?.direction === 'down';
});

/** Counts writes that the device's storage refused, so that each can be announced. */
export const storeFailuresAtom = atom(0);

/** Whether the last sync stopped because the device's storage refused a write. */
export const syncBlockedByStoreAtom = atom(false);
