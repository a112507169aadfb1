import { countThrough, dayOf } from '../market/days';
import { prorate, type Decimal } from '../numbers/decimal';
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

/**
 * Counts a security in units so small that a share is a whole number of them before and after
 * every split. Splits then change no stored count, and a third of a share stays exact.
 */
export class ShareScale {
  private readonly days: number[];
  private readonly factors: bigint[];
  /** Units in 10^-18 of today's share. */
  readonly current: bigint;

  constructor(splits: readonly KnownSplit[]) {
    let factor = splits.reduce((product, split) => product * BigInt(split.ratio_new), 1n);
    this.days = splits.map((split) => dayOf(split.date));
    this.factors = [factor];
    for (const split of splits) {
      factor = (factor / BigInt(split.ratio_new)) * BigInt(split.ratio_old);
      this.factors.push(factor);
    }
    this.current = factor;
  }

  /** Units in 10^-18 of a share as it stood on that day. */
  on(day: number): bigint {
    if (this.days.length === 0) return this.current;
    return this.factors[countThrough(this.days, day)] ?? this.current;
  }
}

export function toShares(units: bigint, factor: bigint): Decimal {
  return prorate(units as Decimal, 1n, factor);
}
