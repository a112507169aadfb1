import { getDefaultStore } from 'jotai';
import { answeredSymbolsAtom, overviewAtom, quotesAtom, updatedAtAtom } from './atoms';
import { clockShiftAtom, tickClock } from './clock';
import { providerAtom, providerCache } from './provider-cache';
import { forgetRecentItems } from './recent-items';
import { type Sparkline, sparklinesAtom } from './sparklines';
import type { MarketOverview, Quote } from './types';

interface Snapshot {
  overview: MarketOverview | undefined;
  quotes: Quote[];
  sparklines: Partial<Record<string, Sparkline>>;
  updatedAt: number | null;
  clockShift: number;
}

/** Above a full watchlist and the largest portfolio together. The oldest are dropped. */
const MAX_SAVED_QUOTES = 1000;
const MAX_SAVED_SPARKLINES = 120;

const store = getDefaultStore();
const cache = providerCache<Snapshot>('market');

/** Whose data is in memory. Another browser tab can change `providerAtom` before this one knows. */
let heldProvider: string | null = null;
let restoring = Promise.resolve();

/** Paints what the device saved last. */
export function restoreLastSnapshot(): void {
  const provider = store.get(providerAtom);
  if (provider !== null) restoring = restoreSnapshot(provider);
}

/** Call it before storing an answer. Resolves to whether all that was in memory has been replaced. */
export function adoptProvider(provider: string): Promise<boolean> {
  const adopting = restoring.then(async () => {
    const previous = heldProvider;
    if (provider === previous) return false;
    await restoreSnapshot(provider);
    if (previous !== null) forgetRecentItems(previous);
    return true;
  });
  restoring = adopting.then(() => undefined);
  return adopting;
}

export async function saveSnapshot(): Promise<void> {
  await restoring;
  if (heldProvider === null) return;
  const sparklines = store.get(sparklinesAtom);
  await cache.write(heldProvider, {
    overview: store.get(overviewAtom),
    quotes: [...store.get(quotesAtom).values()].slice(-MAX_SAVED_QUOTES),
    sparklines: Object.fromEntries(Object.entries(sparklines).slice(-MAX_SAVED_SPARKLINES)),
    updatedAt: store.get(updatedAtAtom),
    clockShift: store.get(clockShiftAtom),
  });
}

/** Replaces all market data in memory with what the device holds from this provider. */
async function restoreSnapshot(provider: string): Promise<void> {
  const saved = await cache.read(provider);
  heldProvider = provider;
  store.set(providerAtom, provider);
  store.set(overviewAtom, saved?.overview);
  store.set(quotesAtom, new Map(saved?.quotes.map((quote) => [quote.symbol, quote])));
  store.set(sparklinesAtom, saved?.sparklines ?? {});
  store.set(answeredSymbolsAtom, new Set());
  store.set(updatedAtAtom, saved?.updatedAt ?? null);
  store.set(clockShiftAtom, saved?.clockShift ?? 0);
  tickClock();
}
