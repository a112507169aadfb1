import { decimal } from '@seohak/ledger';
import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { atomFamily } from 'jotai-family';
import type { MarketOverview, Quote } from './types';

/** Every quote held. A quote keeps its identity for as long as its content is the same. */
export const quotesAtom = atom<ReadonlyMap<string, Quote>>(new Map());

export const quoteAtom = atomFamily((symbol: string) => atom((get) => get(quotesAtom).get(symbol)));

/** The symbols that the server has answered for, with a price or without. */
export const answeredSymbolsAtom = atom<ReadonlySet<string>>(new Set<string>());

export const overviewAtom = atom<MarketOverview | undefined>(undefined);

export const fxAtom = selectAtom(overviewAtom, (overview) => overview?.fx ?? undefined);

export const usdKrwAtom = atom((get) => {
  const fx = get(fxAtom);
  return fx ? decimal(fx.rate) : null;
});

/**
 * How the last poll ended. `delayed`: the server answered, but has no fresh prices.
 * `unreachable`: it did not answer.
 */
export const feedStateAtom = atom<'loading' | 'live' | 'delayed' | 'unreachable'>('loading');

/** When prices were last known to be fresh, on the market's clock. */
export const updatedAtAtom = atom<number | null>(null);
