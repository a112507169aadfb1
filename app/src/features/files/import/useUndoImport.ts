import { type Batch, undoBatch } from '@seohak/importers';
import { getDefaultStore } from 'jotai';
import { useMessages } from '../../../i18n';
import { documentsAtom, entriesAtom } from '../../../state/user-data';
import { offerUndo } from '../../../ui';
import { useSaveEdits } from '../../../widgets';
import { counted } from '../counted';

const atoms = getDefaultStore();

/** Undoes an import at one tap, with a way back for a slip. Resolves to whether it was saved. */
export function useUndoImport(): (batch: Batch) => Promise<boolean> {
  const t = useMessages('importing');
  const save = useSaveEdits();
  return async (batch) => {
    const [entries, documents] = [atoms.get(entriesAtom), atoms.get(documentsAtom)];
    const edits = undoBatch(batch, entries);
    const removed = {
      entries: entries.filter(({ import_id }) => import_id === batch.id),
      documents: edits.deleteDocuments
        .filter((key) => documents.has(key))
        .map((key) => ({ key, value: documents.get(key) })),
    };
    if (!(await save(edits))) return false;
    offerUndo(t.undone(counted(removed.entries.length)), t.redo, () => void save(removed));
    return true;
  };
}
