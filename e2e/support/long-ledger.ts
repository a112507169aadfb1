import { randomUUID } from 'node:crypto';
import { addDays, BLANK_ENTRY, type EntryDraft } from '@seohak/contract';
import type { TestServer } from './server';
import { signIn } from './sign-in';
import { openSyncDevice } from './sync-device';

const FIRST_DAY = '2021-01-04';
const DAYS = 5 * 365;

/** Five years of trades, spread over the symbols in turn. Every fifth round sells a little. */
export function longLedger(symbols: string[], count: number, seed = 0): EntryDraft[] {
  return Array.from({ length: count }, (_, index) => {
    const isSale = Math.floor(index / symbols.length) % 5 === 4;
    const scatter = (seed + index * 7919) % 10_007;
    const date = addDays(FIRST_DAY, Math.floor((index * DAYS) / count));
    return {
      ...BLANK_ENTRY,
      id: randomUUID(),
      kind: isSale ? 'sell' : 'buy',
      symbol: symbols[index % symbols.length]!,
      purchased_on: date,
      // Counted in today's shares, so that no reverse split can leave a sale short.
      shares_as_of: '2026-01-05',
      sequence: index,
      quantity: isSale ? '0.5' : `${1 + (scatter % 9)}.25`,
      unit_price_usd: (50 + scatter / 50).toFixed(2),
      fee_usd: '0.35',
    };
  });
}

/** A new user whose account already holds these entries. */
export async function signInWithEntries(server: TestServer, entries: EntryDraft[]) {
  const user = await signIn(server);
  const device = await openSyncDevice(user.api);
  await device.editor.save({ entries });
  await device.sync();
  return user;
}
