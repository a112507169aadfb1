import { expect, type Page } from '@playwright/test';
import { shown } from '../support/shown';
import { inspect } from './inspect';

/** Inspects the state in which `testId` shows, once it does. */
export async function inspectWith(page: Page, testId: string) {
  await expect(shown(page, testId)).toBeVisible();
  await inspect(page, testId);
}
