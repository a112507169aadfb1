import type { Entry } from '@seohak/contract';
import type { KnownSplit } from '../entries/splits';
import { dayOf } from '../market/days';
import { type DailySeries, valueOn } from '../market/series';
import { decimal, type Decimal, divide, max, min, prorate, ZERO } from '../numbers/decimal';
import type { Security } from './types';

/**
 * A trade whose price fits shares after a later split. To answer, save the entry with
 * `shares_as_of` set to the split's date (it is restated) or to its own date (it is not).
 */
export interface RestatementQuestion {
  entry: Entry;
  split: KnownSplit;
  /** The close that day, as shares then stood. */
  closeThen: Decimal;
}

/** A price within this factor of the day's close needs no explaining. */
const ORDINARY_DISTANCE = decimal('1.2');
/** Beyond this factor a split does not explain it either. */
const FARTHEST_DISTANCE = decimal('1.6');

/** Units in the share that closes price: they are adjusted for every split up to their last day. */
export function shareOfCloses(security: Security, closes: DailySeries): bigint {
  return security.scale.on(closes.days[closes.days.length - 1] ?? Infinity);
}

function distance(a: Decimal, b: Decimal): Decimal | null {
  return min(a, b) > ZERO ? divide(max(a, b), min(a, b)) : null;
}

export function restatementQuestions(
  security: Security,
  closes: DailySeries,
): RestatementQuestion[] {
  const { splits, scale } = security;
  if (splits.length === 0) return [];
  const closesShare = shareOfCloses(security, closes);
  return security.movements.flatMap(({ parsed }) => {
    const { entry, kind, day } = parsed;
    if ((kind !== 'buy' && kind !== 'sell') || entry.shares_as_of !== null) return [];
    // The closes are not those of a security that was merged into this one.
    if (scale.conversions.has(parsed)) return [];
    const later = splits.filter((split) => dayOf(split.date) > day);
    const close = later.length > 0 && valueOn(closes, day);
    if (!close) return [];
    const closeAsOf = (asOf: number): Decimal => prorate(close, scale.on(asOf), closesShare);
    const price = divide(parsed.amount, parsed.quantity);
    const own = distance(price, closeAsOf(day));
    if (own === null || own <= ORDINARY_DISTANCE) return [];
    let nearest = min(own, FARTHEST_DISTANCE);
    let split: KnownSplit | undefined;
    for (const candidate of later) {
      const apart = distance(price, closeAsOf(dayOf(candidate.date)));
      if (apart !== null && apart < nearest) [nearest, split] = [apart, candidate];
    }
    return split ? [{ entry, split, closeThen: closeAsOf(day) }] : [];
  });
}
