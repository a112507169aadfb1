import type { Entry } from '@seohak/contract';
import { toStoredAccountId } from '@seohak/ledger';

/** Splits and renames are facts about a stock, and belong to no account. */
export function entriesOfAccount(entries: readonly Entry[], accountId: string): Entry[] {
  const stored = toStoredAccountId(accountId);
  return entries.filter(
    ({ kind, account_id, to_account_id }) =>
      kind !== 'split' &&
      kind !== 'rename' &&
      (account_id === stored || (kind === 'transfer' && to_account_id === stored)),
  );
}
