import { recordEntry } from '../acceptance/steps/portfolio';
import { centreOf, touch } from '../support/touch';
import { expect, test } from './portfolio-test';

const purchase = {
  symbol: 'MSFT',
  quantity: '10',
  unit_price_usd: '400',
  purchased_on: '2025-03-03',
  rate: '1400',
};

test('history draws value against money put in, with a crosshair for finger and keys', async ({
  page,
  openPortfolio,
}) => {
  const device = await openPortfolio();
  await recordEntry(device, 'buy', purchase);
  await expect(page.getByTestId('donut-chart').locator('canvas')).toBeVisible();
  await device.tap('history-line');
  await device.tap('range-all');
  await device.see('put-in', '$4,000.00');
  // One purchase and no other flow: both ways of weighting give the plain return.
  const value = Number((await page.getByTestId('history-value').innerText()).replace(/[$,]/g, ''));
  const percent = (await page.getByTestId('time-weighted').innerText()).replace('−', '-');
  expect(parseFloat(percent)).toBeCloseTo(value / 40 - 100, 1);
  await device.see('money-weighted', await page.getByTestId('time-weighted').innerText());
  await device.see('benchmark-value', /\$[\d,]+\.\d\d/);

  const chart = page.getByRole('slider');
  await chart.press('Home');
  await device.see('crosshair', 'Mar 3, 2025');
  await device.see('crosshair', 'Money put in $4,000.00');
  await chart.press('ArrowRight');
  await device.see('crosshair', 'Mar 4, 2025');
  await chart.blur();
  await device.seeNo('crosshair');

  const from = await centreOf(chart);
  const dragging = touch(page, from, { to: { x: from.x + 60, y: from.y }, restMs: 3000 });
  await device.see('crosshair', 'Value $');
  await dragging;
  await device.seeNo('crosshair');

  await device.tap('currency-KRW');
  await device.see('put-in', '₩5,600,000');
  await device.tap('back');
  await expect(page.getByTestId('donut-chart').locator('canvas')).toBeVisible();
});

test('without WebGL the figures stand as text, and no chart code is fetched', async ({
  page,
  openPortfolio,
}) => {
  await page.addInitScript('HTMLCanvasElement.prototype.getContext = () => null');
  const requested: string[] = [];
  page.on('request', (request) => requested.push(request.url()));
  const device = await openPortfolio();
  await recordEntry(device, 'buy', purchase);
  await device.see('donut-chart', 'The chart cannot be drawn');
  await device.see('allocation-MSFT', '100.0%');
  await device.tap('open-history');
  await device.see('history-chart', 'The chart cannot be drawn');
  await device.see('put-in', '$4,000.00');
  expect(requested.filter((url) => url.includes('canvaskit'))).toEqual([]);
});
