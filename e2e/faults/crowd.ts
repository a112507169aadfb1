// Users who edit, chat and watch quotes through the balancer with the app's own clients, and note
// every acknowledgement.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { answerOf, createClient } from '@seohak/contract';
import { purchase } from '@seohak/sync/testing';
import { expect, onTestFinished } from 'vitest';
import { readHistory, signInMany } from '../support/chat';
import { enterRoom } from '../support/chat-room';
import { openSyncDevice } from '../support/sync-device';
import type { Cluster } from './cluster';

const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );

export async function startCrowd(cluster: Cluster, size: number) {
  const tally = { edits: 0, posts: 0, failedRequests: 0, quotes: 0, missedQuotes: [] as string[] };
  const posted: string[] = [];
  const loops: Promise<void>[] = [];
  let isRunning = true;
  onTestFinished(() => void (isRunning = false));

  function keep(pauseMs: number, turn: () => Promise<unknown>) {
    const loop = async () => {
      while (isRunning) await turn().then(() => sleep(pauseMs));
    };
    loops.push(loop());
  }

  async function attempt(request: Promise<unknown>) {
    const isDone = await succeeds(request);
    if (!isDone) tally.failedRequests++;
    return isDone;
  }

  const users = await Promise.all(
    (await signInMany(cluster.instances[0], size)).map(async ({ token, profile }) => {
      const api = createClient({ baseUrl: cluster.url, token: () => token });
      const devices = [await openSyncDevice(api), await openSyncDevice(api)];
      return {
        id: profile.id,
        api,
        devices,
        room: enterRoom([cluster.url]).room,
        saved: [] as string[],
      };
    }),
  );

  for (const { api, devices, saved } of users) {
    for (const device of devices) {
      keep(500, async () => {
        const id = randomUUID();
        await device.editor.save({ entries: [purchase(saved.length, { id })] });
        saved.push(id);
        if (await attempt(device.sync())) tally.edits++;
      });
    }
    // As in the app, a message that was not acknowledged is sent again under the same id.
    let id = randomUUID();
    keep(3100, async () => {
      const body = `message ${id.replace(/[\d-]/g, '')}`;
      if (!(await attempt(answerOf(api.POST('/chat/messages', { body: { id, body } }))))) return;
      tally.posts = posted.push(id);
      id = randomUUID();
    });
  }

  const guest = createClient({ baseUrl: cluster.url });
  const quotes = () =>
    answerOf(guest.GET('/quotes', { params: { query: { symbols: 'AAPL,TSLA' } } }));
  await expect.poll(async () => (await quotes()).quotes).toHaveLength(2);
  keep(50, async () => {
    const outcome = await quotes().then((list) => `${list.quotes.length} quotes`, String);
    if (outcome === '2 quotes') tally.quotes++;
    else tally.missedQuotes.push(outcome);
  });

  /** Ends the load, and checks that all that was acknowledged is there once, for everyone. */
  async function stopAndCheck() {
    isRunning = false;
    await Promise.all(loops);
    const [server] = cluster.instances;
    for (const { id, devices, saved } of users) {
      for (const device of [...devices, ...devices]) await device.sync();
      const stored = await server.sql('SELECT id FROM entries WHERE user_id = $1', [id]);
      for (const entries of [stored, ...devices.map((device) => device.view().entries)]) {
        expect(entries.map((entry) => entry.id).toSorted()).toEqual(saved.toSorted());
      }
    }
    const history = (await readHistory(server)).map((message) => message.id);
    const acknowledged = new Set(posted);
    expect(history.filter((id) => acknowledged.has(id)).toSorted()).toEqual(posted.toSorted());
    const latest = history.slice(-50);
    for (const { room } of users) {
      const heard = () => room.getState().history?.messages.map((message) => message.id);
      await expect.poll(() => heard()?.slice(-latest.length), { timeout: 60_000 }).toEqual(latest);
    }
    expect(tally.missedQuotes).toEqual([]);
  }

  return { tally, quotes, stopAndCheck };
}
