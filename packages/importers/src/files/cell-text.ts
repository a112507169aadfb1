/** A spreadsheet shows 15 digits; the rest is the noise of binary fractions. */
export function numberText(value: number): string {
  return String(Number.isInteger(value) ? value : Number(value.toPrecision(15)));
}
