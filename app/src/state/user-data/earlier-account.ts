import { mergeGuest } from '@seohak/sync';
import { getDefaultStore } from 'jotai';

import { storedAtom } from '../preferences';
import { device, GUEST, replicaOf } from './replicas';

interface Person {
  identity: string;
  userId: string;
}

const atoms = getDefaultStore();

/** For each sign-in identity, the account whose store it has on this device. */
const accountsAtom = storedAtom<Record<string, string>>('storeOwners', {});

function remember({ identity, userId }: Person): void {
  atoms.set(accountsAtom, (accounts) => ({ ...accounts, [identity]: userId }));
}

export function noteStoreOwner(person: Person): void {
  if (!atoms.get(accountsAtom)[person.identity]) remember(person);
}

/**
 * A database restored from before an account was made gives its owner a new one. What the old
 * one's store holds then passes to the guest, from where it is offered for merging.
 */
export async function rescueEarlierAccount(person: Person): Promise<void> {
  const earlier = atoms.get(accountsAtom)[person.identity];
  if (!earlier || earlier === person.userId) return;
  const [stranded, guest] = await Promise.all([replicaOf(earlier), replicaOf(GUEST)]);
  await mergeGuest(stranded.state, guest, device, { skipDuplicates: false });
  await stranded.wipe();
  remember(person);
}
