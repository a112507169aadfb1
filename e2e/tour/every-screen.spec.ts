// Visits every screen in Korean. Its pictures, left in test-results/, are for looking over by eye.
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/browser-test';
import { openSignedIn } from '../support/sign-in-page';
import { setScene, START_TIME, visit } from './scene';

const LOOKS = [
  { width: 390, height: 844, colorScheme: 'light', isAudited: true },
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 320, height: 568, colorScheme: 'light' },
  { width: 320, height: 568, colorScheme: 'dark', isAudited: true },
] as const;

const TOURS = {
  'a first launch': [
    'watchlist',
    'portfolio',
    'chat',
    'search',
    'entry',
    'sign-in',
    'settings',
    'tax',
    'import',
  ],
  'the market': ['', 'watchlist', 'quote/NVDA', 'quote/KRW=X', 'news', 'news/sample-01', 'chat'],
  'the portfolio': [
    'portfolio',
    'holding/NVDA',
    'closed',
    'history',
    'dividends',
    'brokers',
    'broker',
  ],
  'tax and settings': [
    'tax',
    'tax/2026/sales',
    'tax/what-if',
    'export',
    'settings',
    'settings/nickname',
    'settings/attribution',
  ],
};

test.use({ serverEnv: { START_TIME }, reducedMotion: 'reduce' });
test.setTimeout(600_000);

for (const [name, paths] of Object.entries(TOURS)) {
  test(`${name}: no console error, serious access fault or sideways scroll`, async ({
    page,
    context,
    server,
  }, info) => {
    if (name !== 'a first launch') await openSignedIn(context, await setScene(server));
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(`${page.url()}: ${error.message}`));
    page.on(
      'console',
      (line) => line.type() === 'error' && faults.push(`${page.url()}: ${line.text()}`),
    );

    for (const path of paths) {
      await visit(page, path);
      for (const { width, height, colorScheme, isAudited } of LOOKS) {
        await page.setViewportSize({ width, height });
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(200);
        const look = `${path.replaceAll('/', '-') || 'market'}-${width}-${colorScheme}`;
        await page.screenshot({ path: info.outputPath(`${look}.png`) });
        if (!isAudited) continue;
        if ((await page.evaluate('document.documentElement.scrollWidth')) > width)
          faults.push(`${look}: too wide`);
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        for (const { id, impact, nodes } of violations) {
          if (impact === 'serious' || impact === 'critical')
            faults.push(`${look}: ${id}: ${nodes[0].html.slice(0, 200)}`);
        }
      }
    }
    expect(faults).toEqual([]);
  });
}
