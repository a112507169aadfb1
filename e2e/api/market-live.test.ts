// Live mode against a stand-in for the providers, written from their documented answers.
import { setTimeout as sleep } from 'node:timers/promises';
import { bundledSymbols } from '@seohak/contract/symbols';
import { describe, expect, test } from 'vitest';
import { startScriptedMarket } from '../upstream/scripted-market';
import { invalidCrumb } from '../upstream/yahoo';

const QUOTE = '/v7/finance/quote';
const NO_MORE_POLLS = { QUOTE_POLL_MS: '3600000' };

test('calls to the provider do not grow with requests', async () => {
  const yahoo = await startScriptedMarket();
  const market = await yahoo.startInstance({ env: NO_MORE_POLLS });
  const ask = () => [
    market.quotes('AAPL,BRK.B,KO,NOPE'),
    market.sparklines('AAPL'),
    market.candles('AAPL'),
  ];
  await Promise.allSettled(Array.from({ length: 20 }, ask).flat());
  await expect.poll(() => market.shown('BRK.B')).toBe('500');
  await Promise.all(Array.from({ length: 20 }, ask).flat());

  const asked = yahoo
    .callsTo(QUOTE)
    .flatMap(({ url }) => url.searchParams.get('symbols')?.split(','));
  expect(asked.filter((symbol) => /^[\w-]+$/.test(symbol ?? '')).sort()).toEqual([
    'AAPL',
    'BRK-B',
    'KO',
  ]);
  expect(yahoo.callsTo('/chart/')).toHaveLength(1);
  expect(yahoo.callsTo('getcrumb')).toHaveLength(1);
  expect((await market.server.api.DELETE('/dev/prices')).response.status).toBe(404);
});

test('whatever goes wrong at the provider, the cache stands, flagged stale', async () => {
  const yahoo = await startScriptedMarket();
  const market = await yahoo.startInstance();
  await expect.poll(() => market.shown('AAPL')).toBe('200');
  for (const failure of [
    () => new Response('Too Many Requests', { status: 429 }),
    () => new Response('<html>Will be right back</html>'),
    () => new Response('', { status: 500 }),
    () => Response.json({ quoteResponse: { result: [] } }),
    () =>
      Response.json({ quoteResponse: { result: [{ symbol: 'AAPL', regularMarketPrice: -1 }] } }),
  ]) {
    yahoo.intercept(failure);
    await expect.poll(() => market.shown('AAPL')).toBe('200 stale');
    yahoo.intercept();
    await expect.poll(() => market.shown('AAPL')).toBe('200');
  }
});

test('a provider that hangs is given up on', async () => {
  const yahoo = await startScriptedMarket();
  const market = await yahoo.startInstance({ env: { QUOTE_TIMEOUT_MS: '1000' } });
  await expect.poll(() => market.shown('AAPL')).toBe('200');
  yahoo.intercept(() => new Promise(() => {}));
  await expect.poll(() => market.shown('AAPL')).toBe('200 stale');
  yahoo.intercept();
  await expect.poll(() => market.shown('AAPL')).toBe('200');
});

test('after a 429 nothing is sent until the pause is over', async () => {
  const yahoo = await startScriptedMarket();
  yahoo.intercept(({ url }) =>
    url.pathname === QUOTE ? new Response('', { status: 429 }) : undefined,
  );
  const market = await yahoo.startInstance({ env: NO_MORE_POLLS });
  await expect.poll(() => market.server.log()).toContain('429');
  for (const symbol of ['AAPL', 'TSLA']) {
    expect(await market.quotes(symbol)).toMatchObject({ quotes: [], stale: true });
  }
  expect(yahoo.callsTo(QUOTE)).toHaveLength(1);
  expect(yahoo.callsTo('/chart/')).toHaveLength(0);
});

test('the budget caps calls, however many symbols are in demand', async () => {
  const yahoo = await startScriptedMarket();
  const market = await yahoo.startInstance({ env: { YAHOO_CALLS_PER_MINUTE: '1' } });
  await expect.poll(() => market.server.log()).toContain('budget is spent');
  expect(yahoo.callsTo(QUOTE)).toHaveLength(1);
});

test('a stream of new symbols shares calls, so that it cannot spend the budget', async () => {
  const yahoo = await startScriptedMarket();
  const market = await yahoo.startInstance({ env: NO_MORE_POLLS });
  await expect.poll(() => market.shown('KRW=X')).toBe('1450.2');
  const [began, before] = [Date.now(), yahoo.callsTo(QUOTE).length];
  const answers = [];
  for (const { symbol } of bundledSymbols.slice(0, 30)) {
    answers.push(market.quotes(symbol));
    await sleep(40);
  }
  await Promise.all(answers);
  expect(yahoo.callsTo(QUOTE).length - before).toBeLessThanOrEqual(1 + (Date.now() - began) / 600);
});

test('an absurd tick is held back, and a jump that later polls confirm is accepted', async () => {
  const yahoo = await startScriptedMarket();
  const market = await yahoo.startInstance();
  await expect.poll(() => market.shown('AAPL')).toBe('200');
  Object.assign(yahoo.prices, { 'KRW=X': 145_020, AAPL: 20 });
  await expect.poll(() => market.shown('AAPL')).toBe('20');
  expect(await market.overview()).toMatchObject({ fx: { rate: '1450.2000' }, stale: true });
});

