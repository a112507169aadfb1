// Made-up ledgers for looking at the states of Portfolio and Tax.
import type { BrowserContext, Page } from '@playwright/test';
import { answerOf } from '@seohak/contract';
import { accountKey } from '@seohak/ledger';
import { purchase } from '@seohak/sync/testing';
import { browserDevice } from '../acceptance/browser-device';
import type { TestServer } from '../support/server';
import { signIn } from '../support/sign-in';
import { openSignedIn } from '../support/sign-in-page';
import { openSyncDevice } from '../support/sync-device';

export const KIWOOM = '00000000-0000-4000-8000-00000000000a';
export const TOSS = '00000000-0000-4000-8000-00000000000b';

const BROKERS = [
  { key: accountKey(KIWOOM), value: { name: '키움증권', broker: 'kiwoom' } },
  { key: accountKey(TOSS), value: { name: '토스증권', broker: 'toss' } },
];

export function entry(kind, symbol, purchased_on, quantity?, unit_price_usd?, fields = {}) {
  const figures = { quantity: quantity ?? null, unit_price_usd: unit_price_usd ?? null };
  return { kind, symbol, purchased_on, ...figures, account_id: KIWOOM, ...fields };
}

/** Signs the context in as an investor with two brokers, these entries and won on show. */
export async function openLedger(context: BrowserContext, server: TestServer, entries: object[]) {
  const user = await signIn(server, { nickname: '서학개미' });
  await answerOf(user.api.PATCH('/me', { body: { default_currency: 'KRW' } }));
  const device = await openSyncDevice(user.api);
  await device.editor.save({
    entries: entries.map((fields, index) => purchase(index, fields)),
    documents: BROKERS,
  });
  await device.sync();
  await openSignedIn(context, user);
}

export const deviceOf = (page: Page) => browserDevice(page.context(), page, page.url());
