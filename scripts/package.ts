// Makes the one archive that a server needs, and prints its path.
import { cp, mkdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { buildServer } from './build/server';
import { buildWeb } from './build/web';
import { main, run } from './command';
import { ROOT } from './paths';

const DIST = join(ROOT, 'dist');
const COPIED = ['README.md', 'README.ko.md', 'docs', 'deploy'];

/** Some of the command's libraries are CommonJS, and call `require` for Node's own modules. */
const REQUIRE =
  "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);";

await main(async () => {
  const manifest = await readFile(join(ROOT, 'package.json'), 'utf8');
  const { version } = JSON.parse(manifest) as { version: string };
  const folder = join(DIST, 'seohak');
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });

  await cp(await buildServer('release'), join(folder, 'seohak'));
  await cp(await buildWeb(), join(folder, 'web'), { recursive: true });
  for (const name of COPIED) await cp(join(ROOT, name), join(folder, name), { recursive: true });
  await build({
    entryPoints: [join(ROOT, 'packages/cli/src/main.ts')],
    outfile: join(folder, 'report.mjs'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    banner: { js: REQUIRE },
  });

  const archive = join(DIST, `seohak-${version}-${process.platform}-${process.arch}.tar.gz`);
  await run('tar', ['-czf', archive, '-C', DIST, 'seohak']);
  console.log(archive);
});
