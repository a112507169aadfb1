import { forgetViewedSymbols } from '../market';
import { syncNow } from './link';
import { replicaOf } from './replicas';

/** Sends what it can, and gives the number of edits that are still only on this device. */
export async function sendUnsentEdits(userId: string): Promise<number> {
  await syncNow();
  return (await replicaOf(userId)).state.unsentCount;
}

/**
 * Erases the device's copy of an account whose session has ended, and gives the number of edits
 * kept. Another tab can make an edit at any moment, so unsent ones go only when `unsent` says so.
 */
export async function eraseCopy(userId: string, unsent: 'keep' | 'discard'): Promise<number> {
  const replica = await replicaOf(userId);
  await replica.keepOnly((state) => (unsent === 'keep' ? state.unsent() : {}));
  // Cached prices show which symbols were held.
  await forgetViewedSymbols();
  return replica.state.unsentCount;
}
