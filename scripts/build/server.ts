import { join, resolve } from 'node:path';
import which from 'which';
import { run } from '../command';
import { SERVER_DIR } from '../paths';
import { SetupError, step } from '../progress';

export type Profile = 'debug' | 'release';

export function cargo(...args: string[]): Promise<void> {
  return run('cargo', args, { cwd: SERVER_DIR });
}

/** Builds the server if it is out of date, and returns its path. `SERVER_BINARY` skips the build. */
export async function buildServer(profile: Profile): Promise<string> {
  if (process.env.SERVER_BINARY) return resolve(process.env.SERVER_BINARY);
  if (!(await which('cargo', { nothrow: true }))) {
    throw new SetupError('Rust is missing. Install it from https://rustup.rs, then try again.');
  }
  const flags = profile === 'release' ? ['--release'] : [];
  await step('Building the server', () => cargo('build', ...flags));
  return join(resolve(SERVER_DIR, process.env.CARGO_TARGET_DIR ?? 'target'), profile, 'seohak');
}
