// The steps of an import, which no address leads to.
import { confirm, csv, fixture, paste, pick } from '../support/import-page';
import { inspectWith } from './inspect-with';
import { visit } from './scene';
import { expect, test } from './tour-test';

const TYPED_ROWS = [
  '날짜\t종목\t구분\t몇 주\t가격',
  '03/04/2025\t작은 회사\t매수\t3\t10',
  '05/06/2025\t애플\t매도\t12\t210.5',
  '05/06/2025\t테슬라\t매수\t다섯\t300',
].join('\n');

test('an unknown table, through each kind of question to its undo', async ({ page }) => {
  await visit(page, 'import');
  await paste(page, TYPED_ROWS);
  await inspectWith(page, 'import-mapping');
  await page.getByTestId('map-quantity').click();
  await inspectWith(page, 'column-none');
  await page.getByTestId('column-몇 주').click();
  await page.getByTestId('import-next').click();
  await inspectWith(page, 'import-spelling');
  await page.getByTestId('spelling-dmy').click();
  await inspectWith(page, 'answer-ticker');
  await page.getByTestId('answer-ticker').fill('tiny');
  await page.keyboard.press('Enter');

  await page.getByTestId('answer-price').fill('150');
  await page.getByTestId('answer-rate').fill('1.35');
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('answer-rate')).toHaveAttribute('aria-invalid', 'true');
  await inspectWith(page, 'answer-rate');
  await page.getByTestId('answer-rate').fill('1,350');
  await page.keyboard.press('Enter');

  await inspectWith(page, 'import-preview');
  await page.getByTestId('import-account').click();
  await inspectWith(page, 'new-account');
  await page.keyboard.press('Escape');
  await confirm(page);
  await inspectWith(page, 'import-done');
});

test('a refused file, a backup and a file of rates', async ({ page }) => {
  await visit(page, 'import');
  await pick(page, fixture('release-1/backup.json'));
  await inspectWith(page, 'import-backup');
  await confirm(page);
  await page.getByTestId('import-another').click();
  await pick(page, fixture('locked/history.xlsx'));
  await inspectWith(page, 'import-fault');
  await pick(page, csv('날짜,환율\n2024-03-07,1335.70\n2024-05-31,1.37\n2024-12-05,1413\n'));
  await inspectWith(page, 'import-rates');
});
