// Runs an installed Postgres from a folder, on loopback, behind a generated password.
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, existsSync, openSync } from 'node:fs';
import { chown, mkdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import pWaitFor from 'p-wait-for';
import pg from 'pg';
import { SetupError } from '../progress';
import { IS_ROOT, postgresBin } from './programs';
import { keptSecret } from './secret';

export interface Postgres {
  url: string;
  port: number;
  process: ChildProcess;
  stop: () => Promise<void>;
}

interface Owner {
  uid: number;
  gid: number;
}

const START_TIMEOUT_MS = 120_000;

/**
 * Postgres refuses to run as root, and its stand-in may not be allowed into the folders above
 * ours. It inherits the folder as an open descriptor instead, which needs no path.
 */
const INHERITED_FOLDER = '/proc/self/fd/3';

async function unprivilegedOwner(): Promise<Owner> {
  const hasOwnUser = !(await execa('id', ['postgres'], { reject: false })).failed;
  const id = async (flag: string): Promise<number> =>
    Number((await execa('id', [flag, hasOwnUser ? 'postgres' : 'nobody'])).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}

function launch(program: string, args: string[], folder: string, owner?: Owner): ChildProcess {
  const [log, directory] = [openSync(join(folder, 'log'), 'a', 0o600), openSync(folder, 'r')];
  const env = { PATH: process.env.PATH, LC_ALL: 'C' };
  const child = spawn(program, args, {
    cwd: '/',
    env,
    stdio: ['ignore', log, log, directory],
    ...owner,
  });
  [log, directory].forEach(closeSync);
  return child;
}

async function failure(folder: string): Promise<SetupError> {
  const log = await readFile(join(folder, 'log'), 'utf8');
  return new SetupError(`Postgres did not start:\n${log.split('\n').slice(-8).join('\n')}`);
}

async function answers(url: string): Promise<boolean> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 2000 });
  return client.connect().then(
    () => client.end().then(() => true),
    () => false,
  );
}

const pidFileIn = (folder: string): string => join(folder, 'cluster/postmaster.pid');

async function urlOf(folder: string, port: number): Promise<string> {
  return `postgres://seohak:${await keptSecret(join(folder, 'password'))}@127.0.0.1:${port}/postgres`;
}

export async function findRunningPostgres(
  folder: string,
): Promise<{ pid: number; url: string } | null> {
  if (!existsSync(pidFileIn(folder))) return null;
  const [pid, , , port] = (await readFile(pidFileIn(folder), 'utf8')).split('\n');
  const url = await urlOf(folder, Number(port));
  // After a reboot the id may be another program's, so it has to know our password.
  return (await answers(url)) ? { pid: Number(pid), url } : null;
}

/** Stops a Postgres that a killed command left running in this folder. */
async function stopOrphan(folder: string): Promise<void> {
  const orphan = await findRunningPostgres(folder);
  if (!orphan) return;
  process.kill(orphan.pid, 'SIGINT');
  await pWaitFor(() => !existsSync(pidFileIn(folder)), { timeout: START_TIMEOUT_MS });
}

/** Starts the database kept in `folder`, creating it on first use. `settings` are Postgres's own. */
export async function startPostgres(
  folder: string,
  settings: Record<string, string> = {},
): Promise<Postgres> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await keptSecret(join(folder, 'password'));
  const owner = IS_ROOT ? await unprivilegedOwner() : undefined;
  const seen = owner ? INHERITED_FOLDER : folder;
  const cluster = join(folder, 'cluster');

  if (!existsSync(cluster)) {
    if (owner) {
      await Promise.all(
        [folder, join(folder, 'password')].map((path) => chown(path, owner.uid, owner.gid)),
      );
    }
    // Made under another name, so that an interrupted run leaves no half of a database.
    await rm(`${cluster}.new`, { recursive: true, force: true });
    const options = ['-D', `${seen}/cluster.new`, '-U', 'seohak', `--pwfile=${seen}/password`];
    const format = ['--auth=scram-sha-256', '--encoding=UTF8', '--locale=C'];
    const speed = settings.fsync === 'off' ? ['--no-sync'] : [];
    const initdb = launch(
      join(await postgresBin(), 'initdb'),
      [...options, ...format, ...speed],
      folder,
      owner,
    );
    await once(initdb, 'exit');
    if (initdb.exitCode !== 0) throw await failure(folder);
    await rename(`${cluster}.new`, cluster);
  }
  await stopOrphan(folder);

  const port = Number(settings.port ?? (await getPort({ host: '127.0.0.1' })));
  const url = await urlOf(folder, port);
  const all = { listen_addresses: '127.0.0.1', unix_socket_directories: '', ...settings, port };
  const flags = Object.entries(all).flatMap(([name, value]) => ['-c', `${name}=${value}`]);
  const bin = await postgresBin((await readFile(join(cluster, 'PG_VERSION'), 'utf8')).trim());
  const server = launch(join(bin, 'postgres'), ['-D', `${seen}/cluster`, ...flags], folder, owner);
  const exited = once(server, 'exit');
  await pWaitFor(async () => server.exitCode !== null || answers(url), {
    interval: 50,
    timeout: START_TIMEOUT_MS,
  });
  if (server.exitCode !== null) throw await failure(folder);

  const stop = async (): Promise<void> => {
    server.kill('SIGINT');
    await exited;
  };
  return { url, port, process: server, stop };
}
