import type { Entry, EntryKind, UserDocument } from '@seohak/contract';
import { DEFAULT_ACCOUNT_ID, parseDecimal } from '@seohak/ledger';
import { isEntry, type SetAside, symbolOfKey } from '@seohak/sync';
import { useAtomValue } from 'jotai';
import { formatDate, formatQuantity, type Messages, useLanguage, useMessages } from '../../i18n';
import { useAccountName } from '../../state/ledger';
import { entriesAtom } from '../../state/user-data';

type Field = keyof Messages['entryForm']['fields'];

interface Wording {
  title: string;
  reason: string;
  /** `now` is given where the record that stands differs. */
  fields: { label: string; value: string | null; now?: string | null }[];
}

const lookUp = (texts: Record<string, string>, key: string): string | undefined => texts[key];

function documentTitle({ key, value }: UserDocument, t: Messages['sync']): string {
  const symbol = symbolOfKey(key);
  if (symbol) return t.watchlist(symbol);
  const kind = lookUp(t.documents, key.slice(0, key.indexOf('/'))) ?? t.otherDocument;
  const { name } = (value ?? {}) as { name?: unknown };
  return typeof name === 'string' ? `${kind} ${name}` : kind;
}

/** What a set-aside version says, beside the record that stands. */
export function useSetAsideWording({ reason, record }: SetAside): Wording {
  const t = useMessages('sync');
  const form = useMessages('entryForm');
  const language = useLanguage();
  const accountName = useAccountName();
  const entries = useAtomValue(entriesAtom);
  const cause = lookUp(t.reasons, reason) ?? t.refused;
  const titleOf = (subject: string): string => (record.deleted ? t.deletion(subject) : subject);
  if (!isEntry(record))
    return { title: titleOf(documentTitle(record, t)), reason: cause, fields: [] };

  function text(entry: Entry, field: Field): string | null {
    if (field === 'account_id') return accountName(entry[field] ?? DEFAULT_ACCOUNT_ID);
    const value = entry[field]?.toString();
    if (value === undefined) return null;
    if (field === 'to_account_id') return accountName(value);
    if (field === 'purchased_on' || field === 'settled_on') return formatDate(value, language);
    const isText = field === 'note' || field === 'symbol' || field === 'to_symbol';
    return isText ? value : formatQuantity(parseDecimal(value));
  }

  const current = entries.find(({ id }) => id === record.id);
  const labels = { ...form.fields, note: t.note };
  const kinds = form.kinds satisfies Record<EntryKind, string>;
  return {
    title: titleOf(`${record.symbol} ${lookUp(kinds, record.kind) ?? kinds.unreadable}`),
    reason: reason === 'superseded' && !current ? `${cause} ${t.deletedNow}` : cause,
    fields: (Object.keys(labels) as Field[]).flatMap((field) => {
      const row = { label: labels[field], value: text(record, field) };
      if (current && current[field] !== record[field]) return { ...row, now: text(current, field) };
      return record[field] === null || field === 'symbol' ? [] : row;
    }),
  };
}
