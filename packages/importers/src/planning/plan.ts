import type { Entry } from '@seohak/contract';
import { type Decimal, type Documents, type Holding, holdingsOf } from '@seohak/ledger';
import { batchDocument, readBatches } from '../batches';
import { type OnProgress, within } from '../progress';
import type { Problem, Skipped } from '../reading/activity';
import type { Statement } from '../reading/read-statement';
import { AccountBook, type AccountChoice } from './accounts';
import { type BalanceCheck, checkBalances } from './balances';
import { addedSplit, cashInLieu } from './corporate-actions';
import { rememberedSecurities, securityDocument, type StoredDocument } from './documents';
import type { Placed, Workspace } from './draft';
import { Duplicates } from './duplicates';
import { sellOutExactly } from './dust';
import { GrowingLedger } from './growing-ledger';
import { impossibleRates, type RowValue } from './impossible-rates';
import { markRestated, missingSplits, splitLookUp, type SplitsBySymbol } from './known-splits';
import { buyBeforeSelling, openingDrafts, overlappedOpenings } from './openings';
import { place } from './place';
import { securityFinder, sharesAtOpen } from './positions';
import { type AnswerSource, Interview, type Question } from './questions';
import { SecurityResolver } from './securities';
import { rowsOf, toDrafts } from './to-drafts';

export interface PlanOptions {
  /** The user's live entries and documents. */
  entries: readonly Entry[];
  documents: Documents;
  /** The splits that the ledger applies by itself, once it also holds these symbols. */
  providerSplits: (symbols: string[]) => Promise<SplitsBySymbol> | SplitsBySymbol;
  account: AccountChoice;
  answers: AnswerSource;
  importId: string;
  firstSequence: number;
  /** RFC 3339. */
  now: string;
  onProgress?: OnProgress;
}

/** What an import would do. Saving `entries` and `documents` together carries it out. */
export interface Plan {
  entries: Entry[];
  documents: StoredDocument[];
  duplicates: Entry[];
  skipped: Skipped;
  problems: Problem[];
  /** Among `entries`: known splits that the file left out. */
  addedSplits: Entry[];
  /** The file's securities as the whole ledger would then hold them. */
  holdings: Holding[];
  balances: BalanceCheck[];
  overlappedOpenings: string[];
  /** Rates among `entries` that cannot be a dollar's price in won. They are kept, but not counted. */
  impossibleRates: RowValue[];
}

export interface OpenQuestions {
  questions: Question[];
  /** A row that was not understood is often what raises a question. */
  problems: Problem[];
}

export type Planned = { plan: Plan } | OpenQuestions;

/** Rows whose meaning depends on the shares held at the time, oldest first. */
async function admitRelativeRows(
  placed: readonly Placed[],
  ledger: GrowingLedger,
  work: Workspace,
): Promise<void> {
  for (const from of rowsOf(placed, 'splitAdded', 'cashInLieu')) {
    const { symbol, accountId, activity } = from;
    const held = (): Decimal =>
      sharesAtOpen(securityFinder(ledger.about(symbol))(symbol), accountId, activity.date);
    await ledger.admit(
      activity.action === 'splitAdded'
        ? addedSplit(from, held, work)
        : cashInLieu(from, held(), work),
    );
  }
}

function newDocuments(
  entries: readonly Entry[],
  securities: SecurityResolver,
  { accounts }: Workspace,
): StoredDocument[] {
  const used = new Set<string | null>();
  for (const entry of entries) used.add(entry.account_id).add(entry.to_account_id);
  return [
    ...accounts.documentsFor(used),
    ...[...securities.learned].map(([name, symbol]) => securityDocument(name, symbol)),
  ];
}

/** Works out what a statement adds to the ledger, or what must be asked first. It changes nothing. */
export async function planImport(statement: Statement, options: PlanOptions): Promise<Planned> {
  const { layout, activities } = statement;
  const { entries: existing, documents, importId, now, firstSequence, onProgress } = options;
  const interview = new Interview(options.answers);
  const work: Workspace = {
    existing,
    accounts: new AccountBook(documents),
    interview,
    knownSplits: () => [],
    importId,
    now,
    balances: [],
    problems: [...statement.problems],
    skipped: { ...statement.skipped },
  };
  const problems = (): Problem[] => work.problems.sort((a, b) => a.row - b.row);
  const asking = (): OpenQuestions => ({ questions: interview.open, problems: problems() });
  const accountId = work.accounts.idOf(options.account);
  const named = new Set(activities.map(({ security }) => security));
  const securities = new SecurityResolver(
    named,
    rememberedSecurities(documents),
    interview,
    layout.handKept ?? false,
  );
  const placed = place(activities, { securities, accountId, firstSequence }, work);
  if (interview.open.length > 0) return asking();

  const symbols = [...new Set(placed.map(({ symbol }) => symbol))];
  const providerSplits = await options.providerSplits(symbols);
  work.knownSplits = splitLookUp(providerSplits, existing);
  const sameLayout = readBatches(documents).filter((batch) => batch.layout === layout.id);
  const ledger = new GrowingLedger(
    work,
    new Duplicates(existing, new Set(sameLayout.map(({ id }) => id))),
    providerSplits,
  );
  const drafts = await toDrafts(placed, layout, accountId, work, within(0, 0.1, onProgress));
  await ledger.admit(drafts, within(0.1, 0.8, onProgress));
  await admitRelativeRows(placed, ledger, work);
  if (layout.handKept && markRestated(ledger.whole, ledger.added, work)) ledger.changed();
  if (interview.open.length > 0) return asking();

  const beforeSplits = ledger.added.length;
  await ledger.admit(missingSplits(ledger.whole, ledger.added, layout.broker !== undefined, work));
  await onProgress?.(0.9);
  const addedSplits = ledger.added.slice(beforeSplits).map(({ entry }) => entry);
  const isRounded = activities.some((activity) => activity.isRounded);
  if (isRounded && sellOutExactly(ledger.whole, ledger.added)) ledger.changed();
  if (!layout.standsAlone) {
    await ledger.admit(openingDrafts(ledger.whole, ledger.added, work));
    if (interview.open.length > 0) return asking();
    if (buyBeforeSelling(ledger.whole, ledger.added)) ledger.changed();
  }

  await onProgress?.(1);
  const entries = ledger.added.map(({ entry }) => entry);
  const created = newDocuments(entries, securities, work);
  const createdKeys = created.map(({ key }) => key);
  const batch = {
    id: importId,
    layout: layout.id,
    importedAt: now,
    entryCount: entries.length,
    accountId,
    createdKeys,
  };
  const find = securityFinder(ledger.whole);
  const current = new Set(symbols.map((symbol) => find(symbol)?.symbol));
  const { open, closed } = holdingsOf(ledger.whole);
  return {
    plan: {
      entries,
      documents: entries.length > 0 ? [...created, batchDocument(batch)] : [],
      duplicates: ledger.duplicates,
      skipped: work.skipped,
      problems: problems(),
      addedSplits,
      holdings: [...open, ...closed].filter(({ symbol }) => current.has(symbol)),
      balances: checkBalances(ledger.whole, work.balances),
      overlappedOpenings: overlappedOpenings(ledger.added, work),
      impossibleRates: impossibleRates(ledger.added),
    },
  };
}
