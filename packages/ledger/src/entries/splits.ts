import { dayOf } from '../market/days';
import type { ParsedEntry } from './parse';

export interface KnownSplit {
  /** The ex-date. */
  date: string;
  ratio_new: number;
  ratio_old: number;
}

export interface AppliedSplit extends KnownSplit {
  /** The provider knows it. */
  isFromProvider: boolean;
  /** The user's entries that report it; none when it applied by itself. */
  entryIds: string[];
}

/** Brokers book a split up to this long after its ex-date. */
export const BOOKING_DELAY_DAYS = 10;

export function isSameSplit(a: KnownSplit, b: KnownSplit): boolean {
  return (
    Math.abs(dayOf(a.date) - dayOf(b.date)) <= BOOKING_DELAY_DAYS &&
    BigInt(a.ratio_new) * BigInt(b.ratio_old) === BigInt(b.ratio_new) * BigInt(a.ratio_old)
  );
}

/** One split for all reports of it: on the provider's date, else on the earliest entry's. */
export function mergeSplits(
  known: readonly KnownSplit[],
  entries: readonly ParsedEntry[],
): AppliedSplit[] {
  const splits: AppliedSplit[] = [];
  const report = (split: KnownSplit, entryId: string | null): void => {
    let same = splits.find((other) => isSameSplit(split, other));
    if (!same) {
      same = { ...split, isFromProvider: entryId === null, entryIds: [] };
      splits.push(same);
    }
    if (entryId !== null) same.entryIds.push(entryId);
  };
  for (const split of known) report(split, null);
  for (const { kind, entry } of entries) {
    if (kind !== 'split') continue;
    const ratio = { ratio_new: entry.ratio_new ?? 1, ratio_old: entry.ratio_old ?? 1 };
    report({ date: entry.purchased_on, ...ratio }, entry.id);
  }
  return splits.sort((a, b) => dayOf(a.date) - dayOf(b.date));
}
