// Two server processes on one database, heard through the app's own room logic.
import { randomUUID } from 'node:crypto';
import { createClient } from '@seohak/contract';
import { expect, onTestFinished, test } from 'vitest';
import { decide, listen, readHistory, say, signInMany, signInModerator } from '../support/chat';
import { enterRoom } from '../support/chat-room';
import { startServer, type TestServer } from '../support/server';
import { signIn } from '../support/sign-in';

async function startPair() {
  // Few connections, since a debug build is slow to open each one.
  const env = { DATABASE_POOL_SIZE: '4' };
  const first = await startServer({ env });
  const second = await startServer({ env, databaseUrl: first.databaseUrl });
  onTestFinished(async () => void (await Promise.all([first.stop(), second.stop()])));
  return [first, second] as const;
}

/** A client whose every new socket goes to the next server, as behind a load balancer. */
async function enter(...servers: TestServer[]) {
  const urls = servers.map(({ url }) => url);
  const { room, sockets } = enterRoom(urls, { isFollowing: false });
  await expect.poll(() => room.getState().connection).toBe('live');
  return { messages: () => room.getState().history?.messages, sockets };
}

test('a message posted to one instance reaches the listeners of both', async () => {
  const [first, second] = await startPair();
  const listeners = await Promise.all([listen(first), listen(second)]);
  const payload = await say(first, await signIn(first), 'to everyone');
  for (const { events } of listeners) {
    await expect.poll(() => events).toEqual([{ event: 'new_message', payload }]);
  }
});

test('of 20 racing posts by one user, one passes', async () => {
  const servers = await startPair();
  const { token } = await signIn(servers[0]);
  // Whatever the machine's speed, all twenty count as inside the three seconds.
  await servers[0].sql(`
    CREATE FUNCTION hold_turn() RETURNS trigger LANGUAGE plpgsql AS
      $$ BEGIN NEW.last_message_at := NEW.last_message_at + interval '10 minutes'; RETURN NEW; END $$;
    CREATE TRIGGER hold_turn BEFORE UPDATE ON chat_authors FOR EACH ROW EXECUTE FUNCTION hold_turn()`);
  const statuses = await Promise.all(
    Array.from({ length: 20 }, async (_, n) => {
      const api = createClient({ baseUrl: servers[n % 2]!.url, token: () => token });
      const body = { id: randomUUID(), body: `attempt ${n}` };
      // A busy machine can miss the database's deadline, and a client then asks again.
      for (;;) {
        const { status } = (await api.POST('/chat/messages', { body })).response;
        if (status !== 503) return status;
      }
    }),
  );
  expect(statuses.sort()).toEqual([200, ...Array(19).fill(429)]);
  expect(await readHistory(servers[1])).toHaveLength(1);
});

test.each<[string, (victim: TestServer) => Promise<unknown>]>([
  ['one process is killed', (victim) => victim.stop('SIGKILL')],
  [
    'the listening connections are cut',
    async (victim) => {
      const cut = await victim.sql(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND query LIKE 'LISTEN%'`);
      expect(cut).toHaveLength(2);
    },
  ],
])('after %s, every client ends with the full history', async (_, fault) => {
  const [survivor, victim] = await startPair();
  const clients = await Promise.all([enter(survivor, victim), enter(victim, survivor)]);
  const [moderator, users] = await Promise.all([
    signInModerator(survivor),
    signInMany(survivor, 4),
  ]);
  const doomed = await say(survivor, moderator, 'hidden during the fault');
  for (const { messages } of clients) await expect.poll(messages).toEqual([doomed]);
  const kept = await say(survivor, moderator, 'before the fault');
  for (const { messages } of clients) await expect.poll(messages).toEqual([doomed, kept]);

  await fault(victim);
  await Promise.all([
    decide(moderator, 'hide', doomed),
    ...users.map(async (user) => {
      for (let n = 0; n < 16; n += 1) await say(survivor, user, `after ${n}`);
    }),
  ]);

  const history = await readHistory(survivor);
  expect(history).toHaveLength(65);
  for (const { messages } of clients) await expect.poll(messages).toEqual(history);
  await expect.poll(clients[1].sockets).toBeGreaterThan(1);
});
