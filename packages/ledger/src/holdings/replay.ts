import type { Entry } from '@seohak/contract';
import { DEFAULT_ACCOUNT_ID, isForeignAccount, type Account } from '../accounts/accounts';
import { groupBySecurity } from '../entries/group';
import { parseEntries, type ParsedEntry } from '../entries/parse';
import { ShareScale, toShares } from '../entries/share-scale';
import { mergeSplits, type KnownSplit } from '../entries/splits';
import { baseRates, type BaseRates } from '../market/base-rates';
import { dayOf } from '../market/days';
import { memoize } from '../memoize';
import { add, ZERO } from '../numbers/decimal';
import { cashRate, doubtOf, emptyPosition, putIn, realize, takeOut } from './position';
import { settling, type Settle } from './settling';
import type { Ledger, Movement, Oversale, Position, Security } from './types';

export interface ReplayOptions {
  accounts?: readonly Account[];
  rates?: BaseRates;
  /** The provider's splits, by current symbol. */
  splits?: ReadonlyMap<string, readonly KnownSplit[]>;
}

export function receivingAccountOf({ parsed }: Movement): string {
  return parsed.entry.to_account_id ?? DEFAULT_ACCOUNT_ID;
}

function startMovement(parsed: ParsedEntry, scale: ShareScale, settle: Settle): Movement {
  const { date, rate } = settle(parsed);
  return {
    parsed,
    kind: parsed.kind,
    day: parsed.day,
    settledOn: date,
    baseRate: parsed.baseRate ?? rate,
    units: parsed.kind === 'dividend' ? 0n : scale.unitsOf(parsed.millionths, parsed.sharesDay),
    missingUnits: 0n,
    carried: null,
  };
}

/** A reverse split can leave a count that six decimals cannot name: the nearest takes it all. */
function limitToHeld(movement: Movement, held: bigint, scale: ShareScale): void {
  const smallest = scale.unitsOf(1n, movement.parsed.sharesDay);
  const left = held - movement.units;
  if (left >= smallest) return;
  if (-left >= smallest) movement.missingUnits = -left;
  movement.units = held;
}

function replaySecurity(
  symbol: string,
  entries: readonly ParsedEntry[],
  known: readonly KnownSplit[],
  settlingOf: (accountId: string) => Settle,
): Security {
  const allSplits = mergeSplits(known, entries);
  const scale = new ShareScale(allSplits);
  const movements: Movement[] = [];
  const oversales: Oversale[] = [];
  const positions = new Map<string, Position>();
  const accountOf = memoize((accountId: string) => {
    const position = emptyPosition();
    positions.set(accountId, position);
    return { accountId, position, settle: settlingOf(accountId) };
  });
  let firstSharesDay = Infinity;
  let account: ReturnType<typeof accountOf> | undefined;

  for (const parsed of entries) {
    const { kind, accountId } = parsed;
    if (kind === 'split' || kind === 'rename' || kind === 'unreadable') continue;
    if (account?.accountId !== accountId) account = accountOf(accountId);
    const { position, settle } = account;
    const movement = startMovement(parsed, scale, settle);
    movements.push(movement);
    if (parsed.fee > ZERO) position.fees = add(position.fees, parsed.fee);

    if (kind === 'dividend') {
      position.dividends = add(position.dividends, parsed.amount);
      position.withheld = add(position.withheld, parsed.withheld);
    } else if (kind === 'buy' || kind === 'opening') {
      const rate = cashRate(movement);
      const basis = { cost: parsed.amount, paid: rate && parsed.amount * rate.value };
      putIn(position, movement.units, basis, doubtOf(rate));
      if (kind === 'opening') movement.carried = basis;
      if (parsed.sharesDay < firstSharesDay) firstSharesDay = parsed.sharesDay;
    } else {
      limitToHeld(movement, position.units, scale);
      if (movement.missingUnits > 0n) {
        const available = toShares(position.units, scale.on(parsed.sharesDay));
        oversales.push({ entry: parsed.entry, accountId, available });
      }
      if (movement.units === 0n) continue;
      const doubt = position.rateDoubt;
      const basis = takeOut(position, movement.units);
      if (kind === 'sell') realize(position, movement, basis);
      else {
        putIn(accountOf(receivingAccountOf(movement)).position, movement.units, basis, doubt);
        movement.carried = basis;
      }
    }
  }

  const splits = allSplits.filter(
    (split) => split.entryIds.length > 0 || dayOf(split.date) > firstSharesDay,
  );
  return { symbol, entries, splits, scale, movements, positions, oversales };
}

/** `replay` for entries that `parseEntries` has already read. */
export function replayParsed(entries: readonly ParsedEntry[], options: ReplayOptions): Ledger {
  const accounts = new Map(options.accounts?.map((account) => [account.id, account]));
  const rates = options.rates ?? baseRates([]);
  const [inKorea, abroad] = [settling(rates, false), settling(rates, true)];
  const settlingOf = (id: string): Settle =>
    isForeignAccount(accounts.get(id)) ? abroad : inKorea;
  const securities = new Map<string, Security>();
  for (const [symbol, group] of groupBySecurity(entries)) {
    const known = options.splits?.get(symbol) ?? [];
    securities.set(symbol, replaySecurity(symbol, group, known, settlingOf));
  }
  const unreadable = entries.filter(({ kind }) => kind === 'unreadable').map(({ entry }) => entry);
  return { accounts, rates, securities, unreadable };
}

/** Entries come in any order; deleted ones are ignored. */
export function replay(entries: readonly Entry[], options: ReplayOptions = {}): Ledger {
  return replayParsed(parseEntries(entries), options);
}
