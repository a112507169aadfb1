// Serves the replay until stopped: `npx tsx e2e/upstream/main.ts`.
import { HAS_RECORDINGS, RECORDINGS } from '../support/recordings';
import { startReplay } from './replay';

if (HAS_RECORDINGS) {
  const { env } = await startReplay();
  console.log(`UPSTREAM_URL=${env.UPSTREAM_URL} START_TIME=${env.START_TIME} npm start -- --live`);
} else {
  console.error(`There are no recordings in ${RECORDINGS}.`);
  process.exitCode = 1;
}
