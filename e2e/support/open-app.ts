import type { Page } from '@playwright/test';
import { browserDevice } from '../acceptance/browser-device';

/** Opens the app in `page`, to be driven by the acceptance checks' steps. */
export async function openApp(page: Page) {
  const response = await page.goto('./');
  return browserDevice(page.context(), page, response!.url());
}
