import type { BrokerId } from '@seohak/ledger';
import type { DateOrder } from '../cells/dates';
import type { Source } from '../files/source';
import type { Table } from '../reading/table';

export const NUMBER_FIELDS = [
  'quantity',
  'price',
  /** Before fees and tax. */
  'amount',
  /** The cash that moved, after fees. */
  'netAmount',
  'fee',
  'tax',
  /** A second tax column, added to `tax`. */
  'levy',
  'rate',
  'baseRate',
  /** Shares held after the row. */
  'balance',
  /** The broker's own average cost of the shares that a sale took, and its rate. */
  'averagePrice',
  'averageRate',
] as const;
export const DATE_FIELDS = ['date', 'settled', 'sharesAsOf'] as const;

export type NumberField = (typeof NUMBER_FIELDS)[number];
export type DateField = (typeof DATE_FIELDS)[number];
export type Field =
  | NumberField
  | DateField
  | 'type'
  | 'symbol'
  | 'isin'
  | 'name'
  | 'currency'
  | 'ratio'
  | 'toSymbol'
  | 'account'
  | 'toAccount'
  | 'broker'
  | 'method'
  | 'ria'
  | 'note'
  /** The broker's number for the row, which also orders the rows of a day. */
  | 'reference';

/** One record's cells by meaning. An empty cell is left out. */
export type Cells = Partial<Record<Field, string>>;

export type Action =
  | 'buy'
  | 'sell'
  | 'dividend'
  | 'opening'
  | 'split'
  | 'rename'
  | 'transfer'
  /** Tax on a dividend, in a row of its own. Negative is withheld, positive refunded. */
  | 'withholding'
  | 'splitOut'
  | 'splitIn'
  /** Either side of a reverse split; the quantity's sign tells which. */
  | 'reverseSplit'
  /** A split whose quantity is the shares added. */
  | 'splitAdded'
  /** Either side of a swap of one security for another, signed likewise. */
  | 'exchange'
  | 'sharesIn'
  | 'sharesOut'
  /** Cash for the fraction of a share that a split left. */
  | 'cashInLieu';

export const SKIP_REASONS = [
  'cash',
  'foreign',
  'unfilled',
  'not-shares',
  'no-holding',
  'older-snapshot',
  'left-out',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export type LayoutId =
  | 'ledger'
  | 'kiwoom'
  | 'mirae-history'
  | 'mirae-journal'
  | 'namuh'
  | 'meritz'
  | 'shinhan'
  | 'samsung'
  | 'kis'
  | 'toss'
  | 'yahoo'
  | 'ibkr-trades'
  | 'ibkr-cash'
  | 'ibkr-statement'
  | 'schwab'
  | 'ghostfolio'
  | 'wealthfolio'
  | 'wealthfolio-holdings'
  | 'mapped';

/** A pattern is tested on the word in lower case, without spaces. The first match wins. */
export type Words = Partial<Record<Action | SkipReason, readonly (string | RegExp)[]>>;

export interface Layout {
  id: LayoutId;
  /** The broker whose account the file describes. Trackers have none. */
  broker?: BrokerId;
  /** Headers that together tell this layout from the others. */
  signature: readonly string[];
  /** Where several headers are given, the first with a value other than zero counts. */
  columns: Partial<Record<Field, string | readonly string[]>>;
  words: Words;
  /** Other tables can have the same signature, so the fit is checked further. */
  hasCommonHeaders?: true;
  rowsPerRecord?: 2;
  newestFirst?: true;
  dateOrder?: DateOrder;
  /** Written by the app: its amounts are exact, and it lists all the splits that apply. */
  standsAlone?: true;
  /** Typed by its owner, who may have restated old lots after a split. */
  handKept?: true;
  /** A row without a type is a purchase, or a sale if its quantity is negative. */
  typesOptional?: boolean;
  /** A purchase without a date is an opening position. */
  datesOptional?: boolean;
  /** Lists holdings as they stood on each date, not trades. */
  snapshots?: true;
  /** For a file that is not a plain table. */
  tabulate?: (source: Source) => Table | null;
  /** Mends a record, turns it into several, or skips it. `cell` reads any column by its header. */
  adapt?: (cells: Cells, cell: (header: string) => string) => Cells | Cells[] | SkipReason;
}

/** True for an empty cell and for any spelling of zero. */
export function isNothing(cell: string | undefined): boolean {
  return /^[\s0.,$-]*$/.test(cell ?? '');
}

export function isNegative(cell: string | undefined): boolean {
  return /^[^\d]*[-−(]/.test(cell ?? '');
}
