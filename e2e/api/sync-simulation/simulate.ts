import { isStoreFailure } from '@seohak/sync';
import { MemoryJournal } from '@seohak/sync/testing';
import { expect } from 'vitest';
import type { Account } from './account';
import { Network } from './network';
import { seededRandom } from './random';
import { openTab, type Tab } from './tab';
import { User } from './user';

const STEPS = 110;
const DAY_MS = 86_400_000;

/**
 * Three phones, one of them with two tabs, edit one account over a faulty network. Then the faults
 * end, and all must agree with each other, the server and the user. A seed repeats exactly.
 */
export async function simulate(account: Account, seed: number) {
  await account.restore([]);
  const random = seededRandom(seed);
  // In the past, so that the real server never finds an edit to be from the future.
  let trueTime = Date.UTC(2020, 0, 6);
  const network = new Network(account.transport, random, () => trueTime);
  const user = new User(random);
  const bugs: unknown[] = [];
  const counts = { restarts: 0, restores: 0, failedSaves: 0 };

  const phones = [0, 1, 2].map(() => {
    const error = random.int(-5 * DAY_MS, 5 * DAY_MS);
    return { disk: new MemoryJournal(), now: () => trueTime + error };
  });
  const open = (phone: Tab['phone']) => openTab(phone, network, (error) => bugs.push(error));
  const tabs = await Promise.all([...phones, phones[0]!].map(open));
  let backup: string[] | null = null;

  for (let step = 0; step < STEPS; step++) {
    trueTime += 60_000;
    const index = random.int(0, tabs.length - 1);
    const tab = tabs[index]!;
    tab.phone.disk.failure = random.chance(3) ? new Error('The disk is full') : null;
    const roll = random.int(1, 100);
    if (roll <= 28) {
      await user.edit(tab).catch((error) => {
        if (!isStoreFailure(error)) throw error;
        counts.failedSaves++;
      });
    } else if (roll <= 42) {
      tab.startSync();
    } else if (roll <= 45) {
      tab.kill();
      tabs[index] = await open(tab.phone);
      counts.restarts++;
    } else if (roll <= 47 && backup) {
      await account.restore(backup);
      backup = null;
      counts.restores++;
    } else if (roll <= 47) {
      backup = await account.backUp();
    } else {
      await network.step();
      await network.step();
    }
    await network.settle();
  }

  network.isFaulty = false;
  for (const phone of phones) phone.disk.failure = null;
  // Every phone sends, and then all but the last hear what came after their turn.
  for (const tab of [null, ...tabs.slice(0, 3), ...tabs.slice(0, 2)]) {
    tab?.startSync();
    do await network.step();
    while (!network.isIdle);
  }

  expect(bugs).toEqual([]);
  const [watchlist, lots] = await Promise.all([account.watchlist(), account.lots()]);
  // Read again from disk, as after one more restart.
  for (const tab of await Promise.all(phones.map(open))) {
    const view = tab.view();
    expect(tab.unsent()).toBe(0);
    user.expectToFind(view);
    expect(view.watchlist).toEqual(watchlist.items.map(({ symbol }) => symbol));
    const stored = lots.items.filter((lot) => !lot.deleted).map(({ user_id, ...entry }) => entry);
    expect(new Set(view.entries)).toEqual(new Set(stored));
  }
  return { edits: user.edits, ...network.counts, ...counts };
}
