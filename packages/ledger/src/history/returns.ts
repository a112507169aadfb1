import {
  add,
  decimal,
  type Decimal,
  ONE,
  prorate,
  subtract,
  toFloat,
  ZERO,
} from '../numbers/decimal';

export interface Period {
  /** Added at the period's start. */
  inflow: Decimal;
  /** Taken at its end. */
  outflow: Decimal;
  endValue: Decimal;
}

/** Chains the periods' returns; null when nothing was ever invested. */
export function timeWeightedReturn(
  startValue: Decimal,
  periods: readonly Period[],
): Decimal | null {
  let growth: Decimal | null = null;
  let value = startValue;
  let lastInvested: { growth: Decimal; start: Decimal; end: Decimal } | null = null;
  for (const { inflow, outflow, endValue } of periods) {
    const start = add(value, inflow);
    const end = add(endValue, outflow);
    // A dividend that arrives after the last sale belongs to the period of that sale.
    if (start > ZERO) lastInvested = { growth: growth ?? ONE, start, end };
    else if (lastInvested) lastInvested.end = add(lastInvested.end, outflow);
    if (lastInvested) growth = prorate(lastInvested.growth, lastInvested.end, lastInvested.start);
    value = endValue;
  }
  return growth === null ? null : subtract(growth, ONE);
}

/** Negative when the investor pays. */
export interface CashFlow {
  day: number;
  amount: Decimal;
}

export interface MoneyWeightedReturn {
  /** From the first flow to the last. */
  overall: Decimal;
  /** XIRR; null for less than a year, where compounding it up would mislead. */
  annual: Decimal | null;
}

const YEAR_DAYS = 365;
/** The search runs outward from no growth, up to a factor of e^25 either way. */
const LOG_GROWTH_STEP = 0.125;
const LOG_GROWTH_LIMIT = 25;
const BISECTIONS = 50;

function nearestRoot(balance: (logGrowth: number) => number): number | null {
  const atZero = Math.sign(balance(0));
  if (atZero === 0) return 0;
  for (let reach = LOG_GROWTH_STEP; reach <= LOG_GROWTH_LIMIT; reach += LOG_GROWTH_STEP) {
    let far = [reach, -reach].find((guess) => Math.sign(balance(guess)) !== atZero);
    if (far === undefined) continue;
    let near = far - Math.sign(far) * LOG_GROWTH_STEP;
    for (let step = 0; step < BISECTIONS; step += 1) {
      const middle: number = (near + far) / 2;
      if (Math.sign(balance(middle)) === atZero) near = middle;
      else far = middle;
    }
    return near;
  }
  return null;
}

/**
 * The rate at which flows in date order balance; null when none does. It has no closed form and is
 * no amount of money, so it alone is searched for in floats.
 */
export function moneyWeightedReturn(flows: readonly CashFlow[]): MoneyWeightedReturn | null {
  const firstDay = flows[0]?.day ?? 0;
  const span = (flows[flows.length - 1]?.day ?? 0) - firstDay;
  if (span <= 0) return null;
  const terms = flows.map(({ day, amount }) => ({
    amount: toFloat(amount),
    elapsed: (day - firstDay) / span,
  }));
  const logGrowth = nearestRoot((guess) =>
    terms.reduce((total, { amount, elapsed }) => total + amount * Math.exp(-guess * elapsed), 0),
  );
  if (logGrowth === null) return null;
  return {
    overall: decimal(Math.expm1(logGrowth)),
    annual: span < YEAR_DAYS ? null : decimal(Math.expm1((logGrowth * YEAR_DAYS) / span)),
  };
}
