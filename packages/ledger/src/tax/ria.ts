import { addKnown, inWon, subtractKnown } from '../holdings/position';
import type { Ledger, Security } from '../holdings/types';
import { dayOf, yearOf } from '../market/days';
import {
  add,
  type Decimal,
  max,
  min,
  multiply,
  prorate,
  subtract,
  sum,
  ZERO,
} from '../numbers/decimal';
import { type TaxLine, wholeWon } from './lines';
import type { RiaRules } from './rules';
import type { TypedAmounts } from './settings';

/** The year's running sums, each weighted by its period. */
export interface RiaTotals {
  gain: Decimal;
  proceeds: Decimal;
  /** Purchases − sales in all other accounts; null when one has no rate. */
  outsideNet: Decimal | null;
  /** Unweighted proceeds that still fit under the cap. */
  capLeft: Decimal;
  /** Units of each security that already counted. */
  unitsSold: ReadonlyMap<string, bigint>;
}

export type RiaSale = Pick<
  TaxLine,
  'accountId' | 'symbol' | 'settledOn' | 'units' | 'proceedsKrw' | 'gainKrw'
>;

export const RIA_OUTSIDE_AMOUNTS = ['riaOutside1', 'riaOutside2', 'riaOutside3'] as const;

function weighted(won: Decimal | null, settledOn: string, rules: RiaRules): Decimal | null {
  const weight = rules.periods.find(({ through }) => settledOn <= through)?.weight ?? ZERO;
  return won === null ? null : multiply(won, weight);
}

/** An opening position of any date counts: its shares were bought before records began. */
function unitsHeldOn(security: Security | undefined, date: string): bigint {
  const day = dayOf(date);
  let held = 0n;
  for (const { parsed, units } of security?.movements ?? []) {
    if (parsed.kind === 'opening' || (parsed.kind === 'buy' && parsed.day <= day)) held += units;
    else if (parsed.kind === 'sell' && parsed.day <= day) held -= units;
  }
  return held;
}

export function withRiaSales(
  totals: RiaTotals,
  sales: readonly RiaSale[],
  ledger: Ledger,
  rules: RiaRules,
): RiaTotals {
  let { gain, proceeds, outsideNet, capLeft } = totals;
  const unitsSold = new Map(totals.unitsSold);
  const qualifying = new Map<string, bigint>();
  for (const { accountId, symbol, settledOn, units, proceedsKrw, gainKrw } of sales) {
    if (!ledger.accounts.get(accountId)?.isRia) {
      outsideNet = subtractKnown(outsideNet, weighted(proceedsKrw, settledOn, rules));
      continue;
    }
    if (proceedsKrw === null || gainKrw === null || proceedsKrw <= ZERO) continue;
    const held = qualifying.get(symbol) ?? unitsHeldOn(ledger.securities.get(symbol), rules.heldOn);
    qualifying.set(symbol, held);
    const sold = unitsSold.get(symbol) ?? 0n;
    const counted = units < held - sold ? units : held - sold;
    const countedProceeds = min(prorate(proceedsKrw, counted, units), capLeft);
    const countedGain = prorate(gainKrw, countedProceeds, proceedsKrw);
    unitsSold.set(symbol, sold + counted);
    capLeft = subtract(capLeft, countedProceeds);
    proceeds = add(proceeds, weighted(countedProceeds, settledOn, rules) ?? ZERO);
    gain = add(gain, weighted(countedGain, settledOn, rules) ?? ZERO);
  }
  return { gain, proceeds, outsideNet, capLeft, unitsSold };
}

/** The totals before any sale: purchases outside the RIA, recorded and typed. */
export function riaPurchases(
  ledger: Ledger,
  year: number,
  rules: RiaRules,
  typed: TypedAmounts,
): RiaTotals {
  let outsideNet: Decimal | null = sum(
    RIA_OUTSIDE_AMOUNTS.map((name, period) =>
      multiply(typed(year, name), rules.periods[period]?.weight ?? ZERO),
    ),
  );
  for (const { movements } of ledger.securities.values()) {
    for (const { parsed, settledOn, baseRate } of movements) {
      if (parsed.kind !== 'buy' || yearOf(settledOn) !== year) continue;
      if (ledger.accounts.get(parsed.accountId)?.isRia) continue;
      const won = inWon(parsed.amount, baseRate?.value);
      outsideNet = addKnown(outsideNet, weighted(won, settledOn, rules));
    }
  }
  const capLeft = rules.proceedsCap;
  return { gain: ZERO, proceeds: ZERO, outsideNet, capLeft, unitsSold: new Map() };
}

/** Gain × (1 − net outside purchases / proceeds), the factor kept between 0 and 1. */
export function riaDeduction({ gain, proceeds, outsideNet }: RiaTotals): Decimal | null {
  if (gain <= ZERO || proceeds === ZERO) return ZERO;
  if (outsideNet === null) return null;
  const returned = min(proceeds, max(ZERO, subtract(proceeds, outsideNet)));
  return wholeWon(prorate(gain, returned, proceeds));
}
