// The server's `moderator` command, on the database of the `npm start` that is running.
import { join } from 'node:path';
import { execa } from 'execa';
import { buildServer } from './build/server';
import { main } from './command';
import { DATA_DIR } from './paths';
import { SetupError } from './progress';
import { findRunningPostgres } from './setup/postgres';

await main(async () => {
  const url =
    process.env.DATABASE_URL ?? (await findRunningPostgres(join(DATA_DIR, 'postgres')))?.url;
  if (!url) throw new SetupError(`Nothing is running on ${DATA_DIR}. Run \`npm start\` first.`);
  const { exitCode } = await execa(
    await buildServer('release'),
    ['moderator', ...process.argv.slice(2)],
    {
      env: { MODE: 'development', DATABASE_URL: url },
      stdio: 'inherit',
      reject: false,
    },
  );
  process.exitCode = exitCode ?? 1;
});
