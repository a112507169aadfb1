import { test as base } from '@playwright/test';
import { type ServerOptions, startServer, type TestServer } from './server';

/** Playwright's `test` with a real server and database of its own. `page.goto('./')` opens the app. */
export const test = base.extend<{ serverEnv: ServerOptions['env']; server: TestServer }>({
  serverEnv: [{}, { option: true }],
  server: async ({ serverEnv }, provide) => {
    const server = await startServer({ env: serverEnv });
    await provide(server);
    await server.stop();
  },
  baseURL: ({ server }, provide) => provide(`${server.url}/app/`),
});

export { expect } from '@playwright/test';
