import type { Change, UserRecord, VersionedRecord } from '@seohak/contract';

/** One record as the server last gave it, and the edit to it that waits to be sent. */
export interface Slot {
  confirmed?: VersionedRecord | undefined;
  pending?: Change | undefined;
}

/** A version that left the user's data without their asking, kept until they decide on it. */
export interface SetAside {
  id: string;
  /** `superseded` lost a conflict to a later edit; anything else is the server's refusal code. */
  reason: string;
  record: UserRecord;
}

export interface Bookmarks {
  /** The newest state of the server that this store has heard of. */
  checkpoint: string | null;
  /** The server's revision up to which every record is here. */
  cursor: number;
  /** The server's clock minus the device's, in milliseconds; null before the first contact. */
  clockOffset: number | null;
  /** The guest's operations that may be cleared once this store has nothing left to send. */
  merged: string[];
}

/** One transaction. Null removes what a key holds. */
export interface Patch {
  slots?: [key: string, slot: Slot | null][];
  setAside?: [id: string, item: SetAside | null][];
  bookmarks?: Partial<Bookmarks>;
}

export const shownRecord = (slot: Slot | undefined): UserRecord | undefined =>
  (slot?.pending ?? slot?.confirmed)?.record;

/** Everything that one store holds, in memory. */
export class State {
  readonly slots = new Map<string, Slot>();
  readonly pendingKeys = new Set<string>();
  readonly setAside = new Map<string, SetAside>();
  bookmarks: Bookmarks = { checkpoint: null, cursor: 0, clockOffset: null, merged: [] };

  /** What the user sees under a key, unless it is deleted. */
  live(key: string): UserRecord | undefined {
    const record = shownRecord(this.slots.get(key));
    return record?.deleted ? undefined : record;
  }

  /** Edits that exist only here: those that wait, and those that were set aside. */
  get unsentCount(): number {
    return this.pendingKeys.size + this.setAside.size;
  }

  /** Those edits alone, as a store that has yet to pull everything else. */
  unsent(): Patch {
    return {
      slots: [...this.pendingKeys].map((key) => [key, { pending: this.slots.get(key)?.pending }]),
      setAside: [...this.setAside],
      bookmarks: this.unsentCount > 0 ? { ...this.bookmarks, checkpoint: null, cursor: 0 } : {},
    };
  }

  apply(patch: Patch): void {
    for (const [key, slot] of patch.slots ?? []) {
      if (slot) this.slots.set(key, slot);
      else this.slots.delete(key);
      if (slot?.pending) this.pendingKeys.add(key);
      else this.pendingKeys.delete(key);
    }
    for (const [id, item] of patch.setAside ?? []) {
      if (item) this.setAside.set(id, item);
      else this.setAside.delete(id);
    }
    this.bookmarks = { ...this.bookmarks, ...patch.bookmarks };
  }

  asPatch(): Patch {
    return { slots: [...this.slots], setAside: [...this.setAside], bookmarks: this.bookmarks };
  }
}
