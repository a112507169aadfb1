import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { checkEntry, type EntryDraft } from '@seohak/contract';
import type { Documents } from '@seohak/ledger';
import * as v from 'valibot';
import { batchDocument, isBatchKey } from './batches';
import { FileError } from './file-error';
import type { StoredDocument } from './planning/documents';
import { Duplicates } from './planning/duplicates';

const FORMAT = 'seohak-backup';
const VERSION = 1;

/** Everything that a user has made. */
export interface Backup {
  watchlist: readonly string[];
  entries: readonly EntryDraft[];
  documents: Documents;
}

const text = v.nullish(v.string(), null);
const term = v.nullish(v.number(), null);
const entrySchema = v.object({
  id: v.string(),
  kind: v.string(),
  symbol: v.string(),
  purchased_on: v.string(),
  sequence: v.number(),
  account_id: text,
  to_account_id: text,
  to_symbol: text,
  quantity: text,
  unit_price_usd: text,
  amount_usd: text,
  fee_usd: text,
  tax_usd: text,
  ratio_new: term,
  ratio_old: term,
  settled_on: text,
  rate: text,
  base_rate: text,
  shares_as_of: text,
  import_id: text,
  note: text,
});
const envelopeSchema = v.object({ format: v.literal(FORMAT), version: v.number() });
const backupSchema = v.object({
  watchlist: v.array(v.pipe(v.string(), v.regex(/^[A-Z0-9][A-Z0-9.-]{0,19}$/))),
  entries: v.array(entrySchema),
  documents: v.pipe(
    v.record(v.pipe(v.string(), v.regex(/^[\w.:/-]{1,200}$/)), v.unknown()),
    v.transform((documents) => new Map(Object.entries(documents))),
  ),
});

function withoutBlanks(entry: EntryDraft): Partial<EntryDraft> {
  const fields = Object.keys(entrySchema.entries) as (keyof EntryDraft)[];
  return Object.fromEntries(
    fields.filter((field) => entry[field] !== null).map((field) => [field, entry[field]]),
  );
}

export function writeBackup({ watchlist, entries, documents }: Backup, now: string): Uint8Array {
  const backup = {
    format: FORMAT,
    version: VERSION,
    created_at: now,
    watchlist,
    documents: Object.fromEntries(documents),
    entries: entries.map(withoutBlanks),
  };
  return utf8fromStringLoose(`${JSON.stringify(backup)}\n`);
}

/** Null for JSON that is no backup. */
export function readBackup(json: unknown): Backup | null {
  if (!v.is(envelopeSchema, json)) return null;
  if (json.version > VERSION) throw new FileError('newer-backup');
  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) throw new FileError('damaged-backup');
  return result.output;
}

export interface Restoration extends Omit<Backup, 'documents'> {
  documents: StoredDocument[];
  alreadyThere: number;
  /** Accounts, tax settings and remembered answers among `documents`. */
  settingCount: number;
}

/** What a backup adds. Nothing that the user has now is overwritten or removed. */
export function planRestore(
  backup: Backup,
  current: Backup,
  { importId, now }: { importId: string; now: string },
): Restoration {
  const instant = Date.parse(now);
  const faults = backup.entries.flatMap((entry) => checkEntry(entry, instant));
  if (faults.length > 0)
    throw new FileError(
      faults.some(({ field }) => field === 'kind') ? 'newer-backup' : 'damaged-backup',
    );
  const duplicates = new Duplicates(current.entries, new Set());
  for (const entry of backup.entries) duplicates.claim(entry.id);
  const entries = backup.entries
    .filter((entry) => duplicates.isNew(entry, false))
    .map((entry) => ({ ...entry, import_id: importId }));
  // The restored entries now belong to this import, so their earlier imports have nothing to undo.
  const documents = [...backup.documents]
    .filter(([key]) => !current.documents.has(key) && !isBatchKey(key))
    .map(([key, value]) => ({ key, value }));
  const watchlist = [...new Set(backup.watchlist)].filter(
    (symbol) => !current.watchlist.includes(symbol),
  );
  const createdKeys = documents.map(({ key }) => key);
  const batch = {
    id: importId,
    layout: 'backup',
    importedAt: now,
    entryCount: entries.length,
    accountId: '',
    createdKeys,
  };
  return {
    watchlist,
    entries,
    documents:
      entries.length + documents.length + watchlist.length > 0
        ? [...documents, batchDocument(batch)]
        : [],
    settingCount: documents.length,
    alreadyThere: backup.entries.length - entries.length,
  };
}
