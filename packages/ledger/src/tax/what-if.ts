import { isForeignAccount } from '../accounts/accounts';
import { toShares, toUnits, UNSPLIT_SHARE } from '../entries/share-scale';
import { addKnown, subtractKnown } from '../holdings/position';
import { yearOf } from '../market/days';
import { defaultSettlementDate } from '../market/settlement';
import { type Decimal, multiply, ONE, prorate, subtract, ZERO } from '../numbers/decimal';
import type { Assessment } from './assessment';
import { mergeDoubts, type TaxDoubt } from './doubts';
import { lineAmounts, type TaxBook } from './lines';
import { type Lot, partOf } from './lots';
import { withRiaSales } from './ria';
import { assessYear, type TaxYear } from './year';

export interface SaleContext {
  book: TaxBook;
  taxYearOf: (year: number) => TaxYear;
  /** The US trading day on which an order placed now would fill. */
  tradeDate: string;
  /** The current rate, standing in for the settlement day's base rate. */
  rate: Decimal;
}

export interface SaleTarget {
  symbol: string;
  accountId: string;
  price: Decimal;
}

/** A sale that has not happened, without its own commission. */
export interface SalePreview extends SaleTarget {
  quantity: Decimal;
  settledOn: string;
  year: number;
  gainKrw: Decimal | null;
  taxChange: Decimal | null;
  after: Assessment | null;
  /** About the cost of the shares sold. */
  doubts: readonly TaxDoubt[];
}

/** What selling any part of one account's holding would do. */
export interface SalePlan {
  held: Decimal;
  /** More than is held counts as all of it. */
  preview: (quantity: Decimal) => SalePreview;
  /** The most whole shares, or the whole holding, that keep the year's gain within the allowance. */
  withinAllowance: () => Decimal | null;
  /** The smallest sale at a won loss that lowers the tax as far as this holding can. */
  bestLoss: () => SalePreview | null;
}

/** The totals of a sale that ends exactly after a lot. */
interface Step {
  units: bigint;
  proceedsKrw: Decimal | null;
  gainKrw: Decimal | null;
  doubts: readonly TaxDoubt[];
}

const NOTHING_SOLD: Step = { units: 0n, proceedsKrw: ZERO, gainKrw: ZERO, doubts: [] };

/** The first whole number in `low..high` that passes, given that later ones do too; else `high + 1`. */
function firstPassing(low: bigint, high: bigint, passes: (count: bigint) => boolean): bigint {
  if (low > high) return low;
  const middle = (low + high) / 2n;
  return passes(middle)
    ? firstPassing(low, middle - 1n, passes)
    : firstPassing(middle + 1n, high, passes);
}

export function planSale(context: SaleContext, target: SaleTarget): SalePlan {
  const { ledger, openLots, methodIn } = context.book;
  const { symbol, accountId } = target;
  const isForeign = isForeignAccount(ledger.accounts.get(accountId));
  const settledOn = defaultSettlementDate('sell', context.tradeDate, isForeign);
  const year = context.taxYearOf(yearOf(settledOn));
  const method = methodIn(accountId, year.year) ?? 'fifo';
  const lots = openLots.get(symbol)?.get(accountId)?.open(method) ?? [];
  const share = ledger.securities.get(symbol)?.scale.current ?? UNSPLIT_SHARE;
  const priceKrw = multiply(target.price, context.rate);

  const stepAfter = (before: Step, lot: Lot): Step => {
    const line = lineAmounts(lot, prorate(priceKrw, lot.units, share), ZERO);
    return {
      units: before.units + lot.units,
      proceedsKrw: addKnown(before.proceedsKrw, line.proceedsKrw),
      gainKrw: addKnown(before.gainKrw, line.gainKrw),
      doubts: mergeDoubts(before.doubts, lot.doubts),
    };
  };
  let all = NOTHING_SOLD;
  const steps = [all, ...lots.map((lot) => (all = stepAfter(all, lot)))];
  const held = toShares(all.units, share);

  const stepAt = (units: bigint): Step => {
    const isPast = (index: bigint): boolean => (steps[Number(index)] ?? all).units > units;
    const index = Number(firstPassing(0n, BigInt(lots.length), isPast)) - 1;
    const [before = all, lot] = [steps[index], lots[index]];
    return lot && units > before.units
      ? stepAfter(before, partOf(lot, units - before.units))
      : before;
  };

  const previewOf = (step: Step): SalePreview => {
    const { rules, ria } = year;
    const sale = { ...step, symbol, accountId, settledOn };
    const after = assessYear({
      ...year,
      gain: addKnown(year.gain, step.gainKrw),
      ria: ria && rules.ria && withRiaSales(ria, [sale], ledger, rules.ria),
    });
    const taxChange = subtractKnown(after?.total ?? null, year.assessment?.total ?? null);
    const quantity = toShares(step.units, share);
    const { gainKrw, doubts } = step;
    return { ...target, quantity, settledOn, year: year.year, gainKrw, taxChange, after, doubts };
  };

  const withinAllowance = (): Decimal | null => {
    if (year.gain === null || all.gainKrw === null) return null;
    const room = subtract(year.rules.allowance, year.gain);
    const fits = ({ gainKrw }: Step): boolean => gainKrw !== null && gainKrw <= room;
    if (fits(all)) return held;
    // Under FIFO the gain rises and falls from lot to lot, so look past the last lot that fits.
    const from = [...steps].reverse().find(fits);
    if (!from) return ZERO;
    const tooMany = (count: bigint): boolean => !fits(stepAt(count * share));
    const count = firstPassing(from.units / share + 1n, all.units / share, tooMany) - 1n;
    return toShares(tooMany(count) ? from.units : count * share, share);
  };

  const bestLoss = (): SalePreview | null => {
    const deepest = steps.reduce((a, b) => ((b.gainKrw ?? ZERO) < (a.gainKrw ?? ZERO) ? b : a));
    const saving = previewOf(deepest).taxChange;
    if (saving === null || saving >= ZERO) return null;
    const savesAsMuch = (count: bigint): boolean =>
      (previewOf(stepAt(count * share)).taxChange ?? ZERO) <= saving;
    const units = firstPassing(1n, deepest.units / share, savesAsMuch) * share;
    return previewOf(units < deepest.units ? stepAt(units) : deepest);
  };

  const preview = (quantity: Decimal): SalePreview =>
    previewOf(quantity >= held ? all : stepAt(toUnits(quantity, share)));
  return { held, preview, withinAllowance, bestLoss };
}

/** Sales at a won loss that would each lower the tax, the largest saving first. */
export function lossesWorthRealizing(
  context: SaleContext,
  targets: readonly SaleTarget[],
): SalePreview[] {
  return targets
    .flatMap((target) => planSale(context, target).bestLoss() ?? [])
    .sort((a, b) => Number((a.taxChange ?? ZERO) / ONE - (b.taxChange ?? ZERO) / ONE));
}
