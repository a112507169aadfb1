import { passToGuest } from '@seohak/sync';
import { getDefaultStore } from 'jotai';
import { storedAtom } from '../preferences';
import type { Credentials } from '../session';
import { device, GUEST, replicaOf } from './replicas';

const atoms = getDefaultStore();

/** For each sign-in identity, the account whose store it has on this device. */
const accountsAtom = storedAtom<Record<string, string>>('storeOwners', {});

function remember({ identity, userId }: Credentials): void {
  atoms.set(accountsAtom, (accounts) => ({ ...accounts, [identity]: userId }));
}

export function noteStoreOwner(person: Credentials): void {
  if (!atoms.get(accountsAtom)[person.identity]) remember(person);
}

/**
 * After a deletion, or a restore from before an account was made, its owner gets a new one. What
 * the old one's store holds then passes to the guest, from where it is offered for merging.
 */
export async function rescueEarlierAccount(person: Credentials): Promise<void> {
  const earlier = atoms.get(accountsAtom)[person.identity];
  if (!earlier || earlier === person.userId) return;
  const [stranded, guest] = await Promise.all([replicaOf(earlier), replicaOf(GUEST)]);
  await passToGuest(stranded, guest, device);
  remember(person);
}
