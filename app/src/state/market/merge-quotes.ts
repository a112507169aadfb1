import { replaceEqualDeep } from '@tanstack/react-query';
import type { Quote } from './types';

/** Unchanged quotes keep their identity, and so does the map when nothing changed. */
export function mergeQuotes(
  held: ReadonlyMap<string, Quote>,
  received: readonly Quote[],
  unpriced: readonly string[],
): ReadonlyMap<string, Quote> {
  const changed = received.filter((quote) => {
    const before = held.get(quote.symbol);
    return replaceEqualDeep(before, quote) !== before;
  });
  const dropped = unpriced.filter((symbol) => held.has(symbol));
  if (changed.length === 0 && dropped.length === 0) return held;
  const merged = new Map(held);
  for (const symbol of dropped) merged.delete(symbol);
  for (const quote of changed) {
    // Moved to the end, so that the map stays in order of last change.
    merged.delete(quote.symbol);
    merged.set(quote.symbol, quote);
  }
  return merged;
}
