import { answerOf } from '@seohak/contract';
import { purchases } from '@seohak/sync/testing';
import { fillEntry, recordPurchase } from '../acceptance/steps/portfolio';
import { enterEmailAndCode } from '../acceptance/steps/sign-in';
import { addToWatchlist, seeWatchlist } from '../acceptance/steps/watchlist';
import { expect, test } from '../support/browser-test';
import { openApp } from '../support/open-app';
import { signIn } from '../support/sign-in';
import { openSignedIn } from '../support/sign-in-page';
import { openSyncDevice } from '../support/sync-device';

test.use({ locale: 'en-US' });

test("two tabs show each other's edits", async ({ context, page }) => {
  const first = await openApp(page);
  const second = await openApp(await context.newPage());
  await addToWatchlist(second, ['AAPL']);
  await page.bringToFront();
  await addToWatchlist(first, ['MSFT']);
  for (const tab of [first, second]) await seeWatchlist(tab, ['AAPL', 'MSFT']);
});

test('an unsent edit outlives a restart, and is sent afterwards', async ({
  context,
  page,
  server,
}) => {
  const user = await signIn(server, { nickname: 'seohak' });
  await openSignedIn(context, user);
  await context.route('**/sync*', (route) => route.abort());
  const device = await openApp(page);
  await recordPurchase(device, 'AAPL', '10', '100');
  await device.restart();
  await device.tap('tab-Portfolio');
  await device.see('pending-icon');

  await context.unrouteAll();
  await device.restart();
  await device.tap('tab-Portfolio');
  await device.see('holding-AAPL');
  await device.seeNo('pending-icon');
  expect((await answerOf(user.api.GET('/lots'))).items).toHaveLength(1);
});

test('a first sync of 10,000 entries shows its progress, and resumes after a restart', async ({
  context,
  page,
  server,
}) => {
  const user = await signIn(server, { nickname: 'seohak' });
  const other = await openSyncDevice(user.api);
  await other.editor.save({
    entries: purchases(10_000).map((draft) => ({ ...draft, purchased_on: '2024-03-04' })),
  });
  await other.sync();
  await openSignedIn(context, user);
  const asked: (string | null)[] = [];
  context.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (pathname === '/sync') asked.push(searchParams.get('since'));
  });
  await context.route(/\/sync\?since=4000/, () => undefined);
  const device = await openApp(page);
  await expect(page.getByTestId('sync-progress')).toHaveAttribute('aria-valuenow', '40');
  await expect.poll(() => asked.at(-1)).toBe('4000');

  await page.close();
  await context.unrouteAll();
  await device.restart();
  await device.tap('tab-Portfolio');
  await device.see('holding-AAPL-position', '100,000');
  await device.seeNo('sync-progress');
  expect(asked.filter((since) => since === '0')).toHaveLength(1);
});

test('the loser of a conflict is shown, and can be brought back', async ({
  context,
  page,
  server,
}) => {
  const user = await signIn(server, { nickname: 'seohak' });
  const lots = async () => (await answerOf(user.api.GET('/lots'))).items;
  await openSignedIn(context, user);
  const device = await openApp(page);
  await recordPurchase(device, 'AAPL', '10', '100');
  await expect.poll(lots).toHaveLength(1);
  await device.seeNo('pending-icon');
  const { id } = (await lots())[0]!;

  await device.setOffline(true);
  await device.tap('holding-AAPL');
  await device.tap('entry');
  await fillEntry(device, { quantity: '11' });
  await device.tap('save-entry');
  await device.seeNo('entry-form');
  await device.tap('back');
  // Later than the device's edit by more than the error that it allows its clock.
  await page.waitForTimeout(1_000);
  await answerOf(
    user.api.PATCH('/lots/{id}', { params: { path: { id } }, body: { quantity: '12' } }),
  );
  await device.setOffline(false);

  await device.see('set-aside-notice', '1 edit was not applied');
  await device.tapText('Review');
  await device.see('set-aside-sheet', /Now 12/);
  await device.tap('set-aside-restore');
  await device.seeNo('set-aside-notice');
  await expect.poll(async () => (await lots()).map((lot) => lot.quantity)).toEqual(['11']);
});

test("an account that a restore lost is rebuilt from its owner's device", async ({
  context,
  page,
  server,
}) => {
  const user = await signIn(server, { nickname: 'seohak' });
  const { email } = user;
  await openSignedIn(context, user);
  const device = await openApp(page);
  await recordPurchase(device, 'AAPL', '10', '100');
  await device.see('holding-AAPL');
  await device.seeNo('pending-icon');

  await server.sql('DELETE FROM profiles');
  await page.reload();
  await device.seeText('No purchases recorded');
  const { api } = await signIn(server, { email, nickname: 'again' });
  await device.tap('open-settings');
  await device.tap('settings-sign-in');
  await enterEmailAndCode(device, server, email);
  await device.tap('merge-accept');
  const lots = async () => (await answerOf(api.GET('/lots'))).items;
  await expect.poll(lots).toMatchObject([{ symbol: 'AAPL', quantity: '10' }]);
});
