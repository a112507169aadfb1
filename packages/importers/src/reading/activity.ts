import type { Decimal } from '@seohak/ledger';
import type { Action, NumberField, SkipReason } from '../layouts/layout';

/** A security as a file names it. */
export interface SecurityName {
  symbol: string;
  isin: string;
  name: string;
}

/** New shares to old. */
export interface Ratio {
  ratio_new: number;
  ratio_old: number;
}

/** One row of a file in the ledger's terms, before its security and account are settled. */
export interface Activity extends Record<
  Exclude<NumberField, 'levy' | 'netAmount'>,
  Decimal | null
> {
  row: number;
  action: Action;
  /** The US trade date. */
  date: string;
  /** The file gave no date, so `date` is the day of the import. */
  isUndated: boolean;
  /** The file's quantity has more decimals than the ledger keeps. */
  isRounded: boolean;
  settled: string | null;
  sharesAsOf: string | null;
  security: SecurityName;
  toSecurity: SecurityName | null;
  ratio: Ratio | null;
  account: string;
  toAccount: string;
  broker: string;
  method: string;
  isRia: boolean;
  note: string;
  reference: string;
}

export type ProblemReason =
  | 'unknown-type'
  | 'bad-date'
  | 'future-date'
  | 'bad-number'
  | 'bad-ratio'
  | 'missing-value'
  | 'negative'
  | 'shifted'
  | 'amount-mismatch'
  | 'unpaired'
  | 'no-dividend'
  | 'no-fraction'
  | 'out-of-range';

/** A row that was not understood. */
export interface Problem {
  row: number;
  reason: ProblemReason;
  column?: string;
  value?: string;
  /** Holdings and gains are the same without the row. */
  isHarmless?: boolean;
}

export type Skipped = Partial<Record<SkipReason, number>>;

export function countSkip(skipped: Skipped, reason: SkipReason): void {
  skipped[reason] = (skipped[reason] ?? 0) + 1;
}
