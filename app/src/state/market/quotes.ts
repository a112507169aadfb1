import { type Decimal, decimal, ratio } from '@seohak/ledger';
import { atom, useAtomValue } from 'jotai';
import { atomFamily } from 'jotai-family';
import { useEffect } from 'react';
import { answeredSymbolsAtom, feedStateAtom, quoteAtom } from './atoms';
import { extendedSinceAtom, sessionNameAtom } from './clock';
import { quoteDemand } from './feed';
import type { Quote } from './types';

/** Keeps these symbols' quotes fresh while the component is mounted, without re-rendering it. */
export function useLiveQuotes(symbols: readonly string[]): void {
  const list = symbols.join(',');
  useEffect(() => quoteDemand.add(list === '' ? [] : list.split(',')), [list]);
}

export function useQuote(symbol: string): Quote | undefined {
  useLiveQuotes([symbol]);
  return useAtomValue(quoteAtom(symbol));
}

/** True while a symbol has no quote and the server may still give one. */
export const quoteLoadingAtom = atomFamily((symbol: string) =>
  atom(
    (get) =>
      get(quoteAtom(symbol)) === undefined &&
      !get(answeredSymbolsAtom).has(symbol) &&
      ['loading', 'live'].includes(get(feedStateAtom)),
  ),
);

export function optionalDecimal(text: string | null | undefined): Decimal | null {
  return text == null ? null : decimal(text);
}

/** A quote's `change_pct` as the fraction that `formatPercent` takes. */
export function percentAsFraction(percent: string | null | undefined): Decimal | null {
  return ratio(optionalDecimal(percent), decimal(100));
}

export interface ExtendedPrice {
  session: 'PRE' | 'POST';
  price: Decimal;
  change: Decimal | null;
  asOf: number;
}

/** Null unless the price is from the current or most recent pre-market or after-hours session. */
export const extendedPriceAtom = atomFamily((symbol: string) =>
  atom((get): ExtendedPrice | null => {
    const quote = get(quoteAtom(symbol));
    if (!quote?.ext_price || !quote.ext_session || !quote.ext_as_of) return null;
    const asOf = Date.parse(quote.ext_as_of);
    if (asOf < get(extendedSinceAtom)) return null;
    return {
      session: quote.ext_session,
      price: decimal(quote.ext_price),
      change: percentAsFraction(quote.ext_change_pct),
      asOf,
    };
  }),
);

/** The extended price while its session lasts, when it is newer than the regular one. */
export const currentExtendedPriceAtom = atomFamily((symbol: string) =>
  atom((get) => {
    const extended = get(extendedPriceAtom(symbol));
    return extended?.session === get(sessionNameAtom) ? extended : null;
  }),
);
