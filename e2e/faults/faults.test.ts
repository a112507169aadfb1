import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { startCluster } from './cluster';
import { startCrowd } from './crowd';

const ROUNDS = Number(process.env.FAULT_ROUNDS ?? 1);
const USERS = Number(process.env.FAULT_USERS ?? 4);
const PATIENT = { timeout: 90_000 };

test(
  'no fault loses an acknowledged write, or stops the quotes',
  { timeout: ROUNDS * 400_000 },
  async () => {
    const cluster = await startCluster();
    const { postgres, yahoo } = cluster;
    const { tally, quotes, stopAndCheck } = await startCrowd(cluster, USERS);
    const apple = async () => {
      const list = await quotes();
      return { price: Number(list.quotes[0].price), stale: list.stale };
    };

    /** New prices flow, and edits are acknowledged again. */
    async function recovered() {
      const [price, { edits }] = [++yahoo.prices.AAPL, tally];
      await expect.poll(apple, PATIENT).toEqual({ price, stale: false });
      await expect.poll(() => tally.edits, PATIENT).toBeGreaterThan(edits + USERS);
    }

    async function providerAnswers(answer) {
      yahoo.intercept(answer);
      await expect.poll(apple, PATIENT).toEqual({ price: yahoo.prices.AAPL, stale: true });
      yahoo.intercept();
      await recovered();
    }

    for (let round = 0; round < ROUNDS; round++) {
      await cluster.replace(1, 'SIGKILL', recovered);
      // Whichever polled before, the instance that outlived the other polls now.
      await cluster.replace(0, 'SIGKILL', recovered);

      await postgres.kill();
      await sleep(1000);
      await postgres.restart();
      await recovered();

      await postgres.freeze();
      await sleep(10_000);
      await postgres.thaw();
      await recovered();

      await cluster.replace(0, 'SIGTERM');
      await cluster.replace(1, 'SIGTERM');
      await recovered();

      await providerAnswers(() => new Response('{"quoteResponse":<html>\u0000'));
      await providerAnswers(() => new Promise(() => {}));
    }

    await stopAndCheck();
    expect(tally.failedRequests).toBeGreaterThan(0);
    expect(tally.posts).toBeGreaterThan(USERS);
    console.log(tally);
  },
);
