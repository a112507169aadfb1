import { decimalText, type Documents, readDocuments } from '../documents';
import { abs, decimal, type Decimal, decimalPlaces, ZERO } from '../numbers/decimal';
import { parseTypedNumber } from '../numbers/typed-number';

const KEY_PREFIX = 'tax/year/';

/** The won amounts that the user types for a year. */
export const TYPED_AMOUNTS = [
  /** Taxable gain, or loss, at brokers that are not recorded here. */
  'otherGain',
  'hedgeDeduction',
  /** Net purchases of foreign-share products held elsewhere, for each RIA period. */
  'riaOutside1',
  'riaOutside2',
  'riaOutside3',
  /** Interest and dividends that are not recorded here, before tax. */
  'otherIncome',
] as const;

export type TypedAmount = (typeof TYPED_AMOUNTS)[number];
export type TypedAmounts = (year: number, name: TypedAmount) => Decimal;

/** Each amount is a document of its own, a decimal string, so that two devices never clash. */
export function typedAmountKey(year: number, name: TypedAmount): string {
  return `${KEY_PREFIX}${year}/${name}`;
}

/** An amount that was never typed is zero. */
export function readTypedAmounts(documents: Documents): TypedAmounts {
  const amounts = readDocuments(documents, KEY_PREFIX, decimalText);
  return (year, name) => amounts.get(`${year}/${name}`) ?? ZERO;
}

const LARGEST_AMOUNT = decimal('10000000000000');

export function canBeNegative(name: TypedAmount): boolean {
  return name !== 'hedgeDeduction' && name !== 'otherIncome';
}

/** What the user typed for an amount, or what is wrong with it. An empty field is zero. */
export function readTypedAmount(
  name: TypedAmount,
  text: string,
): Decimal | 'notWholeWon' | 'negative' | 'tooLarge' {
  const amount = text.trim() === '' ? ZERO : parseTypedNumber(text);
  if (amount === null || decimalPlaces(amount) > 0) return 'notWholeWon';
  if (amount < ZERO && !canBeNegative(name)) return 'negative';
  return abs(amount) > LARGEST_AMOUNT ? 'tooLarge' : amount;
}
