import { checkEntry, type Entry } from '@seohak/contract';
import { type Ledger, replay } from '@seohak/ledger';
import { forEachPaced, type OnProgress } from '../progress';
import type { Draft, Workspace } from './draft';
import type { Duplicates } from './duplicates';
import type { SplitsBySymbol } from './known-splits';

/** The ledger as it would be with the drafts admitted so far. */
export class GrowingLedger {
  readonly added: Draft[] = [];
  readonly duplicates: Entry[] = [];
  private replayed: Ledger | null = null;

  constructor(
    private readonly work: Workspace,
    private readonly known: Duplicates,
    private readonly splits: SplitsBySymbol,
  ) {}

  async admit(drafts: readonly Draft[], onProgress?: OnProgress): Promise<void> {
    const now = Date.parse(this.work.now);
    const valid: Draft[] = [];
    await forEachPaced(
      drafts,
      (draft) => {
        const fault = checkEntry(draft.entry, now).find(({ field }) => field !== 'id');
        if (!fault) {
          this.known.identify(draft);
          valid.push(draft);
        } else
          this.work.problems.push({
            row: draft.from.activity.row,
            reason: fault.problem === 'future' ? 'future-date' : 'out-of-range',
            value:
              fault.field === 'to_account_id'
                ? draft.from.activity.toAccount
                : String(draft.entry[fault.field] ?? ''),
          });
      },
      onProgress,
    );
    for (const draft of valid) {
      if (this.known.isNew(draft.entry, draft.from.activity.reference !== ''))
        this.added.push(draft);
      else this.duplicates.push(draft.entry);
    }
    if (valid.length > 0) this.changed();
  }

  /** Call after replacing a draft's entry. */
  changed(): void {
    this.replayed = null;
  }

  get whole(): Ledger {
    this.replayed ??= this.replay(this.work.existing.concat(this.added.map(({ entry }) => entry)));
    return this.replayed;
  }

  /** Only what concerns one symbol, which is quicker while the ledger keeps changing. */
  about(symbol: string): Ledger {
    const concerns = (entry: Entry): boolean => entry.symbol === symbol;
    return this.replay([
      ...this.work.existing.filter(concerns),
      ...this.added.map(({ entry }) => entry).filter(concerns),
    ]);
  }

  private replay(entries: readonly Entry[]): Ledger {
    return replay(entries, { accounts: this.work.accounts.all, splits: this.splits });
  }
}
