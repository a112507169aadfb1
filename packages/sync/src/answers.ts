import type { Change, Pulled, Pushed, UserRecord, VersionedRecord } from '@seohak/contract';
import { keyOf, sameContent, sameJson } from './record';
import { type Patch, shownRecord, type Slot, type State } from './state';
import { isWatchlistKey } from './watchlist';

/** An unchanged record keeps its identity, so that nothing derived from it is worked out again. */
function confirm(slot: Slot | undefined, { version, record }: VersionedRecord): VersionedRecord {
  const shown = shownRecord(slot);
  return { version, record: shown && sameJson(shown, record) ? shown : record };
}

/** A pulled page and its cursor. Pending edits stay on top of what arrives. */
export function afterPull(state: State, pulled: Pulled): Patch {
  return {
    slots: pulled.records.map((versioned) => {
      const key = keyOf(versioned.record);
      const slot = state.slots.get(key);
      return [key, { confirmed: confirm(slot, versioned), pending: slot?.pending }];
    }),
    bookmarks: { checkpoint: pulled.checkpoint, cursor: pulled.cursor },
  };
}

/** Takes answered changes off the queue, and sets aside whatever was refused or lost a conflict. */
export function afterPush(state: State, changes: Change[], pushed: Pushed): Patch {
  const slots: Patch['slots'] = [];
  const setAside: Patch['setAside'] = [];

  changes.forEach(({ operation_id: id, record }, index) => {
    const outcome = pushed.outcomes[index];
    if (!outcome) return;
    const key = keyOf(record);
    const slot = state.slots.get(key);
    // The user may have edited the record again while this change was on its way.
    const pending = slot?.pending?.operation_id === id ? undefined : slot?.pending;
    const isAnswered = slot?.pending !== pending;

    if (outcome.status === 'refused') {
      if (!isAnswered) return;
      slots.push([key, slot?.confirmed ? { confirmed: slot.confirmed } : null]);
      // Nothing is lost if what the server never had cannot be deleted there.
      if (slot?.confirmed || !record.deleted)
        setAside.push([id, { id, reason: outcome.code, record }]);
      return;
    }
    slots.push([key, { confirmed: confirm(slot, outcome.current), pending }]);
    let loser: UserRecord | null = isAnswered ? record : null;
    if (outcome.status === 'saved') loser = outcome.replaced;
    if (loser && !isWatchlistKey(key) && !sameContent(loser, outcome.current.record)) {
      setAside.push([id, { id, reason: 'superseded', record: loser }]);
    }
  });

  // If nobody else wrote in between, there is no need to pull these records back.
  const { cursor } = state.bookmarks;
  return {
    slots,
    setAside,
    bookmarks: {
      checkpoint: pushed.checkpoint,
      cursor: cursor === pushed.previous_revision ? pushed.revision : cursor,
    },
  };
}
