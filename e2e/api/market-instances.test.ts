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

test('an instance that starts knows every listed symbol at once, though the provider hangs', async () => {
  const yahoo = await startScriptedMarket();
  const directory = 'Symbol|Security Name|Test Issue\nRARE|Rare Holdings|N\n';
  yahoo.intercept(({ url }) =>
    url.pathname.endsWith('nasdaqlisted.txt') ? new Response(directory) : undefined,
  );
  const { server } = await yahoo.startInstance();
  const saved = "SELECT FROM market_cache WHERE key LIKE 'listings/%'";
  await expect.poll(() => server.sql(saved)).toHaveLength(1);

  yahoo.intercept(() => new Promise(() => {}));
  const later = await yahoo.startInstance({
    databaseUrl: server.databaseUrl,
    env: { START_TIME: '2027-01-08T15:00:00Z' },
  });
  expect(await later.search('RARE')).toMatchObject([{ symbol: 'RARE' }]);
});

test('prices go on while Postgres is frozen or dead, and afterwards one instance polls again', async () => {
  const postgres = await startScratchPostgres();
  onTestFinished(() => postgres.remove());
  const yahoo = await startScriptedMarket();
  const databaseUrl = await createDatabase(postgres.url);
  const first = await yahoo.startInstance({ databaseUrl, env: { YAHOO_USER_AGENT: 'first' } });
  const second = await yahoo.startInstance({ databaseUrl, env: { YAHOO_USER_AGENT: 'second' } });
  // Each is asked for a symbol of its own, so the one that polls must hear of the other's.
  async function showNewPrices() {
    const prices = [String(++yahoo.prices.AAPL), String(++yahoo.prices.TSLA)];
    await expect
      .poll(() => Promise.all([first.shown('AAPL'), second.shown('TSLA')]))
      .toEqual(prices);
  }
  await showNewPrices();

  await postgres.freeze();
  await showNewPrices();
  expect((await second.candles('AAPL')).candles).toHaveLength(1);
  await postgres.kill();
  await showNewPrices();

  // The crash has emptied the table of symbols in demand.
  await postgres.restart();
  const latestPolls = () => yahoo.callsTo('/v7/finance/quote').slice(-10);
  await expect
    .poll(() => new Set(latestPolls().map(({ headers }) => headers['user-agent'])).size)
    .toBe(1);
  await showNewPrices();
});
