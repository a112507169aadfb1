import { deepEqual } from 'node:assert/strict';
import { answerOf } from '@seohak/contract';
import { signIn, type TestUser } from '../../support/sign-in';
import type { Scenario, World } from '../driver';
import { recordPurchase } from '../steps/portfolio';
import { signInOn } from '../steps/sign-in';
import { addToWatchlist, reorderWatchlist, seeWatchlist } from '../steps/watchlist';

async function signedInDevice({ server, openDevice }: World, user: TestUser) {
  const device = await openDevice();
  await signInOn(device, server, user.email);
  return device;
}

export const syncScenarios: Scenario[] = [
  {
    name: '3. Cross-device sync',
    async run(world) {
      const user = await signIn(world.server, { nickname: 'seohak' });
      const first = await signedInDevice(world, user);
      await addToWatchlist(first, ['AAPL', 'MSFT', 'NVDA']);
      await first.seeNo('watch-pending-NVDA');
      const second = await signedInDevice(world, user);
      await second.tap('tab-Watchlist');
      await seeWatchlist(second, ['AAPL', 'MSFT', 'NVDA']);

      await reorderWatchlist(first, 'NVDA', 'AAPL');
      await seeWatchlist(first, ['NVDA', 'AAPL', 'MSFT']);
      await second.refresh('watchlist');
      await seeWatchlist(second, ['NVDA', 'AAPL', 'MSFT']);
    },
  },
  {
    name: '12. Offline edit',
    async run(world) {
      const user = await signIn(world.server, { nickname: 'seohak' });
      const stored = async () =>
        (await answerOf(user.api.GET('/lots'))).items.map((lot) => [lot.symbol, lot.quantity]);
      const device = await signedInDevice(world, user);
      const other = await signedInDevice(world, user);
      await other.tap('tab-Portfolio');

      await device.setOffline(true);
      await recordPurchase(device, 'AAPL', '10', '100');
      await device.see('holding-AAPL');
      await device.see('pending-icon');
      deepEqual(await stored(), []);

      await device.setOffline(false);
      await device.seeNo('pending-icon');
      deepEqual(await stored(), [['AAPL', '10']]);
      // Nobody touches the other device: its own refresh brings the purchase.
      await other.see('holding-AAPL');
    },
  },
];
