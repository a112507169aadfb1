import { fillEntry, recordEntry, recordPurchase, saveEntry } from '../acceptance/steps/portfolio';
import { pinPrices } from '../support/prices';
import { expect, test } from './portfolio-test';

test('a quick start shows won paid and the currency gain, and amounts can be hidden', async ({
  page,
  server,
  openPortfolio,
}) => {
  await pinPrices(server, {
    AAPL: { price: '100' },
    MSFT: { price: null },
    'KRW=X': { price: '1450' },
  });
  const device = await openPortfolio();
  await device.tap('quick-start');
  await fillEntry(device, { symbol: 'AAPL', quantity: '１０', unit_price_usd: '$100' });
  await device.type('entry-rate', '1,200');
  await device.tap('save-and-next');
  await device.see('entry-symbol', /^(?!.*AAPL)/);
  await fillEntry(device, { symbol: 'MSFT', quantity: '1,250.5', unit_price_usd: '400' });
  await saveEntry(device);

  await device.tap('currency-KRW');
  await device.see('total-value', '₩1,450,000');
  await device.see('total-return', '₩0 (0.00%)');
  await device.see('total-paid', '₩1,200,000');
  await device.see('total-currency-gain', '+₩250,000');
  await device.see('total-return-with-currency', '+20.83%');
  await device.see('holding-MSFT-value', '—');
  await device.see('notice-missingPrice', 'MSFT');
  await expect(page.getByTestId('portfolio')).not.toContainText(/account/i);

  await device.tap('total-hide-amounts');
  await device.see('total-value', '••••');
  await expect(page.getByTestId('portfolio')).not.toContainText(
    /1,450,000|1,200,000|250,000|10 shares/,
  );
});

test('sales are checked against what is held, and a closed position keeps its result', async ({
  server,
  openPortfolio,
}) => {
  await pinPrices(server, { MSFT: { price: '110', prev_close: '100' } });
  const device = await openPortfolio();
  const bought = { symbol: 'MSFT', purchased_on: '2025-03-03' };
  await recordEntry(device, 'buy', {
    ...bought,
    quantity: '10',
    unit_price_usd: '90',
    fee_usd: '1.5',
  });
  await device.seeNo('total-today-with-trades');
  await recordPurchase(device, 'MSFT', '10', '108');
  await device.see('total-today', '+$200.00');
  await device.see('total-today-with-trades', '+$120.00');
  await recordEntry(device, 'dividend', { symbol: 'MSFT', amount_usd: '20' });

  await device.tap('holding-MSFT');
  await device.tap('holding-sell');
  await fillEntry(device, { quantity: '21', unit_price_usd: '110' });
  await device.tap('save-entry');
  await device.see('entry-quantity-error', 'More than the 20 held');
  await device.tap('all-shares');
  await saveEntry(device);
  await device.see('holding-closed');
  await device.see('holding-realized', '+$220.00');
  await device.see('holding-withheld', '$3.00');
  await device.see('holding-fees', '$1.50');

  await device.tapText('10 shares × $90.00');
  await device.type('entry-quantity', '5');
  await device.tap('save-entry');
  await device.see('ledger-error', 'too few shares');
  await device.tap('delete-entry');
  await device.tap('confirm-accept');
  await device.see('oversale', 'more than the 10 held');
  await device.tapText('Undo');
  await device.seeNo('oversale');

  await device.restart();
  await device.see('nothing-held');
  await device.tap('open-closed');
  await device.see('closed-MSFT', '+$220.00');
});

test('a known split applies by itself, and a price that already reflects it is asked about', async ({
  server,
  openPortfolio,
}) => {
  await pinPrices(server, { NVDA: { price: '120' } });
  const closes = await server.api.GET('/history/closes', {
    params: { query: { symbols: 'NVDA', from: '2024-03-04' } },
  });
  const adjustedClose = closes.data!.items[0]!.values[0]!;
  const device = await openPortfolio();
  const trade = { symbol: 'NVDA', quantity: '2', purchased_on: '2024-03-04' };
  await recordEntry(device, 'buy', { ...trade, unit_price_usd: '900' });
  await device.see('holding-NVDA-position', '20 shares · avg $90.00');
  await device.see('holding-NVDA-return', '+33.33%');
  await recordEntry(device, 'split', {
    symbol: 'NVDA',
    ratio_old: '1',
    ratio_new: '10',
    purchased_on: '2024-06-12',
  });
  await recordEntry(device, 'buy', { ...trade, unit_price_usd: adjustedClose });
  await device.see('holding-NVDA-position', '40 shares');

  await device.see('notice-restated', 'NVDA');
  await device.tapText('Review');
  await device.tapText('Yes, adjusted');
  await device.see('holding-quantity', '22 shares');
  await device.seeNo('restatement');

  await device.tapText('10 for 1');
  await device.tap('delete-entry');
  await device.tap('confirm-accept');
  await device.see('split-applied', 'Jun 10, 2024');
  await device.see('holding-quantity', '22 shares');
});

test('shares bought by amount follow a rename and a transfer between brokers', async ({
  openPortfolio,
}) => {
  const device = await openPortfolio();
  await device.tap('add-entry');
  await device.tap('by-amount');
  await fillEntry(device, { symbol: 'AAPL', amount_usd: '100', unit_price_usd: '30' });
  await device.see('entry-total', '3.333333');
  await saveEntry(device);
  await device.see('total-cost', '$100.00');

  await device.tap('open-brokers');
  await device.tap('add-broker');
  await device.tap('save-broker');
  await device.see('broker-error');
  await device.tap('broker-kiwoom');
  await device.tap('save-broker');
  await device.see('brokers', 'Kiwoom');
  await device.tap('back');

  await device.tap('holding-AAPL');
  await device.tap('holding-buy');
  await device.tap('kind-other');
  await device.tap('kind-transfer');
  await device.tapText('Kiwoom');
  await device.type('entry-quantity', '3');
  await saveEntry(device);
  await device.tap('holding-buy');
  await device.tap('kind-other');
  await device.tap('kind-rename');
  await device.tap('entry-to_symbol');
  await device.tap('search-result-TSLA');
  await saveEntry(device);
  await device.see('entry-count', '3 entries');

  await device.restart();
  await device.see('holding-TSLA-position', '3.333333 shares');
  await device.tap('account-filter-default');
  await device.see('holding-TSLA-position', '0.333333 shares');
  await device.see('total-cost', '$10.00');
});

test('typed text is not lost without a question', async ({ page, openPortfolio }) => {
  const device = await openPortfolio();
  await device.tap('add-entry');
  await device.type('entry-quantity', '7');
  await device.tap('back');
  await device.tap('confirm-cancel');
  await expect(page.getByTestId('entry-quantity')).toHaveValue('7');
  await device.tap('back');
  await device.tap('confirm-accept');
  await device.see('portfolio-empty');
});

test('the sample portfolio sorts, survives a restart and gives way to a real entry', async ({
  openPortfolio,
}) => {
  const device = await openPortfolio();
  await device.tap('show-demo');
  await device.tap('remove-demo');
  await device.tap('show-demo');
  await device.restart();
  await device.see('demo-notice');
  await device.tap('sort-holdings');
  await device.tap('sort-symbol');
  await device.seeOrder(['holding-AAPL', 'holding-MSFT', 'holding-NVDA']);

  await recordPurchase(device, 'AAPL', '1', '100');
  await device.seeNo('demo-notice');
  await device.see('total-cost', '$100.00');
});
