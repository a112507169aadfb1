import { createCommand, type ReportOptions } from './options';
import { Refusal } from './refusal';
import { runReport } from './run';

// A reader such as `head` may close the pipe early.
process.stdout.on('error', () => process.exit());

createCommand()
  .action(async (files: string[], options: ReportOptions) => {
    // npm runs a script in the project's root, and says here where the user stood.
    const { output, warning } = await runReport(
      files,
      options,
      // `npm run report` starts in the checkout, wherever it was typed.
      (process.env.npm_lifecycle_event === 'report' && process.env.INIT_CWD) || process.cwd(),
    );
    process.stdout.write(output);
    process.stderr.write(warning);
  })
  .parseAsync()
  .catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exitCode = 1;
  });
