import { type Cells, isNothing, type Layout } from '../layouts/layout';
import type { RowFault } from './figures';

/** Whether holdings and gains are the same without a row that was not understood. */
export function isHarmless({ reason, field }: RowFault, cells: Cells, layout: Layout): boolean {
  const movesShares = !isNothing(cells.quantity);
  if (field === 'quantity') return reason === 'out-of-range' && !movesShares;
  if (field !== 'type') return false;

  const namesSecurity = Boolean(cells.symbol ?? cells.isin ?? cells.name);
  const date = cells.date ?? cells.settled ?? '';
  // Without a date it is a footer, or a sum that has no label.
  if (!/\d/.test(date)) return !(movesShares && namesSecurity);
  if (movesShares) return false;
  // Words in the date's cell are the rest of a row that has the wrong separators.
  if (reason === 'missing-value') return !namesSecurity && !/[a-z가-힣]/i.test(date);
  // Brokers have many words for fees and payouts. A typed one is more likely a misspelt split.
  return !namesSecurity || layout.broker !== undefined;
}
