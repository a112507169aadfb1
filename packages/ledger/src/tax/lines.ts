import { methodOf } from '../accounts/accounts';
import type { CostMethod } from '../accounts/brokers';
import { toShares } from '../entries/share-scale';
import { SidePools } from '../entries/side-pools';
import { groupBy } from '../group-by';
import { addKnown, inWon, receivingAccountOf, subtractKnown } from '../holdings/position';
import type { Ledger, Movement, Security } from '../holdings/types';
import { lazyMap, type LazyMap } from '../lazy-map';
import { dayOf, yearOf } from '../market/days';
import { memoize } from '../memoize';
import { type Decimal, round, truncate } from '../numbers/decimal';
import { doubtsOf, mergeDoubts, type TaxDoubt, taxRate } from './doubts';
import { type Lot, LotQueue, prorateKnown } from './lots';

/** Whole won; null without a rate, or for shares that were never bought. */
export interface LineAmounts {
  proceedsKrw: Decimal | null;
  costKrw: Decimal | null;
  expensesKrw: Decimal | null;
  gainKrw: Decimal | null;
}

/** One lot's part in a sale, as a broker's 양도소득세 계산내역 lists it. */
export interface TaxLine extends LineAmounts {
  entryId: string;
  accountId: string;
  /** The security's current symbol. */
  symbol: string;
  method: CostMethod;
  tradedOn: string;
  settledOn: string;
  /** The purchase's settlement date; null for an average over several. */
  acquiredOn: string | null;
  /** As shares stood at the sale. */
  quantity: Decimal;
  units: bigint;
  saleRate: Decimal | null;
  doubts: readonly TaxDoubt[];
}

/** Every sale matched with its lots. It changes with the entries, not with prices. */
export interface TaxBook {
  ledger: Ledger;
  /** By the year of settlement, oldest first. */
  linesByYear: LazyMap<number, readonly TaxLine[]>;
  /** What is left, by symbol and then by account. */
  openLots: ReadonlyMap<string, ReadonlyMap<string, LotQueue>>;
  /** Null where the account does not say, and FIFO is assumed. */
  methodIn: (accountId: string, year: number) => CostMethod | null;
}

/** Pro-rata shares carry noise near 10^-18, which must not turn 100 won into 99. */
const TRUSTED_PLACES = 9;

export function wholeWon(won: Decimal): Decimal {
  return truncate(round(won, TRUSTED_PLACES), 0);
}

export function lineAmounts(lot: Lot, proceeds: Decimal | null, fee: Decimal | null): LineAmounts {
  const whole = (won: Decimal | null): Decimal | null => (won === null ? null : wholeWon(won));
  const proceedsKrw = whole(proceeds);
  const costKrw = whole(lot.costKrw);
  const expensesKrw = whole(addKnown(lot.feeKrw, fee));
  const gainKrw = subtractKnown(proceedsKrw, addKnown(costKrw, expensesKrw));
  return { proceedsKrw, costKrw, expensesKrw, gainKrw };
}

function lotOf(movement: Movement): Lot {
  const { kind, amount, fee, day } = movement.parsed;
  const rate = taxRate(movement)?.value;
  return {
    units: movement.units,
    costKrw: inWon(amount, rate),
    feeKrw: inWon(fee, rate),
    acquiredOn: movement.settledOn,
    order: kind === 'opening' ? -Infinity : day,
    doubts: doubtsOf(movement),
  };
}

function unboughtLot(units: bigint): Lot {
  return { units, costKrw: null, feeKrw: null, acquiredOn: null, order: 0, doubts: ['oversold'] };
}

/** A sale with the lots that it used up. */
interface MatchedSale {
  security: Security;
  sale: Movement;
  lots: readonly Lot[];
  method: CostMethod;
  doubts: readonly TaxDoubt[];
}

