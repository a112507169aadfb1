import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { v5 as uuidFromName } from 'uuid';

// Part of the stored format: with another namespace, every earlier import would look new.
const NAMESPACE = new Uint8Array([
  0x6b, 0x1f, 0x53, 0x0e, 0x92, 0x4c, 0x4a, 0x77, 0xa1, 0x3d, 0x58, 0xc0, 0x2e, 0x9b, 0x64, 0xf5,
]);

/** The same text gives the same id on every device. */
export function derivedId(text: string): string {
  return uuidFromName(utf8fromStringLoose(text), NAMESPACE);
}
