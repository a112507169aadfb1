import type { Entry } from '@seohak/contract';
import { oversaleCausedBy } from '@seohak/ledger';
import { useStore } from 'jotai';
import { formatDate, useLanguage, useMessages } from '../i18n';
import { replayOptionsAtom } from '../state/ledger';
import { entriesAtom } from '../state/user-data';
import { offerUndo, useConfirm } from '../ui';
import { useSaveEdits } from './useSaveEdits';

/** Asks, deletes and offers to undo. Resolves to whether the entry is gone. */
export function useDeleteEntry(): (entry: Entry) => Promise<boolean> {
  const t = useMessages('entryForm');
  const common = useMessages('common');
  const language = useLanguage();
  const atoms = useStore();
  const confirm = useConfirm();
  const save = useSaveEdits();
  return async (entry) => {
    const short = oversaleCausedBy(
      { ...entry, deleted: true },
      atoms.get(entriesAtom),
      atoms.get(replayOptionsAtom),
    );
    const agreed = await confirm({
      title: t.deleteTitle,
      message: short
        ? t.deleteLeavesShort(formatDate(short.entry.purchased_on, language))
        : `${entry.symbol} · ${formatDate(entry.purchased_on, language)}`,
      confirmLabel: common.delete,
      destructive: true,
    });
    if (!agreed || !(await save({ deleteEntries: [entry.id] }))) return false;
    offerUndo(t.deleted, t.undo, () => void save({ entries: [entry] }));
    return true;
  };
}
