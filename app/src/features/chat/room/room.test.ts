import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { ChatEvent, ChatMessage } from '../wire';
import type { SocketHandlers } from './link';
import { Room } from './room';

const PAGE = 3;

/** A room whose socket and answers the test moves by hand. */
function stage() {
  const rows: { message: ChatMessage; hidden: boolean }[] = [];
  const answers: { send: () => void; reject: (error: Error) => void }[] = [];
  const sockets: (SocketHandlers & { state: string })[] = [];
  const open = () => sockets.find((socket) => socket.state === 'open');
  const emit = (event: string, payload: object) => open()?.onEvent({ event, payload } as ChatEvent);
  const visible = () => rows.filter((row) => !row.hidden).map((row) => row.message);

  const room = new Room({
    openSocket(handlers) {
      const socket = { ...handlers, state: 'opening' };
      sockets.push(socket);
      return () => (socket.state = 'closed');
    },
    fetchPage(before) {
      const older = visible().filter(({ id }) => !before || id < before);
      const page = { items: older.slice(-PAGE).reverse(), has_older: older.length > PAGE };
      return new Promise((resolve, reject) => answers.push({ send: () => resolve(page), reject }));
    },
  });
  room.enter();

  const world = {
    room,
    sockets,
    visible,
    shown: () => room.getState().history?.messages.map(({ body }) => body),
    post(body = String(rows.length)) {
      const id = String(rows.length).padStart(6, '0');
      const message = { id, body, created_at: id, author_id: 'a' } as ChatMessage;
      rows.push({ message, hidden: false });
      emit('new_message', message);
      return message;
    },
    toggle(index: number) {
      const row = rows[index % rows.length];
      if (!row) return;
      row.hidden = !row.hidden;
      emit(row.hidden ? 'hide_message' : 'restore_message', row.message);
    },
    emit,
    accept() {
      const socket = sockets.find(({ state }) => state === 'opening');
      if (!socket) return;
      socket.state = 'open';
      socket.onOpen();
    },
    drop: () => sockets.at(-1)!.onClose(),
    async answer() {
      answers.shift()?.send();
      await vi.advanceTimersByTimeAsync(0);
    },
    async fail() {
      answers.shift()?.reject(new Error('unreachable'));
      await vi.advanceTimersByTimeAsync(0);
    },
    async settle() {
      while (room.getState().connection !== 'live' || answers.length > 0) {
        world.accept();
        if (answers.length > 0) await world.answer();
        else await vi.advanceTimersToNextTimerAsync();
      }
    },
  };
  return world;
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('ends with the whole history, whatever happens to sockets and requests', async () => {
  const step = fc.tuple(
    fc.constantFrom(
      'post',
      'post',
      'toggle',
      'accept',
      'drop',
      'answer',
      'answer',
      'fail',
      'wait',
      'older',
      'follow',
    ),
    fc.nat(50),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 80, size: 'max' }), async (steps) => {
      const world = stage();
      for (const [action, n] of steps) {
        if (action === 'post') world.post();
        else if (action === 'wait') await vi.advanceTimersToNextTimerAsync();
        else if (action === 'older') void world.room.loadOlder();
        else if (action === 'follow') world.room.setFollowing(n % 2 === 0);
        else await world[action](n);
      }
      await world.settle();
      while (world.room.getState().history!.hasOlder) {
        void world.room.loadOlder();
        await world.answer();
      }
      world.room.leave();
      expect(world.room.getState().history!.messages).toEqual(world.visible());
    }),
    { seed: 4, numRuns: 1000 },
  );
});

test('a reader who has scrolled up keeps the loaded messages through a reconnection', async () => {
  const world = stage();
  [...'abc'].forEach((body) => world.post(body));
  await world.settle();
  world.room.setFollowing(false);
  world.drop();
  expect(world.room.getState().connection).toBe('reconnecting');
  [...'defgh'].forEach((body) => world.post(body));
  world.toggle(1);
  await world.settle();
  expect(world.shown()).toEqual([...'acdefgh']);
});

test('shows the history when no socket can be opened', async () => {
  const world = stage();
  world.post('a');
  world.drop();
  await world.answer();
  expect(world.shown()).toEqual(['a']);
});

test('a late answer to a post neither doubles its message nor brings a hidden one back', async () => {
  const world = stage();
  await world.settle();
  const sent = [world.post('kept'), world.post('hidden')];
  world.toggle(1);
  sent.forEach((message) => world.room.addSent(message));
  expect(world.shown()).toEqual(['kept']);
});

test('keeps a bounded run while the reader follows a busy room', async () => {
  const world = stage();
  await world.settle();
  for (let n = 0; n < 700; n += 1) world.post();
  const { messages, hasOlder } = world.room.getState().history!;
  expect([messages.length, messages.at(-1)!.body, hasOlder]).toEqual([500, '699', true]);
});

test('replaces a socket that falls silent, and keeps one that has heartbeats', async () => {
  const world = stage();
  await world.settle();
  for (let beat = 0; beat < 10; beat += 1) {
    await vi.advanceTimersByTimeAsync(25_000);
    world.emit('heartbeat', {});
  }
  expect(world.sockets).toHaveLength(1);
  await vi.advanceTimersByTimeAsync(65_000);
  expect(world.sockets.map(({ state }) => state)).toEqual(['closed', 'opening']);
});

test('waits a random share of a window that doubles up to 30 s', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
  const world = stage();
  const waits = [];
  for (let attempt = 0; attempt < 6; attempt += 1) {
    const droppedAt = Date.now();
    world.drop();
    await vi.advanceTimersToNextTimerAsync();
    waits.push(Date.now() - droppedAt);
  }
  vi.restoreAllMocks();
  expect(waits).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
});
