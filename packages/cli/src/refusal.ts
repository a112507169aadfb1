/** A fault of the input or an open question. Its message is all that the user sees. */
export class Refusal extends Error {
  constructor(file: string, lines: string | string[]) {
    super([lines].flat().map((line) => `${file}: ${line}`).join('\n'));
  }
}
