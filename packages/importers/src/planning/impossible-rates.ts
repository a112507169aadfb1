import { isWonRate, toPlain } from '@seohak/ledger';
import type { Draft } from './draft';

export interface RowValue {
  row: number;
  value: string;
}

/** Only the ledger file's come this far: other layouts' count as not given when they are read. */
export function impossibleRates(drafts: readonly Draft[]): RowValue[] {
  const found: RowValue[] = [];
  for (const { from } of drafts) {
    const { row, rate, baseRate } = from.activity;
    for (const value of [rate, baseRate]) {
      if (value !== null && !isWonRate(value)) found.push({ row, value: toPlain(value) });
    }
  }
  return found.sort((a, b) => a.row - b.row);
}
