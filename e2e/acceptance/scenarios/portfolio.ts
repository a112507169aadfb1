import { pinPrices } from '../../support/prices';
import type { Device, Scenario } from '../driver';
import { fillEntry, recordPurchase } from '../steps/portfolio';

async function buyTwoLots(device: Device) {
  await recordPurchase(device, 'AAPL', '10', '100');
  await recordPurchase(device, 'AAPL', '10', '120');
}

export const portfolioScenarios: Scenario[] = [
  {
    name: '5. Average cost',
    async run({ openDevice }) {
      const device = await openDevice();
      await device.tap('tab-Portfolio');
      await device.seeText('No purchases recorded');
      await buyTwoLots(device);
      await device.see('holding-AAPL-position', '20 shares · avg $110.00');
      await device.tap('holding-AAPL');
      await device.see('holding-quantity', '20 shares');
      await device.see('holding-average', '$110.00');
      await device.see('holding-cost', '$2,200.00');
    },
  },
  {
    name: '6. Day P/L',
    async run({ server, openDevice }) {
      await pinPrices(server, { AAPL: { price: '118', prev_close: '115' } });
      const device = await openDevice();
      await buyTwoLots(device);
      await device.see('total-today', '+$60.00 (+2.61%)');
      await device.see('holding-AAPL-today', '+$60.00');
    },
  },
  {
    name: '7. Lot deletion',
    async run({ server, openDevice }) {
      await pinPrices(server, { AAPL: { price: '100' }, MSFT: { price: '100' } });
      const device = await openDevice();
      await recordPurchase(device, 'MSFT', '10', '90');
      await recordPurchase(device, 'AAPL', '10', '100');
      await recordPurchase(device, 'AAPL', '10', '100');
      await device.see('total-value', '$3,000.00');
      await device.see('allocation-AAPL', '66.7%');

      await device.tap('holding-AAPL');
      await device.see('entry-count', '2 entries');
      await device.swipeLeft('entry');
      await device.tap('entry-delete');
      await device.tap('confirm-accept');
      await device.see('entry-count', '1 entry');
      await device.see('holding-cost', '$1,000.00');

      await device.tap('back');
      await device.see('total-value', '$2,000.00');
      await device.see('total-cost', '$1,900.00');
      await device.see('allocation-AAPL', '50.0%');
    },
  },
  {
    name: '8. Purchase validation',
    async run({ openDevice }) {
      const device = await openDevice();
      await device.tap('tab-Portfolio');
      await device.tap('add-entry');
      await fillEntry(device, { symbol: 'AAPL', quantity: '0', unit_price_usd: '100' });
      await device.tap('save-entry');
      await device.see('entry-quantity-error', 'Must be more than 0.');
      await device.seeOrder(['entry-quantity', 'entry-quantity-error', 'entry-unit_price_usd']);

      await device.restart();
      await device.tap('tab-Portfolio');
      await device.seeText('No purchases recorded');
    },
  },
];
