import { act } from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';
import {
  marketMinuteAtom,
  type MarketOverview,
  overviewAtom,
  type Quote,
  quotesAtom,
} from '../state/market';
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

/** Up 2% on its last regular session, and 1% more in the pre-market of 5 January 2027. */
export const appleInPreMarket = quoteOf('AAPL', {
  price: '100',
  prev_close: '98',
  change: '2',
  change_pct: '2.0408',
  open: '99',
  volume: 214_800_000,
  ext_price: '101',
  ext_session: 'PRE',
  ext_change_pct: '1',
  ext_as_of: '2027-01-05T12:20:00Z',
});

const realNow = Date.now;

afterEach(() => {
  Date.now = realNow;
});

/** Stops the device's clock at an instant, until the test ends. */
export function setClock(instant: string): void {
  Date.now = () => Date.parse(instant);
  act(() => getDefaultStore().set(marketMinuteAtom, Date.now()));
}
