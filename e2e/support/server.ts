import { createClient } from '@seohak/contract';
import { execa } from 'execa';
import pWaitFor from 'p-wait-for';
import { createDatabase, query } from './database';

export interface ServerOptions {
  /** Settings beside the defaults of development mode. */
  env?: Record<string, string | undefined>;
  /** An existing database, such as another server's. By default a new one is made. */
  databaseUrl?: string;
  binary?: string;
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

const LISTENING = /listening.*port\D+(\d+)\D/;
const TEST_KEY = '6f1c9a3e57b2d48091e7c3a5f8d2b6409a7e1c35d8f0b24667e9a1c3f5d7b092';

/** Starts the real server on a free port of loopback, and waits until it serves. */
export async function startServer(options: ServerOptions = {}) {
  const binary = options.binary ?? process.env.SERVER_BINARY!;
  const databaseUrl = options.databaseUrl ?? (await createDatabase());
  const env = {
    MODE: 'development',
    MARKET_PROVIDER: 'sample',
    PORT: '0',
    WORKERS: '2',
    DATABASE_URL: databaseUrl,
    SECRET_KEY: TEST_KEY,
    WEB_DIR: process.env.WEB_DIR,
    ...options.env,
  };
  const child = execa(binary, { env, extendEnv: false, reject: false, all: true, buffer: false });
  let log = '';
  child.all.setEncoding('utf8').on('data', (text) => (log += text));

  await pWaitFor(
    async () => {
      if (child.exitCode === null) return LISTENING.test(log);
      await child;
      throw new Error(`The server did not start:\n${log}`);
    },
    { interval: 20, timeout: 60_000 },
  );
  const port = Number(LISTENING.exec(log)![1]);
  const url = `http://127.0.0.1:${port}`;

  return {
    url,
    port,
    pid: child.pid!,
    databaseUrl,
    /** A guest's client. */
    api: createClient({ baseUrl: url }),
    /** All that it has logged. */
    log: () => log,
    sql: (text: string, values?: unknown[]) => query(databaseUrl, text, values),
    /** Runs one of the binary's commands with this server's settings. */
    command: (...args: string[]) => execa(binary, args, { env, extendEnv: false }),
    /** Waits until it has exited, and returns its exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      if (child.exitCode === null && child.signalCode === null) process.kill(child.pid!, signal);
      return (await child).exitCode;
    },
  };
}
