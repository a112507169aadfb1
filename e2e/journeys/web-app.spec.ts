// The app as a whole in a browser: installing, addresses, and getting over failures.
import { recordPurchase } from '../acceptance/steps/portfolio';
import { expect, test } from '../support/browser-test';
import { openApp } from '../support/open-app';

test('it can be installed, and opens when the server hangs or its proxy fails', async ({
  page,
  context,
  server,
}) => {
  const app = await openApp(page);
  await recordPurchase(app, 'AAPL', '10', '100');
  await expect.poll(() => page.evaluate('navigator.serviceWorker.controller !== null')).toBe(true);
  const session = await context.newCDPSession(page);
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  // A test's window is private, which is the one reason left not to install.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  process.kill(server.pid, 'SIGSTOP');
  try {
    await page.reload();
    await app.see('holding-AAPL');
  } finally {
    process.kill(server.pid, 'SIGCONT');
  }

  await context.route('**/*', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await page.reload();
  await app.see('holding-AAPL');
});

test('each screen names the tab, and an address that leads nowhere opens Market', async ({
  page,
}) => {
  await page.goto('tax');
  await expect(page).toHaveTitle('양도소득세 · 서학');
  await page.getByTestId('back').tap();
  await expect(page).toHaveTitle('시장 · 서학');
  await page.goto('no/such/screen');
  await expect(page).toHaveTitle('시장 · 서학');
});

test('a screen whose code did not arrive opens on a retry', async ({ page, context }) => {
  const app = await openApp(page);
  await app.tap('tab-Portfolio');
  await context.route('**/screens-*.js', (route) => route.abort());
  await app.tap('open-import');
  await app.see('not-loaded');

  await context.unrouteAll();
  await app.tapText('다시 시도');
  await expect(page).toHaveTitle(/가져오기 · 서학$/);
  await app.seeNo('not-loaded');
});

test('a crash stays in its screen, and a retry mends it', async ({ page, context }) => {
  await context.route(
    ({ pathname }) => pathname === '/news',
    async (route) => {
      const answer = await (await route.fetch()).json();
      const items = answer.items.map((story) => ({ ...story, tickers: null }));
      await route.fulfill({ json: { ...answer, items } });
    },
  );
  const app = await openApp(page);
  await recordPurchase(app, 'AAPL', '10', '100');
  await app.tap('tab-News');
  await app.see('crash');
  await app.tap('tab-Portfolio');
  await app.see('total-cost', '$1,000.00');

  await context.unrouteAll();
  await app.tap('tab-News');
  await app.tapText('다시 시도');
  await app.see('ticker-chip-NVDA');
});
