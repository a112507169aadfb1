import { randomUUID } from 'node:crypto';
import { answerOf } from '@seohak/contract';
import { recordEntry, recordPurchase } from '../acceptance/steps/portfolio';
import { enterEmailAndCode, signInOn } from '../acceptance/steps/sign-in';
import { addToWatchlist, seeWatchlist, watchRow } from '../acceptance/steps/watchlist';
import { expect, test } from '../support/browser-test';
import { openApp } from '../support/open-app';
import { outcomeOf } from '../support/outcome';
import type { TestServer } from '../support/server';
import { codeLoggedBy, newEmail, signIn, type TestUser } from '../support/sign-in';
import { openSignedIn } from '../support/sign-in-page';

const symbolsOf = async ({ api }: TestUser) =>
  (await answerOf(api.GET('/watchlist'))).items.map(({ symbol }) => symbol);
const lotsOf = async ({ api }: TestUser) => (await answerOf(api.GET('/lots'))).items;
const sessionCount = async (server: TestServer) =>
  (await server.sql('SELECT id FROM sessions')).length;

test('a guest signs in, merges, signs out, comes back and deletes the account', async ({
  page,
  context,
  server,
}) => {
  const email = newEmail();
  const phone = await openApp(page);
  await addToWatchlist(phone, ['AAPL', 'TSLA']);
  await recordPurchase(phone, 'AAPL', '10', '100');

  await test.step('sign in, past a wrong code and a reload', async () => {
    await phone.tap('open-settings');
    await phone.tap('settings-sign-in');
    await phone.type('sign-in-email', email);
    await phone.seeNo('sign-in-google');
    const code = await codeLoggedBy(server, email, () => phone.tap('sign-in-send-code'));
    await phone.type('sign-in-code', code === '00000000' ? '11111111' : '00000000');
    await phone.seeText('인증번호가 맞지 않아요.');
    await page.reload();
    await phone.type('sign-in-code', `인증번호 ${code}`);
  });

  await test.step('choose a nickname and merge', async () => {
    await phone.type('nickname-input', '운영자');
    await phone.tap('nickname-save');
    await phone.seeText('쓸 수 없는 닉네임이에요.');
    await phone.type('nickname-input', '새벽매수');
    await phone.tap('nickname-save');
    await phone.see('merge-symbols', '2개 추가');
    await phone.see('merge-entries', '1건 추가');
    await phone.tap('merge-accept');
  });
  const account = await signIn(server, { email });
  await expect.poll(() => symbolsOf(account)).toEqual(['AAPL', 'TSLA']);
  await expect.poll(() => lotsOf(account)).toMatchObject([{ symbol: 'AAPL' }]);

  await test.step('sign out: the device forgets the account, and its token dies', async () => {
    await phone.tap('open-settings');
    await phone.tap('settings-sign-out');
    await phone.tap('confirm-accept');
    await phone.see('settings-sign-in');
    await expect.poll(() => sessionCount(server)).toBe(1);
    await phone.tap('back');
    await phone.tap('tab-Watchlist');
    await phone.seeText('첫 종목을 추가해 보세요');
  });

  await test.step('sign in again, and delete the account', async () => {
    await signInOn(phone, server, email);
    await seeWatchlist(phone, ['AAPL', 'TSLA']);
    await phone.tap('open-settings');
    await phone.tap('settings-delete-account');
    await phone.tap('confirm-accept');
    await phone.seeText('계정을 삭제했어요');
    await phone.see('settings-sign-in');
  });
  expect(await outcomeOf(account.api.GET('/me'))).toBe('401 account_deleted');
  expect(await server.sql('SELECT id FROM profiles UNION SELECT id FROM entries')).toEqual([]);
  expect(JSON.stringify(await context.storageState({ indexedDB: true }))).not.toMatch(
    /새벽매수|@example\.com|purchased_on/,
  );
});

test('a declined merge keeps both sides, and later leaves out what the account has', async ({
  page,
  server,
}) => {
  const account = await signIn(server, { nickname: '배당모아' });
  const lot = { symbol: 'AAPL', quantity: '10', unit_price_usd: '100', purchased_on: '2025-03-04' };
  await answerOf(
    account.api.POST('/lots', {
      body: { ...lot, id: randomUUID(), updated_at: new Date().toISOString() },
    }),
  );
  await answerOf(
    account.api.PUT('/watchlist', {
      body: { base_rev: (await answerOf(account.api.GET('/watchlist'))).rev, symbols: ['NVDA'] },
    }),
  );
  const phone = await openApp(page);
  await addToWatchlist(phone, ['TSLA']);
  await recordEntry(phone, 'buy', lot);

  await phone.tap('open-settings');
  await phone.tap('settings-sign-in');
  await enterEmailAndCode(phone, server, account.email);
  await phone.seeText('겹치는 거래 1건 빼기');
  await phone.see('merge-entries', '0건 추가');
  await phone.tap('merge-decline');
  await phone.see('settings-merge');
  expect(await symbolsOf(account)).toEqual(['NVDA']);

  await phone.tap('settings-merge');
  await phone.tap('merge-accept');
  await expect.poll(() => symbolsOf(account)).toEqual(['NVDA', 'TSLA']);
  expect(await lotsOf(account)).toHaveLength(1);
  await phone.see('settings-nickname');
  await phone.seeNo('settings-merge');
});

