import { answerOf, MAX_HISTORY_SYMBOLS, MAX_QUOTE_SYMBOLS } from '@seohak/contract';
import { bundledSymbols } from '@seohak/contract/symbols';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { marketClient } from '../support/market-client';
import { pinPrices, setOutage } from '../support/prices';
import { startServer, type TestServer } from '../support/server';

let server: TestServer;
let market: ReturnType<typeof marketClient>;

// A Saturday, so that nothing moves unless a test moves it.
beforeAll(async () => {
  server = await startServer({ env: { START_TIME: '2027-01-09T15:00:00Z' } });
  market = marketClient(server);
});
afterEach(() => server.api.DELETE('/dev/prices'));
afterAll(() => server.stop());

describe('quotes', () => {
  test('carry the change and an extended-hours price', async () => {
    await pinPrices(server, { MSFT: { price: '412.3', prev_close: '409.1', ext_price: '400' } });
    expect(await market.quotes('MSFT')).toMatchObject({
      stale: false,
      provider: 'sample',
      quotes: [
        {
          symbol: 'MSFT',
          price: '412.3000',
          prev_close: '409.1000',
          change: '3.2000',
          change_pct: '0.7822',
          ext_price: '400.0000',
          ext_session: 'POST',
          ext_change_pct: '-2.9833',
          trade_date: '2027-01-08',
          source: 'sample',
        },
      ],
    });
  });

  test('exist for every bundled symbol', async () => {
    const symbols = bundledSymbols.map(({ symbol }) => symbol);
    const { quotes } = await market.quotes(symbols.join());
    expect(quotes.map(({ symbol }) => symbol)).toEqual(symbols);
  });

  test('leave out what is unlisted or unpriced, and take other spellings', async () => {
    await pinPrices(server, { KO: { price: null } });
    expect(await market.quotes('brk-b,NOPE,KO,"\0,^GSPC')).toMatchObject({
      quotes: [{ symbol: 'BRK.B' }, { symbol: '^GSPC' }],
      unpriced: ['KO'],
      stale: false,
    });
  });

  test('since a revision are only those that changed', async () => {
    const { revision } = await market.quotes('AAPL,TSLA');
    await pinPrices(server, { TSLA: { price: '100' } });
    const changes = await market.quotes('AAPL,TSLA', revision);
    expect(changes.quotes).toMatchObject([{ symbol: 'TSLA', price: '100.0000' }]);
    expect((await market.quotes('AAPL,TSLA', changes.revision)).quotes).toEqual([]);
  });

  test('stand, flagged stale, while the provider fails', async () => {
    const { quotes } = await market.quotes('AAPL');
    await setOutage(server, true);
    expect(await market.quotes('AAPL')).toMatchObject({ quotes, stale: true });
    expect((await market.overview()).stale).toBe(true);
    await setOutage(server, false);
    expect((await market.quotes('AAPL')).stale).toBe(false);
  });
});

test('the overview has both quotes of each index, the won and the market’s clock', async () => {
  await pinPrices(server, { 'KRW=X': { price: '1350', prev_close: '1340' } });
  const overview = await market.overview();
  expect(overview).toMatchObject({
    session: 'CLOSED',
    fx: { pair: 'USDKRW', rate: '1350.0000', change: '10.0000' },
    indices: [
      { code: 'NASDAQ', cash: { source: 'INDEX' }, futures: { source: 'FUTURES', symbol: 'NQ=F' } },
      { code: 'SP500', cash: { symbol: '^GSPC' }, futures: { symbol: 'ES=F' } },
      { code: 'DOW', cash: { symbol: '^DJI' }, futures: { symbol: 'YM=F' } },
    ],
  });
  expect(new Date(Date.now() + overview.clock_offset_ms).toISOString()).toMatch(/^2027-01-09T15/);
});

test('the quote, every chart, the sparkline and the closes end on one price', async () => {
  const price = Number((await market.quotes('NVDA')).quotes[0]?.price);
  for (const range of ['1d', '1w', '1m', '3m', '1y', '5y'] as const) {
    const { candles } = await market.candles('NVDA', range);
    expect(candles.length, range).toBeGreaterThan(20);
    expect(Number(candles.at(-1)?.c), range).toBe(price);
  }
  const [sparkline] = (await market.sparklines('NVDA,NOPE')).items;
  expect(sparkline).toMatchObject({ slots: 26, candles: { length: 26 } });
  expect(Number(sparkline?.candles.at(-1)?.[3])).toBe(price);

  const [closes] = (await market.closes('NVDA', '2026-12-31')).items;
  expect(closes?.start).toBe('2026-12-31');
  expect(closes?.values.map((close) => (close === null ? '-' : 'x')).join('')).toBe('x---xxxxx');
  expect(Number(closes?.values.at(-1))).toBe(price);
});

test('sample history has real splits only, and rates that say they are samples', async () => {
  const { items } = await market.actions('TSLA,PLTR');
  expect(items.map(({ splits }) => splits)).toEqual([
    [
      { date: '2020-08-31', ratio_new: 5, ratio_old: 1 },
      { date: '2022-08-25', ratio_new: 3, ratio_old: 1 },
    ],
    [],
  ]);
  expect(await market.rates('2027-01-04')).toMatchObject({
    source: 'sample',
    start: '2027-01-04',
    values: { length: 5 },
  });
  expect(await market.rates('9999-12-31')).toMatchObject({ start: null, values: [] });
});

test('search and look-up give names', async () => {
  const tesla = { symbol: 'TSLA', name: 'Tesla', name_ko: '테슬라', exchange: 'NASDAQ' };
  expect((await market.search('ㅌㅅㄹ'))[0]).toEqual(tesla);
  const query = { symbols: 'TSLA,NOPE' };
  expect(await answerOf(server.api.GET('/symbols/lookup', { params: { query } }))).toEqual({
    items: [tesla],
  });
});

test.each([
  ['no symbols', '/quotes', 400, 'invalid_request'],
  ['a bad revision', '/quotes?symbols=AAPL&since=NaN', 400, 'invalid_request'],
  [
    'too many quotes',
    `/quotes?symbols=${'^DJI,'.repeat(MAX_QUOTE_SYMBOLS)}^DJI`,
    400,
    'too_many_symbols',
  ],
  [
    'too many closes',
    `/history/closes?symbols=${'F,'.repeat(MAX_HISTORY_SYMBOLS)}F`,
    400,
    'too_many_symbols',
  ],
  ['a long search', `/symbols?q=${'a'.repeat(101)}`, 400, 'invalid_request'],
  ['an unknown range', '/candles?symbol=AAPL&range=2d', 400, 'invalid_request'],
  ['an unlisted chart', '/candles?symbol=..%2Fx', 404, 'unknown_symbol'],
  ['an impossible date', '/history/rates?from=2027-02-30', 400, 'invalid_request'],
])('refuses %s', async (_, path, status, code) => {
  const response = await fetch(server.url + path);
  expect([response.status, await response.json()]).toMatchObject([status, { code }]);
});
