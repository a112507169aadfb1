import { countThrough, dayOf } from '../market/days';
import { ONE, prorate, type Decimal } from '../numbers/decimal';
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
  /** Units in today's share. */
  readonly current: bigint;

  constructor(splits: readonly KnownSplit[]) {
    let share = splits.reduce((units, split) => units * BigInt(split.ratio_new), UNSPLIT_SHARE);
    this.days = splits.map((split) => dayOf(split.date));
    this.shares = [share];
    for (const split of splits) {
      share = (share / BigInt(split.ratio_new)) * BigInt(split.ratio_old);
      this.shares.push(share);
    }
    this.current = share;
  }

  /** Units in a share as it stood on that day. */
  on(day: number): bigint {
    return this.shares[countThrough(this.days, day)] ?? this.current;
  }

  /** Units in that many millionths of a share as it stood on that day. */
  unitsOf(millionths: bigint, day: number): bigint {
    return this.days.length === 0 ? millionths : millionths * (this.on(day) / UNSPLIT_SHARE);
  }
}

/** `share` is the units in one share. */
export function toShares(units: bigint, share: bigint): Decimal {
  return prorate(ONE, units, share);
}

export function toUnits(shares: Decimal, share: bigint): bigint {
  return prorate(shares, share, ONE);
}
