import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import { CACHE_DIR } from './paths';

/** Runs `work` while no other command of this checkout runs work of the same name. */
export async function exclusively<T>(name: string, work: () => Promise<T>): Promise<T> {
  await mkdir(CACHE_DIR, { recursive: true });
  const release = await lock(join(CACHE_DIR, name), {
    realpath: false,
    stale: 60_000,
    retries: { retries: 3600, factor: 1, minTimeout: 1000 },
  });
  try {
    return await work();
  } finally {
    await release();
  }
}
