export type EntryKind = 'buy' | 'sell' | 'dividend' | 'split' | 'rename' | 'transfer' | 'opening';

/** One ledger entry. Decimals are strings, dates are `YYYY-MM-DD`, instants are RFC 3339. */
export interface Entry {
  id: string;
  /** An `EntryKind`; a newer app may have written one that this version does not know. */
  kind: string;
  symbol: string;
  /** The US trade date, whatever the kind. */
  purchased_on: string;
  /** Entries are ordered by date, then by this safe integer, then by id. */
  sequence: number;
  /** Null is the default account. */
  account_id: string | null;
  to_account_id: string | null;
  to_symbol: string | null;
  /** Up to 6 decimals. */
  quantity: string | null;
  /** Up to 4 decimals. */
  unit_price_usd: string | null;
  /** A dividend before tax, or a trade's exact total where quantity × price only comes near it. Up to 6 decimals. */
  amount_usd: string | null;
  fee_usd: string | null;
  tax_usd: string | null;
  ratio_new: number | null;
  ratio_old: number | null;
  /** The Korean settlement date, where the user or a broker gave it. */
  settled_on: string | null;
  /** Won really paid for a dollar. */
  rate: string | null;
  /** The official base rate of the settlement date, where the user or a broker gave it. */
  base_rate: string | null;
  /** Quantity and price are counted as shares stood on this date: only later splits apply. */
  shares_as_of: string | null;
  import_id: string | null;
  note: string | null;
  created_at: string;
  updated_at: string;
  deleted: boolean;
}

/** Any other synced datum, such as a broker account or a year's tax settings. */
export interface UserDocument {
  key: string;
  value: unknown;
  updated_at: string;
  deleted: boolean;
}

export type UserRecord = Entry | UserDocument;

export interface VersionedRecord {
  version: string;
  record: UserRecord;
}

export interface Change {
  operation_id: string;
  based_on: string[];
  record: UserRecord;
}

export type ChangeOutcome =
  | { status: 'saved'; current: VersionedRecord; replaced: UserRecord | null }
  | { status: 'superseded'; current: VersionedRecord }
  | { status: 'refused'; code: string };

export interface Pushed {
  outcomes: ChangeOutcome[];
  checkpoint: string | null;
  previous_revision: number;
  revision: number;
}

export interface Pulled {
  records: VersionedRecord[];
  checkpoint: string | null;
  cursor: number;
  revision: number;
  server_time: string;
}

export const syncLimits = {
  watchlistSymbols: 50,
  entriesPerUser: 300_000,
  noteCharacters: 500,
  documentBytes: 65_536,
  changesPerPush: 1_000,
  basesPerChange: 8,
};
