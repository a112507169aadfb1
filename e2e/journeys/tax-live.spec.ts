// Live mode on the recordings: real splits, dividends and ECB rates.
import { recordEntry } from '../acceptance/steps/portfolio';
import { HAS_RECORDINGS } from '../support/recordings';
import { startReplay } from '../upstream/replay';
import { expect, test as portfolioTest } from './portfolio-test';

const test = portfolioTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  serverEnv: async ({}, provide) => {
    const replay = await startReplay();
    await provide(replay.env);
    await replay.stop();
  },
});

test.skip(!HAS_RECORDINGS, 'needs the recordings');

test('two trades are enough for the tax and the dividends', async ({ page, openPortfolio }) => {
  const device = await openPortfolio();
  const record = (kind, purchased_on, quantity, unit_price_usd) =>
    recordEntry(device, kind, { symbol: 'NVDA', purchased_on, quantity, unit_price_usd });
  await record('buy', '2024-03-04', '20', '850');
  await device.see('holding-NVDA-position', '200');
  await record('sell', '2024-12-03', '150', '140');

  // $21,000 × 1,418.04 − $12,750 × 1,327.83, the ECB's rates of the two settlement days.
  await device.tap('open-tax');
  await device.see('tax-gain', '₩12,849,008');
  await device.see('tax-provisional', 'European Central Bank');
  await device.tap('back');

  await expect(page.getByTestId('open-dividends')).toHaveAccessibleName(/7 to confirm/);
  await device.tap('open-dividends');
  await device.tap('record-all');
  await device.tap('confirm-accept');
  // Only the user knows in which year December's arrived.
  await device.see('proposals', '1 to confirm');
  await device.tap('record-proposal');
  await device.tap('arrived-december');
  await device.seeNo('proposals');
  // 20 × $0.04 before the split, then 200, 200 and 50 × $0.01.
  await device.tap('year-2024');
  await device.see('dividends-gross', '$5.30');
  await device.see('dividends-net', '$4.50');
});
