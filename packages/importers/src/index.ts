export { planRestore, writeBackup, type Backup, type Restoration } from './backup';
export { DATE_ORDERS, type DateOrder } from './cells/dates';
export type { DecimalMark } from './cells/numbers';
export { readRatio } from './cells/ratios';
export { keyOf } from './cells/text';
export { hometaxBlockers, writeHometaxRows, type HometaxBlocker } from './exporting/hometax';
export { writeLedgerFile } from './exporting/ledger-file';
export { FileError, type FileFault } from './file-error';
export type { PdfReader } from './files/pdf';
export { SKIP_REASONS, type Layout, type LayoutId, type SkipReason } from './layouts/layout';
export {
  guessMapping,
  MAPPED_FIELDS,
  mappedLayout,
  missingFields,
  type ColumnMapping,
  type MappedField,
} from './layouts/mapped';
export { FILE_LIMITS } from './limits';
export { openFile, type OpenedFile } from './open-file';
export { suggestAccount, type AccountChoice } from './planning/accounts';
export type { BalanceCheck } from './planning/balances';
export { mappingDocument, rememberedMapping, type StoredDocument } from './planning/documents';
export { BUNDLED_SPLITS, exDatesOfRecordedSplits, unappliedSplits } from './planning/known-splits';
export {
  planImport,
  type OpenQuestions,
  type Plan,
  type Planned,
  type PlanOptions,
} from './planning/plan';
export type { Answer, AnswerSource, Question } from './planning/questions';
export { tickerOf } from './cells/tickers';
export { readRates, type RateFile } from './rates-file';
export type { Problem, ProblemReason, SecurityName } from './reading/activity';
export type { SpellingAnswers, SpellingQuestion } from './reading/conventions';
export { readStatement, type Statement } from './reading/read-statement';
export type { Table } from './reading/table';
export { readBatches, undoBatch, type Batch } from './batches';
