import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { readDocuments, type Documents } from '@seohak/ledger';
import { v5 as uuidFromName } from 'uuid';
import * as v from 'valibot';
import { keyOf } from '../cells/text';
import { MAPPED_FIELDS, type ColumnMapping } from '../layouts/mapped';

export interface StoredDocument {
  key: string;
  value: unknown;
}

// Part of the stored format: with another namespace, every earlier import would look new.
const NAMESPACE = new Uint8Array([
  0x6b, 0x1f, 0x53, 0x0e, 0x92, 0x4c, 0x4a, 0x77, 0xa1, 0x3d, 0x58, 0xc0, 0x2e, 0x9b, 0x64, 0xf5,
]);

/** The same text gives the same id on every device. */
export function derivedId(text: string): string {
  return uuidFromName(utf8fromStringLoose(text), NAMESPACE);
}

const SECURITY_PREFIX = 'import/security/';
const MAPPING_PREFIX = 'import/mapping/';

const securitySchema = v.object({ name: v.string(), symbol: v.string() });

export function rememberedSecurities(documents: Documents): Map<string, string> {
  const stored = readDocuments(documents, SECURITY_PREFIX, securitySchema);
  return new Map([...stored.values()].map(({ name, symbol }) => [name, symbol]));
}

export function securityDocument(name: string, symbol: string): StoredDocument {
  return { key: SECURITY_PREFIX + derivedId(name), value: { name, symbol } };
}

function headerId(header: readonly string[]): string {
  return derivedId(header.map(keyOf).join('|'));
}

const mappingSchema = v.record(v.picklist(MAPPED_FIELDS), v.string());

/** The mapping last used for a table with these headers. */
export function rememberedMapping(
  documents: Documents,
  header: readonly string[],
): ColumnMapping | undefined {
  return readDocuments(documents, MAPPING_PREFIX, mappingSchema).get(headerId(header));
}

export function mappingDocument(header: readonly string[], mapping: ColumnMapping): StoredDocument {
  return { key: MAPPING_PREFIX + headerId(header), value: mapping };
}
