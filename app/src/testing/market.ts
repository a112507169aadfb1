import { getDefaultStore } from 'jotai';

import { type MarketOverview, overviewAtom, type Quote, quotesAtom } from '../state/market';
import { serve } from './fake-server';

const AS_OF = '2027-01-05T16:00:00Z';

export function quoteOf(symbol: string, fields: Partial<Quote> = {}): Quote {
  return {
    symbol,
    price: '100',
    prev_close: null,
    change: null,
    change_pct: null,
    ext_price: null,
    ext_session: null,
    ext_change_pct: null,
    ext_as_of: null,
    open: null,
    high: null,
    low: null,
    volume: null,
    trade_date: '2027-01-05',
    as_of: AS_OF,
    source: 'sample',
    delay_minutes: 0,
    ...fields,
  };
}

/** Puts these prices in the app, and has the fake server give the same. USD/KRW is 1,350. */
export function seedMarket(quotes: Quote[], fields: Partial<MarketOverview> = {}): void {
  const overview: MarketOverview = {
    provider: 'sample',
    now: AS_OF,
    clock_offset_ms: 0,
    session: 'REGULAR',
    extra_closures: [],
    stale: false,
    indices: [],
    fx: {
      pair: 'USDKRW',
      symbol: 'KRW=X',
      rate: '1350',
      prev_rate: '1354.2',
      change: '-4.2',
      change_pct: '-0.3101',
      as_of: AS_OF,
    },
    ...fields,
  };
  serve('GET /market', overview);
  serve('GET /quotes', {
    quotes,
    unpriced: [],
    stale: overview.stale,
    provider: 'sample',
    revision: 1,
  });
  serve('GET /sparklines', { items: [], pending: [] });
  serve('GET /symbols/lookup', { items: [] });
  getDefaultStore().set(overviewAtom, overview);
  getDefaultStore().set(quotesAtom, new Map(quotes.map((quote) => [quote.symbol, quote])));
}
