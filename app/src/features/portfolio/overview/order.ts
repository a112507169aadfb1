import type { ValuedHolding } from '@seohak/ledger';

export const ORDERS = ['value', 'gainPercent', 'dayGain', 'symbol'] as const;
export type Order = (typeof ORDERS)[number];

/** Largest first, unknown last. Holdings arrive by symbol, and ties stay so. */
export function symbolsInOrder(holdings: readonly ValuedHolding[], order: Order): string[] {
  const sorted = [...holdings];
  if (order !== 'symbol') {
    sorted.sort(({ [order]: a }, { [order]: b }) => {
      if (a === b) return 0;
      return b === null || (a !== null && a > b) ? -1 : 1;
    });
  }
  return sorted.map(({ holding }) => holding.symbol);
}
