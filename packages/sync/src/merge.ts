import { type Entry, WATCHLIST_SYMBOLS } from '@seohak/contract';
import { sameJson } from './record';
import type { Replica } from './replica';
import { type Device, type Edit, stage } from './stage';
import type { Patch, State } from './state';
import { viewOf } from './view';
import { addSymbols, ORDER_KEY, watchlistKey } from './watchlist';

/** What merging the guest's data would add to an account. */
export interface MergePreview {
  symbols: string[];
  /** Symbols for which the watchlist has no room. They stay with the guest. */
  overflow: string[];
  /** How many entries the account lacks, `duplicates` included. */
  entries: number;
  /** Entries that look like one that the account has under another id. */
  duplicates: Entry[];
}

const withoutTrailingZeros = (decimal: string | null): string | undefined =>
  decimal?.replace(/(\.\d*?)0+$/, '$1').replace(/\.$/, '');

const likeness = (entry: Entry): string =>
  [
    entry.kind,
    entry.symbol,
    entry.purchased_on,
    withoutTrailingZeros(entry.quantity),
    withoutTrailingZeros(entry.unit_price_usd ?? entry.amount_usd),
  ].join();

/** Each of the account's entries explains at most one of the guest's: identical fills are real. */
function likelyDuplicates(incoming: Entry[], held: readonly Entry[]): Entry[] {
  const unmatched = new Map<string, number>();
  for (const key of held.map(likeness)) unmatched.set(key, (unmatched.get(key) ?? 0) + 1);
  return incoming.filter((entry) => {
    const key = likeness(entry);
    const left = unmatched.get(key) ?? 0;
    unmatched.set(key, left - 1);
    return left > 0;
  });
}

function compare(guest: State, account: State): MergePreview & { incoming: Entry[] } {
  const [theirs, ours] = [viewOf(guest), viewOf(account)];
  const missing = theirs.watchlist.filter((symbol) => !ours.watchlist.includes(symbol));
  const room = Math.max(0, WATCHLIST_SYMBOLS - ours.watchlist.length);
  const incoming = theirs.entries.filter(({ id }) => !account.live(id));
  const held = ours.entries.filter(({ id }) => !guest.live(id));
  return {
    symbols: missing.slice(0, room),
    overflow: missing.slice(room),
    entries: incoming.length,
    duplicates: likelyDuplicates(incoming, held),
    incoming,
  };
}

/** Whether the guest holds anything that has not been merged into this account already. */
export function hasUnmergedData(guest: State, account: State): boolean {
  const merged = new Set(account.bookmarks.merged);
  if ([...guest.setAside.keys()].some((id) => !merged.has(id))) return true;
  return [...guest.slots].some(
    ([key, { pending }]) =>
      key !== ORDER_KEY && pending && !pending.record.deleted && !merged.has(pending.operation_id),
  );
}

export function previewMerge(guest: State, account: State): MergePreview {
  const { symbols, overflow, entries: count, duplicates } = compare(guest, account);
  return { symbols, overflow, entries: count, duplicates };
}

function asSetAside(state: State, key: string, reason: string): NonNullable<Patch['setAside']> {
  const { pending, confirmed } = state.slots.get(key) ?? {};
  const id = pending?.operation_id ?? confirmed?.version;
  const record = state.live(key);
  return id && record ? [[id, { id, reason, record }]] : [];
}

/** Where both hold a record and differ, the account's stays and the guest's is set aside. */
function differing(guest: State, account: State): NonNullable<Patch['setAside']> {
  const { entries, documents } = viewOf(guest);
  return [...entries.map(({ id }) => id), ...documents.keys()].flatMap((key) => {
    const [record, held] = [guest.live(key), account.live(key)];
    if (!record || !held) return [];
    // One file imported on both sides gives the same entries, numbered and stamped differently.
    const incidental = { sequence: 0, import_id: 0, created_at: 0, updated_at: 0 };
    if (sameJson({ ...record, ...incidental }, { ...held, ...incidental })) return [];
    return asSetAside(guest, key, 'superseded');
  });
}

/** Queues the guest's data in the account. The guest keeps it until `clearMergedGuest`. */
export async function mergeGuest(
  guest: State,
  account: Replica,
  device: Device,
  { skipDuplicates }: { skipDuplicates: boolean },
): Promise<void> {
  await account.transact((state) => {
    const { symbols, overflow, incoming, duplicates } = compare(guest, state);
    const skipped = new Set(skipDuplicates ? duplicates : []);
    const entries = incoming.filter((entry) => !skipped.has(entry));
    const documents = [...viewOf(guest).documents].filter(([key]) => !state.live(key));
    const edits: Edit[] = [
      ...addSymbols(state, device, symbols),
      ...documents.map(([key, value]) => ({ key, value, deleted: false })),
      ...entries,
    ];
    const staying = new Set(overflow.map(watchlistKey));
    const merged = [...guest.slots].flatMap(([key, { pending }]) =>
      pending && !staying.has(key) ? pending.operation_id : [],
    );
    return {
      ...stage(state, device, edits),
      setAside: [...guest.setAside, ...differing(guest, state)],
      bookmarks: { merged: [...merged, ...guest.setAside.keys()] },
    };
  });
}

/** Empties a lost account's store into the guest's. Symbols that find no room are set aside. */
export async function passToGuest(lost: Replica, guest: Replica, device: Device): Promise<void> {
  await mergeGuest(lost.state, guest, device, { skipDuplicates: false });
  await guest.transact((state) => ({
    setAside: compare(lost.state, state).overflow.flatMap((symbol) =>
      asSetAside(lost.state, watchlistKey(symbol), 'watchlist_full'),
    ),
  }));
  await lost.keepOnly(() => ({}));
}

/** Once the server has answered for all that a merge queued, removes the guest's copies. */
export async function clearMergedGuest(
  account: Replica,
  openGuest: () => Promise<Replica>,
): Promise<void> {
  const merged = new Set(account.state.bookmarks.merged);
  if (merged.size === 0 || account.state.pendingKeys.size > 0) return;
  const guest = await openGuest();
  await guest.keepOnly((state) => ({
    ...state.asPatch(),
    slots: [...state.slots].filter(([, { pending }]) => !merged.has(pending?.operation_id ?? '')),
    setAside: [...state.setAside].filter(([id]) => !merged.has(id)),
  }));
  await account.transact(() => ({ bookmarks: { merged: [] } }));
}
