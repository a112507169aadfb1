import { randomUUID } from 'node:crypto';
import { Editor, isStoreFailure, type Journal, Replica, SyncClient, viewOf } from '@seohak/sync';
import type { MemoryJournal } from '@seohak/sync/testing';
import { Lost, type Network } from './network';

export interface Phone {
  disk: MemoryJournal;
  now: () => number;
}

export type Tab = Awaited<ReturnType<typeof openTab>>;

/** One run of the app's real sync code on a phone. */
export async function openTab(phone: Phone, network: Network, onBug: (error: unknown) => void) {
  let isAlive = true;
  const journal: Journal = {
    readAfter: (position) => phone.disk.readAfter(position),
    append: (...call) => (isAlive ? phone.disk.append(...call) : Promise.reject(new Lost())),
    watch: (listener) => phone.disk.watch(listener),
  };
  const replica = await Replica.open(journal);
  const unsubscribe = replica.subscribe(() => undefined);
  const device = { now: phone.now, newId: randomUUID };
  const transport = network.connect(() => replica.state.bookmarks.clockOffset !== null);
  const client = new SyncClient(replica, transport, device);
  return {
    phone,
    editor: new Editor(replica, device),
    view: () => viewOf(replica.state),
    unsent: () => replica.state.pendingKeys.size,
    startSync() {
      client.sync().catch((error) => {
        if (!(error instanceof Lost) && !isStoreFailure(error)) onBug(error);
      });
    },
    /** As the system does it: without warning, and with requests on their way. */
    kill() {
      isAlive = false;
      unsubscribe();
      client.stop();
    },
  };
}
