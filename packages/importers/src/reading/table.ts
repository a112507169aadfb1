import { keyOf } from '../cells/text';
import { FileError } from '../file-error';
import type { Grid, Source } from '../files/source';
import { FILE_LIMITS } from '../limits';

export interface TableRecord {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
  /** A stray separator has moved its cells out from under their headers. */
  isShifted?: boolean;
}

export interface Table {
  header: string[];
  records: TableRecord[];
  separator?: string;
}

/** How far down a header is looked for. */
export const HEADER_SEARCH_ROWS = 50;

/** A date, a ticker or a type; not the label of a footer, which may well be short. */
const RECORD_START = /^\W*\d|^(?!total|sum$|end$)\w+$/i;

export function isBlank(cells: readonly string[]): boolean {
  return !cells.some((cell) => /\S/.test(cell));
}

function padded(cells: string[] = [], width: number): string[] {
  return Array.from({ length: width }, (_, index) => cells[index] ?? '');
}

/** The index of the row that holds all these headers, or -1. */
export function findHeader(grid: Grid, signature: readonly string[], height = 1): number {
  const wanted = signature.map(keyOf);
  const rows = grid
    .slice(0, HEADER_SEARCH_ROWS)
    .map((cells) => cells.slice(0, FILE_LIMITS.columns).map(keyOf));
  return rows.findIndex((_, index) => {
    const keys = rows.slice(index, index + height).flat();
    return wanted.every((key) => keys.includes(key));
  });
}

/** Kiwoom can leave 1,000 unquoted. No number starts with a zero, so `000` belongs to the cell before. */
function rejoinThousands(cells: string[]): string[] {
  const joined: string[] = [];
  for (const cell of cells) {
    const isTail =
      /^0\d\d(\.\d+)?$/.test(cell) && /^[1-9][\d,]*$/.test(joined[joined.length - 1] ?? '');
    joined.push(isTail ? `${joined.pop()},${cell}` : cell);
  }
  return joined;
}

function checkSeparators(records: TableRecord[], width: number, source: Source): void {
  // Some programs end every row but the header with a separator.
  const hasTrailing = records.every(
    ({ cells }) => cells.length > width && isBlank(cells.slice(width)),
  );
  if (hasTrailing && records.length > 1) return;
  for (const record of records) {
    if (record.cells.length <= width) continue;
    const joined = rejoinThousands(record.cells);
    if (joined.length === width) record.cells = joined;
    else record.isShifted = true;
  }
  const last = records[records.length - 1];
  const othersAreWhole = records.every((record) => record === last || record.cells.length >= width);
  const isShort =
    last !== undefined && last.cells.length < width && RECORD_START.test(last.cells[0] ?? '');
  if (source.hasOpenQuote || (source.endsAbruptly && isShort && othersAreWhole))
    throw new FileError('cut-off');
}

/** The records under the header that starts at `start`, each `height` rows tall. */
export function tableAt(source: Source, grid: Grid, start: number, height = 1): Table {
  const headerRows = grid.slice(start, start + height);
  const width = Math.max(...headerRows.map((cells) => cells.length));
  const repeatsHeader = (cells: string[]): boolean =>
    headerRows.some((header) => header.every((cell, index) => cell === cells[index]));
  const rows: TableRecord[] = [];
  for (let index = start + height; index < grid.length; index += 1) {
    const cells = grid[index] ?? [];
    if (!isBlank(cells) && !repeatsHeader(cells)) rows.push({ row: index + 1, cells });
  }
  if (source.separator) checkSeparators(rows, width, source);
  const header = headerRows.flatMap((cells) => padded(cells, width));
  if (height === 1) return { header, records: rows, separator: source.separator };

  // A record's first row is the one with the date, so a stray row cannot put the pairs out of step.
  const dateColumn =
    Math.max(
      header.findIndex((cell) => keyOf(cell).includes('거래일')),
      0,
    ) % width;
  const records: TableRecord[] = [];
  for (const { row, cells } of rows) {
    const open = records[records.length - 1];
    const isSecond = open?.cells.length === width && !/\d{2}/.test(cells[dateColumn] ?? '');
    if (isSecond) open.cells.push(...cells);
    else records.push({ row, cells: padded(cells, width) });
  }
  return { header, records };
}
