import * as v from 'valibot';
import { parseDecimal, ZERO } from './numbers/decimal';

/** The user's synced documents, by key. */
export type Documents = ReadonlyMap<string, unknown>;

export const decimalText = v.pipe(
  v.string(),
  v.transform((text) => parseDecimal(text) ?? ZERO),
);

/** The readable documents under a prefix, by the rest of their key. */
export function readDocuments<Schema extends v.GenericSchema>(
  documents: Documents,
  prefix: string,
  schema: Schema,
): Map<string, v.InferOutput<Schema>> {
  const found = new Map<string, v.InferOutput<Schema>>();
  for (const [key, value] of documents) {
    if (!key.startsWith(prefix)) continue;
    const result = v.safeParse(schema, value);
    if (result.success) found.set(key.slice(prefix.length), result.output);
  }
  return found;
}
