import { FileError } from '../file-error';

/** Extracts a PDF's text, line by line, with pdf.js. Phones have none. */
export type PdfReader = (bytes: Uint8Array) => Promise<string>;

export async function readPdf(bytes: Uint8Array, reader: PdfReader | undefined): Promise<string> {
  if (!reader) throw new FileError('pdf-unavailable');
  try {
    return await reader(bytes);
  } catch (cause) {
    const name = cause instanceof Error ? cause.name : '';
    if (name === 'PasswordException') throw new FileError('encrypted', { cause });
    if (/^(InvalidPDF|UnknownError)Exception$/.test(name))
      throw new FileError('cut-off', { cause });
    throw cause;
  }
}
