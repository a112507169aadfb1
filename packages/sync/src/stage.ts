import { BASES_PER_CHANGE, type UserRecord } from '@seohak/contract';
import { keyOf } from './record';
import { type Patch, shownRecord, type State } from './state';

/** The device's own clock, right or wrong, and its source of UUIDs. */
export interface Device {
  now(): number;
  newId(): string;
}

/** The server's time, as far as this store knows. */
export const correctedNow = (state: State, device: Device): number =>
  device.now() + (state.bookmarks.clockOffset ?? 0);

type Unstamped<Record> = Record extends UserRecord ? Omit<Record, 'updated_at'> : never;
export type Edit = Unstamped<UserRecord>;

/** Makes each edit the shown record and its queue entry at once: they are one stored value. */
export function stage(state: State, device: Device, edits: Edit[]): Patch | null {
  if (edits.length === 0) return null;
  const now = correctedNow(state, device);
  const nowText = new Date(now).toISOString();
  return {
    slots: edits.map((edit) => {
      const record = { ...edit, updated_at: nowText };
      const key = keyOf(record);
      const slot = state.slots.get(key);
      const { confirmed, pending } = slot ?? {};
      // An edit is later than the version that it changes, whatever the clock says.
      const previous = Date.parse(shownRecord(slot)?.updated_at ?? '');
      if (previous >= now) record.updated_at = new Date(previous + 1).toISOString();

      // An earlier pending edit may have reached the server unanswered, so it is a base too.
      const bases = pending
        ? [pending.operation_id, ...pending.based_on]
        : confirmed
          ? [confirmed.version]
          : [];
      if (bases.length > BASES_PER_CHANGE) bases.splice(-2, 1);
      return [
        key,
        { confirmed, pending: { operation_id: device.newId(), based_on: bases, record } },
      ];
    }),
  };
}
