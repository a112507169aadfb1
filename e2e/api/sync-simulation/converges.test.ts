import { afterAll, expect, test } from 'vitest';
import { startServer } from '../../support/server';
import { openAccount } from './account';
import { simulate } from './simulate';

const FIRST = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 48);
const LANES = 4;

const server = await startServer();
afterAll(() => server.stop());

test(
  `three devices converge and lose nothing, on ${SEEDS} seeds`,
  { timeout: 120_000 + SEEDS * 5_000 },
  async () => {
    const totals: Record<string, number> = {};
    const failures: { seed: number; error: unknown }[] = [];
    let next = FIRST;
    const lane = async () => {
      const account = await openAccount(server);
      while (next < FIRST + SEEDS && failures.length === 0) {
        const seed = next++;
        try {
          for (const [name, count] of Object.entries(await simulate(account, seed))) {
            totals[name] = (totals[name] ?? 0) + count;
          }
        } catch (error) {
          failures.push({ seed, error });
        }
      }
      await account.close();
    };
    await Promise.all(Array.from({ length: LANES }, lane));

    for (const { seed, error } of failures) throw new Error(`Seed ${seed}`, { cause: error });
    console.info(totals);
    expect(totals.edits).toBeGreaterThan(SEEDS * 10);
  },
);
