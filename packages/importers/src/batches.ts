import type { Entry } from '@seohak/contract';
import { accountKey, type Documents, readDocuments } from '@seohak/ledger';
import * as v from 'valibot';
import type { StoredDocument } from './planning/documents';

const KEY_PREFIX = 'import/batch/';

const batchSchema = v.object({
  /** A `LayoutId`, or `backup`. The file's name is not kept, since it can hold an account number. */
  layout: v.string(),
  importedAt: v.string(),
  entryCount: v.number(),
  accountId: v.string(),
  /** The accounts and remembered answers that came with it. */
  createdKeys: v.array(v.string()),
});

/** One import, as it is remembered for undoing. */
export type Batch = v.InferOutput<typeof batchSchema> & { id: string };

export function batchDocument({ id, ...value }: Batch): StoredDocument {
  return { key: KEY_PREFIX + id, value };
}

export function isBatchKey(key: string): boolean {
  return key.startsWith(KEY_PREFIX);
}

/** Newest first. */
export function readBatches(documents: Documents): Batch[] {
  return [...readDocuments(documents, KEY_PREFIX, batchSchema)]
    .map(([id, batch]) => ({ ...batch, id }))
    .sort((a, b) => Date.parse(b.importedAt) - Date.parse(a.importedAt));
}

/** What to delete to undo an import. An account stays if anything else has come to use it. */
export function undoBatch(
  batch: Batch,
  entries: readonly Entry[],
): { deleteEntries: string[]; deleteDocuments: string[] } {
  const deleteEntries: string[] = [];
  const accountsInUse = new Set<string | null>();
  for (const entry of entries) {
    if (entry.import_id === batch.id) deleteEntries.push(entry.id);
    else accountsInUse.add(entry.account_id).add(entry.to_account_id);
  }
  const keysInUse = [...accountsInUse].map((id) => id && accountKey(id));
  const unused = batch.createdKeys.filter((key) => !keysInUse.includes(key));
  return { deleteEntries, deleteDocuments: [KEY_PREFIX + batch.id, ...unused] };
}
