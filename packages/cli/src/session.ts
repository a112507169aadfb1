import { randomUUID } from 'node:crypto';
import type { Entry, EntryDraft } from '@seohak/contract';
import {
  type AccountChoice,
  BUNDLED_SPLITS,
  type Layout,
  planImport,
  planRestore,
  type StoredDocument,
  suggestAccount,
} from '@seohak/importers';
import { DEFAULT_ACCOUNT_ID, type KnownSplit } from '@seohak/ledger';
import { answerFrom } from './answers';
import { type Input, withFile } from './input';
import type { ReportOptions } from './options';
import { Refusal } from './refusal';
import { describePlan, describeProblem, describeQuestion, UNREAD_ROWS } from './wording';

/** The ledger that one run of the command builds in memory. */
export class Session {
  entries: Entry[] = [];
  readonly documents = new Map<string, unknown>();
  readonly notices: string[] = [];
  readonly providerSplits: ReadonlyMap<string, readonly KnownSplit[]>;
  unreadRows = 0;
  private nextSequence = 0;

  constructor(
    private readonly options: ReportOptions,
    private readonly now: string,
  ) {
    this.providerSplits = options.knownSplits ? BUNDLED_SPLITS : new Map();
  }

  /** A file that raises a question waits for the others, since an earlier period often answers it. */
  async importAll(inputs: Input[]): Promise<void> {
    // Typed files go last, so that they are asked about every split that the others bring.
    const isTyped = (input: Input): number =>
      Number('statement' in input && input.statement.layout.handKept === true);
    let waiting = [...inputs].sort((a, b) => isTyped(a) - isTyped(b));
    while (waiting.length > 0) {
      const stuck: { input: Input; open: string[] }[] = [];
      for (const input of waiting) {
        const open = await this.importOne(input, inputs.length > 1 ? `${input.name}: ` : '');
        if (open.length > 0) stuck.push({ input, open });
      }
      const [first] = stuck;
      if (first && stuck.length === waiting.length) throw new Refusal(first.input.name, first.open);
      waiting = stuck.map(({ input }) => input);
    }
  }

  /** Returns what stands in the way, if anything. */
  private async importOne(input: Input, noticePrefix: string): Promise<string[]> {
    const { entries, documents, now } = this;
    const importId = randomUUID();
    if ('backup' in input) {
      this.save(
        await withFile(input.name, () =>
          planRestore(input.backup, { entries, documents, watchlist: [] }, { importId, now }),
        ),
      );
      return [];
    }
    const planned = await planImport(input.statement, {
      entries,
      documents,
      providerSplits: () => this.providerSplits,
      account: this.accountFor(input.statement.layout),
      answers: (question) => answerFrom(this.options, question),
      importId,
      firstSequence: this.nextSequence,
      now,
    });
    if ('questions' in planned)
      return [...planned.questions.map(describeQuestion), ...planned.problems.map(describeProblem)];
    const { plan } = planned;
    if (plan.entries.length + plan.duplicates.length === 0 && plan.problems.length > 0) {
      throw new Refusal(input.name, [
        'no row could be imported.',
        ...plan.problems.map(describeProblem),
      ]);
    }
    const harmful = plan.problems.filter(({ isHarmless }) => !isHarmless);
    if (harmful.length > 0 && !this.options.leaveOut)
      return [UNREAD_ROWS, ...harmful.map(describeProblem)];
    this.save(plan);
    this.unreadRows += plan.problems.length;
    for (const notice of describePlan(plan)) this.notices.push(noticePrefix + notice);
    return [];
  }

  private accountFor({ id, broker, standsAlone }: Layout): AccountChoice {
    if (this.options.account) return { name: this.options.account, broker };
    if (broker) return suggestAccount(this.documents, broker, 'en');
    return standsAlone ? { id: DEFAULT_ACCOUNT_ID } : { name: id.replace(/-.*/, '') };
  }

  private save(added: {
    entries: readonly EntryDraft[];
    documents: readonly StoredDocument[];
  }): void {
    const stamp = { created_at: this.now, updated_at: this.now, deleted: false };
    // A plan's entries are kept as they are, so that the ledger need not parse them again.
    this.entries = this.entries.concat(
      added.entries.map((entry) =>
        'deleted' in entry ? (entry as Entry) : { ...entry, ...stamp },
      ),
    );
    for (const { sequence } of added.entries)
      this.nextSequence = Math.max(this.nextSequence, sequence + 1);
    for (const { key, value } of added.documents) this.documents.set(key, value);
  }
}
