import { fileURLToPath } from 'node:url';
import { expect, type Page } from '@playwright/test';
import { shown } from './shown';

export const fixture = (path: string) =>
  fileURLToPath(new URL(`../../packages/importers/fixtures/${path}`, import.meta.url));

export const csv = (text: string) => ({
  name: 'file.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});

export async function pick(
  page: Page,
  file: string | ReturnType<typeof csv>,
  button = 'import-pick',
) {
  const chooser = page.waitForEvent('filechooser');
  await shown(page, button).click();
  await (await chooser).setFiles(file);
}

export async function paste(page: Page, text: string) {
  await page.getByTestId('import-paste').click();
  await page.getByTestId('import-pasted').fill(text);
  await page.getByTestId('import-read-pasted').click();
}

export async function confirm(page: Page) {
  await page.getByTestId('import-confirm').click();
  await expect(page.getByTestId('import-done')).toBeVisible();
}
