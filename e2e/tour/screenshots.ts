// Takes the README's picture: `npm run screenshots`.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { main } from '../../scripts/command';
import { ROOT } from '../../scripts/paths';
import browserSetup from '../support/browser-setup';
import { startServer } from '../support/server';
import { openSignedIn } from '../support/sign-in-page';
import { setScene, START_TIME, visit } from './scene';

const SCREENS = {
  '': 'light',
  watchlist: 'light',
  'quote/NVDA': 'dark',
  portfolio: 'light',
  tax: 'light',
  chat: 'dark',
} as const;

await main(async () => {
  const tearDown = await browserSetup();
  const server = await startServer({ env: { START_TIME } });
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM });
  try {
    const phone = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, locale: 'ko-KR' };
    const context = await browser.newContext({
      ...phone,
      baseURL: `${server.url}/app/`,
      reducedMotion: 'reduce',
    });
    await openSignedIn(context, await setScene(server));
    const page = await context.newPage();
    let pictures = '';
    for (const [path, colorScheme] of Object.entries(SCREENS)) {
      await page.emulateMedia({ colorScheme });
      await visit(page, path);
      await page.waitForTimeout(2000);
      const picture = (await page.screenshot()).toString('base64');
      pictures += `<img src="data:image/png;base64,${picture}" style="width:390px;border-radius:28px">`;
    }
    const sheet = await browser.newPage({ viewport: { width: 6 * 410 + 20, height: 884 } });
    await sheet.setContent(
      `<body style="margin:20px;display:flex;gap:20px;background:#cdd1d9">${pictures}`,
    );
    await sheet.screenshot({ path: join(ROOT, 'docs/screenshots/overview.png') });
  } finally {
    await browser.close();
    await server.stop();
    await tearDown();
  }
});
