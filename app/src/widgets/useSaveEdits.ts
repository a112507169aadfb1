import type { Edits } from '@seohak/sync';
import { useMessages } from '../i18n';
import { UserDataError, useUserDataActions } from '../state/user-data';
import { toast } from '../ui';

/** Saves, or tells the user why not. Resolves to whether the edits are on disk. */
export function useSaveEdits(): (edits: Edits) => Promise<boolean> {
  const { ledgerFull } = useMessages('entryForm');
  const { saveFailed } = useMessages('common');
  const { save } = useUserDataActions();
  return async (edits) => {
    try {
      await save(edits);
      return true;
    } catch (error) {
      const code = error instanceof UserDataError ? error.code : null;
      // The store announces its own failures.
      if (code !== 'store_failed') toast.error(code === 'ledger_full' ? ledgerFull : saveFailed);
      return false;
    }
  };
}
