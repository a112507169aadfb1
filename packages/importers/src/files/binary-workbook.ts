import { isomorphicDecode } from '@exodus/bytes/encoding.js';
import { type Cell, readXls } from 'xls-reader';
import { FileError } from '../file-error';
import { numberText } from './cell-text';
import { isCutShort } from './compound-file';
import type { Grid } from './source';

/** A workbook's opening record, then at most a write-protection mark, then FILEPASS ([MS-XLS] 2.1.7.20.3). */
// eslint-disable-next-line no-control-regex
const PASSWORD_RECORD = /\x09\x08\x10\x00\x00\x06\x05\x00[^]{12}(\x86\x00\x00\x00)?\x2f\x00/;

function cellText(cell: Cell): string {
  if (typeof cell === 'number') return numberText(cell);
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 19).replace('T', ' ') ?? '#ERROR';
  return String(cell ?? '');
}

/** Excel 97–2003. Not through SheetJS, which never returns from some damaged files of this kind. */
export function readBinaryWorkbook(bytes: Uint8Array): Grid[] {
  const content = isomorphicDecode(bytes);
  const hasStream = (name: string): boolean => content.includes([...name].join('\0'));
  // Office wraps a locked xlsx in this container too.
  if (hasStream('EncryptedPackage') || PASSWORD_RECORD.test(content))
    throw new FileError('encrypted');
  if (isCutShort(bytes)) throw new FileError('cut-off');
  if (!hasStream('Workbook')) throw new FileError('old-office');
  try {
    return readXls(bytes).sheets.map(({ rows }) => rows.map((cells) => cells.map(cellText)));
  } catch (cause) {
    throw new FileError('cut-off', { cause });
  }
}
