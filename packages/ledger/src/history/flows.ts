import { isInFilter } from '../holdings/holdings';
import { addKnown, cashRate, covered, inWon, toWon } from '../holdings/position';
import { shareOfCloses } from '../holdings/restatement';
import type { Ledger, Movement, Security } from '../holdings/types';
import { valueOn } from '../market/series';
import { add, type Decimal, negate, prorate, subtract, ZERO } from '../numbers/decimal';
import { directionOf } from './timelines';
import type { Closes } from './values';

export type HistoryCurrency = 'USD' | 'KRW';

/** Money that entered and left the chosen accounts on one day; null without a rate. */
export interface DayFlows {
  /** The change in money put in, with shares that arrive without a purchase at their cost. */
  putIn: Decimal | null;
  /** For returns, such shares count at their market value: their earlier gain is not that day's. */
  inflow: Decimal | null;
  outflow: Decimal | null;
}

export const NO_FLOWS: DayFlows = { putIn: ZERO, inflow: ZERO, outflow: ZERO };

/** Dollars that the user paid for a trade or dividend; negative when they received them. */
function cashPaid(movement: Movement): Decimal {
  const { kind, amount, fee, withheld } = movement.parsed;
  if (kind === 'buy') return add(amount, fee);
  return subtract(add(fee, withheld), covered(amount, movement));
}

function marketValue(security: Security, movement: Movement, closes: Closes): Decimal | null {
  if (security.scale.conversions.has(movement.parsed)) return null;
  const series = closes.get(security.symbol);
  const close = series && valueOn(series, movement.parsed.day);
  if (!close) return null;
  return prorate(close, movement.units, shareOfCloses(security, series));
}

export function flowsByDay(
  ledger: Ledger,
  filter: string,
  closes: Closes,
  currency: HistoryCurrency,
): Map<number, DayFlows> {
  const flows = new Map<number, DayFlows>();
  const convert = (usd: Decimal, rate: Decimal | undefined): Decimal | null =>
    currency === 'USD' ? usd : inWon(usd, rate);
  const record = (day: number, putIn: Decimal | null, flow: Decimal | null): void => {
    const before = flows.get(day) ?? NO_FLOWS;
    const isOut = flow !== null && flow < ZERO;
    flows.set(day, {
      putIn: addKnown(before.putIn, putIn),
      inflow: isOut ? before.inflow : addKnown(before.inflow, flow),
      outflow: isOut ? addKnown(before.outflow, negate(flow)) : before.outflow,
    });
  };

  for (const security of ledger.securities.values()) {
    for (const movement of security.movements) {
      const { kind, day, accountId } = movement.parsed;
      if (kind !== 'opening' && kind !== 'transfer') {
        if (!isInFilter(accountId, filter)) continue;
        const paid = convert(cashPaid(movement), cashRate(movement)?.value);
        record(day, paid, paid);
        continue;
      }
      const direction = directionOf(movement, filter);
      if (direction === 0 || !movement.carried) continue;
      const { cost, paid } = movement.carried;
      const signed = (amount: Decimal | null): Decimal | null =>
        amount !== null && direction < 0 ? negate(amount) : amount;
      const worth = convert(
        marketValue(security, movement, closes) ?? cost,
        ledger.rates(day)?.value,
      );
      record(day, signed(currency === 'USD' ? cost : toWon(paid)), signed(worth));
    }
  }
  return flows;
}
