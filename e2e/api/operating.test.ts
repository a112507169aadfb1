import { expect, test } from 'vitest';
import { startServer } from '../support/server';

test('serves', async () => {
  const server = await startServer();
  expect((await server.api.GET('/ready')).response.status).toBe(200);
  expect(await server.stop()).toBe(0);
});
