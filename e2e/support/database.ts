import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import pg from 'pg';
import { startPostgres } from '../../scripts/setup/postgres';

/** Runs one statement and returns its rows. */
export async function query(url: string, text: string, values: unknown[] = []) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database, by default in the run's shared Postgres, and returns its URL. */
export async function createDatabase(postgresUrl = process.env.TEST_DATABASE_URL!) {
  const url = new URL(postgresUrl);
  url.pathname = `test_${randomUUID().replaceAll('-', '')}`;
  await query(postgresUrl, `CREATE DATABASE ${url.pathname.slice(1)}`);
  return url.href;
}

/** A Postgres of its own in a temporary folder, for tests that freeze or kill it. */
export async function startScratchPostgres(settings: Record<string, string> = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'seohak-postgres-'));
  const all = { fsync: 'off', max_connections: '300', ...settings };
  let postgres = await startPostgres(folder, all);

  // Each backend leaves the postmaster's process group, so they are signalled one by one.
  async function signalAll(signal: NodeJS.Signals) {
    const pid = String(postgres.process.pid);
    await execa('kill', ['-STOP', pid], { reject: false });
    const { stdout } = await execa('pgrep', ['-P', pid], { reject: false, lines: true });
    await execa('kill', [`-${signal.slice(3)}`, ...stdout, pid], { reject: false });
  }

  return {
    url: postgres.url,
    folder,
    freeze: () => signalAll('SIGSTOP'),
    thaw: () => signalAll('SIGCONT'),
    async kill() {
      await Promise.all([once(postgres.process, 'exit'), signalAll('SIGKILL')]);
    },
    /** Starts it again on the same port and data. */
    async restart() {
      await postgres.stop();
      postgres = await startPostgres(folder, { ...all, port: String(postgres.port) });
    },
    async remove() {
      postgres.process.kill('SIGCONT');
      await postgres.stop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
