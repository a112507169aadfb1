import { BLANK_ENTRY, type EntryDraft } from '@seohak/contract';

/** A valid purchase. The same number always gives the same id. */
export const purchase = (number: number, fields: Partial<EntryDraft> = {}): EntryDraft => ({
  ...BLANK_ENTRY,
  id: `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`,
  kind: 'buy',
  symbol: 'AAPL',
  purchased_on: '2019-03-04',
  sequence: number,
  quantity: '10',
  unit_price_usd: '100',
  ...fields,
});

export const purchases = (count: number): EntryDraft[] =>
  Array.from({ length: count }, (_, index) => purchase(index + 1));
