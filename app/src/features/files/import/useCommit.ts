import { readBatches } from '@seohak/importers';
import type { Edits } from '@seohak/sync';
import { haptics } from '../../../platform/haptics';
import { useSaveEdits } from '../../../widgets';
import type { ImportFlow } from './useImportFlow';

/** Saves an import in one transaction and goes on to its receipt. A failed save keeps the preview. */
export function useCommit(
  flow: ImportFlow,
): (edits: Edits, afterwards?: () => Promise<void>) => void {
  const save = useSaveEdits();
  return (edits, afterwards) =>
    flow.commit(async () => {
      if (!(await save(edits))) return null;
      await afterwards?.();
      haptics.saved();
      const [batch] = readBatches(new Map(edits.documents?.map(({ key, value }) => [key, value])));
      return batch ? { name: 'done', batch } : { name: 'start' };
    });
}
