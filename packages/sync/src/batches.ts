import { type Change, CHANGES_PER_PUSH } from '@seohak/contract';
import { isEntry, jsonBytes } from './record';

/** Small enough to go up a throttled mobile link well before a request times out. */
const BATCH_BYTES = 300_000;

/**
 * Splits changes into requests. Deleted documents go first, as they make room for others, and
 * entries last, as they refer to documents.
 */
export function* inBatches(changes: Change[]): Generator<Change[]> {
  const turn = ({ record }: Change): number => (isEntry(record) ? 2 : record.deleted ? 0 : 1);
  let batch: Change[] = [];
  let bytes = 0;
  for (const change of [...changes].sort((a, b) => turn(a) - turn(b))) {
    const size = jsonBytes(change) + 1;
    if (batch.length === CHANGES_PER_PUSH || bytes + size > BATCH_BYTES) {
      yield batch;
      batch = [];
      bytes = 0;
    }
    batch.push(change);
    bytes += size;
  }
  if (batch.length > 0) yield batch;
}
