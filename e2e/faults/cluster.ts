// Two instances behind nginx, as deploy/nginx.conf sets them up, on a Postgres and a Yahoo of their own.
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import { expect, onTestFinished } from 'vitest';
import { ROOT } from '../../scripts/paths';
import { nginx } from '../../scripts/setup/programs';
import { startScratchPostgres } from '../support/database';
import { startScriptedMarket } from '../upstream/scripted-market';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

async function startBalancer([first, second]: number[]) {
  const [folder, port] = [await mkdtemp(join(tmpdir(), 'seohak-nginx-')), await getPort()];
  const ports = { 8080: port, 8081: first, 8082: second };
  const site = await readFile(join(ROOT, 'deploy/nginx.conf'), 'utf8');
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (name) => `${name}_temp_path ${name};`,
  );
  await writeFile(
    join(folder, 'nginx.conf'),
    `daemon off; master_process off; pid pid; events { worker_connections 4096; }
     http { access_log off; ${temporary.join(' ')} ${site.replace(/808\d/g, (from) => ports[from])} }`,
  );
  const balancer = execa(await nginx(), ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log'], {
    reject: false,
  });
  onTestFinished(async () => {
    balancer.kill('SIGKILL');
    await balancer;
    await rm(folder, { recursive: true });
  });
  const url = `http://127.0.0.1:${port}`;
  await expect.poll(async () => (await fetch(`${url}/ready`)).status).toBe(200);
  return url;
}

export async function startCluster() {
  const postgres = await startScratchPostgres({ fsync: 'on' });
  onTestFinished(postgres.remove);
  const yahoo = await startScriptedMarket();
  const start = async (PORT = '0') =>
    (await yahoo.startInstance({ databaseUrl: postgres.url, env: { PORT } })).server;
  // The first to start takes the poller's lease.
  const instances = [await start(), await start()];
  return {
    url: await startBalancer(instances.map((instance) => instance.port)),
    postgres,
    yahoo,
    instances,
    /** Stops an instance, does `meanwhile`, and starts another in its place. */
    async replace(index: number, signal: NodeJS.Signals, meanwhile?: () => Promise<unknown>) {
      await instances[index].stop(signal);
      await meanwhile?.();
      instances[index] = await start(String(instances[index].port));
    },
  };
}
