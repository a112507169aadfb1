import {
  add,
  decimal,
  type Decimal,
  divide,
  max,
  min,
  multiply,
  subtract,
  truncate,
  ZERO,
} from '../numbers/decimal';
import type { TaxRules } from './rules';

/** A year's tax in whole won, from its net gain down. */
export interface Assessment {
  gain: Decimal;
  allowanceUsed: Decimal;
  /** Further gain that would be free of tax; a net loss adds to it. */
  allowanceLeft: Decimal;
  riaDeduction: Decimal;
  hedgeDeduction: Decimal;
  base: Decimal;
  national: Decimal;
  local: Decimal;
  total: Decimal;
  /** The part of the national tax that may be paid two months later. */
  deferrable: Decimal;
}

const TEN = decimal(10);
const HALF = decimal('0.5');

/** Each payment drops what is under ₩10: 국고금 관리법 §47, 지방세기본법 §59. */
function payment(base: Decimal, rate: Decimal): Decimal {
  return multiply(truncate(divide(multiply(base, rate), TEN), 0), TEN);
}

export function assess(
  netGain: Decimal,
  claims: { ria: Decimal; hedge: Decimal },
  rules: TaxRules,
): Assessment {
  const gain = truncate(netGain, 0);
  const afterAllowance = max(ZERO, subtract(gain, rules.allowance));
  const riaDeduction = min(afterAllowance, claims.ria);
  const hedgeClaim = truncate(max(ZERO, min(claims.hedge, rules.hedgeCap ?? ZERO)), 0);
  const hedgeDeduction = min(subtract(afterAllowance, riaDeduction), hedgeClaim);
  const base = subtract(afterAllowance, add(riaDeduction, hedgeDeduction));
  const national = payment(base, rules.nationalRate);
  const local = payment(base, rules.localRate);
  const aboveThreshold = max(ZERO, subtract(national, rules.instalmentThreshold));
  return {
    gain,
    allowanceUsed: max(ZERO, min(gain, rules.allowance)),
    allowanceLeft: max(ZERO, subtract(rules.allowance, gain)),
    riaDeduction,
    hedgeDeduction,
    base,
    national,
    local,
    total: add(national, local),
    deferrable: min(aboveThreshold, multiply(national, HALF)),
  };
}
