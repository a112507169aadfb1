// Runs only when SOAK_MINUTES is set, and only on Linux.
import { readdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { megabytes } from '../../bench/src/process-usage';
import { listen } from '../support/chat';
import { startCluster } from './cluster';
import { startCrowd } from './crowd';

const MINUTES = Number(process.env.SOAK_MINUTES ?? 0);
const USERS = 10;
const VISITORS = 50;
const SAMPLES = 20;

test.skipIf(MINUTES === 0)(
  'memory and connections stay flat',
  { timeout: (MINUTES + 10) * 60_000 },
  async () => {
    const cluster = await startCluster();
    const { tally, stopAndCheck } = await startCrowd(cluster, USERS);
    const total = (measure) => cluster.instances.reduce((sum, { pid }) => sum + measure(pid), 0);
    const samples = [];
    for (let sample = 0; sample < SAMPLES; sample++) {
      // Visitors come and go, half of them without a goodbye.
      const visitors = await Promise.all(
        Array.from({ length: VISITORS }, (_, n) => listen(cluster.instances[n % 2])),
      );
      await sleep((MINUTES * 60_000) / SAMPLES);
      const backends = await cluster.instances[0].sql(
        `SELECT FROM pg_stat_activity WHERE application_name = 'seohak'`,
      );
      samples.push({
        megabytes: Math.round(total((pid) => megabytes(pid, 'VmRSS'))),
        openFiles: total((pid) => readdirSync(`/proc/${pid}/fd`).length),
        databaseConnections: backends.length,
      });
      visitors.forEach(({ socket }, n) => (n % 4 < 2 ? socket.close() : socket.terminate()));
    }
    await stopAndCheck();
    console.table(samples);
    console.log(tally);

    // The first quarter fills pools and caches.
    for (const measure of Object.keys(samples[0])) {
      const peak = (from, to) => Math.max(...samples.slice(from, to).map((each) => each[measure]));
      expect(peak(15, 20), measure).toBeLessThanOrEqual(peak(5, 10) * 1.2);
    }
  },
);
