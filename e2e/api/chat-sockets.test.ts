import { once } from 'node:events';
import { json } from 'node:stream/consumers';
import getPort from 'get-port';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { chatSocketUrl, listen } from '../support/chat';
import { startServer, type TestServer } from '../support/server';

async function start(env: Record<string, string> = {}) {
  const server = await startServer({ env });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

/** 'open', or the status and code of the refusal. */
function knock(server: TestServer, address?: string) {
  const headers = address ? { 'x-forwarded-for': address } : {};
  const socket = new WebSocket(chatSocketUrl(server), { headers });
  return new Promise((resolve) => {
    socket.on('open', () => resolve('open'));
    socket.on('unexpected-response', async (_, response) => {
      resolve(`${response.statusCode} ${((await json(response)) as { code: string }).code}`);
    });
  });
}

test('refuses sockets past the limits, counts them, and frees a closed one’s seat', async () => {
  const metrics = `127.0.0.1:${await getPort()}`;
  const server = await start({
    CHAT_SOCKETS: '3',
    CHAT_SOCKETS_PER_ADDRESS: '1',
    TRUSTED_PROXIES: '127.0.0.1/32',
    METRICS_ADDRESS: metrics,
  });
  expect(await knock(server, '192.0.2.1')).toBe('open');
  expect(await knock(server, '192.0.2.1')).toBe('429 room_full');
  expect(await knock(server, '192.0.2.2')).toBe('open');
  const last = await listen(server);
  expect(await knock(server)).toBe('429 room_full');

  const report = await (await fetch(`http://${metrics}/metrics`)).text();
  expect(report).toMatch(/chat_sockets 3\n/);
  expect(report).toMatch(/chat_sockets_refused_total 2\n/);
  last.socket.terminate();
  await expect.poll(() => knock(server)).toBe('open');
});

test('answers pings, drops a client that sends a large frame, and says goodbye on shutdown', async () => {
  const server = await start();
  const [polite, loud] = await Promise.all([listen(server), listen(server)]);
  expect((await fetch(`${server.url}/chat/ws`)).status).toBe(400);

  loud.socket.send('x'.repeat(2000));
  expect(await loud.closed).toBe(1002);
  polite.socket.ping('there?');
  expect(String(await once(polite.socket, 'pong'))).toBe('there?');

  expect(await server.stop()).toBe(0);
  expect(await polite.closed).toBe(1001);
});

test('a reader that stops reading delays nobody, and is closed rather than kept up with', async () => {
  const server = await start();
  const [quick, stalled] = await Promise.all([listen(server), listen(server)]);
  stalled.socket.pause();
  const database = new pg.Client(server.databaseUrl);
  await database.connect();
  onTestFinished(() => database.end());

  // Straight from Postgres, since users take too long to post 18 MB.
  const [batches, size] = [500, 5];
  for (let batch = 1; batch <= batches; batch += 1) {
    await database.query(
      `SELECT pg_notify('seohak', 'chat:' || json_build_object(
         'event', 'new_message', 'payload', json_build_object('id', n, 'body', repeat('x', 7000))))
       FROM generate_series(1, $1::int) n`,
      [size],
    );
    await expect.poll(() => quick.events.length, { interval: 1 }).toBe(batch * size);
  }

  stalled.socket.resume();
  // The hub says "try again later", unless the kernel's send timeout has cut it first.
  expect([1013, 1006]).toContain(await stalled.closed);
  expect(stalled.events.length).toBeLessThan(quick.events.length);
});
