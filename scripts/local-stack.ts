// The database and the server of one `npm start` or `npm run dev`.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { execa } from 'execa';
import getPort from 'get-port';
import pWaitFor from 'p-wait-for';
import { lock } from 'proper-lockfile';
import { stopSignal } from './command';
import { DATA_DIR } from './paths';
import { SetupError, step } from './progress';
import { startPostgres } from './setup/postgres';
import { keptSecret } from './setup/secret';

export const PORT = Number(process.env.PORT ?? 8080);
export const SERVER_URL = `http://127.0.0.1:${PORT}`;

/** Reads the command line, and returns the settings that it stands for. */
export function marketSettings(): Record<string, string> {
  try {
    const { values } = parseArgs({ options: { live: { type: 'boolean' } } });
    return { MARKET_PROVIDER: values.live ? 'yahoo' : 'sample' };
  } catch (error) {
    throw new SetupError(`${(error as Error).message}. The only option is --live.`);
  }
}

/** Returns the way to release it. */
async function claimDataDir(): Promise<() => Promise<void>> {
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  // The retries outlast the lock of a command that was killed.
  const retries = { retries: 12, factor: 1, minTimeout: 500 };
  const options = { realpath: false, stale: 5000, retries, onCompromised: (): void => {} };
  return lock(join(DATA_DIR, 'running'), options).catch(() => {
    throw new SetupError(`${DATA_DIR} is in use. Set another DATA_DIR to run side by side.`);
  });
}

function isServing(): Promise<boolean> {
  return fetch(`${SERVER_URL}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Serves for as long as `whileServing` runs, which is told when a signal came or the server died. */
export async function serveLocally(
  binary: string,
  settings: Record<string, string>,
  whileServing: (over: AbortSignal) => Promise<void>,
): Promise<void> {
  if ((await getPort({ port: PORT, host: '127.0.0.1' }).catch(() => 0)) !== PORT) {
    throw new SetupError(`Port ${process.env.PORT ?? PORT} is not free. Set another PORT.`);
  }
  const release = await claimDataDir();
  const postgres = process.env.DATABASE_URL
    ? undefined
    : await step('Starting Postgres', () => startPostgres(join(DATA_DIR, 'postgres')));
  const env = {
    MODE: 'development',
    PORT: String(PORT),
    DATABASE_URL: postgres?.url ?? process.env.DATABASE_URL,
    SECRET_KEY: process.env.SECRET_KEY ?? (await keptSecret(join(DATA_DIR, 'secret-key'))),
    ...settings,
  };
  const server = execa(binary, {
    env,
    stdio: 'inherit',
    reject: false,
    forceKillAfterDelay: 15_000,
  });
  const over = AbortSignal.any([stopSignal, signalOfEnd(server)]);
  try {
    await pWaitFor(async () => over.aborted || isServing(), { interval: 50 });
    if (!over.aborted) await whileServing(over);
  } finally {
    if (over.aborted && !stopSignal.aborted) process.exitCode = 1;
    server.kill();
    await server;
    await postgres?.stop();
    await release();
  }
}

function signalOfEnd(process: Promise<unknown>): AbortSignal {
  const ended = new AbortController();
  void process.then(() => ended.abort());
  return ended.signal;
}
