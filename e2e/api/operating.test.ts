import { chmod, chown, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { ROOT } from '../../scripts/paths';
import { createDatabase, query, startScratchPostgres } from '../support/database';
import { startServer } from '../support/server';
import { signIn } from '../support/sign-in';

async function start(options?) {
  const server = await startServer(options);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

const seohak = (args, env = {}) =>
  execa(process.env.SERVER_BINARY, args, { env, extendEnv: false, reject: false });

describe('production, the default mode', () => {
  const sound = {
    // Nothing listens there, so a start that is wrongly let through ends before any outside call.
    DATABASE_URL: 'postgres://seohak@%2Fnonexistent/seohak',
    SECRET_KEY: '3f9a1c07be5d48e2a6f0c91d7b24e853',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'no-reply@example.com',
    OPERATOR_NAME: 'Example',
    OPERATOR_EMAIL: 'help@example.com',
  };

  test('accepts sound settings', async () => {
    expect(await seohak(['check'], sound)).toMatchObject({ exitCode: 0 });
  });

  test.each([
    ['SMTP_URL', undefined],
    ['DATABASE_URL', undefined],
    ['SECRET_KEY', 'secret'],
    ['OPERATOR_NAME', ''],
    ['MARKET_PROVIDER', 'sample'],
    ['START_TIME', '2026-03-09T14:00:00Z'],
    ['UPSTREAM_URL', 'http://127.0.0.1:9'],
  ])('refuses to start with %s=%s, and names it', async (name, value) => {
    const { exitCode, stderr } = await seohak([], { ...sound, [name]: value });
    expect(exitCode).toBe(1);
    expect(stderr).toContain(`refusing to start in production:\n- ${name}`);
  });

  test('takes a blank setting as unset', async () => {
    const blanks = { APPLE_BUNDLE_ID: '', METRICS_ADDRESS: '', TRUSTED_PROXIES: '', PORT: '' };
    expect(await seohak(['check'], { ...sound, ...blanks })).toMatchObject({ exitCode: 0 });
  });

  test.each([
    ['TRANSLATOR', 'deepl', 'DEEPL_KEY'],
    ['APPLE_BUNDLE_ID', 'com.example.app', 'APPLE_PRIVATE_KEY'],
    ['DATABASE_URL', 'mysql://127.0.0.1/seohak', 'DATABASE_URL'],
    ['DATABASE_POOL_SIZE', '0', 'DATABASE_POOL_SIZE'],
    ['ALLOWED_ORIGINS', '*', 'ALLOWED_ORIGINS'],
    ['LOG_LEVEL', 'chat=loud', 'LOG_LEVEL'],
  ])('the check finds that %s=%s cannot start, and names %s', async (name, value, named) => {
    const { failed, stderr } = await seohak(['check'], { ...sound, [name]: value });
    expect({ failed, stderr }).toEqual({ failed: true, stderr: expect.stringContaining(named) });
  });
});

test("the manual's table has every setting", async () => {
  const settings = [...(await seohak(['--help'])).stdout.matchAll(/\[env: (\w+)/g)].map(
    ([, name]) => name,
  );
  const manual = await readFile(join(ROOT, 'docs/operating.md'), 'utf8');
  const table = manual.split('## Settings')[1].split('\n## ')[0];
  const documented = [...table.matchAll(/^\| `(\w+)`/gm)].map(([, name]) => name);
  expect(documented.toSorted()).toEqual(settings.toSorted());
});

test('instances that start together on an empty database all serve', async () => {
  const databaseUrl = await createDatabase();
  const servers = await Promise.all([1, 2, 3].map(() => start({ databaseUrl })));
  for (const server of servers) expect((await fetch(`${server.url}/ready`)).status).toBe(200);
});

test('health and readiness answer a monitor that sends HEAD', async () => {
  const { url } = await start();
  for (const path of ['/health', '/ready'])
    expect((await fetch(url + path, { method: 'HEAD' })).status).toBe(200);
});

test('metrics are served on their own port alone', async () => {
  const address = `127.0.0.1:${await getPort()}`;
  const server = await start({ env: { METRICS_ADDRESS: address } });
  await fetch(`${server.url}/quotes?symbols=AAPL`);
  const metrics = await (await fetch(`http://${address}/metrics`)).text();
  expect(metrics).toMatch(/^http_request_seconds_count\{route="\w*quotes",status="200"\} 1$/m);
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

test('pages carry security headers, and only a listed origin may call', async () => {
  const server = await start({ env: { ALLOWED_ORIGINS: 'https://app.example' } });
  const { headers } = await fetch(`${server.url}/legal/privacy`);
  expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
  expect(headers.get('strict-transport-security')).toContain('max-age');
  expect(headers.get('x-content-type-options')).toBe('nosniff');

  const allowed = async (origin) =>
    (await fetch(`${server.url}/health`, { headers: { origin } })).headers.get(
      'access-control-allow-origin',
    );
  expect(await allowed('https://app.example')).toBe('https://app.example');
  expect(await allowed('https://other.example')).toBeNull();
});

test('an address past its rate is refused, and its neighbour is not', async () => {
  const server = await start({
    env: { TRUSTED_PROXIES: '127.0.0.1/32', REQUESTS_PER_ADDRESS: '1' },
  });
  const from = (address) =>
    fetch(`${server.url}/health`, { headers: { 'x-forwarded-for': address } });
  const answers = await Promise.all(Array.from({ length: 60 }, () => from('203.0.113.1')));
  expect(await answers.findLast((answer) => answer.status === 429).json()).toMatchObject({
    code: 'rate_limited',
  });
  expect((await from('203.0.113.2')).status).toBe(200);
});

test('a request under way is finished before the instance stops', async () => {
  const server = await start();
  const user = await signIn(server);
  const blocker = new pg.Client(server.databaseUrl);
  await blocker.connect();
  await blocker.query('BEGIN; SELECT FROM profiles FOR UPDATE');
  const renamed = user.api.PATCH('/me', { body: { nickname: '느린요청' } });
  const waiting = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await expect.poll(() => server.sql(waiting)).toHaveLength(1);

  const stopped = server.stop();
  await expect.poll(() => server.log()).toContain('stopping');
  await blocker.end();
  expect((await renamed).data).toMatchObject({ nickname: '느린요청' });
  expect(await stopped).toBe(0);
});

test('Postgres is reached over TLS, and only with a certificate that is trusted', async () => {
  const postgres = await startScratchPostgres();
  onTestFinished(postgres.remove);
  const [certificate, key] = ['server.crt', 'server.key'].map((name) =>
    join(postgres.folder, 'cluster', name),
  );
  await execa`openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=database -addext subjectAltName=IP:127.0.0.1 -addext basicConstraints=CA:FALSE -keyout ${key} -out ${certificate}`;
  const { uid, gid } = await stat(postgres.folder);
  await Promise.all([chown(key, uid, gid), chown(certificate, uid, gid), chmod(key, 0o600)]);
  await query(postgres.url, 'ALTER SYSTEM SET ssl = on');
  await postgres.restart();

  const databaseUrl = `${postgres.url}?sslmode=require`;
  await expect(start({ databaseUrl })).rejects.toThrow('invalid peer certificate');
  await start({ databaseUrl, env: { DATABASE_CA_FILE: certificate } });
  const links = `SELECT DISTINCT ssl FROM pg_stat_ssl JOIN pg_stat_activity USING (pid) WHERE application_name = 'seohak'`;
  expect(await query(postgres.url, links)).toEqual([{ ssl: true }]);
});
