import type { Edits } from '@seohak/sync';

import { useMessages } from '../i18n';
import { haptics } from '../platform/haptics';
import { toast } from '../ui';
import { UserDataError, useUserDataActions } from '../state/user-data';

/** Saves, tells the user if that fails, and resolves to whether it worked. */
export function useSave(): (edits: Edits) => Promise<boolean> {
  const t = useMessages('common');
  const actions = useUserDataActions();
  return async (edits) => {
    try {
      await actions.save(edits);
      haptics.saved();
      return true;
    } catch (error) {
      // The store announces its own failures.
      const isAnnounced = error instanceof UserDataError && error.code === 'store_failed';
      if (!isAnnounced) toast.error(t.saveFailed);
      return false;
    }
  };
}
