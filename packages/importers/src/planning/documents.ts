import { type Documents, readDocuments } from '@seohak/ledger';
import * as v from 'valibot';
import { keyOf } from '../cells/text';
import { derivedId } from '../derived-id';
import { type ColumnMapping, MAPPED_FIELDS } from '../layouts/mapped';

export interface StoredDocument {
  key: string;
  value: unknown;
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
