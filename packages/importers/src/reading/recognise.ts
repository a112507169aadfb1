import { keyOf } from '../cells/text';
import { FileError, type FileFault } from '../file-error';
import type { Grid, Source } from '../files/source';
import { LAYOUTS } from '../layouts';
import type { Layout } from '../layouts/layout';
import { guessMapping, type MappedField } from '../layouts/mapped';
import { FILE_LIMITS } from '../limits';
import { findHeader, HEADER_SEARCH_ROWS, isBlank, type Table, tableAt } from './table';

/** Tables that look like a history but hold no US trade. */
const REFUSED: [FileFault, string[]][] = [
  ['tax-statement', ['양도일자', '양도가액', '취득가액']],
  ['domestic-only', ['거래일', '종목명', '입금/입고/매도', '출금/출고/매수', '예수금잔액(원)']],
];
const FIGURES: MappedField[] = [
  'date',
  'settled',
  'type',
  'quantity',
  'price',
  'fee',
  'tax',
  'rate',
];

/** Headers as common as `date` and `symbol` fit many tables; a column of figures left unread shows a false fit. */
function leavesFiguresUnread({ columns }: Layout, header: string[]): boolean {
  const known = Object.values(columns).flat().map(keyOf);
  const guess = guessMapping(header);
  const keys = header.map(keyOf);
  const isRead = (field: MappedField): boolean =>
    [columns[field] ?? []].flat().some((name) => keys.includes(keyOf(name)));
  const readsAnyFigure = keys.some((key) => /^(quantity|amount|ratio|tosymbol)$/.test(key));
  return (
    (!readsAnyFigure && keys.some((key) => key && !known.includes(key))) ||
    FIGURES.some((field) => guess[field] && !isRead(field) && !known.includes(keyOf(guess[field])))
  );
}

function tableOf(source: Source, layout: Layout): Table | null {
  const own = layout.tabulate?.(source);
  if (own) return own;
  if (layout.signature.length === 0) return null;
  for (const grid of source.grids) {
    const start = findHeader(grid, layout.signature, layout.rowsPerRecord);
    if (start < 0 || (layout.hasCommonHeaders && leavesFiguresUnread(layout, grid[start] ?? [])))
      continue;
    return tableAt(source, grid, start, layout.rowsPerRecord);
  }
  return null;
}

/** The row with the most headers that we know; failing that, the first full row above dates and numbers. */
function likeliestHeader(grid: Grid): { start: number; score: number } {
  const rows = grid
    .slice(0, HEADER_SEARCH_ROWS)
    .map((cells) => cells.slice(0, FILE_LIMITS.columns));
  const scores = rows.map((cells) => Object.keys(guessMapping(cells)).length);
  const score = Math.max(0, ...scores);
  if (score >= 2) return { start: scores.indexOf(score), score };
  const hasFigures = (cells: string[] = []): boolean =>
    cells.filter((cell) => /^\W{0,2}\d[\d\s,./-]*$/.test(cell)).length >= 2;
  const start = rows.findIndex(
    (cells, index) =>
      cells.filter((cell) => /\S/.test(cell)).length >= 3 &&
      (hasFigures(cells) || hasFigures(rows[index + 1])),
  );
  return { start, score: start < 0 ? 0 : 1 };
}

function unknownTable(source: Source): Table {
  const [best] = source.grids
    .map((grid) => ({ grid, ...likeliestHeader(grid) }))
    .sort((a, b) => b.score - a.score);
  if (!best || best.score === 0) {
    const isEmpty = source.grids.length > 0 && source.grids.every((grid) => grid.every(isBlank));
    throw new FileError(isEmpty ? 'empty' : 'unrelated');
  }
  const { header, records } = tableAt(source, best.grid, best.start);
  if (header.length > FILE_LIMITS.columns) throw new FileError('unrelated');
  // Rows copied without their header: the first is a record, and the columns go by number.
  const isHeadless = best.score === 1 && header.some((cell) => /^\W{0,2}\d[\d\s,./-]*$/.test(cell));
  const names = header.map((cell) => (isHeadless ? '' : cell.trim()));
  return {
    header: names.map((name, index) =>
      name && names.indexOf(name) === index ? name : `#${index + 1}`,
    ),
    records: isHeadless ? [{ row: best.start + 1, cells: header }, ...records] : records,
    separator: source.separator,
  };
}

function findTable(source: Source): { layout: Layout | null; table: Table } {
  for (const layout of LAYOUTS) {
    const table = tableOf(source, layout);
    if (table) return { layout, table };
  }
  for (const [fault, signature] of REFUSED) {
    if (source.grids.some((grid) => findHeader(grid, signature) >= 0)) throw new FileError(fault);
  }
  return { layout: null, table: unknownTable(source) };
}

/** The file's table and its layout. Without a layout, the user has to map its columns. */
export function recognise(source: Source): { layout: Layout | null; table: Table } {
  const found = findTable(source);
  if (found.table.records.length === 0) throw new FileError('no-rows');
  if (found.table.records.length > FILE_LIMITS.records) throw new FileError('too-many-rows');
  return found;
}
