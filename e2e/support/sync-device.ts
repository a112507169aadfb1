import type { ApiClient } from '@seohak/contract';
import { httpTransport, SyncClient, type SyncProgress } from '@seohak/sync';
import { MemoryJournal, openEditor } from '@seohak/sync/testing';

/** The app's real store and sync client, without screens. */
export async function openSyncDevice(api: ApiClient, now = () => Date.now()) {
  const journal = new MemoryJournal();
  const store = await openEditor(journal, now);
  const progress: SyncProgress[] = [];
  const client = new SyncClient(store.replica, httpTransport(api), store.device, (step) => {
    if (step) progress.push(step);
  });
  return {
    ...store,
    journal,
    progress,
    sync: () => client.sync(),
    unsent: () => store.replica.state.pendingKeys.size,
  };
}
