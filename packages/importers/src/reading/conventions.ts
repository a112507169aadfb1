import { findDateOrder, type DateDoubt, type DateOrder } from '../cells/dates';
import { MarkEvidence, type DecimalMark } from '../cells/numbers';
import { DATE_FIELDS, NUMBER_FIELDS, type Cells } from '../layouts/layout';

export interface SpellingAnswers {
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
}

export type SpellingQuestion =
  ({ kind: 'date-order' } & DateDoubt) | { kind: 'decimal-mark'; example: string };

interface Hints {
  usualOrder?: DateOrder;
  /** Spreadsheets separate with semicolons where the decimal mark is a comma. */
  separator?: string;
}

/** How a file spells dates and numbers, judged from all of its rows. What they leave open is asked. */
export function findSpelling(
  rows: Iterable<Cells>,
  answers: SpellingAnswers,
  { usualOrder, separator }: Hints,
): Required<SpellingAnswers> | SpellingQuestion {
  const dates = new Set<string>();
  const evidence = new MarkEvidence();
  for (const cells of rows) {
    for (const field of DATE_FIELDS)
      if (cells[field]) dates.add(cells[field].replace(/,? \d\d?:\d\d.*$/, ''));
    for (const field of NUMBER_FIELDS) if (cells[field]) evidence.see(cells[field]);
  }
  const dateOrder = answers.dateOrder ?? findDateOrder(dates, usualOrder);
  if (typeof dateOrder !== 'string') return { kind: 'date-order', ...dateOrder };
  const decimalMark = answers.decimalMark ?? evidence.mark;
  const isUnsure = decimalMark === 'mixed' || (!decimalMark && separator === ';');
  if (isUnsure && evidence.doubtful) return { kind: 'decimal-mark', example: evidence.doubtful };
  return { dateOrder, decimalMark: decimalMark ?? 'point' };
}
