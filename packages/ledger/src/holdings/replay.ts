import type { Entry } from '@seohak/contract';
import { DEFAULT_ACCOUNT_ID, isForeignAccount, type Account } from '../accounts/accounts';
import { groupBySecurity } from '../entries/group';
import { parseEntries, type ParsedEntry } from '../entries/parse';
import { mergeSplits, ShareScale, toShares, type KnownSplit } from '../entries/splits';
import { baseRates, type BaseRates } from '../market/base-rates';
import { dayOf } from '../market/days';
import { defaultSettlementDate } from '../market/settlement';
import { memoize } from '../memoize';
import { add, decimal, subtract, ZERO } from '../numbers/decimal';
import {
  addKnown,
  cashRate,
  covered,
  doubtOf,
  emptyPosition,
  inWon,
  putIn,
  subtractKnown,
  takeOut,
} from './position';
import type { Ledger, Movement, Oversale, Position, Security } from './types';

export interface ReplayOptions {
  accounts?: readonly Account[];
  rates?: BaseRates;
  /** The provider's splits, by current symbol. */
  splits?: ReadonlyMap<string, readonly KnownSplit[]>;
}

type Context = Pick<Ledger, 'accounts' | 'rates'>;

const SMALLEST_QUANTITY = decimal('0.000001');

export function receivingAccountOf({ parsed }: Movement): string {
  return parsed.entry.to_account_id ?? DEFAULT_ACCOUNT_ID;
}

function startMovement(parsed: ParsedEntry, units: bigint, context: Context): Movement {
  const { entry, kind, accountId } = parsed;
  const isForeign = isForeignAccount(context.accounts.get(accountId));
  const settledOn = entry.settled_on ?? defaultSettlementDate(kind, entry.purchased_on, isForeign);
  const baseRate = parsed.baseRate ?? context.rates(dayOf(settledOn));
  return { parsed, settledOn, baseRate, units, missingUnits: 0n, cost: ZERO, paidKrw: ZERO };
}

/** A reverse split can leave a count that six decimals cannot name: the nearest takes it all. */
function limitToHeld(movement: Movement, held: bigint, factor: bigint): void {
  const smallest = factor === 1n ? SMALLEST_QUANTITY : SMALLEST_QUANTITY * factor;
  const left = held - movement.units;
  if (left >= smallest) return;
  if (-left >= smallest) movement.missingUnits = -left;
  movement.units = held;
}

function realize(position: Position, movement: Movement): void {
  const proceeds = covered(movement.parsed.amount, movement);
  const gainKrw = subtractKnown(inWon(proceeds, cashRate(movement)?.value), movement.paidKrw);
  position.realized = add(position.realized, subtract(proceeds, movement.cost));
  position.realizedKrw = addKnown(position.realizedKrw, gainKrw);
}

function replaySecurity(
  symbol: string,
  entries: readonly ParsedEntry[],
  known: readonly KnownSplit[],
  context: Context,
): Security {
  const allSplits = mergeSplits(known, entries);
  const scale = new ShareScale(allSplits);
  const movements: Movement[] = [];
  const oversales: Oversale[] = [];
  const positions = new Map<string, Position>();
  const positionOf = memoize((accountId: string) => {
    const position = emptyPosition();
    positions.set(accountId, position);
    return position;
  });
  let firstSharesDay = Infinity;

  for (const parsed of entries) {
    const { kind, accountId } = parsed;
    if (kind === 'split' || kind === 'rename' || kind === 'unreadable') continue;
    const position = positionOf(accountId);
    const factor = scale.on(parsed.sharesDay);
    const units = kind === 'dividend' ? 0n : parsed.quantity * factor;
    const movement = startMovement(parsed, units, context);
    movements.push(movement);
    position.fees = add(position.fees, parsed.fee);

    if (kind === 'dividend') {
      position.dividends = add(position.dividends, parsed.amount);
      position.withheld = add(position.withheld, parsed.withheld);
    } else if (kind === 'buy' || kind === 'opening') {
      const rate = cashRate(movement);
      movement.cost = parsed.amount;
      movement.paidKrw = inWon(parsed.amount, rate?.value);
      putIn(position, movement, doubtOf(rate));
      if (parsed.sharesDay < firstSharesDay) firstSharesDay = parsed.sharesDay;
    } else {
      limitToHeld(movement, position.units, factor);
      if (movement.missingUnits > 0n) {
        const available = toShares(position.units, factor);
        oversales.push({ entry: parsed.entry, accountId, available });
      }
      if (movement.units === 0n) continue;
      const doubt = position.rateDoubt;
      takeOut(position, movement);
      if (kind === 'sell') realize(position, movement);
      else putIn(positionOf(receivingAccountOf(movement)), movement, doubt);
    }
  }

  const splits = allSplits.filter(
    (split) => split.entryIds.length > 0 || dayOf(split.date) > firstSharesDay,
  );
  return { symbol, entries, splits, scale, movements, positions, oversales };
}

/** `replay` for entries that `parseEntries` has already read. */
export function replayParsed(entries: readonly ParsedEntry[], options: ReplayOptions): Ledger {
  const context: Context = {
    accounts: new Map(options.accounts?.map((account) => [account.id, account])),
    rates: options.rates ?? baseRates([]),
  };
  const securities = new Map<string, Security>();
  for (const [symbol, group] of groupBySecurity(entries)) {
    const known = options.splits?.get(symbol) ?? [];
    securities.set(symbol, replaySecurity(symbol, group, known, context));
  }
  const unreadable = entries.filter(({ kind }) => kind === 'unreadable').map(({ entry }) => entry);
  return { ...context, securities, unreadable };
}

/** Entries come in any order; deleted ones are ignored. */
export function replay(entries: readonly Entry[], options: ReplayOptions = {}): Ledger {
  return replayParsed(parseEntries(entries), options);
}
