import type { Entry } from '@seohak/contract';
import type { Account } from '../accounts/accounts';
import type { ParsedEntry } from '../entries/parse';
import type { ShareScale } from '../entries/share-scale';
import type { AppliedSplit } from '../entries/splits';
import type { BaseRates, Rate } from '../market/base-rates';
import type { Decimal } from '../numbers/decimal';

/** Dollars × rate before `fromProduct` rounds it, which spares a division an entry. */
export type WonProduct = bigint;

/** What some shares cost, in dollars and in won. */
export interface Basis {
  cost: Decimal;
  paid: WonProduct | null;
}

/** What one purchase, sale, transfer, opening position or dividend did. */
export interface Movement {
  parsed: ParsedEntry;
  /** As in `parsed`. */
  kind: ParsedEntry['kind'];
  day: number;
  /** The entry's own settlement date, else the calendar's. */
  settledOn: string;
  /** The entry's own base rate, else the series' on the settlement date. */
  baseRate: Rate | null;
  /** Shares that moved, in the units of the security's `ShareScale`. */
  units: bigint;
  /** Units that the entry gives up beyond what the account held. */
  missingUnits: bigint;
  /** What the shares of an opening position or a transfer had cost. */
  carried: Basis | null;
}

/** One account's running totals in one security. */
export interface Position extends Basis {
  units: bigint;
  /** The least reliable source among the rates behind `paid`. */
  rateDoubt: PaidDoubt | null;
  realized: Decimal;
  realizedWon: WonProduct | null;
  fees: Decimal;
  dividends: Decimal;
  withheld: Decimal;
}

export type RateDoubt = 'provisional' | 'estimated' | 'sample';

/** `opening`: an opening position has no average rate, so the rate of its date stands in. */
export type PaidDoubt = RateDoubt | 'opening';

/** A sale or transfer of more than the account held. */
export interface Oversale {
  entry: Entry;
  accountId: string;
  /** Shares held just before it, counted as the entry counts them. */
  available: Decimal;
}

export interface Security {
  /** Its symbol after every rename. */
  symbol: string;
  /** Every entry about it, of any kind and earlier symbol, oldest first. */
  entries: readonly ParsedEntry[];
  /** Those that changed the count of some entry, or that the user recorded. */
  splits: readonly AppliedSplit[];
  scale: ShareScale;
  /** Made on first use: holdings and daily values need only the two lists below. */
  movements: readonly Movement[];
  movementDays: readonly number[];
  /** Units in all accounts after each movement. */
  heldAfter: readonly bigint[];
  positions: ReadonlyMap<string, Position>;
  oversales: readonly Oversale[];
}

/** The result of a replay. Every other figure is read from it. */
export interface Ledger {
  securities: ReadonlyMap<string, Security>;
  accounts: ReadonlyMap<string, Account>;
  rates: BaseRates;
  /** Kept but not counted: a kind from a newer version, or one that lacks its numbers. */
  unreadable: readonly Entry[];
}
