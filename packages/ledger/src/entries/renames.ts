import type { ParsedEntry } from './parse';

/**
 * Gives the symbol that an entry's shares have after every later rename. Ask it about entries in
 * ledger order, each rename among them: a symbol that was given up may later name another security.
 */
export function followRenames(entries: readonly ParsedEntry[]): (parsed: ParsedEntry) => string {
  const leadsTo = new Map<string, string>();
  const currentOf = (symbol: string): string => leadsTo.get(symbol) ?? symbol;
  const afterwards = new Map<ParsedEntry, string>();
  for (const rename of entries.filter(({ kind }) => kind === 'rename').reverse()) {
    afterwards.set(rename, currentOf(rename.symbol));
    leadsTo.set(rename.symbol, currentOf(rename.entry.to_symbol ?? rename.symbol));
  }
  if (afterwards.size === 0) return ({ symbol }) => symbol;
  return (parsed) => {
    const current = currentOf(parsed.symbol);
    const next = afterwards.get(parsed);
    if (next !== undefined) leadsTo.set(parsed.symbol, next);
    return current;
  };
}
