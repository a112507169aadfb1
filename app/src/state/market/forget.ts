import { getDefaultStore } from 'jotai';
import { cacheStorage } from '../../platform/key-value';
import { answeredSymbolsAtom, quotesAtom } from './atoms';
import { refreshMarket } from './feed';
import { providerAtom } from './provider-cache';
import { forgetRecentItems } from './recent-items';
import { sparklinesAtom } from './sparklines';
import { rememberedAtom } from './symbols';

/** Erases what shows which symbols were looked at. Memory goes first, or a poll would save it again. */
export async function forgetViewedSymbols(): Promise<void> {
  const store = getDefaultStore();
  const provider = store.get(providerAtom);
  store.set(quotesAtom, new Map());
  store.set(answeredSymbolsAtom, new Set());
  store.set(sparklinesAtom, {});
  store.set(rememberedAtom, []);
  if (provider !== null) forgetRecentItems(provider);
  void refreshMarket();
  await cacheStorage.clear();
}
