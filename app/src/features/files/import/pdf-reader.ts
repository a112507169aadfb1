import type { PdfReader } from '@seohak/importers';

/** pdf.js does not run on phones. There the user pastes the statement's text. */
export const pdfReader: PdfReader | undefined = undefined;
