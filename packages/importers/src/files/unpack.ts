import { FileError } from '../file-error';
import { FILE_LIMITS } from '../limits';
import type { OnProgress } from '../progress';
import { readBinaryWorkbook } from './binary-workbook';
import { decodeText } from './decode';
import { readDelimited } from './delimited';
import { readHtml } from './html';
import { type PdfReader, readPdf } from './pdf';
import type { Source } from './source';

const ZIP = 'PK\x03\x04';
const COMPOUND_FILE = '\xd0\xcf\x11\xe0';
const PDF = '%PDF';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new FileError('cut-off', { cause });
  }
}

export async function unpackText(text: string, onProgress?: OnProgress): Promise<Source> {
  if (text.length > FILE_LIMITS.bytes) throw new FileError('too-large');
  if (!/\S/.test(text)) throw new FileError('empty');
  if (/^\s*(\{\s*["}]|\[\s*[{\]])/.test(text)) return { grids: [], json: parseJson(text) };
  if (/^\s*<[a-z!?]/i.test(text)) return { grids: [readHtml(text)] };
  return readDelimited(text, onProgress);
}

/** Goes by content alone: brokers name HTML `.xls`. */
export async function unpackFile(
  bytes: Uint8Array,
  pdfReader?: PdfReader,
  onProgress?: OnProgress,
): Promise<Source> {
  if (bytes.length > FILE_LIMITS.bytes) throw new FileError('too-large');
  const magic = String.fromCharCode(...bytes.subarray(0, 4));
  if (magic === COMPOUND_FILE) return { grids: readBinaryWorkbook(bytes) };
  if (magic === ZIP) {
    const { readWorkbook } = await import('./workbook');
    return { grids: readWorkbook(bytes) };
  }
  if (magic === PDF) return { grids: [], text: await readPdf(bytes, pdfReader) };
  const text = decodeText(bytes);
  return {
    ...(await unpackText(text, onProgress)),
    endsAbruptly: !/[\r\n]\s*$/.test(text.slice(-100)),
  };
}
