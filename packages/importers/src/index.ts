export { type Backup, planRestore, type Restoration, writeBackup } from './backup';
export { DATE_ORDERS, type DateOrder } from './cells/dates';
export type { DecimalMark } from './cells/numbers';
export { readRatio } from './cells/ratios';
export { keyOf } from './cells/text';
export { type HometaxBlocker, hometaxBlockers, writeHometaxRows } from './exporting/hometax';
export { writeLedgerFile } from './exporting/ledger-file';
export { FileError, type FileFault } from './file-error';
export type { PdfReader } from './files/pdf';
export { type Layout, type LayoutId, SKIP_REASONS, type SkipReason } from './layouts/layout';
export {
  type ColumnMapping,
  guessMapping,
  MAPPED_FIELDS,
  type MappedField,
  mappedLayout,
  missingFields,
} from './layouts/mapped';
export { FILE_LIMITS } from './limits';
export { type OpenedFile, openFile } from './open-file';
export { type AccountChoice, suggestAccount } from './planning/accounts';
export type { BalanceCheck } from './planning/balances';
export { mappingDocument, rememberedMapping, type StoredDocument } from './planning/documents';
export { BUNDLED_SPLITS, exDatesOfRecordedSplits, unappliedSplits } from './planning/known-splits';
export {
  type OpenQuestions,
  type Plan,
  planImport,
  type Planned,
  type PlanOptions,
} from './planning/plan';
export type { Answer, AnswerSource, Question } from './planning/questions';
export { tickerOf } from './cells/tickers';
export { type RateFile, readRates } from './rates-file';
export type { Problem, ProblemReason, SecurityName } from './reading/activity';
export type { SpellingAnswers, SpellingQuestion } from './reading/conventions';
export { readStatement, type Statement } from './reading/read-statement';
export type { Table } from './reading/table';
export { type Batch, readBatches, undoBatch } from './batches';
