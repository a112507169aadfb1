import {
  type AccountChoice,
  type Answer,
  type Batch,
  type ColumnMapping,
  FILE_LIMITS,
  FileError,
  type FileFault,
  guessMapping,
  mappedLayout,
  type OpenedFile,
  openFile,
  type OpenQuestions,
  type Plan,
  planImport,
  planRestore,
  type RateFile,
  readRates,
  readStatement,
  rememberedMapping,
  type Restoration,
  type SpellingAnswers,
  type SpellingQuestion,
  type Statement,
  suggestAccount,
  type Table,
} from '@seohak/importers';
import { DEFAULT_ACCOUNT_ID } from '@seohak/ledger';
import { getDefaultStore } from 'jotai';
import type { Language } from '../../../i18n';
import type { ChosenFile } from '../../../platform/file-types';
import { usDateAtom } from '../../../state/ledger';
import { documentsAtom, entriesAtom, watchlistAtom } from '../../../state/user-data';
import { pdfReader } from './pdf-reader';
import { providerSplits } from './provider-splits';

/** A file on its way in, with all that the user has said about it. */
export interface Job {
  file: OpenedFile;
  mapping?: ColumnMapping;
  spelling: SpellingAnswers;
  /** Left out to read the rows again. */
  statement?: Statement;
  account?: AccountChoice;
  answers: ReadonlyMap<string, Answer>;
}

export type ReadJob = Job & { statement: Statement; account: AccountChoice };

export type Step =
  | { name: 'start'; fault?: FileFault | 'unreadable' }
  | { name: 'mapping'; job: Job; table: Table; guess: ColumnMapping }
  | { name: 'spelling'; job: Job; question: SpellingQuestion }
  | ({ name: 'questions'; job: ReadJob } & OpenQuestions)
  | { name: 'preview'; job: ReadJob; plan: Plan }
  | { name: 'rates'; file: RateFile }
  | { name: 'backup'; restoration: Restoration }
  | { name: 'done'; batch: Batch };

/** Whether leaving this step would lose what the user has typed or chosen. */
export function holdsInput(step: Step): boolean {
  return (
    step.name === 'mapping' ||
    step.name === 'questions' ||
    ('job' in step && step.job.answers.size > 0)
  );
}

export type Stage = 'opening' | 'reading' | 'checking' | 'saving';

export interface Tools {
  language: Language;
  newId: () => string;
  nextSequence: () => number;
  /** Rejects once the user has cancelled. */
  report: (stage: Stage, fraction: number) => Promise<void>;
}

const atoms = getDefaultStore();

export async function openJob(source: ChosenFile | string, tools: Tools): Promise<Job> {
  if (typeof source !== 'string' && source.size > FILE_LIMITS.bytes)
    throw new FileError('too-large');
  const file = await openFile(
    typeof source === 'string' ? source : await source.read(),
    pdfReader,
    (fraction) => tools.report('opening', fraction),
  );
  // Columns that go by number say nothing of what they hold, so they are confirmed every time.
  const hasHeader =
    file.type === 'history' && file.table.header.some((name) => !name.startsWith('#'));
  const mapping =
    hasHeader && !file.layout
      ? rememberedMapping(atoms.get(documentsAtom), file.table.header)
      : undefined;
  return { file, mapping, spelling: {}, answers: new Map() };
}

async function plan(job: ReadJob, tools: Tools): Promise<Step> {
  await tools.report('checking', 0);
  const planned = await planImport(job.statement, {
    entries: atoms.get(entriesAtom),
    documents: atoms.get(documentsAtom),
    providerSplits,
    account: job.account,
    answers: ({ key }) => job.answers.get(key),
    importId: tools.newId(),
    firstSequence: tools.nextSequence(),
    now: new Date().toISOString(),
    onProgress: (fraction) => tools.report('checking', fraction),
  });
  return 'plan' in planned
    ? { name: 'preview', job, ...planned }
    : { name: 'questions', job, ...planned };
}

/** Takes a job as far as it goes without the user. Nothing is saved. */
export async function advance(job: Job, tools: Tools): Promise<Step> {
  const { file } = job;
  const documents = atoms.get(documentsAtom);
  if (file.type === 'backup') {
    const current = {
      entries: atoms.get(entriesAtom),
      documents,
      watchlist: atoms.get(watchlistAtom),
    };
    return {
      name: 'backup',
      restoration: planRestore(file.backup, current, {
        importId: tools.newId(),
        now: new Date().toISOString(),
      }),
    };
  }
  if (file.type === 'rates') {
    const read = readRates(file.table, job.spelling);
    return 'kind' in read
      ? { name: 'spelling', job, question: read }
      : { name: 'rates', file: read };
  }
  const layout = file.layout ?? (job.mapping && mappedLayout(job.mapping));
  if (!layout) {
    const { header } = file.table;
    return {
      name: 'mapping',
      job,
      table: file.table,
      guess: rememberedMapping(documents, header) ?? guessMapping(header),
    };
  }
  const statement =
    job.statement ??
    (await readStatement(file.table, layout, {
      ...job.spelling,
      today: atoms.get(usDateAtom),
      onProgress: (fraction) => tools.report('reading', fraction),
    }));
  if ('kind' in statement) return { name: 'spelling', job, question: statement };
  const suggested = layout.broker
    ? suggestAccount(documents, layout.broker, tools.language)
    : { id: DEFAULT_ACCOUNT_ID };
  return plan({ ...job, statement, account: job.account ?? suggested }, tools);
}
