import { type DateDoubt, type DateOrder, findDateOrder } from '../cells/dates';
import { type DecimalMark, MarkEvidence } from '../cells/numbers';
import { type Cells, DATE_FIELDS, NUMBER_FIELDS } from '../layouts/layout';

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
export class SpellingEvidence {
  private readonly dates = new Set<string>();
  private readonly marks = new MarkEvidence();

  see(cells: Cells): void {
    for (const field of DATE_FIELDS)
      if (cells[field]) this.dates.add(cells[field].replace(/,? \d\d?:\d\d.*$/, ''));
    for (const field of NUMBER_FIELDS) if (cells[field]) this.marks.see(cells[field]);
  }

  verdict(
    answers: SpellingAnswers,
    { usualOrder, separator }: Hints,
  ): Required<SpellingAnswers> | SpellingQuestion {
    const dateOrder = answers.dateOrder ?? findDateOrder(this.dates, usualOrder);
    if (typeof dateOrder !== 'string') return { kind: 'date-order', ...dateOrder };
    const decimalMark = answers.decimalMark ?? this.marks.mark;
    const isUnsure = decimalMark === 'mixed' || (!decimalMark && separator === ';');
    if (isUnsure && this.marks.doubtful)
      return { kind: 'decimal-mark', example: this.marks.doubtful };
    return { dateOrder, decimalMark: decimalMark ?? 'point' };
  }
}
