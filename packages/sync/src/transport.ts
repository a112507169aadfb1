import type { Change, Pulled, Pushed } from '@seohak/contract';

/** The server, for one account. Any other failure than these two is worth trying again. */
export interface Transport {
  pull(checkpoint: string | null, since: number): Promise<Pulled>;
  push(checkpoint: string | null, changes: Change[]): Promise<Pushed>;
}

/** The server does not know the checkpoint: its database has gone back to an earlier state. */
export class HistoryChanged extends Error {}

/** The token is dead. The queue waits for the next sign-in. */
export class SignedOut extends Error {}
