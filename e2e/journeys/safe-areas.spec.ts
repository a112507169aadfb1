// A phone's notch, home bar and keyboard, as far as Chromium can stand in for them.
import { expect, test } from '../support/browser-test';
import { signIn } from '../support/sign-in';
import { openSignedIn } from '../support/sign-in-page';

const [NOTCH, HOME_BAR, HEIGHT] = [47, 34, 844];

async function expectClear(control) {
  await expect(control).toBeVisible();
  await expect(async () => {
    const { y, height } = await control.boundingBox();
    expect(y).toBeGreaterThanOrEqual(NOTCH);
    expect(y + height).toBeLessThanOrEqual(HEIGHT - HOME_BAR);
  }).toPass({ timeout: 30_000 });
}

test('controls stay clear of the notch and the home bar', async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: NOTCH, bottom: HOME_BAR },
  });
  await page.goto('./');
  await expectClear(page.getByTestId('open-settings'));
  await expectClear(page.getByTestId('tab-Chat'));

  await page.goto('entry');
  await expectClear(page.getByTestId('back'));
  await expectClear(page.getByTestId('save-entry'));
  await page.getByTestId('entry-symbol').tap();
  await expectClear(page.getByRole('button', { name: '닫기' }));
  await page.getByTestId('search-result-NVDA').tap();
  await page.getByTestId('back').tap();
  await expectClear(page.getByTestId('confirm-accept'));
});

test('a field and its button stay in view above the keyboard', async ({
  page,
  context,
  server,
}) => {
  await openSignedIn(context, await signIn(server, { nickname: '서학개미' }));
  // What a keyboard leaves of the smallest phone.
  await page.setViewportSize({ width: 320, height: 315 });
  for (const [path, field, button] of [
    ['entry', 'entry-note', 'save-entry'],
    ['chat', 'chat-input', 'chat-send'],
    ['settings/nickname', 'nickname-input', 'nickname-save'],
  ]) {
    await page.goto(path);
    await page.getByTestId(field).focus();
    await expect(page.getByTestId(field)).toBeInViewport({ ratio: 0.9 });
    await expect(page.getByTestId(button)).toBeInViewport({ ratio: 0.9 });
  }
});
