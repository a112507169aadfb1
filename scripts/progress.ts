/** A failure that the user can mend, so it is printed without a stack. */
export class SetupError extends Error {}

/** Progress goes to standard error, which leaves standard output to a command's result. */
export function say(message: string): void {
  process.stderr.write(`${message}\n`);
}

export async function step<T>(name: string, work: () => Promise<T>): Promise<T> {
  const started = Date.now();
  say(`▸ ${name}`);
  const result = await work();
  say(`✓ ${name} (${Math.round((Date.now() - started) / 1000)} s)`);
  return result;
}
