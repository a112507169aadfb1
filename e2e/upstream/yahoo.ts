// Yahoo's protocol, around quotes and charts that the caller supplies.
import type { OutsideCall } from '../support/outside-service';

export type QuoteRow = Record<string, string | number | undefined>;

export interface Bar {
  /** Seconds since 1970. */
  time: number;
  open: number;
  high: number;
  low: number;
  close: number;
  volume: number;
}

export interface YahooData {
  /** Symbols are in Yahoo's spelling. */
  quote: (symbol: string) => QuoteRow | undefined;
  chart: (symbol: string, query: URLSearchParams) => { bars: Bar[]; events?: object } | undefined;
}

const COOKIE = 'A3=d=replayed';
const CRUMB = 'a/b.crumb';

export const invalidCrumb = (): Response =>
  Response.json(
    { finance: { result: null, error: { code: 'Unauthorized', description: 'Invalid Crumb' } } },
    { status: 401 },
  );

export function answerAsYahoo(data: YahooData, call: OutsideCall): Response | undefined {
  const { host, pathname, searchParams } = call.url;
  if (host === 'fc.yahoo.com') {
    return new Response('', { status: 404, headers: { 'set-cookie': `${COOKIE}; Secure` } });
  }
  if (host !== 'query1.finance.yahoo.com') return undefined;
  const hasCookie = call.headers.cookie === COOKIE;
  if (pathname === '/v1/test/getcrumb') return hasCookie ? new Response(CRUMB) : invalidCrumb();
  if (pathname === '/v7/finance/quote') {
    if (!hasCookie || searchParams.get('crumb') !== CRUMB) return invalidCrumb();
    const result = (searchParams.get('symbols') ?? '').split(',').flatMap((symbol) => {
      const row = data.quote(symbol);
      return row ? [{ symbol, ...row }] : [];
    });
    return Response.json({ quoteResponse: { result, error: null } });
  }
  return chart(data, decodeURIComponent(pathname.replace('/v8/finance/chart/', '')), searchParams);
}

function chart(data: YahooData, symbol: string, query: URLSearchParams): Response {
  const [quote, found] = [data.quote(symbol), data.chart(symbol, query)];
  if (!quote || !found) {
    const error = { code: 'Not Found', description: 'No data found, symbol may be delisted' };
    return Response.json({ chart: { result: null, error } }, { status: 404 });
  }
  const columns = ['open', 'high', 'low', 'close', 'volume'] as const;
  const result = {
    meta: {
      symbol,
      exchangeTimezoneName: 'America/New_York',
      regularMarketPrice: quote.regularMarketPrice,
      regularMarketTime: quote.regularMarketTime,
      previousClose: quote.regularMarketPreviousClose,
    },
    timestamp: found.bars.map((bar) => bar.time),
    events: found.events,
    indicators: {
      quote: [
        Object.fromEntries(columns.map((name) => [name, found.bars.map((bar) => bar[name])])),
      ],
    },
  };
  return Response.json({ chart: { result: [result], error: null } });
}
