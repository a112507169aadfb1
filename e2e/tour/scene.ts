// A made-up investor's evening on sample data, for looking at screens.
import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { answerOf } from '@seohak/contract';
import { accountKey } from '@seohak/ledger';
import { purchase } from '@seohak/sync/testing';
import { say } from '../support/chat';
import { marketClient } from '../support/market-client';
import type { TestServer } from '../support/server';
import { signIn } from '../support/sign-in';
import { openSyncDevice } from '../support/sync-device';

/** 21:20 in Seoul, in the pre-market. */
export const START_TIME = '2026-12-09T12:20:00Z';

const WATCHLIST = ['NVDA', 'AAPL', 'TSLA', 'MSFT', 'PLTR', 'SCHD', 'GOOGL', 'AMZN', 'BRK.B'];

/** The kind, symbol, date, shares, and price as a share of that day's sample close. */
const TRADES = [
  ['buy', 'NVDA', '2025-11-04', '160', 0.95],
  ['buy', 'AAPL', '2025-10-07', '40', 1],
  ['buy', 'SCHD', '2025-06-03', '180', 0.9],
  ['buy', 'KO', '2026-02-03', '10', 1],
  ['buy', 'MSFT', '2026-03-03', '2.5', 1],
  ['sell', 'NVDA', '2026-06-09', '60', 1],
  ['sell', 'KO', '2026-08-04', '10', 1],
  ['buy', 'PLTR', '2026-11-17', '20', 1.15],
  ['buy', 'TSLA', '2026-12-01', '16', 1.1],
] as const;

const CHAT = [
  ['새벽매수', '오늘 CPI 발표 22시 30분 맞죠?'],
  ['배당모아', '네, 선물은 일단 조용하네요'],
  ['장기투자', '$TSLA 프리마켓부터 움직이네요'],
  ['서학개미', '환율 내려서 원화 수익률은 그대로예요'],
  ['새벽매수', '$NVDA 실적 전까지는 지켜보려고요'],
] as const;

async function closeOn(server: TestServer, symbol: string, date: string) {
  const closes = () => marketClient(server).closes(symbol, date);
  await expect.poll(async () => (await closes()).items).toHaveLength(1);
  return Number((await closes()).items[0].values[0]);
}

export async function setScene(server: TestServer) {
  const users = {};
  for (const [nickname, body] of CHAT) {
    await say(server, (users[nickname] ??= await signIn(server, { nickname })), body);
  }
  // Chat keeps real time, whatever the market's clock says.
  await server.sql(
    `UPDATE chat_messages SET created_at = $1::timestamptz - interval '2 minutes'
       * (SELECT count(*) FROM chat_messages later WHERE later.created_at > chat_messages.created_at)`,
    [START_TIME],
  );
  const user = users['서학개미'];
  await answerOf(user.api.PATCH('/me', { body: { default_currency: 'KRW' } }));

  const account_id = randomUUID();
  const entries = [];
  for (const [kind, symbol, purchased_on, quantity, share] of TRADES) {
    const unit_price_usd = ((await closeOn(server, symbol, purchased_on)) * share).toFixed(2);
    entries.push(
      purchase(entries.length, {
        kind,
        symbol,
        purchased_on,
        quantity,
        unit_price_usd,
        account_id,
      }),
    );
  }
  const dividend = {
    kind: 'dividend',
    quantity: null,
    unit_price_usd: null,
    amount_usd: '46.80',
    tax_usd: '7.02',
  };
  entries.push(
    purchase(entries.length, {
      ...dividend,
      symbol: 'SCHD',
      account_id,
      purchased_on: '2026-09-28',
    }),
  );
  const account = { name: '키움', broker: 'kiwoom', methods: {}, isRia: false };

  const device = await openSyncDevice(user.api);
  await device.editor.save({
    entries,
    documents: [{ key: accountKey(account_id), value: account }],
  });
  for (const symbol of WATCHLIST) await device.editor.addSymbol(symbol);
  await device.sync();
  return user;
}

/** Waits until nothing in view is loading. A list's next page loads only once scrolled to. */
export async function settle(page: Page) {
  const loadingInView = () =>
    page
      .getByTestId('skeleton')
      .filter({ visible: true })
      .evaluateAll(
        (all) => all.filter((one) => one.getBoundingClientRect().top < innerHeight).length,
      );
  await expect.poll(loadingInView, { timeout: 60_000 }).toBe(0);
}

export async function visit(page: Page, path: string) {
  await page.goto(`./${path}`, { waitUntil: 'networkidle' });
  await page.getByRole('main').last().waitFor();
  await settle(page);
}
