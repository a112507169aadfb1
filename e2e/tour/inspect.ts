import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import { settle } from './scene';

// Each audit follows a change of theme, so that it also finds colours left over from the other.
const LOOKS = [
  { width: 320, height: 568, colorScheme: 'light', isAudited: false },
  { width: 320, height: 568, colorScheme: 'dark', isAudited: true },
  { width: 390, height: 844, colorScheme: 'dark', isAudited: false },
  { width: 390, height: 844, colorScheme: 'light', isAudited: true },
] as const;

/** Runs in the page. Lists the texts that run off the screen, other than in a sideways scroller. */
function textsOffScreen() {
  const scrolls = (element: Element | null) =>
    !!element && (getComputedStyle(element).overflowX === 'auto' || scrolls(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => !text.closest('[aria-hidden=true], [inert]'))
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !scrolls(text);
    })
    .map((text) => `off the screen: ${text.textContent}`);
}

async function faultsOf(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  const spills = await page.evaluate(
    () => document.body.scrollWidth > innerWidth || document.body.scrollHeight > innerHeight,
  );
  if (spills) faults.push('larger than the window');
  faults.push(...(await page.evaluate(textsOffScreen)));
  if (await page.getByTestId('crash').isVisible()) faults.push('crashed');
  return faults;
}

/** Audits what the page shows, and leaves its pictures in test-results/ for looking over by eye. */
export async function inspect(page: Page, name: string) {
  for (const { width, height, colorScheme, isAudited } of LOOKS) {
    const look = `${name.replaceAll('/', '-')}-${width}-${colorScheme}`;
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
    );
    await settle(page);
    if (isAudited) await expect.poll(() => faultsOf(page), look).toEqual([]);
    await page.screenshot({ path: test.info().outputPath(`${look}.png`) });
  }
}
