import { extractText, getDocumentProxy } from 'unpdf';

/** A `PdfReader` for Node and browsers. It has an entry point of its own, so that phones never bundle it. */
export async function pdfText(bytes: Uint8Array): Promise<string> {
  // pdf.js takes over the buffer that it is given, and prints its warnings on standard output.
  const document = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  try {
    return (await extractText(document)).text.join('\n');
  } finally {
    await document.loadingTask.destroy();
  }
}
