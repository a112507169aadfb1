import { decimal, type Decimal } from '../numbers/decimal';

const [LOWEST_RATE, HIGHEST_RATE] = [decimal(100), decimal(10_000)];

/** Whether a number can be won for a dollar. Anything else is another currency or a misread. */
export function isWonRate(value: Decimal): boolean {
  return value >= LOWEST_RATE && value <= HIGHEST_RATE;
}
