import { type Entry, type EntryKind, NOTE_CHARACTERS } from '@seohak/contract';
import { type Decimal, type KnownSplit, toPlain, toStoredAccountId } from '@seohak/ledger';
import type { Activity, Problem, Skipped } from '../reading/activity';
import { NO_FIGURES } from '../reading/figures';
import type { AccountBook } from './accounts';
import type { Interview } from './questions';

/** An activity whose security and account are settled. */
export interface Placed {
  activity: Activity;
  symbol: string;
  accountId: string;
  sequence: number;
}

/** An entry that a file asks for. It has no id until it is known to be new. */
export interface Draft {
  entry: Entry;
  from: Placed;
}

/** The shares that a broker says an account held at the end of a day. */
export interface StatedBalance {
  from: Placed;
  /** A booking date where `isBooked`, else a trade date. */
  date: string;
  isBooked: boolean;
  quantity: Decimal;
}

/** What the stages of planning share. */
export interface Workspace {
  existing: readonly Entry[];
  accounts: AccountBook;
  interview: Interview;
  /** From the provider, the bundled symbols and the user's entries. */
  knownSplits: (symbol: string) => readonly KnownSplit[];
  importId: string;
  now: string;
  balances: StatedBalance[];
  problems: Problem[];
  skipped: Skipped;
}

export function stored(value: Decimal | null, places = 6): string | null {
  return value === null ? null : toPlain(value, places);
}

function shortened(note: string): string | null {
  if (note.length <= NOTE_CHARACTERS) return note || null;
  return [...note].slice(0, NOTE_CHARACTERS).join('').trimEnd();
}

/** A draft with the activity's own figures, except where `changes` has others. */
export function draftOf(
  from: Placed,
  kind: EntryKind,
  { importId, now }: Workspace,
  changes?: Partial<Entry>,
): Draft {
  const { activity } = from;
  const movesMoney = kind === 'buy' || kind === 'sell' || kind === 'dividend' || kind === 'opening';
  const entry: Entry = {
    id: '',
    kind,
    symbol: from.symbol,
    purchased_on: activity.date,
    sequence: from.sequence,
    account_id: toStoredAccountId(from.accountId),
    to_account_id: null,
    to_symbol: null,
    quantity: kind === 'split' || kind === 'rename' ? null : stored(activity.quantity),
    unit_price_usd: movesMoney ? stored(activity.price, 4) : null,
    amount_usd: stored(activity.amount),
    fee_usd: stored(activity.fee),
    tax_usd: stored(activity.tax),
    ratio_new: activity.ratio?.ratio_new ?? null,
    ratio_old: activity.ratio?.ratio_old ?? null,
    settled_on: movesMoney ? activity.settled : null,
    rate: stored(activity.rate),
    base_rate: stored(activity.baseRate),
    shares_as_of: activity.sharesAsOf,
    import_id: importId,
    note: shortened(activity.note),
    created_at: now,
    updated_at: now,
    deleted: false,
  };
  return { entry: changes ? Object.assign(entry, changes) : entry, from };
}

export function positionKey({ accountId, symbol }: Pick<Placed, 'accountId' | 'symbol'>): string {
  return `${accountId}/${symbol}`;
}

/** The same position on another date, for an entry that a row implies but does not state. */
export function bare(from: Placed, date: string): Placed {
  const blank = {
    date,
    settled: null,
    sharesAsOf: null,
    ratio: null,
    note: '',
    reference: '',
    isUndated: false,
  };
  return { ...from, activity: { ...from.activity, ...NO_FIGURES, ...blank } };
}
