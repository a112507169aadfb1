import { recordEntry } from '../acceptance/steps/portfolio';
import { openApp } from '../support/open-app';
import { pinPrices } from '../support/prices';
import { signIn } from '../support/sign-in';
import { openSignedIn } from '../support/sign-in-page';
import { test } from './portfolio-test';

const trade = (purchased_on, quantity, unit_price_usd, fee_usd, base_rate) => ({
  symbol: 'NVDA',
  purchased_on,
  quantity,
  unit_price_usd,
  fee_usd,
  base_rate,
});

async function openTax(device) {
  await device.tap('tab-Portfolio');
  await device.see('holding-NVDA');
  await device.tap('open-tax');
}

test('NVDA across its split, typed in, gives the same tax on two devices', async ({
  browser,
  baseURL,
  context,
  server,
  openPortfolio,
}) => {
  const user = await signIn(server, { nickname: 'seohak' });
  await openSignedIn(context, user);
  const first = await openPortfolio();
  await recordEntry(first, 'buy', trade('2024-03-04', '20', '850', '42.50', '1,335.70'));
  await recordEntry(first, 'buy', trade('2024-05-29', '10', '1,100', '27.50', '1,376.50'));
  // The provider knows this split too: it must count once.
  const split = { symbol: 'NVDA', ratio_old: '1', ratio_new: '10', purchased_on: '2024-06-10' };
  await recordEntry(first, 'split', split);
  await recordEntry(first, 'sell', trade('2024-12-03', '250', '140', '88.48', '1,413.00'));
  await openTax(first);
  await first.see('tax-national', '₩3,295,320');
  await first.see('tax-local', '₩329,530');

  const abroad = await browser.newContext({ baseURL, timezoneId: 'America/Los_Angeles' });
  await openSignedIn(abroad, await signIn(server, { email: user.email }));
  const second = await openApp(await abroad.newPage());
  await openTax(second);
  await second.see('tax-national', '₩3,295,320');
  await second.see('tax-local', '₩329,530');
  await second.tap('open-tax-lines');
  await second.seeText('Acquired 2024-03-07 · NVDA');
  await second.tap('back');

  await second.tap('choose-broker');
  await second.tap('broker-toss');
  await second.see('tax-national', '₩3,042,150');
  await first.restart();
  await openTax(first);
  await first.see('tax-national', '₩3,042,150');
  await abroad.close();
});

test('the provider’s split and rates apply by themselves, and still do without the server', async ({
  context,
  page,
  server,
  openPortfolio,
}) => {
  await pinPrices(server, { NVDA: { price: '140' }, 'KRW=X': { price: '1400' } });
  const device = await openPortfolio();
  const nvda = (purchased_on, quantity, unit_price_usd) => ({
    symbol: 'NVDA',
    purchased_on,
    quantity,
    unit_price_usd,
  });
  await recordEntry(device, 'buy', nvda('2024-03-04', '20', '850'));
  await device.see('holding-NVDA-position', '200');
  await recordEntry(device, 'sell', nvda('2024-12-03', '150', '140'));
  await openTax(device);
  await device.see('tax-total', /₩\d/);
  await device.see('tax-provisional', 'Sample rate');
  const total = await page.getByTestId('tax-total').innerText();

  await context.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await device.restart();
  await openTax(device);
  await device.see('tax-total', total);

  await device.tap('typed-otherGain');
  await device.tap('amount-minus');
  await device.type('amount', '100,000,000');
  await device.tap('save-amount');
  await device.see('tax-total', /^₩0$/);
  await device.tap('open-what-if');
  await device.see('what-if-gain', /\+₩\d/);
});
