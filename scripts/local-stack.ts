// The database and the server of one `npm start` or `npm run dev`.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { execa } from 'execa';
import getPort from 'get-port';
import pWaitFor from 'p-wait-for';
import { lock } from 'proper-lockfile';
import { stopSignal } from './command';
import { ROOT, typedPath } from './paths';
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

async function claimDataDir(): Promise<{ folder: string; release: () => Promise<void> }> {
  const folder = process.env.DATA_DIR ? typedPath(process.env.DATA_DIR) : join(ROOT, '.data');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  // The retries outlast the lock of a command that was killed.
  const retries = { retries: 12, factor: 1, minTimeout: 500 };
  const options = { realpath: false, stale: 5000, retries, onCompromised: (): void => {} };
  const release = await lock(join(folder, 'running'), options).catch(() => {
    throw new SetupError(`${folder} is in use. Set another DATA_DIR to run side by side.`);
  });
  return { folder, release };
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
  const { folder, release } = await claimDataDir();
  const postgres = process.env.DATABASE_URL
    ? undefined
    : await step('Starting Postgres', () => startPostgres(join(folder, 'postgres')));
  const env = {
    MODE: 'development',
    PORT: String(PORT),
    DATABASE_URL: postgres?.url ?? process.env.DATABASE_URL,
    SECRET_KEY: process.env.SECRET_KEY ?? (await keptSecret(join(folder, 'secret-key'))),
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
