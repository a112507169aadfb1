import type { BrowserContext } from '@playwright/test';
import { expect, test } from '../support/browser-test';
import { openBrowserDevice } from './browser-device';
import { scenarios } from './scenarios';

for (const scenario of scenarios) {
  test(scenario.name, async ({ browser, server }) => {
    const contexts: BrowserContext[] = [];
    const errors: Error[] = [];
    try {
      await scenario.run({
        server,
        async openDevice() {
          const context = await browser.newContext({ locale: 'en-US' });
          context.on('weberror', (error) => errors.push(error.error()));
          contexts.push(context);
          return openBrowserDevice(context, `${server.url}/app/`);
        },
      });
      expect(errors).toEqual([]);
    } finally {
      await Promise.all(contexts.map((context) => context.close()));
    }
  });
}
