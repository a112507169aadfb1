import { hasUnmergedData, mergeGuest, type MergePreview, previewMerge } from '@seohak/sync';
import { getDefaultStore } from 'jotai';
import type { Credentials } from '../session';
import { openStoreAtom } from './atoms';
import { syncNow, syncOrFail } from './link';
import { device, GUEST, replicaOf } from './replicas';
import { rescueEarlierAccount } from './store-owners';

export async function guestHasData(account: Credentials): Promise<boolean> {
  await rescueEarlierAccount(account);
  return hasUnmergedData((await replicaOf(GUEST)).state, (await replicaOf(account.userId)).state);
}

/** Null if the guest has nothing. Otherwise it syncs first, and rejects if that fails. */
export async function previewGuestData(account: Credentials): Promise<MergePreview | null> {
  if (!(await guestHasData(account))) return null;
  await syncOrFail();
  return previewMerge((await replicaOf(GUEST)).state, (await replicaOf(account.userId)).state);
}

/** The guest's copies are cleared later, once the server has acknowledged the account's. */
export async function mergeGuestData(
  { userId }: Credentials,
  options: { skipDuplicates: boolean },
): Promise<void> {
  await mergeGuest((await replicaOf(GUEST)).state, await replicaOf(userId), device, options);
  getDefaultStore().get(openStoreAtom).publish();
  void syncNow();
}
