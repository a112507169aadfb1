import { addKnown, doubtOf, inWon, subtractKnown, worseDoubt } from '../holdings/position';
import type { Ledger, RateDoubt } from '../holdings/types';
import { countThrough, dateOfDay, dayOf } from '../market/days';
import { type DailySeries, valueOn } from '../market/series';
import {
  add,
  type Decimal,
  max,
  negate,
  ONE,
  prorate,
  ratio,
  subtract,
  ZERO,
} from '../numbers/decimal';
import { type DayFlows, flowsByDay, type HistoryCurrency, NO_FLOWS } from './flows';
import {
  type CashFlow,
  moneyWeightedReturn,
  type MoneyWeightedReturn,
  type Period,
  timeWeightedReturn,
} from './returns';
import { type Closes, dailyValues } from './values';

export interface HistoryInput {
  ledger: Ledger;
  accountFilter: string;
  closes: Closes;
  /** The S&P 500's daily closes. */
  benchmark: DailySeries | null;
  currency: HistoryCurrency;
  today: string;
}

interface HistoryDay {
  day: number;
  value: Decimal | null;
  putIn: Decimal | null;
  flows: DayFlows;
  benchmarkLevel: Decimal | null;
}

/** Every day since the first entry, in one currency. */
export interface History {
  days: readonly HistoryDay[];
  /** Symbols valued at their latest known price where closes are missing. */
  estimated: string[];
  rateDoubt: RateDoubt | null;
}

/** Null where a rate or an index level is missing. */
export interface HistoryPoint {
  date: string;
  value: Decimal | null;
  /** Purchases and fees, less what sales and dividends paid out. */
  putIn: Decimal | null;
  /** What the range's opening value and later flows would be worth in the S&P 500. */
  benchmark: Decimal | null;
}

export interface HistoryRange {
  points: HistoryPoint[];
  /** The change in value that flows do not explain. */
  gain: Decimal | null;
  timeWeighted: Decimal | null;
  moneyWeighted: MoneyWeightedReturn | null;
  /** The index's own return over the range, in the same currency. */
  benchmarkReturn: Decimal | null;
}

export function portfolioHistory(input: HistoryInput): History {
  const { ledger, accountFilter, closes, benchmark, currency } = input;
  const daily = dailyValues(ledger, accountFilter, closes, dayOf(input.today));
  const flowsOn = flowsByDay(ledger, accountFilter, closes, currency);
  let putIn: Decimal | null = ZERO;
  let rateDoubt: RateDoubt | null = null;
  const days = daily.days.map((day, index): HistoryDay => {
    const rate = currency === 'KRW' ? ledger.rates(day) : null;
    const convert = (usd: Decimal | undefined): Decimal | null =>
      currency === 'KRW' && usd !== ZERO ? inWon(usd ?? null, rate?.value) : (usd ?? null);
    const flows = flowsOn.get(day) ?? NO_FLOWS;
    putIn = addKnown(putIn, flows.putIn);
    rateDoubt = worseDoubt(rateDoubt, doubtOf(rate));
    const benchmarkLevel = benchmark && convert(valueOn(benchmark, day) ?? undefined);
    return { day, value: convert(daily.values[index]), putIn, flows, benchmarkLevel };
  });
  return { days, estimated: daily.estimated, rateDoubt };
}

/** A range that starts with the first entry opens with the money paid, not with what it bought. */
function benchmarkValues(days: readonly HistoryDay[], isFromStart: boolean): (Decimal | null)[] {
  let value: Decimal | null = null;
  return days.map(({ benchmarkLevel: level, flows, value: own }, index) => {
    const levelBefore = days[index - 1]?.benchmarkLevel;
    const net = subtractKnown(flows.inflow, flows.outflow);
    if (level === null) value = null;
    else if (index === 0) value = isFromStart ? net && max(ZERO, net) : own;
    else if (value === null || net === null || !levelBefore) value = null;
    else value = max(ZERO, add(prorate(value, level, levelBefore), net));
    return value;
  });
}

function returnsOver(
  start: { day: number; value: Decimal | null },
  days: readonly HistoryDay[],
): Pick<HistoryRange, 'gain' | 'timeWeighted' | 'moneyWeighted'> {
  const unknown = { gain: null, timeWeighted: null, moneyWeighted: null };
  const last = days[days.length - 1];
  if (start.value === null || !last || last.value === null) return unknown;
  const periods: Period[] = [];
  const cash: CashFlow[] = [{ day: start.day, amount: negate(start.value) }];
  for (const { day, value, flows } of days) {
    const { inflow, outflow } = flows;
    if (value === null || inflow === null || outflow === null) return unknown;
    periods.push({ inflow, outflow, endValue: value });
    cash.push({ day, amount: subtract(outflow, inflow) });
  }
  cash.push({ day: last.day, amount: last.value });
  return {
    gain: cash.map(({ amount }) => amount).reduce(add),
    timeWeighted: timeWeightedReturn(start.value, periods),
    moneyWeighted: moneyWeightedReturn(cash.filter(({ amount }) => amount !== ZERO)),
  };
}

/** From the close of `from`, or of the latest earlier day; null is all time. */
export function historyRange(history: History, from: string | null): HistoryRange {
  const allDays = history.days.map(({ day }) => day);
  const before = from === null ? 0 : countThrough(allDays, dayOf(from));
  const days = history.days.slice(Math.max(0, before - 1));
  const [first] = days;
  const benchmark = benchmarkValues(days, before === 0);
  const lastLevel = days[days.length - 1]?.benchmarkLevel ?? null;
  return {
    points: days.map(({ day, value, putIn }, index) => ({
      date: dateOfDay(day),
      value,
      putIn,
      benchmark: benchmark[index] ?? null,
    })),
    ...(first && before > 0
      ? returnsOver(first, days.slice(1))
      : returnsOver({ day: first?.day ?? 0, value: ZERO }, days)),
    benchmarkReturn: subtractKnown(ratio(lastLevel, first?.benchmarkLevel ?? null), ONE),
  };
}
