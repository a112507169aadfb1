import { type Device, Replica, UserDataError } from '@seohak/sync';
import { randomUUID } from 'expo-crypto';
import { openJournal } from '../../platform/store';

export const GUEST = 'guest';

export const device: Device = { now: () => Date.now(), newId: () => randomUUID() };

const opened = new Map<string, Promise<Replica>>();

/** The one replica of an owner in this run of the app. One that failed to open is tried afresh. */
export function replicaOf(owner: string): Promise<Replica> {
  let replica = opened.get(owner);
  if (!replica) {
    replica = openJournal(owner)
      .then((journal) => Replica.open(journal))
      .catch((cause: unknown) => {
        opened.delete(owner);
        throw new UserDataError('store_failed', { cause });
      });
    opened.set(owner, replica);
  }
  return replica;
}
