import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';
import { run } from '../command';
import { exclusively } from '../exclusively';
import { APP_DIR, ROOT } from '../paths';
import { step } from '../progress';

export const EXPO_ENV = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

const DIST = join(APP_DIR, 'dist');
const STAMP = join(DIST, '.sources');

async function hashOfSources(): Promise<string> {
  const files = await glob(['app/**', 'packages/*/src/**', 'package-lock.json'], {
    cwd: ROOT,
    ignore: [
      '**/node_modules',
      'app/{dist,ios,android}',
      '**/*.{test.ts,test.tsx,wasm,tsbuildinfo}',
    ],
  });
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(file).update(await readFile(join(ROOT, file)));
  return hash.digest('hex');
}

/** The server sends these copies, so that it never compresses the same file twice. */
async function precompress(): Promise<void> {
  const files = await glob('**/*.{js,wasm,ttf,otf}', { cwd: DIST, absolute: true });
  const page = await readFile(join(DIST, 'index.html'), 'utf8');
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      // The best quality is 8% smaller and 20 times slower, so only the first screen's code gets it.
      const quality = page.includes(basename(file)) ? 11 : 9;
      const params = {
        [constants.BROTLI_PARAM_QUALITY]: quality,
        [constants.BROTLI_PARAM_LGWIN]: 24,
      };
      await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
    }),
  );
}

/** Exports the web app if it is out of date, and returns its folder. `WEB_DIR` skips the build. */
export async function buildWeb(): Promise<string> {
  if (process.env.WEB_DIR) return resolve(process.env.WEB_DIR);
  await exclusively('web', async () => {
    const sources = await hashOfSources();
    if (sources === (await readFile(STAMP, 'utf8').catch(() => null))) return;
    await step('Building the web app', async () => {
      await run('npm', ['run', '-s', 'export:web'], { cwd: APP_DIR, env: EXPO_ENV });
      await precompress();
      await writeFile(STAMP, sources);
    });
  });
  return DIST;
}
