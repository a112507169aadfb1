// The ways to get a running product, each with the release build.
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { execa } from 'execa';
import getPort from 'get-port';
import { ROOT } from '../../scripts/paths';
import { recordPurchase } from '../acceptance/steps/portfolio';
import { openApp } from '../support/open-app';
import { pinPrices } from '../support/prices';
import { startServer } from '../support/server';

const npm = execa({ cwd: ROOT, env: { SERVER_BINARY: undefined, DATABASE_URL: undefined } });

let folder;
test.describe.configure({ mode: 'serial', timeout: 1_800_000 });
test.beforeEach(async () => void (folder = await mkdtemp(join(tmpdir(), 'seohak-install-'))));
test.afterEach(() => rm(folder, { recursive: true, force: true }));

test('the archive, unpacked elsewhere, values a portfolio and reports tax', async ({ browser }) => {
  const { stdout: archive } = await npm`npm run -s package`;
  await execa`tar -xzf ${archive} -C ${folder}`;
  const server = await startServer({
    binary: join(folder, 'seohak/seohak'),
    env: { WEB_DIR: undefined },
  });
  await pinPrices(server, { AAPL: { price: '118' } });
  const page = await browser.newPage({ baseURL: `${server.url}/app/`, locale: 'en-US' });
  const device = await openApp(page);
  await recordPurchase(device, 'AAPL', '10', '100');
  await device.see('total-value', '$1,180.00');
  await page.close();
  await server.stop();

  await cp(
    join(ROOT, 'packages/importers/fixtures/brokers/reference-ledger.csv'),
    join(folder, 'ledger.csv'),
  );
  const { stdout } = await execa({ cwd: folder })`node seohak/report.mjs ledger.csv --json`;
  expect(JSON.parse(stdout).tax).toMatchObject([{ year: 2024, national_krw: '3295320' }]);
});

test('npm start keeps its data, and a signal stops all that it started', async () => {
  const PORT = String(await getPort());
  const call = (path, init?) => fetch(`http://127.0.0.1:${PORT}${path}`, init);
  const post = async (path, body) =>
    (await call(path, { method: 'POST', body: JSON.stringify(body) })).json();

  async function whileStarted(signal, use) {
    const started = npm({ env: { PORT, DATA_DIR: folder }, reject: false })`npm start`;
    let output = '';
    started.stdout.on('data', (text) => (output += text));
    await expect
      .poll(() => output, { timeout: 900_000 })
      .toContain(`http://127.0.0.1:${PORT}/app/`);
    const result = await use(() => output).finally(() => started.kill(signal));
    await started;
    await expect(call('/health')).rejects.toThrow();
    expect(existsSync(join(folder, 'postgres/cluster/postmaster.pid'))).toBe(false);
    return result;
  }

  const { token, profile } = await whileStarted('SIGINT', async (output) => {
    expect((await call('/')).url).toMatch(/\/app\/$/);
    const { challenge } = await post('/auth/code', { email: 'investor@example.com' });
    await expect.poll(output).toContain('sign-in code for investor@example.com: ');
    return post('/auth/verify', { challenge, code: /example\.com: (\d+)/.exec(output())[1] });
  });
  await whileStarted('SIGTERM', async () => {
    await npm({ env: { DATA_DIR: folder } })`npm run moderator -- grant ${profile.id}`;
    const me = await call('/me', { headers: { authorization: `Bearer ${token}` } });
    expect(await me.json()).toMatchObject({ id: profile.id, is_moderator: true });
  });
});
