import { toShares } from '../entries/share-scale';
import { dayOf } from '../market/days';
import { add, type Decimal, multiply, ratio, subtract, sum, ZERO } from '../numbers/decimal';
import { type Holding, type Holdings, isInFilter } from './holdings';
import { addKnown, covered, inWon, subtractKnown, worseDoubt } from './position';
import type { Movement, PaidDoubt } from './types';

export interface Price {
  price: Decimal;
  previousClose: Decimal | null;
}

export interface MarketNow {
  /** Won for a dollar. */
  rate: Decimal | null;
  /** The trading day that prices describe. */
  tradingDay: string;
}

/** Dollars unless named `Krw`. Percentages are fractions: 0.2 is 20%. Null is unknown. */
export interface Valuation {
  value: Decimal | null;
  cost: Decimal;
  gain: Decimal | null;
  gainPercent: Decimal | null;
  /** Σ quantity × previous close. */
  previousValue: Decimal | null;
  dayGain: Decimal | null;
  dayGainPercent: Decimal | null;
  tradedToday: boolean;
  /** Today's P/L with the day's trades counted from their own prices. */
  dayGainWithTrades: Decimal | null;
  paidKrw: Decimal | null;
  rateDoubt: PaidDoubt | null;
  /** Cost × the current rate − won paid. */
  currencyGainKrw: Decimal | null;
  /** Value × the current rate − won paid. */
  totalGainKrw: Decimal | null;
  totalGainPercent: Decimal | null;
}

export interface ValuedHolding extends Valuation {
  holding: Holding;
  price: Price | null;
}

export interface Portfolio extends Valuation {
  holdings: ValuedHolding[];
  /** Held symbols that are left out of every total. */
  missingPrice: string[];
  /** Left out of today's P/L. */
  missingPreviousClose: string[];
  /** Their won paid is unknown, and so is the total's. */
  missingRate: string[];
  /** Their won paid rests on an opening position without its average rate. */
  missingAverageRate: string[];
}

type Basis = Omit<Valuation, `${string}Percent` | 'gain' | 'currencyGainKrw' | 'totalGainKrw'>;

function derive(basis: Basis, rate: Decimal | null): Valuation {
  const gain = subtractKnown(basis.value, basis.cost);
  const totalGainKrw = subtractKnown(inWon(basis.value, rate), basis.paidKrw);
  return {
    ...basis,
    gain,
    gainPercent: ratio(gain, basis.cost),
    dayGainPercent: ratio(basis.dayGain, basis.previousValue),
    currencyGainKrw: subtractKnown(inWon(basis.cost, rate), basis.paidKrw),
    totalGainKrw,
    totalGainPercent: ratio(totalGainKrw, basis.paidKrw),
  };
}

/** Shares and dollars that trades from that day on added, net of sales; null without any. */
function tradesSince(holding: Holding, date: string): { shares: Decimal; spent: Decimal } | null {
  const { movementDays, scale } = holding.security;
  const day = dayOf(date);
  let units: bigint | null = null;
  let spent = ZERO;
  for (let index = movementDays.length - 1; (movementDays[index] ?? -Infinity) >= day; index -= 1) {
    const movement = holding.security.movements[index] as Movement;
    const { kind, accountId, amount } = movement.parsed;
    if ((kind !== 'buy' && kind !== 'sell') || !isInFilter(accountId, holding.accountFilter)) {
      continue;
    }
    units = (units ?? 0n) + (kind === 'buy' ? movement.units : -movement.units);
    spent = kind === 'buy' ? add(spent, amount) : subtract(spent, covered(amount, movement));
  }
  return units === null ? null : { shares: toShares(units, scale.current), spent };
}

function worth(shares: Decimal, price: Decimal | null | undefined): Decimal | null {
  if (shares === ZERO) return ZERO;
  return price === null || price === undefined ? null : multiply(shares, price);
}

export function valueHolding(holding: Holding, price: Price | null, now: MarketNow): ValuedHolding {
  const { quantity, cost, paidKrw, rateDoubt } = holding;
  const value = worth(quantity, price?.price);
  const previousValue = worth(quantity, price?.previousClose);
  const dayGain = subtractKnown(value, previousValue);
  const trades = tradesSince(holding, now.tradingDay);
  const dayStart = trades
    ? addKnown(worth(subtract(quantity, trades.shares), price?.previousClose), trades.spent)
    : previousValue;
  const basis = {
    value,
    cost,
    previousValue,
    dayGain,
    tradedToday: trades !== null,
    dayGainWithTrades: subtractKnown(value, dayStart),
    paidKrw,
    rateDoubt,
  };
  return { ...derive(basis, now.rate), holding, price };
}

/** The open holdings, and those closed today, whose sales count in today's second line. */
export function holdingsToPrice(holdings: Holdings, tradingDay: string): Holding[] {
  const closedToday = holdings.closed.filter((holding) => tradesSince(holding, tradingDay));
  return [...holdings.open, ...closedToday];
}

/** The sum of the figures that are known; unknown when none is. */
function sumOfKnown(figures: readonly (Decimal | null)[]): Decimal | null {
  const known = figures.filter((figure) => figure !== null);
  return known.length === 0 && figures.length > 0 ? null : sum(known);
}

/** Totals the valuations of `holdingsToPrice`. */
export function totalPortfolio(valued: readonly ValuedHolding[], rate: Decimal | null): Portfolio {
  const holdings = valued.filter(({ holding }) => holding.quantity > ZERO);
  const priced = holdings.filter(({ value }) => value !== null);
  // With no price at all there is no return to distort, and what was paid is still known.
  const costed = priced.length > 0 ? priced : holdings;
  const symbols = (some: ValuedHolding[]): string[] => some.map(({ holding }) => holding.symbol);
  const basis = {
    value: sumOfKnown(holdings.map(({ value }) => value)),
    cost: sum(costed.map(({ cost }) => cost)),
    previousValue: sumOfKnown(holdings.map(({ previousValue }) => previousValue)),
    dayGain: sumOfKnown(holdings.map(({ dayGain }) => dayGain)),
    tradedToday: valued.some(({ tradedToday }) => tradedToday),
    dayGainWithTrades: sumOfKnown(valued.map(({ dayGainWithTrades }) => dayGainWithTrades)),
    paidKrw: costed.map(({ paidKrw }) => paidKrw).reduce(addKnown, ZERO),
    rateDoubt: costed.map(({ rateDoubt }) => rateDoubt).reduce(worseDoubt, null),
  };
  return {
    ...derive(basis, rate),
    holdings,
    missingPrice: symbols(holdings.filter(({ value }) => value === null)),
    missingPreviousClose: symbols(priced.filter(({ dayGain }) => dayGain === null)),
    missingRate: symbols(holdings.filter(({ paidKrw }) => paidKrw === null)),
    missingAverageRate: symbols(holdings.filter(({ rateDoubt }) => rateDoubt === 'opening')),
  };
}
