import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import { test as base } from './browser-test';
import type { TestUser } from './sign-in';
import { openSignedIn } from './sign-in-page';
import { centreOf, touch } from './touch';

type OpenChat = (user?: TestUser, options?: BrowserContextOptions) => Promise<Page>;

/** `openChat` opens Chat on a device of its own, as a guest unless a user is given. */
export const test = base.extend<{ openChat: OpenChat }>({
  openChat: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (user, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      if (user) await openSignedIn(context, user);
      const page = await context.newPage();
      await page.goto(`${server.url}/app/chat`);
      await expect(page.getByTestId(user ? 'chat-input' : 'chat-sign-in')).toBeVisible();
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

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

/** Call it before the page opens its socket. After `cut`, reconnecting fails until `mend`. */
export async function interceptSocket(page: Page) {
  let isCut = false;
  let close = () => {};
  await page.routeWebSocket('**/chat/ws', (socket) => {
    close = () => void socket.close();
    if (isCut) close();
    else socket.connectToServer();
  });
  return {
    cut() {
      isCut = true;
      close();
    },
    mend() {
      isCut = false;
    },
  };
}
