import type { Page } from '@playwright/test';
import saved from '../../data/saved/device-store-1.json' with { type: 'json' };
import { fillEntry, recordPurchase, saveEntry } from '../acceptance/steps/portfolio';
import { seeWatchlist } from '../acceptance/steps/watchlist';
import { expect, test } from '../support/browser-test';
import { openApp } from '../support/open-app';

test.use({ locale: 'en-US' });

async function writeGuestPages(page: Page, pages: object[]) {
  await page.goto('../health');
  await page.evaluate(async (rows) => {
    const request = indexedDB.open('user-data-guest', 1);
    request.onupgradeneeded = () => {
      const store = request.result.createObjectStore('pages', { keyPath: 'position' });
      for (const row of rows) store.add(row);
    };
    await new Promise((resolve) => (request.onsuccess = resolve));
  }, pages);
}

test('a full store keeps the form open and says so, and loses nothing', async ({
  context,
  page,
  server,
}) => {
  const browser = await context.newCDPSession(page);
  const setQuota = (quotaSize?: number) =>
    browser.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize });
  await setQuota(2_000_000);
  const device = await openApp(page);
  await recordPurchase(device, 'AAPL', '10', '100');
  await setQuota(1);
  // Chromium looks at the quota again only when a write exceeds the room that it last saw.
  await page.evaluate(async () => {
    const request = indexedDB.open('user-data-guest');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const write = request.result.transaction('pages', 'readwrite');
    const noise = Array.from({ length: 1_000_000 }, Math.random);
    write.objectStore('pages').add({ position: 0, noise });
    await new Promise((resolve) => (write.onabort = resolve));
  });

  await device.tap('add-entry');
  await fillEntry(device, { symbol: 'MSFT', quantity: '3', unit_price_usd: '400' });
  await device.tap('save-entry');
  await device.seeText('Could not save on this device. Check its free space and try again.');
  await expect(page.getByTestId('entry-quantity')).toHaveValue('3');

  await setQuota();
  await saveEntry(device);
  await page.reload();
  await device.see('holding-AAPL');
  await device.see('holding-MSFT');
});

test('a tab killed in mid-write leaves what was saved before', async ({ context, page }) => {
  const device = await openApp(page);
  await recordPurchase(device, 'AAPL', '10', '100');
  // The page is written, and its transaction is then kept from committing.
  await page.evaluate(() => {
    const { add } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.add = function (value) {
      const request = add.call(this, value);
      const holdOpen = () => (this.count().onsuccess = holdOpen);
      request.addEventListener('success', () => console.log('written'));
      holdOpen();
      return request;
    };
  });
  await device.tap('add-entry');
  await fillEntry(device, { symbol: 'MSFT', quantity: '3', unit_price_usd: '400' });
  const written = page.waitForEvent('console', (message) => message.text() === 'written');
  await device.tap('save-entry');
  await written;
  await device.see('entry-form');
  const browser = await context.newCDPSession(page);
  const crashed = page.waitForEvent('crash');
  browser.send('Page.crash').catch(() => undefined);
  await crashed;

  await device.restart();
  await device.tap('tab-Portfolio');
  await device.see('holding-AAPL');
  await device.seeNo('holding-MSFT');
  await recordPurchase(device, 'MSFT', '3', '400');
  await device.see('holding-MSFT');
});

test('a store that cannot be read is reported, and not shown as empty', async ({ page }) => {
  await writeGuestPages(page, [{ position: 1, text: '{"format":99}' }]);
  const device = await openApp(page);
  await device.see('store-failed', 'Nothing was erased');
  await device.tap('tab-Portfolio');
  await device.see('store-failed');
  await device.seeNoText('No purchases recorded');
});

test("the first release's store in a browser still opens", async ({ page }) => {
  await writeGuestPages(page, saved.pages);
  const device = await openApp(page);
  await device.tap('tab-Watchlist');
  await seeWatchlist(device, saved.holds.watchlist);
  await device.tap('tab-Portfolio');
  await device.see('holding-AAPL-position', /^6 shares/);
  await device.see('set-aside-notice');
});
