// The states of Chat that a visit does not reach. Each is reached by keyboard.
import type { Page } from '@playwright/test';
import { report, say, seedHistory, signInMany, signInModerator } from '../support/chat';
import { interceptSocket, messageWith } from '../support/chat-page';
import { signIn } from '../support/sign-in';
import { openSignedIn } from '../support/sign-in-page';
import { inspect } from './inspect';
import { visit } from './scene';
import { expect, test } from './tour-test';

const button = (page: Page, name: string) => page.getByRole('button', { name }).last();

test.use({ hasFailingRequests: true });

test('a moderator’s menu and panels', async ({ page, context, server }) => {
  const author = await signIn(server, { nickname: '가나다라마바사아자차카타파하거너' });
  const reported = await say(server, author, '무조건 오르는 종목');
  await Promise.all((await signInMany(server, 3)).map((user) => report(user, reported)));
  await say(server, author, `사라 $TSLA ${'ㅋ'.repeat(80)}`);
  await openSignedIn(context, await signInModerator(server, '운영담당'));
  await visit(page, 'chat');

  await button(page, '사라').press('Enter');
  await inspect(page, 'chat/menu');
  await button(page, '채팅 제한').press('Enter');
  await button(page, '1일').press('Enter');
  await expect(page.getByText('채팅을 제한했어요')).toBeVisible();
  await expect(button(page, '사라')).toBeFocused();

  await button(page, '채팅 관리').press('Enter');
  await page.getByTestId('chat-review').getByRole('button', { name: '채팅 제한' }).press('Enter');
  await inspect(page, 'chat/review');
  for (const [panel, text] of Object.entries({ 제한: '제한 해제', 기록: '운영자 지정' })) {
    await page.getByRole('radio', { name: panel }).press('Space');
    await expect(page.getByText(text)).toBeVisible();
    await inspect(page, `chat/${panel}`);
  }
  await page.keyboard.press('Escape');
  await expect(button(page, '채팅 관리')).toBeFocused();
});

test('typing goes on through new messages, until a mute and a lost socket', async ({
  page,
  context,
  server,
}) => {
  const [user, moderator] = [
    await signIn(server, { nickname: '도배왕' }),
    await signInModerator(server),
  ];
  await seedHistory(server, user, 30);
  await openSignedIn(context, user);
  const socket = await interceptSocket(page);
  await visit(page, 'chat');

  await page.getByTestId('chat-input').pressSequentially('하나');
  await say(server, moderator, '도배는 안 돼요');
  await expect(messageWith(page, '도배는 안 돼요')).toBeInViewport();
  await page.keyboard.type(' 더');
  await expect(page.getByTestId('chat-input')).toHaveValue('하나 더');

  const { author_id } = (await user.api.GET('/chat/me')).data!;
  await moderator.api.PUT('/chat/moderation/mutes/{author_id}', {
    params: { path: { author_id } },
    body: { minutes: 60 },
  });
  await page.keyboard.press('Enter');
  await expect(page.getByText('까지 채팅이 제한됐어요')).toBeVisible();
  socket.cut();
  await expect(page.getByText('다시 연결하는 중…')).toBeVisible();
  await inspect(page, 'chat/muted');
});
