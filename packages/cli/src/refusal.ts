const MAX_LINES = 50;

/** A fault of the input or an open question. Its message is all that the user sees. */
export class Refusal extends Error {
  constructor(file: string, lines: string | string[]) {
    const all = [lines].flat();
    const rest = all.length > MAX_LINES ? [`and ${all.length - MAX_LINES} more.`] : [];
    super([...all.slice(0, MAX_LINES), ...rest].map((line) => `${file}: ${line}`).join('\n'));
  }
}
