import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import settings from './relay.json' with { type: 'json' };

export type Relay = Awaited<ReturnType<typeof startRelay>>;

/**
 * The app is built with one server address. This listens there and passes connections on,
 * which also lets a scenario cut them: a simulator has no airplane mode.
 */
export async function startRelay(serverPort: number) {
  const sockets = new Set<Socket>();
  let target = serverPort;
  let offline = false;
  const cut = () => sockets.forEach((socket) => socket.destroy());

  const listener = createServer((phone) => {
    if (offline) return void phone.destroy();
    const server = connect(target, '127.0.0.1');
    for (const [from, to] of [
      [phone, server],
      [server, phone],
    ] as const) {
      sockets.add(from);
      from.pipe(to);
      from.on('error', () => to.destroy()).on('close', () => sockets.delete(from));
    }
  });
  await once(listener.listen(settings.relayPort, '127.0.0.1'), 'listening');

  return {
    setOffline(value: boolean) {
      offline = value;
      if (offline) cut();
    },
    retarget(port: number) {
      target = port;
      cut();
    },
    async stop() {
      cut();
      await once(listener.close(), 'close');
    },
  };
}
