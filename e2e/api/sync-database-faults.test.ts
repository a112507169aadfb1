import { join } from 'node:path';
import { answerOf, createClient } from '@seohak/contract';
import { purchase } from '@seohak/sync/testing';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { postgresBin } from '../../scripts/setup/programs';
import { createDatabase, startScratchPostgres } from '../support/database';
import { startServer } from '../support/server';
import { signIn } from '../support/sign-in';
import { openSyncDevice } from '../support/sync-device';

async function serve(options?: Parameters<typeof startServer>[0]) {
  const server = await startServer(options);
  onTestFinished(async () => void (await server.stop()));
  return server;
}

test('a frozen database gives 503, the queue waits, and the edit then lands once', async () => {
  const postgres = await startScratchPostgres();
  onTestFinished(() => postgres.remove());
  const { api } = await signIn(await serve({ databaseUrl: await createDatabase(postgres.url) }));
  const device = await openSyncDevice(api);
  await device.editor.save({ entries: [purchase(1)] });

  await postgres.freeze();
  const results = await Promise.allSettled([
    device.sync(),
    answerOf(api.POST('/lots', { body: purchase(2) })),
    answerOf(api.GET('/watchlist')),
  ]);
  await postgres.thaw();
  expect(results).toMatchObject(Array(3).fill({ reason: { status: 503, code: 'unavailable' } }));
  expect(device.unsent()).toBe(1);
  expect(device.view().setAside).toEqual([]);

  await device.sync();
  expect(device.unsent()).toBe(0);
  expect((await answerOf(api.GET('/lots'))).items).toMatchObject([purchase(1)]);
});

test('after pg_restore, devices upload what the backup lacked', async () => {
  let server = await serve();
  const { token } = await signIn(server);
  const api = createClient({ baseUrl: server.url, token: () => token });
  const open = () => openSyncDevice(api);
  const [a, b, stale] = [await open(), await open(), await open()];
  await a.editor.save({ entries: [purchase(1), purchase(2), purchase(3)] });
  await a.editor.addSymbol('AAPL');
  for (const device of [a, b, stale]) await device.sync();

  const bin = await postgresBin();
  const dump = await execa(join(bin, 'pg_dump'), ['--format=custom', server.databaseUrl], {
    encoding: 'buffer',
    stripFinalNewline: false,
  });

  await a.editor.save({ entries: [purchase(4)], deleteEntries: [purchase(2).id] });
  await a.editor.save({ entries: [purchase(1, { note: 'first' })] });
  await a.sync();
  await b.sync();
  await b.editor.save({ entries: [purchase(1, { note: 'second' })] });
  await b.editor.addSymbol('MSFT');
  await b.editor.reorderSymbols(['MSFT', 'AAPL']);
  await b.sync();

  await server.stop();
  const databaseUrl = await createDatabase();
  await execa(join(bin, 'pg_restore'), ['--dbname', databaseUrl], { input: dump.stdout });
  server = await serve({ databaseUrl, env: { PORT: String(server.port) } });
  expect((await answerOf(api.GET('/lots'))).items).toHaveLength(3);

  // This device noticed nothing, and takes the revision past where the others last saw it.
  const fresh = [11, 12, 13, 14, 15, 16, 17, 18].map((number) => purchase(number));
  await stale.editor.save({ entries: fresh });
  for (const device of [stale, b, a, b, stale]) await device.sync();

  for (const device of [a, b, stale, await open()]) {
    await device.sync();
    const { entries, watchlist, setAside } = device.view();
    expect([...entries].sort((x, y) => x.sequence - y.sequence)).toMatchObject([
      purchase(1, { note: 'second' }),
      purchase(3),
      purchase(4),
      ...fresh,
    ]);
    expect(watchlist).toEqual(['MSFT', 'AAPL']);
    expect(setAside).toEqual([]);
  }
});
