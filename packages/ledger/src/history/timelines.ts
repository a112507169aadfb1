import { ALL_ACCOUNTS } from '../accounts/accounts';
import type { ParsedEntry } from '../entries/parse';
import { groupBy } from '../group-by';
import { isInFilter } from '../holdings/holdings';
import { receivingAccountOf } from '../holdings/position';
import type { Movement, Security } from '../holdings/types';

/** How many units of one listing the chosen accounts held, after each change. */
export interface Timeline {
  symbol: string;
  /** It ended in a merger, so the security's closes are not its own. */
  isAbsorbed: boolean;
  days: readonly number[];
  held: readonly bigint[];
  /** Asked only on a day without a close. */
  movementAt: (index: number) => Movement | undefined;
}

/** 1 when the movement brings shares into the chosen accounts, -1 when it takes them out. */
export function directionOf(movement: Movement, filter: string): -1 | 0 | 1 {
  const { kind } = movement;
  const isOwn = filter === ALL_ACCOUNTS || movement.parsed.accountId === filter;
  if (kind !== 'transfer') return !isOwn || kind === 'dividend' ? 0 : kind === 'sell' ? -1 : 1;
  if (isOwn === isInFilter(receivingAccountOf(movement), filter)) return 0;
  return isOwn ? -1 : 1;
}

interface Change {
  /** The merger that ends the listing, or null for the survivor. */
  side: ParsedEntry | null;
  day: number;
  units: bigint;
  movement: Movement;
}

/** The movement on its own side, then its shares' way through each merger to the survivor. */
function changesOf(movement: Movement, { scale }: Security, filter: string): Change[] {
  const units = BigInt(directionOf(movement, filter)) * movement.units;
  const mergers = scale.conversions.get(movement.parsed)?.mergers ?? [];
  return [
    { side: mergers[0] ?? null, day: movement.day, units, movement },
    ...mergers.flatMap((merger, index) => [
      { side: merger, day: merger.day, units: -units, movement },
      { side: mergers[index + 1] ?? null, day: merger.day, units, movement },
    ]),
  ];
}

/** One timeline, and one more for each security that was merged into this one. */
export function timelinesOf(security: Security, filter: string): Timeline[] {
  const { symbol, scale, movementDays: days, heldAfter: held } = security;
  if (filter === ALL_ACCOUNTS && scale.conversions.size === 0) {
    return [{ symbol, isAbsorbed: false, days, held, movementAt: (at) => security.movements[at] }];
  }
  const changes = security.movements
    .flatMap((movement) => changesOf(movement, security, filter))
    .sort((a, b) => a.day - b.day);
  return [...groupBy(changes, ({ side }) => side)].map(([side, own]) => {
    let units = 0n;
    return {
      symbol: side?.symbol ?? symbol,
      isAbsorbed: side !== null,
      days: own.map(({ day }) => day),
      held: own.map((change) => (units += change.units)),
      movementAt: (at) => own[at]?.movement,
    };
  });
}
