// Live mode on recorded data. The expected figures are read off the recordings.
import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { marketClient } from '../support/market-client';
import { startOutsideService } from '../support/outside-service';
import { HAS_RECORDINGS } from '../support/recordings';
import { startServer } from '../support/server';
import { recordedDay, recordingPath } from '../upstream/recorded-day';
import { startReplay } from '../upstream/replay';
import { answerAsYahoo } from '../upstream/yahoo';

describe.skipIf(!HAS_RECORDINGS)('the evening of 2025-10-10', () => {
  let market: ReturnType<typeof marketClient>;
  let stop: () => Promise<unknown>;
  beforeAll(async () => {
    const replay = await startReplay();
    const server = await startServer({ env: { ...replay.env, QUOTE_TIMEOUT_MS: '60000' } });
    market = marketClient(server);
    stop = () => Promise.all([server.stop(), replay.stop()]);
  });
  afterAll(() => stop());

  test('has the recorded prices, after hours too', async () => {
    await expect
      .poll(() => market.quotes('NVDA,BRK.B'))
      .toMatchObject({
        provider: 'yahoo',
        stale: false,
        quotes: [
          {
            price: '183.1600',
            prev_close: '192.5700',
            change_pct: '-4.8865',
            ext_price: '179.9500',
            ext_session: 'POST',
            high: '195.62',
          },
          { symbol: 'BRK.B', ext_price: null },
        ],
      });
    expect(await market.overview()).toMatchObject({
      session: 'POST',
      indices: [{ futures: { level: '24188.0000', delay_minutes: 10 } }, {}, { futures: null }],
    });
  });

  test('has the day’s 78 candles, without the bad ticks of extended hours', async () => {
    const { candles } = await market.candles('QQQ');
    expect(candles).toHaveLength(78);
    expect([candles[0]?.t, candles[77]?.t]).toEqual([
      '2025-10-10T13:30:00Z',
      '2025-10-10T19:55:00Z',
    ]);
    expect(Math.max(...candles.map(({ h }) => Number(h)))).toBeLessThan(614);
    expect((await market.candles('AAPL', '1y')).candles.at(-1)).toMatchObject({
      c: '245.27',
      l: '244',
    });
  });

  test('finds Korean names among the real symbols', async () => {
    await expect
      .poll(() => market.search('버터플라이'))
      .toMatchObject([{ symbol: 'BFLY', exchange: 'NYSE' }]);
    expect((await market.search('엔비디아'))[0]).toMatchObject({
      symbol: 'NVDA',
      name_ko: '엔비디아',
    });
  });

  test('has adjusted closes, dividends as paid and estimated rates', async () => {
    expect((await market.closes('NVDA', '2024-06-07')).items[0]?.values.slice(0, 4)).toEqual([
      '120.888',
      null,
      null,
      '121.79',
    ]);
    const [nvidia] = (await market.actions('NVDA')).items;
    expect(nvidia?.splits.at(-1)).toEqual({ date: '2024-06-10', ratio_new: 10, ratio_old: 1 });
    expect(nvidia?.dividends.filter(({ date }) => date > '2024' && date < '2024-07')).toEqual([
      { date: '2024-03-05', amount: '0.04' },
      { date: '2024-06-11', amount: '0.01' },
    ]);
    await expect
      .poll(() => market.rates('2025-10-10'))
      .toMatchObject({
        source: 'ecb',
        values: { length: 1 },
      });
  });
});

test.skipIf(!HAS_RECORDINGS).each([
  ['2025-10-30T01:00:00Z', '520.0000'],
  ['2025-10-30T09:00:00Z', null],
])(
  'at %s Yahoo’s answer after Microsoft’s earnings shows %s after hours',
  async (now, ext_price) => {
    const recorded = readFileSync(recordingPath('yahoo/quote_AAPL-MSFT_postpost.json'));
    const yahoo = await startOutsideService((call) =>
      call.url.pathname.endsWith('/quote')
        ? new Response(recorded)
        : answerAsYahoo(recordedDay, call),
    );
    const server = await startServer({
      env: {
        MARKET_PROVIDER: 'yahoo',
        UPSTREAM_URL: yahoo.url,
        START_TIME: now,
        QUOTE_TIMEOUT_MS: '60000',
      },
    });
    onTestFinished(async () => void (await Promise.all([server.stop(), yahoo.stop()])));
    await expect
      .poll(() => marketClient(server).quotes('MSFT'))
      .toMatchObject({
        quotes: [
          { price: '541.5500', prev_close: '542.0700', trade_date: '2025-10-29', ext_price },
        ],
      });
  },
);
