// Each release's Postgres data is kept in data/saved, and every later release must open it whole.
import { join } from 'node:path';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { ROOT } from '../../scripts/paths';
import { postgresBin } from '../../scripts/setup/programs';
import { readHistory } from '../support/chat';
import { createDatabase } from '../support/database';
import { startServer } from '../support/server';
import { signIn } from '../support/sign-in';
import { openSyncDevice } from '../support/sync-device';

test('a database of release 0.1 opens whole', async () => {
  const [databaseUrl, dump] = [await createDatabase(), join(ROOT, 'data/saved/postgres-1.sql')];
  await execa(join(await postgresBin(), 'psql'), [
    '-v',
    'ON_ERROR_STOP=1',
    '-f',
    dump,
    databaseUrl,
  ]);
  const server = await startServer({ databaseUrl });
  onTestFinished(async () => void (await server.stop()));

  const { api, profile } = await signIn(server, { email: 'saved@example.com' });
  expect(profile).toMatchObject({ nickname: '저장된계정', default_currency: 'KRW' });
  const device = await openSyncDevice(api);
  await device.sync();
  const { watchlist, entries, documents } = device.view();
  expect(watchlist).toEqual(['TSLA', 'BRK.B']);
  expect(entries.toSorted((a, b) => a.sequence - b.sequence)).toMatchObject([
    {
      kind: 'buy',
      quantity: '20.123456',
      unit_price_usd: '850.1234',
      base_rate: '1335.7',
      note: '첫 매수',
    },
    { kind: 'split', purchased_on: '2024-06-10', ratio_new: 10, ratio_old: 1 },
    { kind: 'sell', quantity: '150', unit_price_usd: '140' },
  ]);
  expect(documents.get(`account/${entries[0].account_id}`)).toMatchObject({ broker: 'kiwoom' });
  expect(await readHistory(server)).toMatchObject([{ nickname: '저장된계정', ticker: 'NVDA' }]);
  expect((await server.command('moderator', 'list')).stdout).toContain('방지기');
});