function saleLines({ security, sale, lots, method, doubts }: MatchedSale): TaxLine[] {
  const { entry, accountId, amount, fee } = sale.parsed;
  const saleRate = sale.baseRate?.value ?? null;
  const proceeds = inWon(amount, saleRate);
  const feeKrw = inWon(fee, saleRate);
  const sold = sale.units + sale.missingUnits;
  return lots.map((lot) => {
    const { proceedsKrw, costKrw, expensesKrw, gainKrw } = lineAmounts(
      lot,
      prorateKnown(proceeds, lot.units, sold),
      prorateKnown(feeKrw, lot.units, sold),
    );
    return {
      entryId: entry.id,
      accountId,
      symbol: security.symbol,
      method,
      tradedOn: entry.purchased_on,
      settledOn: sale.settledOn,
      acquiredOn: lot.acquiredOn,
      quantity: toShares(lot.units, security.scale.of(sale.parsed)),
      units: lot.units,
      saleRate,
      doubts: mergeDoubts(doubts, lot.doubts),
      proceedsKrw,
      costKrw,
      expensesKrw,
      gainKrw,
    };
  });
}

function linesInOrder(sales: readonly MatchedSale[]): TaxLine[] {
  const byDay = [...groupBy(sales, ({ sale }) => dayOf(sale.settledOn))].sort(([a], [b]) => a - b);
  return byDay.flatMap(([, ofDay]) => ofDay.flatMap(saleLines));
}

function matchLots(
  security: Security,
  methodIn: TaxBook['methodIn'],
  sales: MatchedSale[],
): Map<string, LotQueue> {
  const queueOf = memoize<string, LotQueue>(() => new LotQueue());
  const pools = new SidePools(security.scale.conversions, {
    survivor: queueOf,
    empty: () => new LotQueue(),
    pour: (from, into) => from.open('fifo').forEach((lot) => into.add(lot)),
  });
  // Walking backwards, a sale learns whether a purchase follows it on its settlement day.
  const nextPurchase = new Map<string, string>();
  const repurchased = new Set<Movement>();
  for (const movement of [...security.movements].reverse()) {
    const { kind, parsed, settledOn } = movement;
    if (kind === 'buy') nextPurchase.set(parsed.accountId, settledOn);
    else if (nextPurchase.get(parsed.accountId) === settledOn) repurchased.add(movement);
  }

  for (const movement of security.movements) {
    const { kind, accountId } = movement.parsed;
    const queue = pools.of(movement.parsed, accountId);
    if (kind === 'buy' || kind === 'opening') queue.add(lotOf(movement));
    if (kind !== 'sell' && kind !== 'transfer') continue;

    const chosen = methodIn(accountId, yearOf(movement.settledOn));
    const method = chosen ?? 'fifo';
    const lots = queue.take(movement.units, method);
    if (kind === 'transfer') {
      for (const lot of lots) pools.of(movement.parsed, receivingAccountOf(movement)).add(lot);
      continue;
    }
    if (movement.missingUnits > 0n) lots.push(unboughtLot(movement.missingUnits));
    const doubts = [...doubtsOf(movement)];
    if (!chosen) doubts.push('assumedMethod');
    if (method === 'average' && repurchased.has(movement)) doubts.push('sameDayRepurchase');
    sales.push({ security, sale: movement, lots, method, doubts });
  }
  pools.mergeBefore();
  return new Map([...security.positions.keys()].map((id) => [id, queueOf(id)]));
}

/** `forcedMethod` overrides every account's own. */
export function taxBook(ledger: Ledger, forcedMethod?: CostMethod): TaxBook {
  const methodsOf = memoize((accountId: string) =>
    memoize((year: number) => forcedMethod ?? methodOf(ledger.accounts.get(accountId), year)),
  );
  const methodIn: TaxBook['methodIn'] = (accountId, year) => methodsOf(accountId)(year);
  const sales: MatchedSale[] = [];
  const openLots = new Map<string, Map<string, LotQueue>>();
  for (const security of ledger.securities.values()) {
    openLots.set(security.symbol, matchLots(security, methodIn, sales));
  }
  const byYear = [...groupBy(sales, ({ sale }) => yearOf(sale.settledOn))].sort(
    ([a], [b]) => a - b,
  );
  const linesByYear = lazyMap(new Map(byYear), linesInOrder);
  return { ledger, linesByYear, openLots, methodIn };
}

/** The years in which a sale settled, oldest first. */
export function taxYears(book: TaxBook): number[] {
  return [...book.linesByYear.keys()];
}
