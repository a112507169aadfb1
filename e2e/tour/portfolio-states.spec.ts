// The states of Portfolio, its forms and History that an ordinary ledger never shows.
import { marketClient } from '../support/market-client';
import { inspect } from './inspect';
import { deviceOf, entry, KIWOOM, openLedger } from './ledger-scene';
import { visit } from './scene';
import { expect, test } from './tour-test';

test('a ledger in doubt says why, and leads to the cure', async ({ page, context, server }) => {
  const { items } = await marketClient(server).closes('NVDA', '2024-03-04');
  await openLedger(context, server, [
    entry('buy', 'NVDA', '2024-03-04', '20', items[0].values[0]),
    entry('sell', 'AAPL', '2026-05-04', '8', '220'),
    entry('buy', 'TWTR', '2026-03-04', '5', '40'),
    entry('buy', 'KO', '1995-03-06', '5', '14'),
    entry('opening', 'MSFT', '2026-12-08', '1000000', '300'),
    entry('buy', 'TSLA', '2026-03-06', '1', '364'),
  ]);
  await server.sql("UPDATE entries SET kind = 'spinoff' WHERE symbol = 'TSLA'");
  const device = deviceOf(page);
  await visit(page, 'portfolio');
  await device.see('notice-oversold', 'AAPL');
  await device.see('notice-unreadable', '1건');
  await device.see('notice-restated', 'NVDA');
  await device.see('notice-missingPrice', 'TWTR');
  await device.see('notice-missingRate', 'KO');
  await device.see('notice-missingAverageRate', 'MSFT');
  await inspect(page, 'doubts');

  await page.getByTestId('notice-restated').getByRole('button').tap();
  await device.see('restatement');
  await inspect(page, 'restatement');
  await device.tap('back');

  await page.getByTestId('notice-missingAverageRate').getByRole('button').tap();
  await device.tap('add-average-rate');
  await device.type('entry-rate', '1,300');
  await device.tap('save-entry');
  await device.see('holding-paid', '₩390,000,000,000');
  await device.seeNo('add-average-rate');
  await inspect(page, 'billions');
});

test('forms show their errors, and ask before they lose anything', async ({
  page,
  context,
  server,
}) => {
  await openLedger(context, server, [entry('buy', 'KO', '2026-03-04', '5', '60')]);
  const device = deviceOf(page);
  await visit(page, 'portfolio');
  await device.tap('holding-KO');
  await device.tap('holding-sell');
  await device.tap('entry-details');
  await device.type('entry-quantity', '1');
  await device.type('entry-unit_price_usd', '70');
  await device.type('entry-settled_on', '2026-01-02');
  await device.scrollTo('entry-symbol');
  await device.tap('save-entry');
  await expect(page.getByTestId('entry-settled_on-error')).toBeInViewport();
  await device.seeText('2026년 1월 2일');
  await inspect(page, 'sale-error');
  await device.tap('back');
  await inspect(page, 'discard');
  await device.tap('confirm-accept');

  await visit(page, `broker?accountId=${KIWOOM}`);
  await device.type('broker-name', '토스증권');
  await page.getByRole('switch').click();
  await device.tap('save-broker');
  await device.see('broker-name-error', '이미 쓰고 있는');
  await inspect(page, 'broker-error');
  await device.tap('delete-broker');
  await device.see('confirm-dialog', '1건도 함께 삭제');
});

test.describe(() => {
  test.use({ hasFailingRequests: true });

  test('History without closes offers a retry', async ({ page, context }) => {
    await context.route('**/history/closes*', (route) => route.abort());
    const device = deviceOf(page);
    await visit(page, 'portfolio');
    await device.tap('show-demo');
    await device.see('demo-notice');
    await inspect(page, 'sample');

    await visit(page, 'history');
    await device.see('history', '불러오지 못했어요');
    await inspect(page, 'history-failed');
    await context.unrouteAll();
    await device.tapText('다시 시도');
    await device.see('history-value', /\$\d/);
  });
});
