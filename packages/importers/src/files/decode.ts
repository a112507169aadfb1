import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

// The standard's EUC-KR decoder covers all of CP949, whose rarer syllables chardet does not know.
const KOREAN = 'EUC-KR';
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', KOREAN];
const SAMPLE_BYTES = 64 * 1024;

export function decodeText(bytes: Uint8Array): string {
  // chardet is slow on a whole file, and learns nothing from the ASCII that it may start with.
  const start = Math.max(
    bytes.findIndex((byte) => byte > 0x7f),
    0,
  );
  const guesses = analyse(bytes.subarray(start, start + SAMPLE_BYTES));
  return legacyHookDecode(
    bytes,
    guesses.find(({ name }) => ENCODINGS.includes(name))?.name ?? KOREAN,
  );
}
