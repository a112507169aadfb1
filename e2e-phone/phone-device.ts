import { expect } from '@playwright/test';
import detox from 'detox';
import type { Device } from '../e2e/acceptance/driver';
import type { Relay } from './relay';

const TIMEOUT_MS = 30_000;

const byId = (id: string) => detox.element(detox.by.id(id));
const byText = (text: string) => detox.element(detox.by.text(text)).atIndex(0);

/** A screen under the current one may hold an element of the same id. */
async function visibleMatch(id: string) {
  const attributes = await byId(id).getAttributes();
  const matches = 'elements' in attributes ? attributes.elements : [attributes];
  const index = matches.findLastIndex((match) => match.visible);
  expect(index, `${id} is on screen`).not.toBe(-1);
  return { element: byId(id).atIndex(index), attributes: matches[index] };
}

async function find(id: string) {
  await expect(() => visibleMatch(id)).toPass({ timeout: TIMEOUT_MS });
  return visibleMatch(id);
}

function launch(options: { delete?: boolean } = {}) {
  return detox.device.launchApp({
    ...options,
    newInstance: true,
    languageAndLocale: { language: 'en', locale: 'en-US' },
    // The app polls and holds a socket, so it is never idle. Each step waits for itself.
    launchArgs: { detoxEnableSynchronization: 0 },
  });
}

/** `moveClock` points the relay at a server whose market clock starts at the instant. */
export async function openPhoneDevice(
  relay: Relay,
  moveClock: (instant: string) => Promise<void>,
): Promise<Device> {
  await detox.device.clearKeychain();
  await launch({ delete: true });
  const element = async (id: string) => (await find(id)).element;
  const seeText = (text: string) =>
    detox.waitFor(byText(text)).toBeVisible().withTimeout(TIMEOUT_MS);

  return {
    tap: async (id) => (await element(id)).tap(),
    async tapText(text) {
      await seeText(text);
      await byText(text).tap();
    },
    longPress: async (id) => (await element(id)).longPress(),
    type: async (id, text) => (await element(id)).replaceText(text),
    swipeLeft: async (id) => (await element(id)).swipe('left', 'slow', 0.5),
    async drag(id, toId) {
      const target = await element(toId);
      await (await element(id)).longPressAndDrag(400, 0.5, 0.5, target, 0.5, 0.5, 'slow', 500);
    },
    async scrollTo(id, listId) {
      await byId(listId).scrollTo('top');
      await detox
        .waitFor(byId(id))
        .toBeVisible()
        .whileElement(detox.by.id(listId))
        .scroll(100, 'down');
      // From the bottom edge to near the middle, as in the browser.
      await byId(listId).swipe('up', 'slow', 0.3);
    },
    refresh: async (listId) => (await element(listId)).swipe('down', 'slow', 0.6),

    see: (id, text) =>
      expect(async () => {
        const { attributes } = await visibleMatch(id);
        if (text !== undefined) expect(attributes.text ?? attributes.label).toMatch(text);
      }).toPass({ timeout: TIMEOUT_MS }),
    seeNo: (id) => detox.waitFor(byId(id).atIndex(0)).not.toBeVisible().withTimeout(TIMEOUT_MS),
    seeText,
    seeNoText: (text) => detox.waitFor(byText(text)).not.toBeVisible().withTimeout(TIMEOUT_MS),
    seeOrder: (ids) =>
      expect(async () => {
        const tops: number[] = [];
        for (const id of ids) tops.push((await visibleMatch(id)).attributes.frame.y);
        expect(tops).toEqual([...new Set(tops)].sort((a, b) => a - b));
      }).toPass({ timeout: TIMEOUT_MS }),

    restart: () => launch(),
    setOffline: async (offline) => relay.setOffline(offline),
    async setClock(instant) {
      await moveClock(instant);
      await launch();
    },
  };
}
