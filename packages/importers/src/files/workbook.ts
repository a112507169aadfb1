import { type CellObject, read, SSF, utils, type WorkBook, write } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { FileError } from '../file-error';
import { FILE_LIMITS, MAX_GRID_ROWS } from '../limits';
import { numberText } from './cell-text';
import type { Grid } from './source';

interface DateFormats {
  is_date(format: string | number): boolean;
  format(format: string, serial: number, options: { date1904: boolean }): string;
}
const formats = SSF as DateFormats;

/**
 * Unpacks within the size limit and packs again without compression. fflate never writes past an
 * entry's declared size, whereas the workbook reader would inflate whatever it is given.
 */
function withinLimit(archive: Uint8Array): Uint8Array {
  let total = 0;
  unzipSync(archive, {
    filter({ originalSize }) {
      total += originalSize;
      if (total > FILE_LIMITS.unpackedBytes) throw new FileError('too-large-unpacked');
      return false;
    },
  });
  const parts = unzipSync(archive);
  if (!Object.keys(parts).some((name) => name.startsWith('xl/'))) throw new FileError('unrelated');
  return zipSync(parts, { level: 0 });
}

function parse(bytes: Uint8Array): WorkBook {
  try {
    return read(withinLimit(bytes), {
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
      sheetRows: MAX_GRID_ROWS + 1,
    });
  } catch (cause) {
    if (cause instanceof FileError) throw cause;
    throw new FileError('cut-off', { cause });
  }
}

function cellText(cell: CellObject | undefined, date1904: boolean): string {
  if (cell?.t === 'e') return '#ERROR';
  if (typeof cell?.v !== 'number') return String(cell?.v ?? '');
  if (cell.z && cell.z !== 'General' && formats.is_date(cell.z)) {
    return formats.format('yyyy-mm-dd hh:mm:ss', cell.v, { date1904 });
  }
  return numberText(cell.v);
}

export function readWorkbook(bytes: Uint8Array): Grid[] {
  const book = parse(bytes);
  const date1904 = book.Workbook?.WBProps?.date1904 ?? false;
  return Object.values(book.Sheets).map((sheet) => {
    const rows: (CellObject[] | undefined)[] = sheet['!data'] ?? [];
    if (rows.length > MAX_GRID_ROWS) throw new FileError('too-many-rows');
    return Array.from(rows, (cells = []) =>
      Array.from(cells.slice(0, FILE_LIMITS.columns), (cell) => cellText(cell, date1904)),
    );
  });
}

/** Strings are stored as text, so none runs as a formula or loses a leading zero. */
export function writeWorkbook(sheetName: string, rows: (string | number | null)[][]): Uint8Array {
  const sheet = utils.aoa_to_sheet(rows, { dense: true });
  sheet['!cols'] = rows[0]?.map(() => ({ wch: 16 }));
  const options = { type: 'array', bookSST: true, compression: true } as const;
  return new Uint8Array(write(utils.book_new(sheet, sheetName), options) as ArrayBuffer);
}
