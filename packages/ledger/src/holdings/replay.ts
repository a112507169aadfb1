import type { Entry } from '@seohak/contract';
import { type Account, isForeignAccount } from '../accounts/accounts';
import { mergerConversions } from '../entries/mergers';
import { isMovement, type ParsedEntry, parseEntries } from '../entries/parse';
import { followRenames } from '../entries/renames';
import { type KnownSplit, mergeSplits } from '../entries/splits';
import { groupBy } from '../group-by';
import { baseRates, type BaseRates } from '../market/base-rates';
import { ReplayedSecurity } from './replayed-security';
import { type Settle, settling } from './settling';
import type { Ledger } from './types';

export interface ReplayOptions {
  accounts?: readonly Account[];
  rates?: BaseRates;
  /** The provider's splits, by current symbol. */
  splits?: ReadonlyMap<string, readonly KnownSplit[]>;
}

/** `replay` for entries that `parseEntries` has already read. */
export function replayParsed(entries: readonly ParsedEntry[], options: ReplayOptions): Ledger {
  const accounts = new Map(options.accounts?.map((account) => [account.id, account]));
  const rates = options.rates ?? baseRates([]);
  const settlingOf = (id: string): Settle => settling(rates, isForeignAccount(accounts.get(id)));
  const others = entries.filter((parsed) => !isMovement(parsed));
  // Splits are needed ahead of the replay; and to tell a merger from a rename, every entry is.
  const hasRename = others.some(({ kind }) => kind === 'rename');
  const ahead = groupBy(hasRename ? entries : others, followRenames(others));
  const securities = new Map<string, ReplayedSecurity>();
  const start = (symbol: string): ReplayedSecurity => {
    const own = ahead.get(symbol) ?? [];
    const conversions = mergerConversions(own);
    const unmerged = own.filter((parsed) => !conversions.has(parsed));
    const splits = mergeSplits(options.splits?.get(symbol) ?? [], unmerged);
    const security = new ReplayedSecurity(symbol, splits, conversions, settlingOf);
    securities.set(symbol, security);
    return security;
  };

  // One pass for all securities reads the entries in the order in which they lie in memory.
  const symbolOf = followRenames(others);
  entries.forEach((parsed) => {
    const symbol = symbolOf(parsed);
    (securities.get(symbol) ?? start(symbol)).apply(parsed);
  });
  for (const security of securities.values()) security.finish();

  const unreadable = others.filter(({ kind }) => kind === 'unreadable').map(({ entry }) => entry);
  return { accounts, rates, securities, unreadable };
}

/** Entries come in any order; deleted ones are ignored. */
export function replay(entries: readonly Entry[], options: ReplayOptions = {}): Ledger {
  return replayParsed(parseEntries(entries), options);
}
