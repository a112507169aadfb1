import type { Page } from '@playwright/test';
import { bundledSymbols } from '@seohak/contract/symbols';
import { longLedger, signInWithEntries } from '../support/long-ledger';
import { openSignedIn } from '../support/sign-in-page';
import { expect, test } from './portfolio-test';

const MOST_ROWS_DRAWN = 60;

function scrollToEnd(page: Page, listId: string) {
  return page.getByTestId(listId).evaluate((list) => list.scrollTo(0, list.scrollHeight));
}

test('500 holdings and 10,000 entries of one draw only the rows in view', async ({
  context,
  page,
  server,
  openPortfolio,
}) => {
  const listed = bundledSymbols.slice(0, 250).map(({ symbol }) => symbol);
  const delisted = Array.from({ length: 250 }, (_, index) => `ZZ${index + 100}`);
  const entries = [...longLedger([...listed, ...delisted], 500), ...longLedger(['MSFT'], 10_000)];
  await openSignedIn(context, await signInWithEntries(server, entries));
  const device = await openPortfolio();
  await device.seeText('Holdings 500');
  await device.see('notice-missingPrice', 'and 247 more');
  await device.see('allocation-others', '%');
  await expect(async () => {
    await scrollToEnd(page, 'holdings-list');
    await expect(page.getByTestId('holding-ZZ349')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await page.getByTestId(/^holding-\w+$/).count()).toBeLessThan(MOST_ROWS_DRAWN);

  await page.goto('holding/MSFT');
  await device.see('entry-count', '10,001 entries');
  await expect(async () => {
    await scrollToEnd(page, 'entries-list');
    await expect(page.getByText('1.25 shares × $50.00').last()).toBeInViewport({ timeout: 1000 });
  }).toPass();
  expect(await page.getByTestId('entry').count()).toBeLessThan(MOST_ROWS_DRAWN);
});
