import type { Entry, EntryKind, UserDocument } from '@seohak/contract';
import { isEntry, symbolOfKey, type SetAside } from '@seohak/sync';

import type { Messages } from '../../i18n';

type Texts = Messages['sync'];

export interface Description {
  title: string;
  reason: string;
  /** `now` is given where the record that stands differs. */
  fields: { label: string; value: string | null; now?: string | null }[];
}

const lookUp = (texts: Record<string, string>, key: string): string | undefined => texts[key];

function entryFields(entry: Entry, current: Entry | undefined, t: Texts): Description['fields'] {
  const text = (value: string | number | null): string | null =>
    value === null ? null : String(value);
  return (Object.keys(t.fields) as (keyof Texts['fields'])[]).flatMap((field) => {
    const row = { label: t.fields[field], value: text(entry[field]) };
    if (current && current[field] !== entry[field]) return { ...row, now: text(current[field]) };
    return row.value === null || field === 'symbol' ? [] : row;
  });
}

function documentTitle({ key, value }: UserDocument, t: Texts): string {
  const symbol = symbolOfKey(key);
  if (symbol) return t.watchlist(symbol);
  const kind = lookUp(t.documents, key.slice(0, key.indexOf('/'))) ?? t.otherDocument;
  const { name } = (value ?? {}) as { name?: unknown };
  return typeof name === 'string' ? `${kind} ${name}` : kind;
}

export function describeSetAside(
  { reason, record }: SetAside,
  entries: readonly Entry[],
  t: Texts,
): Description {
  const kinds = t.kinds satisfies Record<EntryKind, string>;
  const current = isEntry(record) ? entries.find(({ id }) => id === record.id) : undefined;
  const subject = isEntry(record)
    ? `${record.symbol} ${lookUp(kinds, record.kind) ?? record.kind}`
    : documentTitle(record, t);
  const isDeletedNow = reason === 'superseded' && isEntry(record) && !current;
  const cause = lookUp(t.reasons, reason) ?? t.refused;
  return {
    title: record.deleted ? t.deletion(subject) : subject,
    reason: isDeletedNow ? `${cause} ${t.deletedNow}` : cause,
    fields: isEntry(record) ? entryFields(record, current, t) : [],
  };
}
