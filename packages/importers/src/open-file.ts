import { type Backup, readBackup } from './backup';
import type { PdfReader } from './files/pdf';
import type { Source } from './files/source';
import { unpackFile, unpackText } from './files/unpack';
import type { Layout } from './layouts/layout';
import type { OnProgress } from './progress';
import { findRateTable } from './rates-file';
import { recognise } from './reading/recognise';
import type { Table } from './reading/table';

export type OpenedFile =
  /** Without a layout, the table needs its columns mapped. */
  | { type: 'history'; table: Table; layout: Layout | null }
  | { type: 'rates'; table: Table }
  | { type: 'backup'; backup: Backup };

function identify(source: Source): OpenedFile {
  const backup = readBackup(source.json);
  if (backup) return { type: 'backup', backup };
  const rates = findRateTable(source);
  return rates ? { type: 'rates', table: rates } : { type: 'history', ...recognise(source) };
}

/** Tells what a file or pasted text is. Rejects with a `FileError` that names why it is nothing of use. */
export async function openFile(
  content: Uint8Array | string,
  pdfReader?: PdfReader,
  onProgress?: OnProgress,
): Promise<OpenedFile> {
  return identify(
    typeof content === 'string'
      ? await unpackText(content, onProgress)
      : await unpackFile(content, pdfReader, onProgress),
  );
}
