import { bundledSymbols } from '@seohak/contract/symbols';
import { pinPrices } from '../../support/prices';
import type { Scenario } from '../driver';
import { addToWatchlist, reorderWatchlist, seeWatchlist, watchRow } from '../steps/watchlist';

export const marketScenarios: Scenario[] = [
  {
    name: '1. Watchlist add',
    async run({ openDevice }) {
      const device = await openDevice();
      await device.tap('tab-Watchlist');
      await device.seeText('Add your first stock');

      await addToWatchlist(device, ['AAPL']);

      await device.see('watch-price-AAPL', /^\$[\d,]+\.\d\d$/);
      await device.see('watch-sparkline-AAPL');
      await device.seeNoText('Add your first stock');
    },
  },
  {
    name: '2. Drag reorder',
    async run({ openDevice }) {
      const device = await openDevice();
      await addToWatchlist(device, ['AAPL', 'BA', 'C']);
      await seeWatchlist(device, ['AAPL', 'BA', 'C']);

      await reorderWatchlist(device, 'C', 'AAPL');
      await seeWatchlist(device, ['C', 'AAPL', 'BA']);
      await device.restart();

      await device.tap('tab-Watchlist');
      await seeWatchlist(device, ['C', 'AAPL', 'BA']);
    },
  },
  {
    name: '2. Drag reorder, in a scrolled list of 50',
    async run({ openDevice }) {
      const symbols = bundledSymbols.slice(0, 51).map(({ symbol }) => symbol);
      const oneTooMany = symbols.pop()!;
      const [a, b, c, d, e] = symbols.slice(30) as [string, string, string, string, string];
      const device = await openDevice();
      await addToWatchlist(device, symbols);

      await device.tap('watchlist-add');
      await device.type('search-input', oneTooMany);
      await device.tap(`search-add-${oneTooMany}`);
      await device.seeText('A watchlist holds up to 50 stocks.');
      await device.tap('back');

      await device.scrollTo(watchRow(c), 'watchlist');
      await reorderWatchlist(device, d, b);
      await seeWatchlist(device, [a, d, b, c, e]);
      await device.restart();

      await device.tap('tab-Watchlist');
      await device.scrollTo(watchRow(c), 'watchlist');
      await seeWatchlist(device, [a, d, b, c, e]);
    },
  },
  {
    name: '4. Currency toggle',
    async run({ server, openDevice }) {
      await pinPrices(server, { 'KRW=X': { price: '1350' }, AAPL: { price: '100' } });
      const device = await openDevice();
      await addToWatchlist(device, ['AAPL']);
      await device.see('watch-price-AAPL', /^\$100\.00$/);

      await device.tap('currency-KRW');

      await device.see('watch-price-AAPL', /^₩135,000$/);
    },
  },
  {
    name: '9. Index source switch',
    async run({ openDevice }) {
      const device = await openDevice();
      const seeBadges = async (badge: string) => {
        for (const code of ['NASDAQ', 'SP500', 'DOW']) await device.see(`source-${code}`, badge);
      };

      await device.setClock('2027-01-05T11:00:00-05:00');
      await device.see('session', 'Regular');
      await seeBadges('Index');

      await device.setClock('2027-01-05T21:00:00-05:00');
      await device.see('session', 'Closed');
      await seeBadges('Futures');
    },
  },
];
