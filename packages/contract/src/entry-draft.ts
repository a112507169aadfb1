import type { Entry } from './records';

/** What a form or an importer supplies; the store adds the rest. */
export type EntryDraft = Omit<Entry, 'created_at' | 'updated_at' | 'deleted'>;

/** Every field that an entry may leave empty, to spread under the ones that it fills. */
export const BLANK_ENTRY = {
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
} as const satisfies Partial<EntryDraft>;
