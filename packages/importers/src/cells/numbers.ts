import { decimal, type Decimal, negate, parseDecimal, parseTypedNumber } from '@seohak/ledger';
import { plainText } from './text';

/** `mixed`: each number shows its own. */
export type DecimalMark = 'point' | 'comma' | 'mixed';

const EXPONENT = /^[+-]?\d+(\.\d+)?e[+-]?[01]?\d$/i;
const EITHER_MARK = /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/;
const SHOWS_POINT = /^[^.]*\.\d+(e[+-]?\d+)?[^\d.,]*$|,\d{3},\d{3}/i;
const SHOWS_COMMA =
  /^[^,]*,(\d{1,2}|\d{4,})(e[+-]?\d+)?[^\d.,]*$|(^\D*0|\d{4}|[.\s]\d{3}),\d{3}\D*$|\.\d{3}\.\d{3}/i;

/** What a file's numbers tell of its decimal mark. */
export class MarkEvidence {
  private hasPoint = false;
  private commas = 0;
  /** A number such as `1.234`, which either mark can read. */
  doubtful: string | null = null;

  see(cell: string): void {
    if (EITHER_MARK.test(cell)) this.doubtful ??= cell;
    else if (!this.hasPoint && SHOWS_POINT.test(cell)) this.hasPoint = true;
    else if (cell.includes(',') || !this.hasPoint) this.commas += Number(SHOWS_COMMA.test(cell));
  }

  /** One decimal comma among points is a slip. More are a spreadsheet that converted only some cells. */
  get mark(): DecimalMark | null {
    if (this.hasPoint) return this.commas > 1 ? 'mixed' : 'point';
    return this.commas > 0 ? 'comma' : null;
  }
}

/** Reads a number as files spell it: `-$1,259.59`, `(12.50)`, `1 234,5`, `4.25E+1`, `20주`. */
export function readNumber(cell: string, mark: DecimalMark): Decimal | null {
  if (mark === 'mixed') return readNumber(cell, SHOWS_COMMA.test(cell) ? 'comma' : 'point');
  const plain = mark === 'point' ? parseDecimal(cell) : null;
  if (plain !== null) return plain;
  let text = plainText(cell)
    .replace(/^'|^="|"$|^USD ?| ?(shares?|sh)$| ?\$$/gi, '')
    .replace(/(\d)[ '’](?=\d{3}(\D|$))/g, '$1');
  if (mark === 'comma') text = text.replace(/[.,]/g, (found) => (found === ',' ? '.' : ','));
  if (EXPONENT.test(text)) return Math.abs(Number(text)) < 1e15 ? decimal(Number(text)) : null;
  const bracketed = /^\((.+)\)$/.exec(text)?.[1];
  const value = parseTypedNumber(bracketed ?? text);
  return value !== null && bracketed ? negate(value) : value;
}
