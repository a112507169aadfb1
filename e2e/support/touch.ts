import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const STEPS = 20;
const FRAME_MS = 16;

export async function centreOf(element: Locator): Promise<Point> {
  await element.waitFor();
  const box = (await element.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Puts a finger down, holds, moves it to `to` and lifts it. Playwright itself can only tap. */
export async function touch(page: Page, from: Point, { to = from, holdMs = 0, restMs = 0 } = {}) {
  const session = await page.context().newCDPSession(page);
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', [from]);
  await page.waitForTimeout(holdMs);
  for (let step = 1; to !== from && step <= STEPS; step++) {
    const part = step / STEPS;
    await send('touchMove', [
      { x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part },
    ]);
    await page.waitForTimeout(FRAME_MS);
  }
  await page.waitForTimeout(restMs);
  await send('touchEnd', []);
  await session.detach();
}
