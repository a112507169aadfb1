import { getDefaultStore } from 'jotai';
import { cacheStorage } from '../../platform/key-value';
import { answeredSymbolsAtom, quotesAtom } from './atoms';
import { refreshMarket } from './feed';
import { emptyRecentItems } from './recent-items';
import { sparklinesAtom } from './sparklines';
import { rememberedAtom } from './symbols';

/** Erases what shows which symbols were looked at. Memory goes first, or a poll would save it again. */
export async function forgetViewedSymbols(): Promise<void> {
  const store = getDefaultStore();
  store.set(quotesAtom, new Map());
  store.set(answeredSymbolsAtom, new Set());
  store.set(sparklinesAtom, {});
  store.set(rememberedAtom, []);
  emptyRecentItems();
  void refreshMarket();
  await cacheStorage.clear();
}
