import { dayOf } from '../market/days';
import type { ParsedEntry } from './parse';
import { mergeSplits } from './splits';

/** One share of the entry became `given / taken` shares of the surviving security on `day`. */
export interface Conversion {
  given: bigint;
  taken: bigint;
  day: number;
  /** The renames that carried it there, oldest first. */
  mergers: readonly ParsedEntry[];
}

export type Conversions = ReadonlyMap<ParsedEntry, Conversion>;

/** The day from which the entry's shares are the surviving security's. */
export function survivorDay(parsed: ParsedEntry, conversions: Conversions): number {
  const mergers = conversions.get(parsed)?.mergers ?? [];
  return (mergers[mergers.length - 1] ?? parsed).day;
}

function absorb(
  entries: readonly ParsedEntry[],
  merger: ParsedEntry,
  conversions: Map<ParsedEntry, Conversion>,
): void {
  const splits = mergeSplits(
    [],
    entries.filter((parsed) => !conversions.has(parsed)),
  );
  for (const parsed of entries) {
    const before = conversions.get(parsed) ?? {
      given: 1n,
      taken: 1n,
      day: parsed.sharesDay,
      mergers: [],
    };
    const after = {
      ...before,
      day: Math.max(before.day, merger.day),
      mergers: [...before.mergers, merger],
    };
    for (const { date, ratio_new, ratio_old } of splits) {
      if (dayOf(date) <= before.day) continue;
      after.given *= BigInt(ratio_new);
      after.taken *= BigInt(ratio_old);
    }
    conversions.set(parsed, after);
  }
}

/**
 * A rename into a symbol that was already bought is a merger: until then, each side has its own
 * splits and cost. Gives the entries of the sides that ended.
 */
export function mergerConversions(entries: readonly ParsedEntry[]): Conversions {
  const conversions = new Map<ParsedEntry, Conversion>();
  if (!entries.some(({ kind }) => kind === 'rename')) return conversions;
  const sides = new Map<string, ParsedEntry[]>();
  for (const parsed of entries) {
    const own = sides.get(parsed.symbol) ?? [];
    own.push(parsed);
    sides.set(parsed.symbol, own);
    const next = parsed.kind === 'rename' && parsed.entry.to_symbol;
    if (!next) continue;
    sides.delete(parsed.symbol);
    const other = sides.get(next) ?? [];
    if (other.some(({ kind }) => kind === 'buy' || kind === 'opening'))
      absorb(own, parsed, conversions);
    sides.set(next, other.concat(own));
  }
  return conversions;
}
