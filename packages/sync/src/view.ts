import type { Entry } from '@seohak/contract';
import { isEntry, sameJson } from './record';
import { type SetAside, shownRecord, type State } from './state';
import { isWatchlistKey, symbolOfKey, watchlistItems } from './watchlist';

/** What screens read. A part keeps its identity until its content changes. */
export interface UserData {
  watchlist: readonly string[];
  entries: readonly Entry[];
  documents: ReadonlyMap<string, unknown>;
  setAside: readonly SetAside[];
}

export interface Pending {
  entries: ReadonlySet<string>;
  documents: ReadonlySet<string>;
  symbols: ReadonlySet<string>;
}

export const NO_USER_DATA: UserData = {
  watchlist: [],
  entries: [],
  documents: new Map(),
  setAside: [],
};

const keepIfSame = <Item>(before: readonly Item[], after: Item[]): readonly Item[] =>
  before.length === after.length && after.every((item, index) => item === before[index])
    ? before
    : after;

export function viewOf(state: State, before: UserData = NO_USER_DATA): UserData {
  const entries: Entry[] = [];
  const documents = new Map<string, unknown>();
  for (const slot of state.slots.values()) {
    const record = shownRecord(slot);
    if (!record || record.deleted) continue;
    if (isEntry(record)) entries.push(record);
    else if (!isWatchlistKey(record.key)) documents.set(record.key, record.value);
  }
  return {
    watchlist: keepIfSame(
      before.watchlist,
      watchlistItems(state).map(({ symbol }) => symbol),
    ),
    entries: keepIfSame(before.entries, entries),
    documents: sameJson([...before.documents], [...documents]) ? before.documents : documents,
    setAside: keepIfSame(before.setAside, [...state.setAside.values()]),
  };
}

export function pendingOf(keys: Iterable<string>): Pending {
  const [entries, documents, symbols] = [new Set<string>(), new Set<string>(), new Set<string>()];
  for (const key of keys) {
    const symbol = symbolOfKey(key);
    if (symbol) symbols.add(symbol);
    else (key.includes('/') ? documents : entries).add(key);
  }
  return { entries, documents, symbols };
}
