import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from '../support/browser-test';
import { confirm, csv, fixture, paste, pick } from '../support/import-page';
import { shown } from '../support/shown';
import { signIn } from '../support/sign-in';
import { openSignedIn } from '../support/sign-in-page';

const RATES = csv('date,rate\n2024-03-07,1335.70\n2024-05-31,1376.50\n2024-12-05,1413.00\n');

async function download(page: Page, button: string) {
  const started = page.waitForEvent('download');
  await shown(page, button).click();
  return (await started).path();
}

test('a CP949 file goes from the picker to the Tax screen, is never uploaded, and is undone', async ({
  page,
}) => {
  const writes: string[] = [];
  page.on('request', (request) => request.postData() !== null && writes.push(request.url()));
  await page.goto('./portfolio');
  await page.getByTestId('open-import').first().click();
  await pick(page, fixture('brokers/kiwoom-history-cp949.csv'));
  await expect(page.getByText('키움증권 거래내역')).toBeVisible();
  await expect(page.getByTestId('import-account')).toContainText('키움증권 · 새 계좌');
  await expect(page.getByTestId('preview-NVDA')).toHaveText('50주');
  await expect(page.getByText('파일 잔고와 일치')).toBeVisible();
  await confirm(page);

  // The server's rates are the sample's, so Hometax rows wait for a file of official ones.
  await page.goto('./export?year=2024');
  await expect(page.getByTestId('hometax-sampleRate')).toBeVisible();
  await expect(page.getByTestId('export-hometax')).toBeDisabled();
  await pick(page, RATES, 'export-load-rates');
  await page.getByTestId('import-confirm').click();
  const workbook = unzipSync(await readFile(await download(page, 'export-hometax')));
  expect(strFromU8(workbook['xl/worksheets/sheet1.xml']!)).toContain('<v>39564000</v>');
  expect(strFromU8(workbook['xl/sharedStrings.xml']!)).toContain('엔비디아');

  await page.goto('./tax');
  await expect(page.getByTestId('tax-national')).toHaveText('₩3,295,320');
  await expect(page.getByTestId('tax-local')).toHaveText('₩329,530');

  await page.goto('./import');
  await pick(page, fixture('brokers/kiwoom-history-cp949.csv'));
  await expect(page.getByTestId('import-heading')).toHaveText('새로 가져올 내용이 없어요');
  await expect(page.getByTestId('tally-duplicates')).toHaveText('5건');
  await page.getByTestId('import-start-over').click();
  await page.getByTestId('undo-kiwoom').click();
  await expect(page.getByText('5건을 되돌렸어요')).toBeVisible();
  await page.goto('./portfolio');
  await expect(page.getByText('기록한 매수가 없어요')).toBeVisible();
  expect(writes).toEqual([]);

  await page.goto('./import');
  await pick(page, fixture('brokers/kiwoom-history-cp949.csv'));
  await confirm(page);
  await page.getByTestId('import-to-portfolio').click();
  await expect(page.getByTestId('holding-NVDA-position')).toContainText('50주');
});

test('a dropped PDF and a picked workbook are read in the browser, and a locked one is refused', async ({
  page,
}) => {
  await page.goto('./import');
  await pick(page, fixture('locked/history.xlsx'));
  await expect(page.getByTestId('import-fault')).toContainText('암호가 걸린 파일이에요');

  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], 'statement.pdf'));
      return transfer;
    },
    [...(await readFile(fixture('brokers/toss-statement.pdf')))],
  );
  await page.getByTestId('import-start').dispatchEvent('drop', { dataTransfer });
  await expect(page.getByTestId('preview-AAPL')).toHaveText('0.123456주');
  await expect(page.getByTestId('preview-NVDA')).toHaveText('50주');
  await confirm(page);

  await page.getByTestId('import-another').click();
  await pick(page, fixture('brokers/samsung-history.xlsx'));
  await expect(page.getByTestId('preview-NVDA')).toHaveText('100주');
});

test('pasted rows are mapped and asked about once', async ({ page }) => {
  const rows = (date: string) => `날짜\t종목\t구분\t몇 주\t가격\n${date}\t작은 회사\t매수\t3\t10`;
  await page.goto('./import');
  await paste(page, rows('03/04/2025'));
  await expect(page.getByTestId('import-next')).toBeDisabled();
  await page.getByTestId('map-quantity').click();
  await page.getByTestId('column-몇 주').click();
  await page.getByTestId('import-next').click();
  await page.getByTestId('spelling-dmy').click();
  await page.getByTestId('answer-ticker').fill('tiny');
  await page.getByTestId('import-next').click();
  await expect(page.getByText('2025년 4월 3일', { exact: true }).last()).toBeVisible();
  await confirm(page);

  await page.getByTestId('import-undo').click();
  await page.getByText('다시 넣기').click();
  await expect(page.getByTestId('undo-mapped')).toBeVisible();
  await paste(page, rows('2025-05-01'));
  await expect(page.getByTestId('preview-TINY')).toHaveText('6주');
});

test("Yahoo's restated lots are asked about before the known split applies", async ({ page }) => {
  await page.goto('./import');
  await expect
    .poll(() =>
      page.evaluate(() =>
        performance.getEntriesByType('resource').some(({ name }) => name.endsWith('/market')),
      ),
    )
    .toBe(true);
  await pick(page, fixture('brokers/yahoo-portfolio.csv'));
  await page.getByTestId('answer-restated').click();
  await expect(page.getByTestId('preview-NVDA')).toHaveText('50주');
  await confirm(page);
  await page.getByTestId('import-to-portfolio').click();
  await expect(page.getByTestId('holding-NVDA-position')).toContainText('50주');
});

test("a guest's backup and ledger file each restore the ledger on another device", async ({
  page,
  browser,
  baseURL,
}) => {
  await page.goto('./import');
  await pick(page, fixture('release-1/backup.json'));
  await confirm(page);
  await page.goto('./export');
  const backup = await download(page, 'export-backup');
  const ledger = await download(page, 'export-ledger');

  for (const file of [ledger, backup]) {
    const other = await browser.newPage({ baseURL, locale: 'ko-KR' });
    await other.goto('./import');
    await pick(other, file);
    await confirm(other);
    await other.getByTestId('import-to-portfolio').click();
    await expect(other.getByTestId('holding-NVDA-position')).toContainText('50주');
    await other.getByTestId('tab-Watchlist').click();
    if (file === backup) await expect(other.getByText('BRK.B').first()).toBeVisible();
    await other.close();
  }
});

test('an import syncs, is undone and comes back, for two users with the same file', async ({
  browser,
  baseURL,
  server,
}) => {
  for (const user of [await signIn(server), await signIn(server)]) {
    const stored = async () =>
      (await user.api.GET('/lots')).data?.items.filter(({ deleted }) => !deleted).length;
    const context = await browser.newContext({ baseURL, locale: 'ko-KR' });
    await openSignedIn(context, user);
    const page = await context.newPage();
    await page.goto('./import');
    for (let round = 0; round < 2; round += 1) {
      await pick(page, fixture('brokers/meritz-history-cp949.csv'));
      await confirm(page);
      await expect.poll(stored).toBe(4);
      await page.getByTestId('import-undo').click();
      await expect.poll(stored).toBe(0);
    }
    await context.close();
  }
});
