import type { Device } from '../driver';

export const watchRow = (symbol: string) => `watch-row-${symbol}`;

/** Adds through Symbol Search, and ends on the Watchlist. */
export async function addToWatchlist(device: Device, symbols: string[]) {
  await device.tap('tab-Watchlist');
  await device.tap('watchlist-add');
  for (const symbol of symbols) {
    await device.type('search-input', symbol);
    await device.tap(`search-add-${symbol}`);
    await device.see(`search-added-${symbol}`);
  }
  await device.tap('back');
}

/** Drags one row to another's place, in Edit mode. */
export async function reorderWatchlist(device: Device, symbol: string, toPlaceOf: string) {
  await device.tap('watchlist-edit');
  await device.drag(`watch-handle-${symbol}`, `watch-handle-${toPlaceOf}`);
  await device.tap('watchlist-edit');
}

export function seeWatchlist(device: Device, symbols: string[]) {
  return device.seeOrder(symbols.map(watchRow));
}

/** Chooses in a `SymbolPicker`. */
export async function pickSymbol(device: Device, pickerId: string, symbol: string) {
  await device.tap(pickerId);
  await device.type('search-input', symbol);
  await device.tap(`search-result-${symbol}`);
}