test('signing out offline asks about unsent edits, and kept ones are sent at the next sign-in', async ({
  page,
  server,
}) => {
  const account = await signIn(server, { nickname: '장기투자' });
  const phone = await openApp(page);
  await signInOn(phone, server, account.email);
  await phone.setOffline(true);
  await addToWatchlist(phone, ['MSFT']);
  await phone.tap('open-settings');
  await phone.tap('settings-sign-out');
  await phone.tap('confirm-accept');
  await phone.see('unsent-edits');
  await phone.tapText('기기에 남기고 로그아웃');
  await phone.see('settings-sign-in');
  await phone.tap('back');
  await phone.seeNo(watchRow('MSFT'));
  expect(await sessionCount(server)).toBe(2);

  await phone.setOffline(false);
  await expect.poll(() => sessionCount(server)).toBe(1);
  await signInOn(phone, server, account.email);
  await expect.poll(() => symbolsOf(account)).toEqual(['MSFT']);
});

test('deletion on another device erases the copy here, and an unsent edit can still be merged', async ({
  page,
  context,
  server,
}) => {
  const account = await signIn(server, { nickname: '장기투자' });
  await openSignedIn(context, account);
  const phone = await openApp(page);
  await recordPurchase(phone, 'AAPL', '10', '100');
  await expect.poll(() => lotsOf(account)).toHaveLength(1);
  await phone.seeNo('pending-icon');
  await phone.setOffline(true);
  await addToWatchlist(phone, ['MSFT']);
  await answerOf(account.api.DELETE('/me'));

  await phone.setOffline(false);
  await phone.see('account-deleted-notice', '변경 1건만 남겼어요');
  expect(JSON.stringify(await context.storageState({ indexedDB: true }))).not.toMatch(
    /장기투자|purchased_on/,
  );
  const again = await signIn(server, { email: account.email, nickname: '새출발' });
  await phone.tap('open-settings');
  await phone.tap('settings-sign-in');
  await enterEmailAndCode(phone, server, account.email);
  await phone.see('merge-entries', '0건 추가');
  await phone.tap('merge-accept');
  await expect.poll(() => symbolsOf(again)).toEqual(['MSFT']);
});

test('with the server unreachable, a guest stays a guest and can retry', async ({
  page,
  server,
}) => {
  const email = newEmail();
  const phone = await openApp(page);
  await page.goto('./sign-in');
  await phone.type('sign-in-email', email);
  await phone.setOffline(true);
  await phone.tap('sign-in-send-code');
  await phone.seeText('서버에 연결하지 못했어요');
  await phone.setOffline(false);
  await phone.type(
    'sign-in-code',
    await codeLoggedBy(server, email, () => phone.tapText('다시 시도')),
  );
  await phone.see('nickname-input');
});

test('only the server signs a user out, and the currency follows the account', async ({
  page,
  context,
  server,
}) => {
  const account = await signIn(server, { nickname: '환율지기' });
  const currency = async () => (await answerOf(account.api.GET('/me'))).default_currency;
  await openSignedIn(context, account);
  const phone = await openApp(page);
  await phone.tap('tab-Watchlist');

  await page.route('**/me', (route) => route.abort());
  await phone.tap('currency-KRW');
  await phone.tap('open-settings');
  await page.reload();
  await phone.see('settings-nickname', '환율지기');
  expect(await currency()).toBe('USD');
  await page.unroute('**/me');
  await page.reload();
  // Until the device has heard the answer, it would send its choice again.
  await page.waitForFunction(() => localStorage.getItem('seohak.session')?.includes('"KRW"'));
  expect(await currency()).toBe('KRW');

  await answerOf(account.api.PATCH('/me', { body: { default_currency: 'USD' } }));
  await phone.tapText('닉네임 변경');
  await phone.type('nickname-input', '달러지기');
  await phone.tap('nickname-save');
  await phone.see('settings-nickname', '달러지기');
  await expect(page.getByRole('radio', { name: '달러' })).toBeChecked();

  await answerOf(account.api.POST('/auth/sign-out'));
  await page.reload();
  await phone.see('settings-sign-in');
  await phone.tap('back');
  await phone.see('signed-out-notice', '로그인이 풀렸어요');
});
