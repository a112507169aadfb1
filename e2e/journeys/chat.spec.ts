import type { Page } from '@playwright/test';
import { expect } from '../support/browser-test';
import { decide, readHistory, say, seedHistory, signInModerator } from '../support/chat';
import { interceptSocket, messageWith, press, test } from '../support/chat-page';
import { signIn } from '../support/sign-in';

const numbered = (page: Page, n: number) => messageWith(page, new RegExp(`message ${n}(?!\\d)`));
const topOf = async (page: Page, n: number) => (await numbered(page, n).boundingBox())!.y;

async function scrollUpTo(page: Page, n: number) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -300);
    await expect(numbered(page, n)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

/** Where the message stands once the list has come to rest. */
async function restingTop(page: Page, n: number) {
  let top = NaN;
  await expect
    .poll(async () => top === (top = await topOf(page, n)), { intervals: [300] })
    .toBe(true);
  return top;
}

test('older and newer messages arrive without moving the one being read', async ({
  openChat,
  server,
}) => {
  const user = await signIn(server);
  await seedHistory(server, user, 120);
  const page = await openChat();
  await expect(numbered(page, 120)).toBeInViewport();
  await say(server, user, '따라가는 중');
  await expect(messageWith(page, '따라가는 중')).toBeInViewport();

  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/chat/messages?before=*', (route) => released.then(() => route.continue()));
  await scrollUpTo(page, 71);
  const top = await restingTop(page, 72);
  release();
  await expect(numbered(page, 70)).toBeAttached();
  expect(Math.abs((await restingTop(page, 72)) - top)).toBeLessThan(2);

  await say(server, user, '새 소식 하나');
  await say(server, user, '새 소식 둘');
  await expect(page.getByTestId('chat-newest')).toHaveText('새 메시지 2개');
  expect(Math.abs((await restingTop(page, 72)) - top)).toBeLessThan(2);
  await page.getByTestId('chat-newest').tap();
  await expect(messageWith(page, '새 소식 둘')).toBeInViewport();
  await expect(page.getByTestId('chat-newest')).toHaveCount(0);
});

test('after "Reconnecting…" nothing is missing, doubled or wrongly shown', async ({
  openChat,
  server,
}) => {
  const moderator = await signInModerator(server);
  await say(server, moderator, '남는 글');
  const doomed = await say(server, moderator, '숨길 글');
  const page = await openChat();
  const socket = await interceptSocket(page);
  await page.reload();
  await expect(messageWith(page, '숨길 글')).toBeVisible();

  socket.cut();
  await expect(page.getByTestId('offline-bar')).toHaveText('다시 연결하는 중…');
  await say(server, moderator, '놓친 글');
  await decide(moderator, 'hide', doomed);
  socket.mend();
  await expect(page.getByTestId('offline-bar')).toHaveCount(0);
  await expect(page.getByTestId('chat-body')).toHaveText(['남는 글', '놓친 글']);
});

test('the composer counts code points, explains a refusal, keeps its text, and rests offline', async ({
  openChat,
  server,
}) => {
  const page = await openChat(await signIn(server));
  const input = page.getByTestId('chat-input');

  await input.fill('🚀'.repeat(301));
  await expect(page.getByTestId('chat-count')).toHaveText('301/300');
  await expect(page.getByTestId('chat-send')).toBeDisabled();
  await input.fill('수익 보장 open.kakao.com/o/abc');
  await press(page, '보내기');
  await expect(page.getByTestId('chat-error')).toContainText('리딩방');
  await expect(input).toHaveValue('수익 보장 open.kakao.com/o/abc');

  await input.fill('공시 https://example.com/10-k $brk.b는 $100');
  await page.context().setOffline(true);
  await expect(input).not.toBeEditable();
  await expect(page.getByTestId('chat-send')).toBeDisabled();
  await page.context().setOffline(false);
  await press(page, '보내기');
  await expect(input).toHaveValue('');

  const chip = messageWith(page, '공시').getByRole('link');
  await expect(chip).toHaveText([/^\$BRK\.B(프리|애프터)?[+−-]?\d+\.\d\d%$/]);
  await chip.tap();
  await expect(page).toHaveURL(/BRK\.B/);
});

test('Enter completes a Hangul syllable before it sends', async ({ openChat, server }) => {
  const page = await openChat(await signIn(server));
  const input = page.getByTestId('chat-input');
  await input.fill('가즈');
  const keyboard = await page.context().newCDPSession(page);
  await keyboard.send('Input.imeSetComposition', {
    text: 'ㅇ',
    selectionStart: 1,
    selectionEnd: 1,
  });
  await keyboard.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await keyboard.send('Input.insertText', { text: '아' });
  await input.press('Enter');

  await expect(input).toHaveValue('');
  expect(await readHistory(server)).toMatchObject([{ body: '가즈아' }]);
});

test('times and days are Korea’s, wherever the device is', async ({ openChat, server }) => {
  const user = await signIn(server);
  for (const instant of ['2026-03-01T14:59:00Z', '2026-03-01T15:01:00Z']) {
    const { id } = await say(server, user, `at ${Date.parse(instant)}`);
    await server.sql('UPDATE chat_messages SET created_at = $1 WHERE id = $2', [instant, id]);
  }
  const page = await openChat(undefined, { timezoneId: 'America/New_York' });
  await expect(page.getByTestId('chat-day')).toHaveText(['2026년 3월 1일', '2026년 3월 2일']);
  await expect(page.getByTestId('chat-message')).toHaveText([/23:59/, /00:01/]);
});
