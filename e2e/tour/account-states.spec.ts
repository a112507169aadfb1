// The states of signing in, syncing and leaving, which no address leads to.
import type { Page } from '@playwright/test';
import { answerOf } from '@seohak/contract';
import { addToWatchlist } from '../acceptance/steps/watchlist';
import { confirm, csv, pick } from '../support/import-page';
import { openApp } from '../support/open-app';
import { shown } from '../support/shown';
import { codeLoggedBy, newEmail, signIn } from '../support/sign-in';
import { openSignedIn } from '../support/sign-in-page';
import { inspect } from './inspect';
import { inspectWith } from './inspect-with';
import { visit } from './scene';
import { expect, test } from './tour-test';

test.use({ hasFailingRequests: true });

/** Types into a field, presses Enter, and looks at the refusal. */
async function inspectRefused(page: Page, testId: string, text: string) {
  await page.getByTestId(testId).fill(text);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId(testId)).toHaveAttribute('aria-invalid', 'true');
  await inspect(page, testId);
}

test('each step of signing in, refused once', async ({ page, server }) => {
  const email = newEmail();
  await visit(page, 'sign-in');
  await inspectRefused(page, 'sign-in-email', 'nobody');
  await page.getByTestId('sign-in-email').fill(email);
  const code = await codeLoggedBy(server, email, () => page.keyboard.press('Enter'));
  await inspectRefused(page, 'sign-in-code', '123');
  await page.getByTestId('sign-in-code').fill(code);
  await inspectRefused(page, 'nickname-input', '운영자');
});

test('a refused edit, and the questions before leaving', async ({ page, context, server }) => {
  const user = await signIn(server, { nickname: '서학개미' });
  await openSignedIn(context, user);
  const phone = await openApp(page);
  await context.route('**/sync*', (route) => route.abort());
  await visit(page, 'import');
  await pick(page, csv('date,type,symbol,quantity,price\n2025-03-04,buy,AAPL,10,235.5\n'));
  await confirm(page);
  await context.unrouteAll();
  // As if the server's rules had changed since the edit was made.
  await context.route('**/sync', (route) =>
    route.continue({ postData: route.request().postData()?.replace('"235.5"', '"-1"') }),
  );
  await visit(page, 'portfolio');
  await shown(page, 'set-aside-notice').getByRole('button').click();
  await inspectWith(page, 'set-aside-sheet');
  await page.keyboard.press('Escape');

  await phone.tap('open-settings');
  await phone.tap('settings-sign-out');
  await phone.tap('confirm-accept');
  await inspectWith(page, 'unsent-edits');
  await page.keyboard.press('Escape');
  await phone.tap('settings-delete-account');
  await inspectWith(page, 'confirm-dialog');

  await answerOf(user.api.POST('/auth/sign-out'));
  await visit(page, 'portfolio');
  await inspectWith(page, 'signed-out-notice');
});

test('an account that was deleted on another device', async ({ page, context, server }) => {
  const user = await signIn(server, { nickname: '서학개미' });
  await openSignedIn(context, user);
  const phone = await openApp(page);
  await context.route('**/sync*', (route) => route.abort());
  await addToWatchlist(phone, ['AAPL']);
  await answerOf(user.api.DELETE('/me'));
  await visit(page, 'watchlist');
  await inspectWith(page, 'account-deleted-notice');
});
