import { accountKey } from '@seohak/ledger';
import { useStore } from 'jotai';
import { useMessages } from '../../i18n';
import { useAccountName } from '../../state/ledger';
import { entriesAtom } from '../../state/user-data';
import { toast, useConfirm } from '../../ui';
import { entriesOfAccount, useSaveEdits } from '../../widgets';

/** Asks, then deletes an account with its entries. Resolves to whether it is gone. */
export function useDeleteAccount(): (accountId: string) => Promise<boolean> {
  const t = useMessages('brokerAccounts');
  const common = useMessages('common');
  const atoms = useStore();
  const confirm = useConfirm();
  const nameOf = useAccountName();
  const save = useSaveEdits();
  return async (accountId) => {
    const entries = entriesOfAccount(atoms.get(entriesAtom), accountId);
    // Deleting a transfer would change the other account's holdings unasked.
    if (entries.some(({ kind }) => kind === 'transfer')) {
      toast.error(t.hasTransfers);
      return false;
    }
    const agreed = await confirm({
      title: t.deleteTitle(nameOf(accountId)),
      message: entries.length > 0 ? t.deleteEntries(entries.length) : undefined,
      confirmLabel: common.delete,
      destructive: true,
    });
    const deleteEntries = entries.map(({ id }) => id);
    return agreed && save({ deleteEntries, deleteDocuments: [accountKey(accountId)] });
  };
}
