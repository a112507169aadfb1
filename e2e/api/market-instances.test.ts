import { expect, onTestFinished, test } from 'vitest';
import { createDatabase, startScratchPostgres } from '../support/database';
import { startScriptedMarket } from '../upstream/scripted-market';

test('one instance polls for all, and another takes over when it is killed', async () => {
  const yahoo = await startScriptedMarket();
  const pollers = () =>
    new Set(yahoo.callsTo('/v7/finance/quote').map(({ headers }) => headers['user-agent']));
  const first = await yahoo.startInstance({ env: { YAHOO_USER_AGENT: 'first' } });
  const { databaseUrl } = first.server;
  const second = await yahoo.startInstance({ databaseUrl, env: { YAHOO_USER_AGENT: 'second' } });

  await expect.poll(() => second.shown('AAPL')).toBe('200');
  yahoo.prices.AAPL = 201;
  await expect.poll(() => second.shown('AAPL')).toBe('201');
  expect(pollers()).toEqual(new Set(['first']));

  await first.server.stop('SIGKILL');
  yahoo.prices.AAPL = 202;
  await expect
    .poll(async () => {
      const shown = await second.shown('AAPL');
      expect.soft(shown).toMatch(/^20[12]/);
      return shown;
    })
    .toBe('202');
  expect(pollers()).toEqual(new Set(['first', 'second']));
});

test('a restart finds the last prices and charts, though the provider is down', async () => {
  const yahoo = await startScriptedMarket();
  const before = await yahoo.startInstance();
  await expect.poll(() => before.shown('AAPL')).toBe('200');
  const { candles } = await before.candles('AAPL');
  const saved = "SELECT key FROM market_cache WHERE key || body LIKE '%AAPL%'";
  await expect.poll(() => before.server.sql(saved)).toHaveLength(2);
  await before.server.stop();

  yahoo.intercept(() => new Response('', { status: 500 }));
  const { databaseUrl } = before.server;
  const after = await yahoo.startInstance({
    databaseUrl,
    env: { START_TIME: '2027-01-06T16:00:00Z' },
  });
  await expect.poll(() => after.shown('AAPL')).toBe('200 stale');
  expect(await after.candles('AAPL')).toMatchObject({ candles, stale: true });

  const sample = await yahoo.startInstance({ databaseUrl, env: { MARKET_PROVIDER: 'sample' } });
  expect((await sample.quotes('AAPL')).quotes.filter(({ source }) => source !== 'sample')).toEqual(
    [],
  );
});

test('quotes are served from memory while Postgres is frozen or dead', async () => {
  const postgres = await startScratchPostgres();
  onTestFinished(() => postgres.remove());
  const yahoo = await startScriptedMarket();
  const databaseUrl = await createDatabase(postgres.url);
  const both = [
    await yahoo.startInstance({ databaseUrl }),
    await yahoo.startInstance({ databaseUrl }),
  ];
  const shown = () => Promise.all(both.map((instance) => instance.shown('AAPL')));
  await expect.poll(shown).toEqual(['200', '200']);

  await postgres.freeze();
  await expect.poll(() => both[1]?.shown('AAPL')).toBe('200 stale');
  expect((await both[1]?.candles('AAPL'))?.candles).toHaveLength(1);
  await postgres.kill();
  expect(await shown()).toEqual([expect.stringMatching(/^200/), '200 stale']);

  await postgres.restart();
  yahoo.prices.AAPL = 201;
  await expect.poll(shown).toEqual(['201', '201']);
});
