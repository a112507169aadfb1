import { writeFile } from 'node:fs/promises';
import { contractFiles } from './build/contract';
import { buildServer } from './build/server';
import { main } from './command';

await main(async () => {
  const files = await contractFiles(await buildServer('debug'));
  for (const [path, content] of files) await writeFile(path, content);
});
