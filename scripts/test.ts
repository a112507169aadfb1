// Every check and test. `--quick` runs the quick ones; naming checks runs those alone.
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { parseArgs } from 'node:util';
import { glob } from 'tinyglobby';
import { contractFiles } from './build/contract';
import { buildServer, cargo } from './build/server';
import { EXPO_ENV } from './build/web';
import { main, run, stopSignal } from './command';
import { APP_DIR, RECORDINGS, ROOT } from './paths';
import { say, SetupError, step } from './progress';

const QUICK = ['format', 'types', 'unit'];

const inApp = (script: string): Promise<void> =>
  run('npm', ['run', '-s', script], { cwd: APP_DIR, env: EXPO_ENV });

const CHECKS: Record<string, () => Promise<void>> = {
  async format() {
    await run('prettier', ['--check', '--cache', '--log-level', 'warn', '.']);
    await cargo('fmt', '--all', '--check');
  },
  async types() {
    const projects = await glob('{app,app/tools,scripts,packages/*}/tsconfig.json', { cwd: ROOT });
    for (const project of projects) await run('tsc', ['-p', project]);
  },
  unit: () => run('vitest', ['run', '--project', 'unit']),
  lint: () => run('eslint', ['--max-warnings', '0', '.']),
  unused: () => run('knip', []),
  clippy: () => cargo('clippy', '--locked', '--all-targets', '--', '--deny', 'warnings'),
  rust: () =>
    cargo('test', '--locked', ...(existsSync(RECORDINGS) ? ['--', '--include-ignored'] : [])),
  async generated() {
    for (const [path, content] of await contractFiles(await buildServer('debug'))) {
      if (content !== (await readFile(path, 'utf8'))) {
        throw new SetupError(`${relative(ROOT, path)} is out of date: run \`npm run generate\`.`);
      }
    }
  },
  api: () => run('vitest', ['run', '--project', 'api']),
  screens: () => inApp('test'),
  phones: () => inApp('export:phones'),
  // The browser tests include the archive and `npm start`, which run this build.
  release: async () => void (await buildServer('release')),
  browser: () => run('playwright', ['test'], { cwd: join(ROOT, 'e2e') }),
};

await main(async () => {
  const { values, positionals } = parseArgs({
    options: { quick: { type: 'boolean' } },
    allowPositionals: true,
  });
  const all = Object.keys(CHECKS);
  const chosen = positionals.length > 0 ? positionals : values.quick ? QUICK : all;
  const failed: string[] = [];
  for (const name of chosen) {
    const check = CHECKS[name];
    if (!check) throw new SetupError(`There is no check ${name}. Choose from ${all.join(', ')}.`);
    await step(name, check).catch((error: Error) => {
      stopSignal.throwIfAborted();
      say(`✗ ${name}: ${error.message}`);
      failed.push(name);
    });
  }
  say(`checks: ${chosen.length - failed.length} passed, ${failed.length} failed`);
  if (failed.length > 0) throw new SetupError(`Failed: ${failed.join(', ')}`);
});
