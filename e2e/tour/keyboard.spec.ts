import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser-test';
import { visit } from './scene';

const MOST_STOPS = 60;

/** Presses Tab until `testId` has the focus, and returns the test ids passed on the way. */
async function tabTo(page: Page, testId: string) {
  await expect(page.getByTestId(testId).filter({ visible: true })).toBeVisible();
  const passed: (string | null | undefined)[] = [];
  while (passed.at(-1) !== testId) {
    expect(passed.length, `Tab reaches ${testId}`).toBeLessThan(MOST_STOPS);
    await page.keyboard.press('Tab');
    passed.push(await page.evaluate(() => document.activeElement?.getAttribute('data-testid')));
  }
  return passed;
}

async function press(page: Page, testId: string) {
  const passed = await tabTo(page, testId);
  await page.keyboard.press('Enter');
  return passed;
}

test.use({ viewport: { width: 1280, height: 760 }, isMobile: false, hasTouch: false });

test('a purchase is recorded by keyboard alone, past no control of a hidden tab', async ({
  page,
}) => {
  await visit(page, '');
  expect(await press(page, 'tab-Portfolio')).toContain('popular-NVDA');
  expect(await press(page, 'add-entry')).not.toContain('popular-NVDA');

  await press(page, 'entry-symbol');
  await expect(page.getByTestId('search-input')).toBeFocused();
  await page.keyboard.type('koru');
  await expect(page.getByTestId('search-result-KORU')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('entry-symbol')).toContainText('KORU');

  await tabTo(page, 'entry-quantity');
  await page.keyboard.type('3');
  await tabTo(page, 'entry-unit_price_usd');
  await page.keyboard.type('70');
  await press(page, 'save-entry');
  await expect(page.getByTestId('total-cost')).toHaveText('$210.00');
});
