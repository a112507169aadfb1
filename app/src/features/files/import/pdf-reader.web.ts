import type { PdfReader } from '@seohak/importers';

export const pdfReader: PdfReader = async (bytes) =>
  (await import('@seohak/importers/pdf')).pdfText(bytes);
