import { ApiError, createClient } from '@seohak/contract';
import {
  clearMergedGuest,
  hasUnmergedData,
  httpTransport,
  isStoreFailure,
  mergeGuest,
  previewMerge,
  SyncClient,
  type MergePreview,
  type Replica,
} from '@seohak/sync';
import { getDefaultStore } from 'jotai';

import { fetchAndReport, serverUrl } from '../api';
import { credentialsAtom, sessionExpiredAtom } from '../session';
import { openStoreAtom, syncBlockedByStoreAtom } from './atoms';
import { noteStoreOwner, rescueEarlierAccount } from './earlier-account';
import { device, GUEST, replicaOf } from './replicas';

const atoms = getDefaultStore();

/** Holds its own token and replica, so that nothing of one account can reach the next one's. */
interface Link {
  token: string;
  client: SyncClient;
  replica: Replica;
}

let link: Link | null = null;

function unlink(): void {
  link?.client.stop();
  link = null;
}

atoms.sub(credentialsAtom, () => {
  unlink();
  atoms.set(syncBlockedByStoreAtom, false);
});

async function currentLink(): Promise<Link> {
  const credentials = atoms.get(credentialsAtom);
  const store = atoms.get(openStoreAtom);
  const replica = await store.open();
  if (!credentials || credentials !== atoms.get(credentialsAtom)) {
    throw new Error('Nobody is signed in');
  }
  const { token } = credentials;
  if (!link) {
    noteStoreOwner(credentials);
    const api = createClient({ baseUrl: serverUrl, token: () => token, fetch: fetchAndReport });
    const client = new SyncClient(replica, httpTransport(api), device, (progress) => {
      store.showProgress(progress);
    });
    link = { token, client, replica };
  }
  return link;
}

async function exchange(): Promise<Replica> {
  const { token, client, replica } = await currentLink();
  try {
    await client.sync();
    await clearMergedGuest(replica, () => replicaOf(GUEST));
    atoms.set(syncBlockedByStoreAtom, false);
    return replica;
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) atoms.set(sessionExpiredAtom, token);
    if (isStoreFailure(error)) atoms.set(syncBlockedByStoreAtom, true);
    throw error;
  }
}

/** One round with the server. It never rejects: whatever was not sent waits for the next. */
export async function syncNow(): Promise<void> {
  if (atoms.get(credentialsAtom)) await exchange().catch(() => undefined);
}

async function guestHasData(): Promise<boolean> {
  const credentials = atoms.get(credentialsAtom);
  if (credentials) await rescueEarlierAccount(credentials);
  const [guest, { replica }] = await Promise.all([replicaOf(GUEST), currentLink()]);
  return hasUnmergedData(guest.state, replica.state);
}

const accountData = {
  guestHasData,

  /** Sends what it can, and gives the number of edits that are still only on this device. */
  async flush(): Promise<number> {
    const { replica } = await currentLink();
    await syncNow();
    return replica.state.unsentCount;
  },

  /** Erases the account's store. Nothing syncs from then on, so the session must end next. */
  async wipe(): Promise<void> {
    const { client, replica } = await currentLink();
    client.stop();
    try {
      await replica.wipe();
    } catch (error) {
      unlink();
      throw error;
    }
  },

  /** Null if the guest has nothing. Otherwise it syncs first, and rejects if that fails. */
  async previewMerge(): Promise<MergePreview | null> {
    if (!(await guestHasData())) return null;
    const replica = await exchange();
    return previewMerge((await replicaOf(GUEST)).state, replica.state);
  },

  /** The guest's copies are cleared later, once the server has acknowledged the account's. */
  async merge(options: { skipDuplicates: boolean }): Promise<void> {
    const [guest, { replica }] = await Promise.all([replicaOf(GUEST), currentLink()]);
    await mergeGuest(guest.state, replica, device, options);
    atoms.get(openStoreAtom).publish();
    void syncNow();
  },
};

/** What sign-in, sign-out and deletion do with the signed-in account's store. */
export const useAccountData = (): typeof accountData => accountData;
