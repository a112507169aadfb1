import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { afterPull, afterPush } from '../../../packages/sync/src/answers';
import { afterClockReading } from '../../../packages/sync/src/clock';
import { isHistoryChanged } from '../../../packages/sync/src/transport';
import { startServer } from '../../support/server';
import { openAccount } from './account';
import { simulate } from './simulate';

vi.mock('../../../packages/sync/src/answers', { spy: true });
vi.mock('../../../packages/sync/src/clock', { spy: true });
vi.mock('../../../packages/sync/src/transport', { spy: true });

const real = await vi.importActual<{ afterPull: typeof afterPull; afterPush: typeof afterPush }>(
  '../../../packages/sync/src/answers',
);
const server = await startServer();
const account = await openAccount(server);
afterEach(() => vi.resetAllMocks());
afterAll(async () => {
  await account.close();
  await server.stop();
});

const withoutPending = (patch: ReturnType<typeof afterPull>): typeof patch => ({
  ...patch,
  slots: patch.slots?.map(([key, slot]) => [key, slot && { confirmed: slot.confirmed }]),
});

const faults = {
  'lets a pull overwrite a pending edit': () =>
    vi.mocked(afterPull).mockImplementation((...call) => withoutPending(real.afterPull(...call))),
  'forgets an edit made while an earlier one was on its way': () =>
    vi.mocked(afterPush).mockImplementation((...call) => withoutPending(real.afterPush(...call))),
  "skips other devices' writes after its own": () =>
    vi.mocked(afterPush).mockImplementation((state, changes, pushed) => {
      const previous_revision = state.bookmarks.cursor;
      return real.afterPush(state, changes, { ...pushed, previous_revision });
    }),
  'trusts its own clock': () =>
    vi.mocked(afterClockReading).mockReturnValue({ bookmarks: { clockOffset: 0 } }),
  'does not notice a restore': () => vi.mocked(isHistoryChanged).mockReturnValue(false),
};

test.each(Object.entries(faults))('the simulation catches a client that %s', async (_, inject) => {
  inject();
  const seeds = async () => {
    for (let seed = 1; seed <= 48; seed++) await simulate(account, seed);
  };
  await expect(seeds()).rejects.toHaveProperty('name', 'AssertionError');
});
