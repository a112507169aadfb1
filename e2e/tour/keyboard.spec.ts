import type { Page } from '@playwright/test';
import { shown } from '../support/shown';
import { visit } from './scene';
import { expect, test } from './tour-test';

const MOST_STOPS = 60;

/** Presses Tab until `testId` has the focus, and returns the test ids passed on the way. */
async function tabTo(page: Page, testId: string) {
  await expect(shown(page, testId).last()).toBeVisible();
  const focused = () => page.evaluate(() => document.activeElement?.getAttribute('data-testid'));
  const passed = [await focused()];
  while (passed.at(-1) !== testId) {
    expect(passed.length, `Tab reaches ${testId}`).toBeLessThan(MOST_STOPS);
    await page.keyboard.press('Tab');
    passed.push(await focused());
  }
  return passed;
}

async function press(page: Page, testId: string) {
  const passed = await tabTo(page, testId);
  await page.keyboard.press('Enter');
  return passed;
}

async function type(page: Page, testId: string, text: string) {
  await tabTo(page, testId);
  await page.keyboard.type(text);
}

async function recordTrade(page: Page, kind: string, day: string, price: string, rate: string) {
  await press(page, 'add-entry');
  await press(page, `kind-${kind}`);
  await press(page, 'entry-symbol');
  await expect(page.getByTestId('search-input')).toBeFocused();
  await page.keyboard.type('koru');
  await expect(page.getByTestId('search-result-KORU')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('entry-symbol')).toBeFocused();

  await type(page, 'entry-quantity', '100');
  await type(page, 'entry-unit_price_usd', price);
  await type(page, 'entry-purchased_on', day);
  await press(page, 'entry-details');
  await type(page, 'entry-base_rate', rate);
  await press(page, 'save-entry');
  await expect(page.getByTestId('add-entry')).toBeFocused();
}

test.use({
  viewport: { width: 1280, height: 760 },
  isMobile: false,
  hasTouch: false,
});

test('a tax year by keyboard alone, from the first purchase to the file for Hometax', async ({
  page,
}) => {
  await visit(page, '');
  expect(await press(page, 'tab-Portfolio')).toContain('popular-NVDA');
  expect(await tabTo(page, 'add-entry')).not.toContain('popular-NVDA');

  await recordTrade(page, 'buy', '02032026', '70', '1400');
  await recordTrade(page, 'sell', '06092026', '100', '1500');

  // ₩15,000,000 − ₩9,800,000 − the ₩2,500,000 deduction, at 22%.
  await press(page, 'open-tax');
  await expect(page.getByTestId('tax-total')).toHaveText('₩594,000');
  expect(await tabTo(page, 'back')).toHaveLength(2);

  await press(page, 'open-tax-lines');
  await press(page, 'back');
  await expect(page.getByTestId('open-tax-lines')).toBeFocused();

  await press(page, 'tax-export');
  const download = page.waitForEvent('download');
  await press(page, 'export-hometax');
  expect((await download).suggestedFilename()).toMatch(/2026.*\.xlsx$/);
});
