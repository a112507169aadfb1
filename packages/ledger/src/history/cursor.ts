import { ALL_ACCOUNTS } from '../accounts/accounts';
import { isInFilter } from '../holdings/holdings';
import { receivingAccountOf } from '../holdings/replay';
import { shareOfCloses } from '../holdings/restatement';
import type { Movement, Security } from '../holdings/types';
import { LONGEST_GAP_DAYS, type DailySeries } from '../market/series';
import { prorate } from '../numbers/decimal';

/** A day beyond every other. Unlike Infinity, it keeps the fields that hold days small integers. */
const NEVER = 100_000_000;

/** 1 when the movement brings shares into the chosen accounts, -1 when it takes them out. */
export function directionOf(movement: Movement, filter: string): -1 | 0 | 1 {
  const { kind } = movement;
  const isOwn = filter === ALL_ACCOUNTS || movement.parsed.accountId === filter;
  if (kind !== 'transfer') return !isOwn || kind === 'dividend' ? 0 : kind === 'sell' ? -1 : 1;
  if (isOwn === isInFilter(receivingAccountOf(movement), filter)) return 0;
  return isOwn ? -1 : 1;
}

/** Walks one security through the days. Its value is `units` × `price` × `step` / `share`. */
export class SecurityCursor {
  units = 0n;
  /** The latest known, in steps of the closes. */
  price = 0n;
  /** It was held on a day with no close in the ten before. */
  isEstimated = false;
  /** Units in the share that the closes price. */
  readonly share: bigint;

  private closeDay = -NEVER;
  private nextClose = 0;
  private nextMovement = 0;
  private nextMovementDay: number;

  constructor(
    readonly security: Security,
    readonly closes: DailySeries,
    private readonly filter: string,
  ) {
    this.share = shareOfCloses(security, closes);
    this.nextMovementDay = security.movements[0]?.day ?? NEVER;
  }

  advanceTo(day: number): void {
    const { days, counts } = this.closes;
    let next = this.nextClose;
    while (next < days.length && (days[next] as number) <= day) next += 1;
    if (next > this.nextClose) {
      this.nextClose = next;
      this.closeDay = days[next - 1] as number;
      this.price = counts[next - 1] as bigint;
    }
    while (this.nextMovementDay <= day) this.applyMovement(day);
    if (day - this.closeDay > LONGEST_GAP_DAYS && this.units > 0n) this.isEstimated = true;
  }

  private applyMovement(day: number): void {
    const { movements } = this.security;
    const movement = movements[this.nextMovement] as Movement;
    this.nextMovement += 1;
    this.nextMovementDay = movements[this.nextMovement]?.day ?? NEVER;
    const direction = directionOf(movement, this.filter);
    if (direction === 0) return;
    this.units = direction > 0 ? this.units + movement.units : this.units - movement.units;
    if (this.closeDay === day || movement.units === 0n) return;

    // Until the day has a close, a trade's own price is the latest known.
    const { kind, amount } = movement.parsed;
    const { step } = this.closes;
    if (kind === 'buy' || kind === 'sell') {
      this.price = prorate(amount, this.share, (movement.units + movement.missingUnits) * step);
    } else if (this.price === 0n && movement.carried) {
      this.price = prorate(movement.carried.cost, this.share, movement.units * step);
    }
  }
}
