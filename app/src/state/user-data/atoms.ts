import { atom, type Atom } from 'jotai';
import { LOADING, OpenStore, type Snapshot } from './open-store';
import { GUEST } from './replicas';

const ownerAtom = atom<string | undefined>(GUEST);

/** Null while the session is being read, so that the guest's data never flashes by. */
export const openStoreAtom = atom((get) => {
  const owner = get(ownerAtom);
  return owner === undefined ? null : new OpenStore(owner);
});

const snapshotAtom = atom((get) => {
  const store = get(openStoreAtom);
  return store ? get(store.snapshotAtom) : LOADING;
});

const part = <Name extends keyof Snapshot>(name: Name): Atom<Snapshot[Name]> =>
  atom((get) => get(snapshotAtom)[name]);

export const userDataStatusAtom = part('status');
export const watchlistAtom = part('watchlist');
/** Live entries in no particular order. */
export const entriesAtom = part('entries');
export const documentsAtom = part('documents');
/** What the server does not have yet. Always empty for a guest. */
export const pendingAtom = part('pending');
export const unsentCountAtom = part('unsentCount');
export const setAsideAtom = part('setAside');
export const syncProgressAtom = part('progress');

/** Counts writes that the device's storage refused, so that each can be announced. */
export const storeFailuresAtom = atom(0);
