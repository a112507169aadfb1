declare const brand: unique symbol;

/** A number counted in units of 10^-18. Compare two with `<`, `===` and `>`. */
export type Decimal = bigint & { readonly [brand]: true };

const PLACES = 18;
const POWERS = Array.from({ length: PLACES + 1 }, (_, exponent) => 10n ** BigInt(exponent));
const UNIT = 10n ** BigInt(PLACES);
const HALF_UNIT = UNIT / 2n;
const PLAIN = /^-?\d{1,30}(?:\.\d{1,40})?$/;

export const ZERO = 0n as Decimal;
export const ONE = UNIT as Decimal;

/** One step of a decimal place: 0.01 for 2. */
export function stepOf(places: number): Decimal {
  return (POWERS[PLACES - places] ?? 1n) as Decimal;
}

/** Integer division that rounds half away from zero. */
function quotient(dividend: bigint, divisor: bigint): bigint {
  const half = divisor / 2n;
  return (dividend < 0n === divisor < 0n ? dividend + half : dividend - half) / divisor;
}

/** Reads plain notation such as `-1250.5`; null for anything else. */
export function parseDecimal(text: string): Decimal | null {
  if (!PLAIN.test(text)) return null;
  const point = text.indexOf('.');
  if (point < 0) return (BigInt(text) * UNIT) as Decimal;
  const digits = BigInt(text.slice(0, point) + text.slice(point + 1));
  const places = text.length - point - 1;
  if (places > PLACES) return quotient(digits, 10n ** BigInt(places - PLACES)) as Decimal;
  return (digits * stepOf(places)) as Decimal;
}

/** For a value that is known to be a number. A float is read as the digits it prints as. */
export function decimal(value: string | number): Decimal {
  const printed = String(value);
  const isExponent = typeof value === 'number' && printed.includes('e');
  const parsed = parseDecimal(isExponent ? value.toFixed(PLACES) : printed);
  if (parsed === null) throw new RangeError(`Not a decimal number: ${printed}`);
  return parsed;
}

export function add(a: Decimal, b: Decimal): Decimal {
  return (a + b) as Decimal;
}

export function subtract(a: Decimal, b: Decimal): Decimal {
  return (a - b) as Decimal;
}

/** Rounds the raw product of two decimals, or a sum of such, to a decimal. */
export function fromProduct(product: bigint): Decimal {
  return ((product < 0n ? product - HALF_UNIT : product + HALF_UNIT) / UNIT) as Decimal;
}

export function multiply(a: Decimal, b: Decimal): Decimal {
  return a === ZERO ? ZERO : fromProduct(a * b);
}

/** Throws on a zero divisor; see `ratio`. */
export function divide(a: Decimal, b: Decimal): Decimal {
  return quotient(a * UNIT, b) as Decimal;
}

/** `part / whole`, unknown when either is unknown or the whole is zero. */
export function ratio(part: Decimal | null, whole: Decimal | null): Decimal | null {
  return part === null || whole === null || whole === ZERO ? null : divide(part, whole);
}

/** `value × part / whole` with one rounding. Part and whole are in any one unit. */
export function prorate(value: Decimal, part: bigint, whole: bigint): Decimal {
  return part === whole ? value : (quotient(value * part, whole) as Decimal);
}

export function negate(value: Decimal): Decimal {
  return (0n - value) as Decimal;
}

export function abs(value: Decimal): Decimal {
  return value < ZERO ? negate(value) : value;
}

export function min(a: Decimal, b: Decimal): Decimal {
  return a < b ? a : b;
}

export function max(a: Decimal, b: Decimal): Decimal {
  return a > b ? a : b;
}

export function sum(values: readonly Decimal[]): Decimal {
  return values.reduce(add, ZERO);
}

/** Rounds half away from zero. */
export function round(value: Decimal, places: number): Decimal {
  const step = stepOf(places);
  return (quotient(value, step) * step) as Decimal;
}

/** Drops further digits, toward zero. */
export function truncate(value: Decimal, places: number): Decimal {
  return (value - (value % stepOf(places))) as Decimal;
}

/** Plain notation with exactly `places` decimals, and never `-0`. */
export function toFixed(value: Decimal, places: number): string {
  const steps = quotient(value, stepOf(places));
  const digits = (steps < 0n ? -steps : steps).toString().padStart(places + 1, '0');
  const whole = digits.slice(0, digits.length - places);
  return `${steps < 0n ? '-' : ''}${whole}${places > 0 ? `.${digits.slice(-places)}` : ''}`;
}

/** Plain notation without trailing zeros, rounded to at most `places` decimals. */
export function toPlain(value: Decimal, places: number = PLACES): string {
  const fixed = toFixed(value, places);
  return places > 0 ? fixed.replace(/\.?0+$/, '') : fixed;
}

/** For pixels only: no amount is counted in floats. */
export function toFloat(value: Decimal): number {
  // Hermes before 2023 converts a BigInt above 2^64 wrongly.
  return Number(value.toString()) / 1e18;
}

export function decimalPlaces(value: Decimal): number {
  return toPlain(value).split('.')[1]?.length ?? 0;
}
