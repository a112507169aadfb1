// The states of Tax that an ordinary ledger never shows.
import { pinPrices } from '../support/prices';
import { inspect } from './inspect';
import { deviceOf, entry, openLedger, TOSS } from './ledger-scene';
import { visit } from './scene';
import { test } from './tour-test';

const atToss = (fields) => ({ account_id: TOSS, ...fields });

test('a year at two brokers, with a loss to realise and an RIA', async ({
  page,
  context,
  server,
}) => {
  await pinPrices(server, { TSLA: { price: '350' }, 'KRW=X': { price: '1400' } });
  await openLedger(context, server, [
    entry('buy', 'NVDA', '2024-03-04', '20', '850', { fee_usd: '42.5', base_rate: '1335.7' }),
    entry('sell', 'NVDA', '2024-12-03', '100', '140', { base_rate: '1413' }),
    entry('sell', 'NVDA', '2026-06-09', '100', '150', { fee_usd: '12', base_rate: '1427' }),
    entry('opening', 'AAPL', '2025-10-07', '40', '180', atToss({ rate: '1310' })),
    entry('buy', 'AAPL', '2026-01-13', '10', '250', atToss({ fee_usd: '2.5', base_rate: '1450' })),
    entry('sell', 'AAPL', '2026-07-14', '25', '260', atToss({ base_rate: '1455' })),
    entry('buy', 'TSLA', '2026-11-17', '16', '450', { base_rate: '1470' }),
  ]);
  const device = deviceOf(page);
  await visit(page, 'tax');
  // NVDA: 21,405,000 − 11,353,450 − 45,507. AAPL, averaged: 9,457,500 − 6,528,500 − 1,812.
  await device.see('tax-gain', '₩12,933,231');
  await device.see('tax-total', '₩2,295,300');
  // TSLA would lose 10,584,000 − 7,840,000, which leaves a tax of 1,691,620.
  await device.see('loss-TSLA', '−₩603,680');

  await device.tap('choose-year');
  await inspect(page, 'years');
  await device.tap('year-2024');
  await device.see('open-what-if', '2026년 손익');
  await device.seeNo('loss-TSLA');

  await visit(page, `broker?accountId=${TOSS}`);
  await page.getByRole('switch').click();
  await device.tap('save-broker');
  await device.seeNo('save-broker');
  await visit(page, 'tax');
  // 80% of the gain of a sale in July.
  await device.see('tax-ria', '−₩2,341,750');
  await device.scrollTo('typed-riaOutside1');
  await inspect(page, 'ria');
});

test('a tax that cannot be worked out', async ({ page, context, server }) => {
  await openLedger(context, server, [
    entry('buy', 'KO', '1995-03-06', '5', '14', { account_id: null }),
    entry('sell', 'KO', '2026-03-06', '80', '64', { account_id: null }),
  ]);
  const device = deviceOf(page);
  await visit(page, 'tax');
  await device.see('tax-oversold');
  await device.see('tax-missingRate');
  await device.see('tax-total', '—');
  await inspect(page, 'unknown');
  await device.tap('choose-broker');
  await inspect(page, 'brokers');
});
