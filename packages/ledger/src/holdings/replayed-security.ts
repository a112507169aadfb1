import type { Conversions } from '../entries/mergers';
import { isMovement, type ParsedEntry } from '../entries/parse';
import { ShareScale, toShares } from '../entries/share-scale';
import { SidePools } from '../entries/side-pools';
import type { AppliedSplit } from '../entries/splits';
import { dayOf } from '../market/days';
import { add, ZERO } from '../numbers/decimal';
import {
  cashRate,
  doubtOf,
  emptyPosition,
  moveAll,
  putIn,
  realize,
  receivingAccountOf,
  takeOut,
} from './position';
import type { Settle } from './settling';
import type { Basis, Movement, Oversale, Position, Security } from './types';

interface OpenAccount {
  id: string;
  position: Position;
  settle: Settle;
}

/** Takes one security's entries in ledger order. */
export class ReplayedSecurity implements Security {
  readonly entries: ParsedEntry[] = [];
  readonly movementDays: number[] = [];
  readonly heldAfter: bigint[] = [];
  readonly oversales: Oversale[] = [];
  readonly positions = new Map<string, Position>();
  readonly scale: ShareScale;

  /** The movements that their entries alone do not describe. The rest are made when asked for. */
  private readonly kept = new Map<ParsedEntry, Movement>();
  /** Null without a merger. */
  private readonly sides: SidePools<Position> | null;
  private allMovements: Movement[] | null = null;
  private lastAccount: OpenAccount | null = null;
  private held = 0n;
  private firstSharesDay = Infinity;

  constructor(
    readonly symbol: string,
    private readonly allSplits: readonly AppliedSplit[],
    conversions: Conversions,
    private readonly settlingOf: (accountId: string) => Settle,
  ) {
    this.scale = new ShareScale(allSplits, conversions);
    this.sides =
      conversions.size === 0
        ? null
        : new SidePools(conversions, {
            survivor: (accountId) => this.accountOf(accountId).position,
            empty: emptyPosition,
            pour: moveAll,
          });
  }

  get splits(): AppliedSplit[] {
    return this.allSplits.filter(
      (split) => split.entryIds.length > 0 || dayOf(split.date) > this.firstSharesDay,
    );
  }

  get movements(): Movement[] {
    return (this.allMovements ??= this.entries
      .filter(isMovement)
      .map(
        (parsed) =>
          this.kept.get(parsed) ?? this.startMovement(parsed, this.accountOf(parsed.accountId)),
      ));
  }

  apply(parsed: ParsedEntry): void {
    this.entries.push(parsed);
    if (!isMovement(parsed)) return;
    const { kind, fee } = parsed;
    const account = this.accountOf(parsed.accountId);
    const { position } = account;
    if (fee > ZERO) position.fees = add(position.fees, fee);

    if (kind === 'dividend') {
      position.dividends = add(position.dividends, parsed.amount);
      position.withheld = add(position.withheld, parsed.withheld);
    } else {
      const pool = this.sides?.of(parsed, account.id) ?? position;
      const isAcquired = kind === 'buy' || kind === 'opening';
      const units = isAcquired
        ? this.acquire(pool, parsed, account)
        : this.giveUp(pool, parsed, account);
      if (!this.sides && this.positions.size === 1) this.held = position.units;
      else if (kind !== 'transfer') this.held += isAcquired ? units : -units;
    }
    this.movementDays.push(parsed.day);
    this.heldAfter.push(this.held);
  }

  finish(): void {
    this.sides?.mergeBefore();
  }

  private accountOf(id: string): OpenAccount {
    if (this.lastAccount?.id !== id) {
      const position = this.positions.get(id) ?? emptyPosition();
      this.positions.set(id, position);
      this.lastAccount = { id, position, settle: this.settlingOf(id) };
    }
    return this.lastAccount;
  }

  private startMovement(parsed: ParsedEntry, { settle }: OpenAccount): Movement {
    const { kind, day } = parsed;
    const { date, rate } = settle(parsed);
    return {
      parsed,
      kind,
      day,
      settledOn: date,
      baseRate: rate,
      units: kind === 'dividend' ? 0n : this.scale.unitsOf(parsed.millionths, parsed),
      missingUnits: 0n,
      carried: null,
    };
  }

  private carry(movement: Movement, basis: Basis): void {
    movement.carried = basis;
    this.kept.set(movement.parsed, movement);
  }

  /** Gives the units that came in. */
  private acquire(pool: Position, parsed: ParsedEntry, account: OpenAccount): bigint {
    const { kind, amount, sharesDay } = parsed;
    const units = this.scale.unitsOf(parsed.millionths, parsed);
    const rate = cashRate({ parsed, baseRate: account.settle(parsed).rate });
    const paid = rate && amount * rate.value;
    const isStandIn = kind === 'opening' && rate !== null && parsed.paidRate === null;
    putIn(pool, units, { cost: amount, paid }, isStandIn ? 'opening' : doubtOf(rate));
    if (kind === 'opening') this.carry(this.startMovement(parsed, account), { cost: amount, paid });
    if (sharesDay < this.firstSharesDay) this.firstSharesDay = sharesDay;
    return units;
  }

  /** Gives the units that left, which are never more than were held. */
  private giveUp(pool: Position, parsed: ParsedEntry, account: OpenAccount): bigint {
    const movement = this.startMovement(parsed, account);
    this.limitToHeld(movement, pool.units);
    if (movement.units === 0n) return 0n;
    const doubt = pool.rateDoubt;
    const basis = takeOut(pool, movement.units);
    if (movement.kind === 'sell') realize(account.position, movement, basis);
    else {
      const to = receivingAccountOf(movement);
      const receiving = this.sides?.of(parsed, to) ?? this.accountOf(to).position;
      putIn(receiving, movement.units, basis, doubt);
      this.carry(movement, basis);
    }
    return movement.units;
  }

  /** A reverse split can leave a count that six decimals cannot name: the nearest takes it all. */
  private limitToHeld(movement: Movement, held: bigint): void {
    const { parsed } = movement;
    const smallest = this.scale.unitsOf(1n, parsed);
    const left = held - movement.units;
    if (left >= smallest) return;
    movement.units = held;
    this.kept.set(movement.parsed, movement);
    if (-left < smallest) return;
    movement.missingUnits = -left;
    const available = toShares(held, this.scale.of(parsed));
    this.oversales.push({ entry: parsed.entry, accountId: parsed.accountId, available });
  }
}
