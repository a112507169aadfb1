import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import {
  type Backup,
  FILE_LIMITS,
  FileError,
  guessMapping,
  keyOf,
  type Layout,
  MAPPED_FIELDS,
  mappedLayout,
  missingFields,
  type OpenedFile,
  openFile,
  readRates,
  readStatement,
  type Statement,
  type Table,
} from '@seohak/importers';
import type { DatedValue } from '@seohak/ledger';
import type { ReportOptions } from './options';
import { Refusal } from './refusal';
import { describeMapping, describeProblem, describeQuestion, FILE_FAULTS } from './wording';

const SYSTEM_FAULTS: Partial<Record<string, string>> = {
  ENOENT: 'there is no such file or folder.',
  EISDIR: 'this is a folder, not a file.',
  EEXIST: 'the file exists already, and is left as it is.',
};

/** Runs work on one file, and words whatever is wrong with that file. */
export async function withFile<Result>(
  name: string,
  work: () => Promise<Result> | Result,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof FileError) throw new Refusal(name, FILE_FAULTS[error.fault]);
    if (!(error instanceof Error && 'syscall' in error && 'code' in error)) throw error;
    throw new Refusal(name, SYSTEM_FAULTS[String(error.code)] ?? error.message);
  }
}

function open(name: string, folder: string): Promise<OpenedFile> {
  return withFile(name, async () => {
    const path = resolve(folder, name);
    if ((await stat(path)).size > FILE_LIMITS.bytes) throw new FileError('too-large');
    return openFile(await readFile(path), async (bytes) =>
      (await import('@seohak/importers/pdf')).pdfText(bytes),
    );
  });
}

function layoutFromOptions(name: string, { header }: Table, options: ReportOptions): Layout {
  const guess = guessMapping(header);
  if (!options.map) throw new Refusal(name, describeMapping(header, guess));
  const chosen = Object.values(options.map).map(keyOf);
  const unknown = Object.values(options.map).find(
    (column) => column && !header.map(keyOf).includes(keyOf(column)),
  );
  if (unknown) throw new Refusal(name, `--map names a column that is not there: ${unknown}`);
  // A column that the user has given to one field is no longer the guess for another.
  for (const field of MAPPED_FIELDS)
    if (chosen.includes(keyOf(guess[field] ?? ''))) guess[field] = undefined;
  const mapping = { ...guess, ...options.map };
  const missing = missingFields(mapping);
  if (missing.length > 0)
    throw new Refusal(name, `--map needs a column for ${missing.join(' and ')}.`);
  return mappedLayout(mapping);
}

export type Input = { name: string } & ({ statement: Statement } | { backup: Backup });

export async function readInput(
  name: string,
  folder: string,
  options: ReportOptions,
  today: string,
): Promise<Input> {
  const file = await open(name, folder);
  if (file.type === 'backup') return { name, backup: file.backup };
  if (file.type === 'rates')
    throw new Refusal(name, 'this is a file of rates, not of trades. Pass it with --rates.');
  const layout = file.layout ?? layoutFromOptions(name, file.table, options);
  const statement = await readStatement(file.table, layout, {
    dateOrder: options.dateOrder,
    decimalMark: options.decimalMark,
    today,
  });
  if ('kind' in statement) throw new Refusal(name, describeQuestion(statement));

  return { name, statement };
}

/** A missing day would silently take an earlier day's rate, so one bad row refuses the file. */
export async function readRateInput(
  name: string,
  folder: string,
  options: ReportOptions,
): Promise<DatedValue[]> {
  const file = await open(name, folder);
  if (file.type !== 'rates')
    throw new Refusal(name, '--rates needs a table with the columns date and rate.');
  const read = readRates(file.table, options);
  if ('kind' in read) throw new Refusal(name, describeQuestion(read));
  if (read.problems.length > 0) throw new Refusal(name, read.problems.map(describeProblem));
  return read.rates;
}
