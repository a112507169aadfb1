import { answerOf } from '@seohak/contract';
import { expect } from '../support/browser-test';
import { report, say, signInMany, signInModerator } from '../support/chat';
import { messageWith, openMenu, press, test } from '../support/chat-page';
import { signIn } from '../support/sign-in';

test('reports hide messages, and a moderator restores one and confirms the other', async ({
  openChat,
  server,
}) => {
  const [author, reader, ...others] = await signInMany(server, 4);
  const fair = await say(server, author!, '테슬라는 고평가예요');
  const spam = await say(server, author!, '무조건 오르는 종목');
  await Promise.all(others.map((other) => report(other, fair)));
  const page = await openChat(reader);

  await openMenu(page, fair.body);
  await expect(page.getByTestId('chat-menu').getByRole('button')).toHaveText([
    '',
    '신고',
    '사용자 차단',
  ]);
  await press(page, '신고');
  await expect(page.getByText('신고했어요')).toBeVisible();
  await expect(messageWith(page, fair.body)).toHaveCount(0);
  await Promise.all([reader!, ...others].map((user) => report(user, spam)));
  await expect(messageWith(page, spam.body)).toHaveCount(0);

  const desk = await openChat(await signInModerator(server));
  await press(desk, '신고로 숨겨진 메시지 2개');
  const card = (text: string) => desk.getByTestId('chat-review').filter({ hasText: text });
  await card(fair.body).getByRole('button', { name: '복원' }).tap();
  await expect(messageWith(page, fair.body)).toBeVisible();
  await card(spam.body).getByRole('button', { name: '채팅 제한' }).tap();
  await press(desk, '7일');
  await expect(card(spam.body)).toContainText('채팅을 제한했어요');
  await card(spam.body).getByRole('button', { name: '숨김 확정' }).tap();
  await expect(desk.getByText('검토할 메시지가 없어요')).toBeVisible();

  await desk.getByRole('radio', { name: '기록' }).tap();
  await expect(desk.getByTestId('chat-log-entry')).toHaveText([
    /^숨김 확정.*무조건/,
    /^채팅 제한/,
    /^복원.*테슬라/,
    /^운영자 지정/,
    /^신고로 숨김/,
    /^신고로 숨김/,
  ]);
  await expect(messageWith(page, spam.body)).toHaveCount(0);
});

test('a moderator hides and mutes from the menu, and unmutes', async ({ openChat, server }) => {
  const user = await signIn(server, { nickname: '도배왕' });
  await say(server, user, '사라 사라 사라');
  const page = await openChat(user, { locale: 'en-US' });
  const desk = await openChat(await signInModerator(server));
  await page.getByTestId('chat-input').fill('one more');

  await openMenu(desk, '사라');
  await press(desk, '채팅 제한');
  await press(desk, '1일');
  await expect(desk.getByText('도배왕 님의 채팅을 제한했어요')).toBeVisible();
  await page.getByTestId('chat-input').press('Enter');
  await expect(page.getByText(/^You are muted until \w+ \d+ \d\d:\d\d$/)).toBeVisible();
  await expect(page.getByTestId('chat-input')).not.toBeEditable();

  await openMenu(desk, '사라');
  await press(desk, '숨기기');
  await expect(page.getByText('No messages yet')).toBeVisible();

  await press(desk, '채팅 관리');
  await desk.getByRole('radio', { name: '제한' }).tap();
  await press(desk, '제한 해제');
  await expect(desk.getByText('제한 중인 사용자가 없어요')).toBeVisible();
  await press(page, 'Send');
  await expect(messageWith(page, 'one more')).toBeVisible();
});

test('a blocked author is gone until unblocked, and a deleted one loses the name', async ({
  openChat,
  server,
}) => {
  const [reader, friend] = await signInMany(server, 2);
  const pest = await signIn(server, { nickname: '도배왕' });
  await say(server, pest, '첫 도배');
  const page = await openChat(reader);

  await openMenu(page, '첫 도배');
  await press(page, '사용자 차단');
  await expect(messageWith(page, '도배')).toHaveCount(0);
  await say(server, pest, '또 도배');
  await say(server, friend!, '안녕하세요');
  await expect(page.getByTestId('chat-body')).toHaveText(['안녕하세요']);
  await page.reload();
  await expect(page.getByTestId('chat-body')).toHaveText(['안녕하세요']);

  await press(page, '채팅 규칙과 차단 목록');
  await press(page, '차단 해제');
  await press(page, '닫기');
  await expect(messageWith(page, '도배왕')).toHaveCount(2);
  await answerOf(pest.api.DELETE('/me'));
  await expect(messageWith(page, '탈퇴한 사용자')).toHaveCount(2);
});
