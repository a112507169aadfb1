import { memoize } from '@seohak/ledger';
import { keyOf, plainText } from '../cells/text';
import {
  type Action,
  type Cells,
  type Field,
  isNothing,
  type Layout,
  SKIP_REASONS,
  type SkipReason,
} from '../layouts/layout';
import type { Table, TableRecord } from './table';

const TOTAL = /^(.*(합계|총계|소계)|계|(sub|grand|transactions)?totals?):?$/;

export type Meaning = Action | SkipReason;

export function isSkip(meaning: Meaning): meaning is SkipReason {
  return (SKIP_REASONS as readonly string[]).includes(meaning);
}

/** Reads a table's records through a layout's declaration. */
export class RecordReader {
  private readonly fields: [Field, number[]][];
  private readonly indexOf: (header: string) => number;
  private readonly plain = memoize(plainText);
  /** What a type word means, or null for a word that the layout does not know. */
  readonly meaningOf: (word: string) => Meaning | null;

  constructor(
    private readonly layout: Layout,
    private readonly table: Table,
  ) {
    const keys = table.header.map(keyOf);
    this.indexOf = memoize((header: string) => keys.indexOf(keyOf(header)));
    this.fields = Object.entries(layout.columns).map(([field, headers]) => [
      field as Field,
      [headers ?? []]
        .flat()
        .map(this.indexOf)
        .filter((index) => index >= 0),
    ]);
    this.meaningOf = memoize((word: string) => {
      const key = keyOf(word);
      const found = Object.entries(layout.words).find(([, words]) =>
        words.some((known) => (typeof known === 'string' ? keyOf(known) === key : known.test(key))),
      );
      return (found?.[0] as Meaning | undefined) ?? null;
    });
  }

  /** The header that the user sees over a field. */
  headerOf(field: Field): string {
    const index = this.fields.find(([name]) => name === field)?.[1][0] ?? -1;
    return this.table.header[index]?.trim() ?? field;
  }

  cellsOf({ cells: row }: TableRecord): Cells {
    const cells: Cells = {};
    for (const [field, indexes] of this.fields) {
      for (const index of indexes) {
        const cell = row[index]?.trim();
        if (cell && cell !== '-' && (cells[field] === undefined || isNothing(cells[field])))
          cells[field] = cell;
      }
    }
    if (cells.type) cells.type = this.plain(cells.type);
    if (cells.symbol) cells.symbol = this.plain(cells.symbol);
    return cells;
  }

  adapt(cells: Cells, { cells: row }: TableRecord): Cells[] | SkipReason {
    const adapted =
      this.layout.adapt?.(cells, (header) => row[this.indexOf(header)]?.trim() ?? '') ?? cells;
    return typeof adapted === 'string' || Array.isArray(adapted) ? adapted : [adapted];
  }

  /** A lone date, or a row whose separators are not the file's. */
  private isRecordInOneCell(cell: string): boolean {
    if (/^\W*\d[\d\s./-]*$/.test(cell)) return true;
    const startsWithDate = /^\W*\d+[-./]\d+[-./]\d/.test(cell);
    return startsWithDate && cell.split(/[\s,;|]+/).some((word) => this.meaningOf(word));
  }

  /** A total, a footnote or a row of units: no record, and no loss if dropped. */
  isDecoration(record: TableRecord, cells: Cells): boolean {
    if (cells.type && this.meaningOf(cells.type)) return false;
    const filled = record.cells.filter((cell) => /\S/.test(cell));
    if (filled.some((cell) => TOTAL.test(keyOf(cell)))) return true;
    if (filled.length === 1) return !this.isRecordInOneCell(filled[0] ?? '');
    return !filled.some((cell) => /\d/.test(cell));
  }
}
