import { expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import type { TestServer } from './server';
import type { TestUser } from './sign-in';
import { openSignedIn } from './sign-in-page';
import { centreOf, touch } from './touch';

/** Opens Chat on a device of its own, as a guest unless a user is given. */
export async function openChat(
  browser: Browser,
  server: TestServer,
  user?: TestUser,
  options?: BrowserContextOptions,
) {
  const context = await browser.newContext(options);
  if (user) await openSignedIn(context, user);
  const page = await context.newPage();
  await page.goto(`${server.url}/app/chat`);
  await expect(page.getByTestId(user ? 'chat-input' : 'chat-sign-in')).toBeVisible();
  return page;
}

export const messageWith = (page: Page, text: string | RegExp) =>
  page.getByTestId('chat-message').filter({ hasText: text });

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().tap();

export async function openMenu(page: Page, text: string) {
  const body = messageWith(page, text).getByTestId('chat-body');
  await body.tap({ trial: true });
  await touch(page, await centreOf(body), { holdMs: 700 });
  await expect(page.getByTestId('chat-menu')).toBeVisible();
}
