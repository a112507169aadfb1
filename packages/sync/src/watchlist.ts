import { type UserDocument, WATCHLIST_SYMBOLS } from '@seohak/contract';
import { UserDataError } from './errors';
import { correctedNow, type Device, type Edit } from './stage';
import type { State } from './state';

// Each symbol is a document of its own and the order is another, so that an add never
// competes with a reorder.
const PREFIX = 'watchlist/';
export const ORDER_KEY = `${PREFIX}order`;

interface Item {
  symbol: string;
  id: string;
  added_at: string;
}

export const isWatchlistKey = (key: string): boolean => key.startsWith(PREFIX);

export const watchlistKey = (symbol: string): string => PREFIX + symbol;

export const symbolOfKey = (key: string): string | null =>
  isWatchlistKey(key) && key !== ORDER_KEY ? key.slice(PREFIX.length) : null;

/** The items that the order names come first; later additions follow, oldest first. */
export function watchlistItems(state: State): Item[] {
  const valueAt = (key: string): unknown => (state.live(key) as UserDocument | undefined)?.value;
  const items: Item[] = [];
  for (const key of state.slots.keys()) {
    const symbol = symbolOfKey(key);
    if (symbol && state.live(key)) items.push({ ...(valueAt(key) as Item), symbol });
  }
  const { ids } = (valueAt(ORDER_KEY) ?? { ids: [] }) as { ids: string[] };
  const rank = ({ id }: Item): number => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  return items.sort(
    (a, b) =>
      rank(a) - rank(b) ||
      Date.parse(a.added_at) - Date.parse(b.added_at) ||
      (a.symbol < b.symbol ? -1 : 1),
  );
}

export function addSymbols(state: State, device: Device, symbols: readonly string[]): Edit[] {
  const items = watchlistItems(state);
  const added = [...new Set(symbols)].filter((symbol) => !state.live(watchlistKey(symbol)));
  if (added.length > 0 && items.length + added.length > WATCHLIST_SYMBOLS) {
    throw new UserDataError('watchlist_full');
  }
  const first = Math.max(
    correctedNow(state, device),
    ...items.map((item) => Date.parse(item.added_at) + 1),
  );
  return added.map((symbol, index) => ({
    key: watchlistKey(symbol),
    value: { id: device.newId(), added_at: new Date(first + index).toISOString() },
    deleted: false,
  }));
}

/** Symbols that `symbols` lacks, having arrived during the drag, stay at the end. */
export function reorderSymbols(state: State, symbols: readonly string[]): Edit[] {
  const items = watchlistItems(state);
  const rank = ({ symbol }: Item): number =>
    symbols.includes(symbol) ? symbols.indexOf(symbol) : symbols.length;
  const ordered = [...items].sort((a, b) => rank(a) - rank(b));
  if (ordered.every((item, index) => item === items[index])) return [];
  return [{ key: ORDER_KEY, value: { ids: ordered.map(({ id }) => id) }, deleted: false }];
}
