import type { Entry } from '@seohak/contract';
import { replay, type ReplayOptions } from './replay';
import type { Ledger, Oversale } from './types';

function missingByEntry(ledger: Ledger): Map<string, number> {
  const missing = new Map<string, number>();
  for (const { movements } of ledger.securities.values()) {
    for (const { parsed, units, missingUnits } of movements) {
      if (missingUnits === 0n) continue;
      missing.set(parsed.entry.id, Number((missingUnits * 1_000_000n) / (units + missingUnits)));
    }
  }
  return missing;
}

/** The entries that the edit can bear on: those of its symbols, and of any that was renamed. */
function related(edited: Entry, entries: readonly Entry[]): Entry[] {
  const linking = entries.filter(({ id, kind }) => id === edited.id || kind === 'rename');
  const symbols = new Set([edited, ...linking].flatMap((one) => [one.symbol, one.to_symbol]));
  return entries.filter(({ symbol }) => symbols.has(symbol));
}

/**
 * The first sale or transfer that saving `edited` would leave short of shares, or shorter than it
 * is: the entry itself, or a later one. To ask about a deletion, pass the entry as deleted.
 */
export function oversaleCausedBy(
  edited: Entry,
  entries: readonly Entry[],
  options: ReplayOptions,
): Oversale | null {
  const before = related(edited, entries);
  const after = replay([...before.filter(({ id }) => id !== edited.id), edited], options);
  const oversales = [...after.securities.values()].flatMap((security) => security.oversales);
  if (oversales.length === 0) return null;
  const was = missingByEntry(replay(before, options));
  const is = missingByEntry(after);
  return oversales.find(({ entry }) => (is.get(entry.id) ?? 0) > (was.get(entry.id) ?? -1)) ?? null;
}
