import { type BrowserContext, expect, type Page } from '@playwright/test';
import { centreOf, touch } from '../support/touch';
import type { Device } from './driver';

/** Screens under the current one stay in the page, hidden from assistive technology. */
const ON_SCREEN = ':visible:not([aria-hidden="true"]:has([role="main"]) *)';

export function browserDevice(context: BrowserContext, firstPage: Page, appUrl: string): Device {
  let page = firstPage;
  const withId = (id: string) => page.getByTestId(id).and(page.locator(ON_SCREEN));
  const withText = (text: string) =>
    page.getByText(text, { exact: true }).and(page.locator(ON_SCREEN));
  // A sheet comes last in the page, above anything of the same name.
  const find = (id: string) => withId(id).last();
  const reach = async (id: string) => {
    await find(id).tap({ trial: true });
    return centreOf(find(id));
  };

  return {
    tap: (id) => find(id).tap(),
    tapText: (text) => withText(text).last().tap(),
    longPress: async (id) => touch(page, await reach(id), { holdMs: 1000 }),
    type: (id, text) => find(id).fill(text),
    async swipeLeft(id) {
      const from = await reach(id);
      // Lifted at rest: after a fling, Chromium takes the next tap as the one that stops it.
      await touch(page, from, { to: { x: from.x - 150, y: from.y }, restMs: 300 });
    },
    async drag(id, toId) {
      // The list ignores a touch until it has measured and pinned its rows, sooner than a thumb comes.
      await page
        .getByTestId('watchlist')
        .locator('[style*="position: absolute"]', { has: page.getByTestId(id) })
        .waitFor();
      const from = await reach(id);
      const to = { x: from.x, y: (await centreOf(find(toId))).y };
      await touch(page, from, { to, holdMs: 400, restMs: 500 });
    },
    scrollTo: (id) => find(id).evaluate((element) => element.scrollIntoView({ block: 'center' })),
    refresh: () => find('refresh').tap(),

    see: (id, text) =>
      text === undefined ? expect(find(id)).toBeVisible() : expect(find(id)).toContainText(text),
    seeNo: (id) => expect(withId(id)).toHaveCount(0),
    seeText: (text) => expect(withText(text).last()).toBeVisible(),
    seeNoText: (text) => expect(withText(text)).toHaveCount(0),
    async seeOrder(ids) {
      const order = async () => {
        const tops = await Promise.all(ids.map(async (id) => (await centreOf(find(id))).y));
        return ids
          .map((id, index) => ({ id, top: tops[index]! }))
          .sort((a, b) => a.top - b.top || b.id.localeCompare(a.id))
          .map(({ id }) => id);
      };
      await expect.poll(order).toEqual(ids);
    },

    async restart() {
      await page.close();
      page = await context.newPage();
      await page.goto(appUrl);
    },
    setOffline: (offline) => context.setOffline(offline),
    setClock: (instant) => context.clock.setSystemTime(new Date(instant)),
  };
}

export async function openBrowserDevice(context: BrowserContext, appUrl: string): Promise<Device> {
  const page = await context.newPage();
  await page.goto(appUrl);
  return browserDevice(context, page, appUrl);
}
