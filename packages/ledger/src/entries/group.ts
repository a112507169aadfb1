import { groupBy } from '../group-by';
import type { ParsedEntry } from './parse';

/** Entries by the symbol that their shares have after every later rename, in ledger order. */
export function groupBySecurity(entries: readonly ParsedEntry[]): Map<string, ParsedEntry[]> {
  const renamedTo = new Map<string, string>();
  const groups = groupBy([...entries].reverse(), (parsed) => {
    const next = parsed.kind === 'rename' && parsed.entry.to_symbol;
    if (next) renamedTo.set(parsed.symbol, renamedTo.get(next) ?? next);
    return renamedTo.get(parsed.symbol) ?? parsed.symbol;
  });
  for (const group of groups.values()) group.reverse();
  return groups;
}
