import type { EntryDraft } from '@seohak/contract';
import { abs, dayOf, decimal, groupBy, memoize, subtract, toFixed, toPlain } from '@seohak/ledger';
import { derivedId } from '../derived-id';
import type { Draft } from './draft';

/** A dividend that the user confirmed by hand is dated by its ex-date, weeks before a broker pays it. */
const PAYMENT_DELAY_DAYS = 60;
/** Brokers round a dividend in their own ways. */
const ROUNDING = decimal('0.02');

const plain = memoize((text: string) => toPlain(decimal(text)));

function figuresOf(entry: EntryDraft): string {
  if (entry.kind === 'split') return `${entry.ratio_new}:${entry.ratio_old}`;
  if (entry.kind === 'dividend') return toFixed(decimal(entry.amount_usd ?? 0), 2);
  return `${plain(entry.quantity ?? '0')}@${plain(entry.unit_price_usd ?? '0')}>${entry.to_account_id ?? entry.to_symbol ?? ''}`;
}

function positionOf({ account_id, symbol }: EntryDraft): string {
  return `${account_id}|${symbol}`;
}

/** What makes two entries the same event, whichever file or form they came from. */
function fingerprint(entry: EntryDraft, date = entry.purchased_on): string {
  return `${entry.account_id ?? ''}|${entry.kind}|${entry.symbol}|${date}|${figuresOf(entry)}`;
}

/**
 * Tells new drafts from those that the ledger has. Each existing entry answers for one draft only,
 * so twin fills survive while a repeated file adds nothing.
 */
export class Duplicates {
  private readonly byId: Map<string, EntryDraft>;
  private readonly byFingerprint: Map<string, EntryDraft[]>;
  private readonly typedDividends: Map<string, EntryDraft[]>;
  private readonly claimed = new Set<EntryDraft>();
  private readonly occurrences = new Map<string, number>();

  /** `numberedImports` brought rows numbered as this file's are, so that other numbers mean other trades. */
  constructor(
    existing: readonly EntryDraft[],
    private readonly numberedImports: ReadonlySet<string | null>,
  ) {
    this.byId = new Map(existing.map((entry) => [entry.id, entry]));
    this.byFingerprint = groupBy(existing, (entry) => fingerprint(entry));
    const typed = existing.filter(
      ({ kind, import_id }) => kind === 'dividend' && import_id === null,
    );
    this.typedDividends = groupBy(typed, positionOf);
  }

  /** Gives the draft its id. Call it for all of a file's drafts, in order, before `isNew`. */
  identify({ entry, from: { activity } }: Draft): void {
    if (!entry.id) {
      const content = `${fingerprint(entry, activity.isUndated ? '' : entry.purchased_on)}|${activity.reference}`;
      const occurrence = this.occurrences.get(content) ?? 0;
      this.occurrences.set(content, occurrence + 1);
      entry.id = derivedId(`${content}|${occurrence}`);
    }
    this.claim(entry.id);
  }

  /** An existing entry with this id answers for its own draft, and so for no twin. */
  claim(id: string): void {
    const same = this.byId.get(id);
    if (same) this.claimed.add(same);
  }

  isNew(entry: EntryDraft, isNumbered: boolean): boolean {
    if (this.byId.size === 0) return true;
    if (this.byId.has(entry.id)) return false;
    const twin = this.takeTwin(entry, isNumbered) ?? this.typedDividend(entry);
    if (twin) this.claimed.add(twin);
    return !twin;
  }

  private takeTwin(entry: EntryDraft, isNumbered: boolean): EntryDraft | undefined {
    const twins = this.byFingerprint.get(fingerprint(entry)) ?? [];
    for (let twin = twins.pop(); twin; twin = twins.pop()) {
      if (!this.claimed.has(twin) && !(isNumbered && this.numberedImports.has(twin.import_id)))
        return twin;
    }
    return undefined;
  }

  private typedDividend(entry: EntryDraft): EntryDraft | undefined {
    if (entry.kind !== 'dividend') return undefined;
    return this.typedDividends.get(positionOf(entry))?.find((typed) => {
      const delay = dayOf(entry.purchased_on) - dayOf(typed.purchased_on);
      const gap = abs(subtract(decimal(entry.amount_usd ?? 0), decimal(typed.amount_usd ?? 0)));
      return (
        !this.claimed.has(typed) && gap <= ROUNDING && delay >= 0 && delay <= PAYMENT_DELAY_DAYS
      );
    });
  }
}
