import { createClient } from '@seohak/contract';
import {
  clearMergedGuest,
  httpTransport,
  isStoreFailure,
  type Replica,
  SyncClient,
} from '@seohak/sync';
import { getDefaultStore } from 'jotai';
import { fetchAndReport, serverUrl } from '../api';
import { credentialsAtom, endSessionIfRefused } from '../session';
import { openStoreAtom, syncBlockedByStoreAtom } from './atoms';
import { device, GUEST, replicaOf } from './replicas';
import { noteStoreOwner } from './store-owners';

const atoms = getDefaultStore();

/** Holds its own token and replica, so that nothing of one account can reach the next one's. */
interface Link {
  token: string;
  client: SyncClient;
  replica: Replica;
}

let link: Link | null = null;

atoms.sub(credentialsAtom, () => {
  link?.client.stop();
  link = null;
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

/** One round with the server, for the signed-in account. */
export async function syncOrFail(): Promise<void> {
  const { token, client, replica } = await currentLink();
  try {
    await client.sync();
    await clearMergedGuest(replica, () => replicaOf(GUEST));
    atoms.set(syncBlockedByStoreAtom, false);
  } catch (error) {
    endSessionIfRefused(error, token);
    if (isStoreFailure(error)) atoms.set(syncBlockedByStoreAtom, true);
    throw error;
  }
}

/** It never rejects: whatever was not sent waits for the next round. */
export async function syncNow(): Promise<void> {
  if (atoms.get(credentialsAtom)) await syncOrFail().catch(() => undefined);
}
