// Visits every screen in Korean: no console error, serious access fault or text off the screen.
import type { Page } from '@playwright/test';
import { signIn } from '../support/sign-in';
import { openSignedIn } from '../support/sign-in-page';
import { inspect } from './inspect';
import { setScene, visit } from './scene';
import { expect, test } from './tour-test';

const FIRST_LAUNCH = [
  'portfolio',
  'chat',
  'search',
  'entry',
  'sign-in',
  'settings',
  'tax',
  'import',
  'watchlist',
];

const SIGNED_IN = {
  'the market': ['', 'watchlist', 'quote/NVDA', 'quote/KRW=X', 'news', 'news/sample-01', 'chat'],
  'the portfolio': [
    'portfolio',
    'holding/NVDA',
    'closed',
    'history',
    'dividends',
    'brokers',
    'broker',
  ],
  'tax and settings': [
    'tax',
    'tax/2026/sales',
    'tax/2026/amounts/otherGain',
    'tax/what-if',
    'export',
    'settings',
    'settings/nickname',
    'settings/attribution',
  ],
};

/** The button that opens a screen's sheet. */
const SHEETS: Record<string, string> = { chat: '채팅 규칙과 차단 목록', 'tax/what-if': '종목:' };

async function tour(page: Page, paths: string[]) {
  for (const path of paths) {
    await visit(page, path);
    await inspect(page, path || 'market');
    if (!(path in SHEETS)) continue;
    await page.getByRole('button', { name: SHEETS[path] }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await inspect(page, `${path}/sheet`);
  }
}

test('a first launch, up to the offer to merge', async ({ page, context, server }) => {
  await tour(page, FIRST_LAUNCH);
  await page.getByTestId('popular-NVDA').click();
  await expect(page.getByTestId('watch-row-NVDA')).toBeVisible();
  await expect(page.getByTestId('popular-AAPL')).toBeVisible();

  await openSignedIn(context, await signIn(server, { nickname: '서학개미' }));
  await tour(page, ['settings/merge']);
  await expect(page.getByTestId('merge-symbols')).toHaveText('1개 추가');
});

for (const [name, paths] of Object.entries(SIGNED_IN)) {
  test(name, async ({ page, context, server }) => {
    await openSignedIn(context, await setScene(server));
    await tour(page, paths);
  });
}
