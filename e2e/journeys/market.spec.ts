import type { Page } from '@playwright/test';
import { addToWatchlist, seeWatchlist, watchRow } from '../acceptance/steps/watchlist';
import { expect, test } from '../support/browser-test';
import { openApp } from '../support/open-app';
import { pinPrices, setOutage } from '../support/prices';

test.use({ serverEnv: { QUOTE_POLL_MS: '200', START_TIME: '2027-01-05T12:20:00Z' } });

const APPLE = { price: '100', prev_close: '98', ext_price: '101', ext_session: 'PRE' } as const;

function setVisibility(page: Page, state: 'hidden' | 'visible') {
  return page.evaluate(`
    Object.defineProperty(document, 'visibilityState', { value: '${state}', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  `);
}

test('a first launch adds popular stocks in one tap each', async ({ page, server }) => {
  await pinPrices(server, { AAPL: APPLE });
  const app = await openApp(page);
  await app.see('sample-data', '샘플 데이터');
  await app.see('session', '프리마켓');
  await app.see('next-session', '정규장 오늘 23:30');

  await app.tap('popular-AAPL');
  await app.tap('popular-TSLA');
  await app.tapText('관심종목 보기');

  await seeWatchlist(app, ['AAPL', 'TSLA']);
  await app.see('watch-extended-AAPL', '프리$101.00+1.00%');
});

test('a swiped-away row can be brought back to its place', async ({ page }) => {
  const app = await openApp(page);
  await addToWatchlist(app, ['AAPL', 'MSFT', 'NVDA']);
  await app.tap('watchlist-edit');

  await app.swipeLeft(watchRow('MSFT'));
  await app.tap(`${watchRow('MSFT')}-delete`);
  await app.seeNo(watchRow('MSFT'));
  await app.tapText('되돌리기');

  await seeWatchlist(app, ['AAPL', 'MSFT', 'NVDA']);
});

test('the watchlist is built and reordered by keyboard alone', async ({ page }) => {
  const app = await openApp(page);
  const press = (id: string, key: string) => page.getByTestId(id).last().press(key);
  await press('tab-Watchlist', 'Space');
  await press('watchlist-add', 'Enter');
  await press('search-add-TSLA', 'Enter');
  await press('search-add-NVDA', 'Space');
  await press('back', 'Enter');
  await press('watchlist-edit', 'Enter');
  await press('watch-move-NVDA', 'Enter');
  await page.getByRole('button', { name: '맨 위로' }).press('Enter');

  await seeWatchlist(app, ['NVDA', 'TSLA']);
});

test('prices stay when the provider refuses, and a lost price is a dash', async ({
  page,
  server,
}) => {
  await pinPrices(server, { AAPL: APPLE, MSFT: { price: null } });
  const app = await openApp(page);
  await addToWatchlist(app, ['AAPL', 'MSFT']);
  await app.see('watch-price-AAPL', '$100.00');
  await app.see('watch-price-MSFT', '—');

  await setOutage(server, true);
  await app.seeText('시세가 지연되고 있어요');
  await app.see('delayed-bar', '마지막 업데이트');
  await app.see('watch-price-AAPL', '$100.00');
});

test('the offline bar comes and goes with the network, without waiting for a poll', async ({
  page,
}) => {
  await page.clock.install();
  const app = await openApp(page);
  await app.see('fx-level', '₩');
  await page.clock.pauseAt(await page.evaluate<number>('Date.now() + 60_000'));

  await app.setOffline(true);
  await app.see('offline-bar', '오프라인');
  await app.setOffline(false);
  await app.seeNo('offline-bar');
});

test('the installed app opens offline with its last prices', async ({ page, server }) => {
  await pinPrices(server, { AAPL: APPLE });
  const app = await openApp(page);
  await addToWatchlist(app, ['AAPL']);
  await app.see('watch-price-AAPL', '$100.00');
  await expect.poll(() => page.evaluate('navigator.serviceWorker.controller !== null')).toBe(true);
  const session = await page.context().newCDPSession(page);
  expect((await session.send('Page.getAppManifest')).errors).toEqual([]);

  await server.stop();
  await app.restart();

  await app.see('index-NASDAQ-level', /\d/);
  await app.tap('tab-Watchlist');
  await app.see('offline-bar', /마지막 업데이트 21:2\d/);
  await app.see('watch-price-AAPL', '$100.00');
  await app.see('watch-sparkline-AAPL');
});

test('polling stops in the background, and prices refresh on return', async ({ page, server }) => {
  await page.clock.install();
  await pinPrices(server, { 'KRW=X': { price: '1350' } });
  const app = await openApp(page);
  await app.see('fx-level', '₩1,350.00');
  await pinPrices(server, { 'KRW=X': { price: '1360' } });
  await page.clock.fastForward(15_000);
  await app.see('fx-level', '₩1,360.00');

  await setVisibility(page, 'hidden');
  const polls: string[] = [];
  page.on('request', (request) => request.url().endsWith('/market') && polls.push(request.url()));
  await page.clock.runFor(60_000);
  await pinPrices(server, { 'KRW=X': { price: '1370' } });
  expect(polls).toEqual([]);

  await page.clock.pauseAt(await page.evaluate<number>('Date.now() + 60_000'));
  await setVisibility(page, 'visible');
  await app.see('fx-level', '₩1,370.00');
});

test('a link opens a symbol, and the back buttons stay in the app', async ({ page }) => {
  await page.goto('quote/brk-b');
  await expect(page.getByTestId('quote-name')).toContainText('버크셔');
  await expect(page.getByTestId('quote-chart').locator('canvas')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/quote\/brk-b$/);
  await page.getByTestId('back').tap();
  await expect(page).toHaveURL(/\/app\/$/);

  await page.getByTestId('index-SP500').tap();
  await expect(page).toHaveURL(/\/app\/quote\/ES(=|%3D)F$/);
  await expect(page.getByTestId('quote-record')).toHaveCount(0);
  await page.goBack();
  await expect(page.getByTestId('quote')).toHaveCount(0);
  await expect(page.getByTestId('session')).toBeVisible();

  await page.goto('quote/NOSUCH');
  await expect(page.getByText('시세를 찾지 못했어요')).toBeVisible();
});

test('the first screen loads at most 700 KB of script, and no chart code', async ({ page }) => {
  const app = await openApp(page);
  await app.see('fx-level', '₩');
  const loaded = await page.evaluate<{ name: string; encodedBodySize: number }[]>(
    'performance.getEntriesByType("resource").map((entry) => entry.toJSON())',
  );
  const scripts = loaded.filter(({ name }) => name.endsWith('.js'));
  const bytes = scripts.reduce((sum, script) => sum + script.encodedBodySize, 0);

  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(700_000);
  expect(loaded.filter(({ name }) => name.endsWith('.wasm'))).toEqual([]);
});
