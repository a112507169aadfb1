// Builds the server and starts one Postgres for a whole run. Each test server gets its own database.
import { buildServer } from '../../scripts/build/server';
import { startScratchPostgres } from './database';

export default async function setup() {
  process.env.SERVER_BINARY = await buildServer('debug');
  const postgres = await startScratchPostgres();
  process.env.TEST_DATABASE_URL = postgres.url;
  return postgres.remove;
}
