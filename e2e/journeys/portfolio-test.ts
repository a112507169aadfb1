import { browserDevice } from '../acceptance/browser-device';
import type { Device } from '../acceptance/driver';
import { expect, test as base } from '../support/browser-test';

/** Opens Portfolio in English, and fails the test on any uncaught error. */
export const test = base.extend<{ openPortfolio: () => Promise<Device> }>({
  locale: 'en-US',
  openPortfolio: async ({ context, page, baseURL }, provide) => {
    const errors: string[] = [];
    context.on('weberror', (error) => errors.push(String(error.error())));
    await provide(async () => {
      await page.goto('portfolio');
      return browserDevice(context, page, `${baseURL}portfolio`);
    });
    expect(errors).toEqual([]);
  },
});

export { expect };
