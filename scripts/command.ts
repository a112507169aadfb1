import { execa, ExecaError, type Options } from 'execa';
import { ROOT } from './paths';
import { say, SetupError } from './progress';

const stopping = new AbortController();

/** Aborted by SIGINT or SIGTERM, once `main` has been called. */
export const stopSignal: AbortSignal = stopping.signal;

/** Runs a program of the machine or of `node_modules`, showing its output as progress. */
export async function run(program: string, args: string[], options: Options = {}): Promise<void> {
  await execa(program, args, {
    cwd: ROOT,
    preferLocal: true,
    stdio: ['ignore', 2, 2],
    cancelSignal: stopSignal,
    ...options,
  });
}

/** Runs a script's body, ending with a plain message where a stack would not help. */
export async function main(body: () => Promise<void>): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopping.abort());
  try {
    await body();
  } catch (error) {
    if (stopSignal.aborted) {
      process.exitCode = 130;
      return;
    }
    if (error instanceof SetupError) say(error.message);
    else if (error instanceof ExecaError) say(error.shortMessage);
    else throw error;
    process.exitCode = 1;
  }
}
