import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

// The standard's EUC-KR decoder covers all of CP949.
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'EUC-KR'];
const SAMPLE_BYTES = 64 * 1024;

export function decodeText(bytes: Uint8Array): string {
  const best = analyse(bytes.subarray(0, SAMPLE_BYTES)).find(({ name }) =>
    ENCODINGS.includes(name),
  );
  return legacyHookDecode(bytes, best?.name);
}
