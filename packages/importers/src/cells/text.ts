/* eslint-disable no-control-regex -- Fixed-width exports pad their cells with NUL. */

/** Full-width forms, no-break spaces and decomposed Hangul become their plain spelling. */
export function plainText(cell: string): string {
  return cell
    .normalize('NFKC')
    .replace(/[\x00-\x08\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The form in which headers, type words and names are compared. */
export function keyOf(cell: string): string {
  return plainText(cell)
    .replace(/[\s_.]/g, '')
    .toLowerCase();
}

const FORMULA_START = /^'*[=+\-@\t\r]/;

/** A leading apostrophe stops a spreadsheet from running text as a formula. */
export function guardFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** A note or an account's name as its writer typed it. */
export function freeText(cell: string): string {
  const text = cell
    .replace(/[\x00-\x08\x0b\x0c\x0e-\x1f]/g, '')
    .normalize('NFC')
    .trim();
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
