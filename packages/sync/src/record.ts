import type { Entry, UserRecord } from '@seohak/contract';

export const isEntry = (record: UserRecord): record is Entry => 'id' in record;

/** Entry ids and document keys share one space, since only keys hold a slash. */
export const keyOf = (record: UserRecord): string => (isEntry(record) ? record.id : record.key);

/**
 * An entry to assign fields to. Written out, it gives all entries one fixed shape: grown field by
 * field they become hash tables, which are three times as slow to make and slower to read.
 */
export const emptyEntry = (): Entry => ({
  id: '',
  kind: '',
  symbol: '',
  purchased_on: '',
  sequence: 0,
  account_id: null,
  to_account_id: null,
  to_symbol: null,
  quantity: null,
  unit_price_usd: null,
  amount_usd: null,
  fee_usd: null,
  tax_usd: null,
  ratio_new: null,
  ratio_old: null,
  settled_on: null,
  rate: null,
  base_rate: null,
  shares_as_of: null,
  import_id: null,
  note: null,
  created_at: '',
  updated_at: '',
  deleted: false,
});

/** Equality of JSON values, whatever the order of their keys. */
export function sameJson(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return false;
  if (Array.isArray(a) !== Array.isArray(b)) return false;
  const fields = Object.entries(a);
  return (
    fields.length === Object.keys(b).length &&
    fields.every(([name, value]) => sameJson(value, (b as Record<string, unknown>)[name]))
  );
}

/** Whether two versions of a record say the same to the user. */
export function sameContent(a: UserRecord, b: UserRecord): boolean {
  if (a.deleted && b.deleted) return true;
  const timeless = { created_at: null, updated_at: null };
  return sameJson({ ...a, ...timeless }, { ...b, ...timeless });
}

export function jsonBytes(value: unknown): number {
  const text = JSON.stringify(value);
  let bytes = text.length;
  for (let index = 0; index < text.length; index++) {
    const unit = text.charCodeAt(index);
    // Each half of a surrogate pair takes two bytes.
    if (unit >= 0x80) bytes += unit < 0x800 || (unit >= 0xd800 && unit < 0xe000) ? 1 : 2;
  }
  return bytes;
}
