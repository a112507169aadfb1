import type { Entry, EntryKind } from '@seohak/contract';
import { DEFAULT_ACCOUNT_ID, parseDecimal, toPlain } from '@seohak/ledger';

export const NUMBER_FIELDS = [
  'quantity',
  'unit_price_usd',
  'amount_usd',
  'fee_usd',
  'tax_usd',
  'rate',
  'base_rate',
  'ratio_old',
  'ratio_new',
] as const;
export type NumberField = (typeof NUMBER_FIELDS)[number];

/** Named as the entry's own fields. */
export type Field =
  | NumberField
  | 'symbol'
  | 'purchased_on'
  | 'settled_on'
  | 'note'
  | 'to_symbol'
  | 'account_id'
  | 'to_account_id';

/** Fields hold text as it was typed. */
export interface FormValues extends Record<Field, string> {
  kind: EntryKind;
  /** The quantity is worked out from an amount. */
  byAmount: boolean;
  /** Quantity and price already reflect the splits up to the entry's `shares_as_of`. */
  isRestated: boolean;
}

interface Layout {
  main: readonly Field[];
  /** Behind a button. */
  details: readonly Field[];
}

const TRADE: Layout = {
  main: ['account_id', 'quantity', 'unit_price_usd', 'purchased_on', 'note'],
  details: ['fee_usd', 'tax_usd', 'rate', 'settled_on', 'base_rate'],
};

const LAYOUTS: Record<EntryKind, Layout> = {
  buy: TRADE,
  sell: TRADE,
  opening: {
    main: ['account_id', 'quantity', 'unit_price_usd', 'rate'],
    details: ['purchased_on', 'note'],
  },
  dividend: {
    main: ['account_id', 'amount_usd', 'tax_usd', 'purchased_on', 'note'],
    details: ['fee_usd', 'rate', 'settled_on', 'base_rate'],
  },
  split: { main: ['ratio_old', 'ratio_new', 'purchased_on', 'note'], details: [] },
  rename: { main: ['to_symbol', 'purchased_on', 'note'], details: [] },
  transfer: {
    main: ['account_id', 'to_account_id', 'quantity', 'purchased_on', 'note'],
    details: ['fee_usd'],
  },
};

export function isEntryKind(kind: string | undefined): kind is EntryKind {
  return Object.keys(LAYOUTS).some((known) => known === kind);
}

export function isTrade(kind: EntryKind): boolean {
  return kind === 'buy' || kind === 'sell';
}

export function isByAmount({ kind, byAmount }: FormValues): boolean {
  return byAmount && isTrade(kind);
}

/** The fields after the symbol, in the order shown. */
export function layoutOf(values: FormValues): Layout {
  const { main, details } = LAYOUTS[values.kind];
  if (!isByAmount(values)) return { main, details };
  return { main: main.map((field) => (field === 'quantity' ? 'amount_usd' : field)), details };
}

/** Without the zeros that the server pads a decimal with. */
function asTyped(stored: string | number | null | undefined): string {
  const value = stored == null ? null : parseDecimal(String(stored));
  return value === null ? '' : toPlain(value);
}

export function valuesOf(kind: EntryKind, entry: Partial<Entry>): FormValues {
  const numbers = Object.fromEntries(NUMBER_FIELDS.map((field) => [field, asTyped(entry[field])]));
  const date = entry.purchased_on ?? '';
  return {
    ...(numbers as Record<NumberField, string>),
    kind,
    byAmount: false,
    isRestated: (entry.shares_as_of ?? date) > date,
    symbol: entry.symbol ?? '',
    purchased_on: date,
    settled_on: entry.settled_on ?? '',
    note: entry.note ?? '',
    to_symbol: entry.to_symbol ?? '',
    account_id: entry.account_id ?? DEFAULT_ACCOUNT_ID,
    to_account_id: entry.to_account_id ?? DEFAULT_ACCOUNT_ID,
  };
}