test('a rejected crumb is renewed once, and then charts give the prices', async () => {
  const yahoo = await startScriptedMarket();
  yahoo.intercept(({ url }) => (url.pathname === QUOTE ? invalidCrumb() : undefined));
  const market = await yahoo.startInstance({ env: NO_MORE_POLLS });
  await expect
    .poll(() => market.quotes('BRK.B'))
    .toMatchObject({
      quotes: [{ price: '500.0000', prev_close: '100.0000' }],
      stale: false,
    });
  expect(yahoo.callsTo('getcrumb')).toHaveLength(2);
  expect(yahoo.callsTo(QUOTE)).toHaveLength(2);
});

test('past the limit on polled symbols, earlier demand keeps its place', async () => {
  const yahoo = await startScriptedMarket();
  const market = await yahoo.startInstance({ env: { MAX_POLLED_SYMBOLS: '1' } });
  await expect.poll(() => market.shown('TSLA')).toBe('400');
  expect(await market.quotes('AAPL')).toMatchObject({ unpriced: ['AAPL'], stale: true });
  expect(await market.shown('TSLA')).toBe('400');
});

test('Alpaca stands in for stocks while Yahoo fails, and each price names its source', async () => {
  const bar = (t: string, c: number) => ({ t, o: c, h: c, l: c, c, v: 1 });
  const answers: Record<string, (query: URLSearchParams) => unknown> = {
    '/v2/stocks/snapshots': () => ({
      AAPL: {
        latestTrade: { t: '2027-01-06T15:00:01Z', p: 201 },
        dailyBar: bar('2027-01-06T05:00:00Z', 201),
        prevDailyBar: bar('2027-01-05T05:00:00Z', 100),
      },
    }),
    '/v2/stocks/bars': (query) =>
      query.get('page_token')
        ? { bars: { AAPL: [bar('2027-01-05T14:30:00Z', 100)] }, next_page_token: null }
        : { bars: { AAPL: [bar('2027-01-04T14:30:00Z', 99)] }, next_page_token: 'more' },
    '/v1/corporate-actions': () => ({
      corporate_actions: {
        cash_dividends: [{ symbol: 'AAPL', ex_date: '2026-11-09', rate: 0.27 }],
      },
    }),
  };
  const yahoo = await startScriptedMarket();
  const market = await yahoo.startInstance({
    env: { ALPACA_KEY_ID: 'id', ALPACA_SECRET_KEY: 'hush' },
  });
  await expect.poll(() => market.quotes('AAPL')).toMatchObject({ quotes: [{ source: 'yahoo' }] });
  expect(yahoo.callsTo('snapshots')).toEqual([]);

  yahoo.intercept(({ url, headers }) =>
    url.host === 'data.alpaca.markets' && headers['apca-api-secret-key'] === 'hush'
      ? Response.json(answers[url.pathname]?.(url.searchParams))
      : new Response('', { status: 500 }),
  );
  await expect
    .poll(() => market.quotes('AAPL'))
    .toMatchObject({
      quotes: [{ price: '201.0000', change: '101.0000', source: 'alpaca', delay_minutes: 0 }],
      stale: false,
    });
  expect(await market.shown('KRW=X')).toBe('1450.2 stale');
  expect((await market.candles('AAPL')).candles).toMatchObject([{ c: '100' }]);
  expect((await market.closes('AAPL')).items).toMatchObject([{ values: ['99', '100'] }]);
  expect((await market.actions('AAPL')).items).toMatchObject([
    { splits: { length: 4 }, dividends: [{ date: '2026-11-09', amount: '0.27' }] },
  ]);
  expect((await market.sparklines('^GSPC')).pending).toEqual(['^GSPC']);
});

describe('base rates', () => {
  test('come from ECOS, page by page, when its key is set', async () => {
    const rows = [
      { TIME: '20261231', DATA_VALUE: '1434.9' },
      { TIME: '20270104', DATA_VALUE: '1440.1' },
    ];
    const yahoo = await startScriptedMarket();
    yahoo.intercept(({ url }) => {
      const first = Number(/StatisticSearch\/hush\/json\/kr\/(\d+)\//.exec(url.pathname)?.[1]);
      const row = rows.slice(first - 1, first);
      return first ? Response.json({ StatisticSearch: { list_total_count: 2, row } }) : undefined;
    });
    const market = await yahoo.startInstance({ env: { ECOS_KEY: 'hush' } });
    await expect
      .poll(() => market.rates())
      .toEqual({
        source: 'ecos',
        start: '2026-12-31',
        values: ['1434.9', null, null, null, '1440.1'],
      });
  });

  test('are unavailable when ECOS refuses, and its key stays out of the log', async () => {
    const yahoo = await startScriptedMarket();
    yahoo.intercept(() => Response.json({ RESULT: { CODE: 'INFO-100', MESSAGE: 'bad key' } }));
    const market = await yahoo.startInstance({ env: { ECOS_KEY: 'hush' } });
    await expect(market.rates()).rejects.toMatchObject({ code: 'market_data_unavailable' });
    await expect.poll(() => market.server.log()).toContain('INFO-100');
    expect(market.server.log()).not.toContain('hush');
  });

  test('are the ECB’s without a key, from Frankfurter when its own site fails', async () => {
    const yahoo = await startScriptedMarket();
    const rates = { '2027-01-05': { KRW: 1441.237 } };
    yahoo.intercept(({ url }) =>
      url.host === 'api.frankfurter.dev' ? Response.json({ rates }) : undefined,
    );
    const market = await yahoo.startInstance();
    await expect
      .poll(() => market.rates())
      .toEqual({
        source: 'ecb',
        start: '2027-01-05',
        values: ['1441.24'],
      });
  });
});
