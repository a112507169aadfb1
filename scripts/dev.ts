// The server, and Expo's bundler with hot reload, both open to the local network.
import { networkInterfaces } from 'node:os';
import getPort, { portNumbers } from 'get-port';
import { buildServer } from './build/server';
import { EXPO_ENV } from './build/web';
import { main, run } from './command';
import { marketSettings, PORT, serveLocally } from './local-stack';
import { APP_DIR } from './paths';

function networkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const outward = addresses.find((each) => each?.family === 'IPv4' && !each.internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? outward?.address ?? '127.0.0.1';
}

await main(async () => {
  const market = marketSettings();
  const host = networkAddress();
  const port = await getPort({ port: portNumbers(8081, 8181), exclude: [PORT] });
  const settings = {
    ...market,
    BIND_ADDRESS: '0.0.0.0',
    ALLOWED_ORIGINS: ['localhost', '127.0.0.1', host]
      .map((name) => `http://${name}:${port}`)
      .join(),
  };
  const env = {
    ...EXPO_ENV,
    EXPO_PUBLIC_SERVER_URL: `http://${host}:${PORT}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  };
  await serveLocally(await buildServer('debug'), settings, async (signal) => {
    console.log(`
Browser:          http://localhost:${port}
Phone's browser:  http://${host}:${port}
Expo Go, SDK 57:  exp://${host}:${port}
`);
    await run('setup-skia-web', ['public'], { cwd: APP_DIR });
    const options = { cwd: APP_DIR, env, stdio: 'inherit', cancelSignal: signal } as const;
    await run('expo', ['start', '--go', '--port', String(port)], options);
  });
});
