import type { ParsedEntry } from './parse';

/** Entries by the symbol that their shares have after every later rename, in ledger order. */
export function groupBySecurity(entries: readonly ParsedEntry[]): Map<string, ParsedEntry[]> {
  const groups = new Map<string, ParsedEntry[]>();
  const renamedTo = new Map<string, string>();
  for (let index = entries.length - 1; index >= 0; index -= 1) {
    const parsed = entries[index] as ParsedEntry;
    const { symbol, to_symbol: next } = parsed.entry;
    if (parsed.kind === 'rename' && next) renamedTo.set(symbol, renamedTo.get(next) ?? next);
    const current = renamedTo.get(symbol) ?? symbol;
    const group = groups.get(current);
    if (group) group.push(parsed);
    else groups.set(current, [parsed]);
  }
  for (const group of groups.values()) group.reverse();
  return groups;
}
