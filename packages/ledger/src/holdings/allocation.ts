import { type Decimal, divide, sum, ZERO } from '../numbers/decimal';
import type { ValuedHolding } from './valuation';

export interface AllocationSlice {
  /** Null for the slice that gathers the small holdings. */
  symbol: string | null;
  holdingCount: number;
  value: Decimal;
  /** A fraction of the total value. */
  share: Decimal;
}

/** Largest first. Beyond `named` holdings the rest share a slice, unless only one is left. */
export function allocation(holdings: readonly ValuedHolding[], named = 6): AllocationSlice[] {
  const parts = holdings
    .map(({ holding, value }) => ({ symbol: holding.symbol, value: value ?? ZERO }))
    .filter(({ value }) => value > ZERO)
    .sort((a, b) => (a.value === b.value ? 0 : a.value > b.value ? -1 : 1));
  const total = sum(parts.map(({ value }) => value));
  const slice = (symbol: string | null, some: typeof parts): AllocationSlice => {
    const value = sum(some.map((part) => part.value));
    return { symbol, holdingCount: some.length, value, share: divide(value, total) };
  };
  const rest = parts.length > named + 1 ? parts.splice(named) : [];
  const slices = parts.map((part) => slice(part.symbol, [part]));
  return rest.length > 0 ? [...slices, slice(null, rest)] : slices;
}
