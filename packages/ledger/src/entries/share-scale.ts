import { countThrough, dayOf } from '../market/days';
import { type Decimal, ONE, prorate } from '../numbers/decimal';
import type { Conversions } from './mergers';
import type { ParsedEntry } from './parse';
import type { KnownSplit } from './splits';

/** Decimals that a stored quantity may have. */
export const QUANTITY_PLACES = 6;
/** Units in a share that has never split. */
export const UNSPLIT_SHARE = 10n ** BigInt(QUANTITY_PLACES);

/**
 * Counts a security in units so small that every stored quantity is a whole number of them, before
 * and after each split. Splits then change no count, and a third of a share stays exact.
 */
export class ShareScale {
  private readonly days: number[];
  private readonly shares: bigint[];
  /** No split and no merger: every entry counts alike. */
  private readonly isUniform: boolean;
  /** Units in today's share. */
  readonly current: bigint;

  constructor(
    splits: readonly KnownSplit[],
    readonly conversions: Conversions,
  ) {
    let share = splits.reduce((units, split) => units * BigInt(split.ratio_new), UNSPLIT_SHARE);
    for (const taken of new Set([...conversions.values()].map((one) => one.taken))) share *= taken;
    this.days = splits.map((split) => dayOf(split.date));
    this.shares = [share];
    for (const split of splits) {
      share = (share / BigInt(split.ratio_new)) * BigInt(split.ratio_old);
      this.shares.push(share);
    }
    this.current = share;
    this.isUniform = splits.length === 0 && conversions.size === 0;
  }

  /** Units in a share as it stood on that day. */
  on(day: number): bigint {
    return this.shares[countThrough(this.days, day)] ?? this.current;
  }

  /** Units in a share as the entry counts them. */
  of(parsed: ParsedEntry): bigint {
    const merged = this.conversions.get(parsed);
    return merged ? (this.on(merged.day) / merged.taken) * merged.given : this.on(parsed.sharesDay);
  }

  /** Units in that many millionths of such a share. */
  unitsOf(millionths: bigint, parsed: ParsedEntry): bigint {
    if (this.isUniform) return millionths;
    return millionths * (this.of(parsed) / UNSPLIT_SHARE);
  }
}

/** `share` is the units in one share. */
export function toShares(units: bigint, share: bigint): Decimal {
  return prorate(ONE, units, share);
}

export function toUnits(shares: Decimal, share: bigint): bigint {
  return prorate(shares, share, ONE);
}
