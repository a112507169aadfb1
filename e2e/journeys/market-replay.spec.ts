// The main job on real input: live mode on the recordings of 2025-10-10.
import { recordEntry } from '../acceptance/steps/portfolio';
import { expect, test as browserTest } from '../support/browser-test';
import { openApp } from '../support/open-app';
import { HAS_RECORDINGS } from '../support/recordings';
import { startReplay } from '../upstream/replay';

const test = browserTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  serverEnv: async ({}, provide) => {
    const replay = await startReplay();
    await provide({ ...replay.env, QUOTE_TIMEOUT_MS: '60000' });
    await replay.stop();
  },
});

test.skip(!HAS_RECORDINGS, 'needs the recordings');

test('a recorded day’s prices are shown, charted and value a portfolio', async ({
  page,
  server,
}) => {
  const search = async () => (await fetch(`${server.url}/symbols?q=버터플라이`)).text();
  await expect.poll(search).toContain('BFLY');
  const device = await openApp(page);
  await device.see('index-NASDAQ-level', '24,188');
  await device.see('source-NASDAQ', '선물');
  await device.see('fx-level', '1,428.39');
  await device.seeNo('sample-data');

  await device.tap('tab-Watchlist');
  await device.tap('watchlist-add');
  await device.type('search-input', '버터플라이');
  await device.see('search-result-BFLY');
  await device.type('search-input', '엔비디아');
  await device.tap('search-add-NVDA');
  await device.see('search-added-NVDA');
  await device.tap('back');
  await device.see('watch-price-NVDA', '$183.16');
  await device.see('watch-extended-NVDA', '$179.95');
  await device.see('watch-sparkline-NVDA');

  await device.tap('watch-row-NVDA');
  await device.see('quote-figures', '$195.62');
  await expect(page.getByTestId('candle-chart').locator('canvas')).toBeVisible();
  await device.tap('back');

  // Bought before the split of 10 for 1: 20 shares at $183.16, down $9.41 each on the day.
  const purchase = { quantity: '2', unit_price_usd: '850', purchased_on: '2024-03-04' };
  await recordEntry(device, 'buy', { symbol: 'NVDA', ...purchase });
  await device.see('total-value', '$3,663.20');
  await expect(page.getByText('$188.20').first()).toBeVisible();
});
