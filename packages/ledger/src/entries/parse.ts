import type { Entry } from '@seohak/contract';
import { DEFAULT_ACCOUNT_ID } from '../accounts/accounts';
import type { Rate } from '../market/base-rates';
import { dayOf } from '../market/days';
import { parsePositive } from '../market/series';
import { isWonRate } from '../market/won-rate';
import { memoize } from '../memoize';
import {
  add,
  type Decimal,
  divide,
  multiply,
  parseDecimal,
  truncate,
  ZERO,
} from '../numbers/decimal';
import { QUANTITY_PLACES, toUnits, UNSPLIT_SHARE } from './share-scale';

/** An entry with its numbers read. */
export interface ParsedEntry {
  entry: Entry;
  /** `unreadable`: a kind from a newer version, or one that lacks what it needs. */
  kind: 'buy' | 'sell' | 'opening' | 'transfer' | 'dividend' | 'split' | 'rename' | 'unreadable';
  symbol: string;
  accountId: string;
  day: number;
  statedSettlement: string | null;
  /** Splits after this day apply to the quantity. */
  sharesDay: number;
  quantity: Decimal;
  millionths: bigint;
  /** Dollars before fees and tax. */
  amount: Decimal;
  /** Commission, and on a trade the levies charged with it. */
  fee: Decimal;
  /** Tax withheld from a dividend. */
  withheld: Decimal;
  paidRate: Rate | null;
  baseRate: Rate | null;
}

/** One string for all equal ones, which a replay then compares by address. */
const shared = memoize((text: string) => text);

function read(text: string | null): Decimal | null {
  return text === null ? null : parseDecimal(text);
}

/** A number that cannot be won for a dollar counts as not given. */
function readRate(text: string | null): Rate | null {
  const value = parsePositive(text);
  return value !== null && isWonRate(value)
    ? { value, source: 'entry', isProvisional: false }
    : null;
}

type Priced = Pick<Entry, 'quantity' | 'unit_price_usd' | 'amount_usd'>;

function amountOf(entry: Priced, quantity: Decimal | null): Decimal | null {
  const stated = read(entry.amount_usd);
  if (stated !== null) return stated;
  const price = read(entry.unit_price_usd);
  return quantity === null || price === null ? null : multiply(quantity, price);
}

/** An entry's dollars before fees and tax: its exact total, else quantity × price. */
export function entryAmount(entry: Priced): Decimal | null {
  return amountOf(entry, read(entry.quantity));
}

/** The shares that an amount buys, cut to six decimals as brokers do. */
export function quantityForAmount(amount: Decimal, price: Decimal): Decimal | null {
  return price > ZERO ? truncate(divide(amount, price), QUANTITY_PLACES) : null;
}

function isRatioTerm(term: number | null): boolean {
  return term !== null && Number.isSafeInteger(term) && term > 0;
}

function kindOf(entry: Entry, millionths: bigint, amount: Decimal | null): ParsedEntry['kind'] {
  switch (entry.kind) {
    case 'buy':
    case 'sell':
    case 'opening':
      return millionths > 0n && amount !== null ? entry.kind : 'unreadable';
    case 'transfer':
      return millionths > 0n ? 'transfer' : 'unreadable';
    case 'dividend':
      return amount === null ? 'unreadable' : 'dividend';
    case 'split':
      return isRatioTerm(entry.ratio_new) && isRatioTerm(entry.ratio_old) ? 'split' : 'unreadable';
    case 'rename':
      return entry.to_symbol ? 'rename' : 'unreadable';
    default:
      return 'unreadable';
  }
}

/** Quantities, fees and rates repeat, so one batch of entries reads each text once. */
interface Readers {
  decimal: typeof read;
  millionths: (text: string | null) => bigint;
  rate: typeof readRate;
}

function newReaders(): Readers {
  const decimal = memoize(read);
  const millionths = memoize((text: string | null) =>
    toUnits(decimal(text) ?? ZERO, UNSPLIT_SHARE),
  );
  return { decimal, millionths, rate: memoize(readRate) };
}

function parseEntry(entry: Entry, readers: Readers): ParsedEntry {
  const quantity = readers.decimal(entry.quantity);
  const amount = amountOf(entry, quantity);
  const millionths = readers.millionths(entry.quantity);
  const day = dayOf(entry.purchased_on);
  const kind = Number.isNaN(day) ? 'unreadable' : kindOf(entry, millionths, amount);
  const fee = readers.decimal(entry.fee_usd) ?? ZERO;
  const tax = readers.decimal(entry.tax_usd) ?? ZERO;
  return {
    entry,
    kind,
    symbol: shared(entry.symbol),
    accountId: shared(entry.account_id ?? DEFAULT_ACCOUNT_ID),
    day,
    statedSettlement: entry.settled_on,
    sharesDay: entry.shares_as_of === null ? day : dayOf(entry.shares_as_of),
    quantity: quantity ?? ZERO,
    millionths,
    amount: amount ?? ZERO,
    fee: kind === 'dividend' || tax === ZERO ? fee : add(fee, tax),
    withheld: kind === 'dividend' ? tax : ZERO,
    paidRate: readers.rate(entry.rate),
    baseRate: readers.rate(entry.base_rate),
  };
}

/** Whether it moves shares or money. */
export function isMovement({ kind }: ParsedEntry): boolean {
  return kind !== 'split' && kind !== 'rename' && kind !== 'unreadable';
}

export function compareEntries(a: ParsedEntry, b: ParsedEntry): number {
  return a.day - b.day || a.entry.sequence - b.entry.sequence || (a.entry.id < b.entry.id ? -1 : 1);
}

// Entries are immutable, so an edit to one leaves the rest parsed. The map points into a list: V8
// would lay out the values of a WeakMap in hash order, and a replay would then miss the CPU's cache.
const places = new WeakMap<Entry, { batch: readonly ParsedEntry[]; at: number }>();

/** The entries that are not deleted, in ledger order. */
export function parseEntries(entries: readonly Entry[]): ParsedEntry[] {
  const readers = newReaders();
  const batch: ParsedEntry[] = [];
  const live: ParsedEntry[] = [];
  for (const entry of entries) {
    if (entry.deleted) continue;
    let place = places.get(entry);
    if (!place) {
      place = { batch, at: batch.length };
      batch.push(parseEntry(entry, readers));
      places.set(entry, place);
    }
    live.push(place.batch[place.at] as ParsedEntry);
  }
  return live.sort(compareEntries);
}
