import type { Entry } from '@seohak/contract';
import { bundledSymbols } from '@seohak/contract/symbols';
import {
  dayOf,
  groupBy,
  isSameSplit,
  type KnownSplit,
  type Ledger,
  type Security,
} from '@seohak/ledger';
import { bare, type Draft, draftOf, type Workspace } from './draft';
import { securityFinder, unitsAfter } from './positions';

export type SplitsBySymbol = ReadonlyMap<string, readonly KnownSplit[]>;

/** The real splits of the bundled symbols. */
export const BUNDLED_SPLITS: SplitsBySymbol = new Map(
  bundledSymbols.map(({ symbol, splits }) => [symbol, splits]),
);

function splitOf(entry: Entry): KnownSplit {
  return {
    date: entry.purchased_on,
    ratio_new: entry.ratio_new ?? 1,
    ratio_old: entry.ratio_old ?? 1,
  };
}

function recordedSplits(entries: readonly Entry[]): Map<string, Entry[]> {
  return groupBy(
    entries.filter(({ kind }) => kind === 'split'),
    ({ symbol }) => symbol,
  );
}

/** The bundled splits that the entries report too, perhaps on the later day of their booking. */
export function exDatesOfRecordedSplits(entries: readonly Entry[]): SplitsBySymbol {
  return new Map(
    [...recordedSplits(entries)].map(([symbol, recorded]) => [
      symbol,
      (BUNDLED_SPLITS.get(symbol) ?? []).filter((split) =>
        recorded.some((entry) => isSameSplit(splitOf(entry), split)),
      ),
    ]),
  );
}

export function splitLookUp(
  provider: SplitsBySymbol,
  existing: readonly Entry[],
): Workspace['knownSplits'] {
  const recorded = recordedSplits(existing);
  return (symbol) => [
    ...(provider.get(symbol) ?? []),
    ...(BUNDLED_SPLITS.get(symbol) ?? []),
    ...(recorded.get(symbol) ?? []).map(splitOf),
  ];
}

/** Bundled splits that fell while the security was held, and that nothing in the ledger reports. */
export function unappliedSplits(security: Security): KnownSplit[] {
  return (BUNDLED_SPLITS.get(security.symbol) ?? []).filter((split) => {
    if (security.splits.some((applied) => isSameSplit(applied, split))) return false;
    const day = dayOf(split.date);
    return [...security.positions.keys()].some(
      (id) => unitsAfter(security, id, ({ parsed }) => parsed.sharesDay < day) > 0n,
    );
  });
}

function bookedOn({ entry }: Draft): string {
  return entry.settled_on ?? entry.purchased_on;
}

/**
 * Entries for the known splits that a file leaves out. A broker's quantities are as traded, so any
 * split within its period applies. A typed file may be restated, and gets one only where it would
 * otherwise sell more than it bought.
 */
export function missingSplits(
  ledger: Ledger,
  added: readonly Draft[],
  isAsTraded: boolean,
  work: Workspace,
): Draft[] {
  const find = securityFinder(ledger);
  return [...groupBy(added, ({ entry }) => entry.symbol)].flatMap(([symbol, drafts]) => {
    const security = find(symbol);
    const last = drafts.reduce((a, b) => (bookedOn(b) > bookedOn(a) ? b : a));
    if (!security) return [];
    const until = isAsTraded
      ? bookedOn(last)
      : (security.oversales[security.oversales.length - 1]?.entry.purchased_on ?? '');
    return unappliedSplits(security)
      .filter(({ date }) => date <= until)
      .map(({ date, ratio_new, ratio_old }) =>
        draftOf(bare(last.from, date), 'split', work, {
          symbol: security.symbol,
          ratio_new,
          ratio_old,
        }),
      );
  });
}

/** Asks whether a typed file's old lots already count a split that the ledger would apply to them. */
export function markRestated(ledger: Ledger, added: readonly Draft[], work: Workspace): boolean {
  const find = securityFinder(ledger);
  const ownIds = new Set(
    added.filter(({ entry }) => entry.kind === 'split').map(({ entry }) => entry.id),
  );
  let isChanged = false;
  for (const [symbol, lots] of groupBy(
    added.filter(({ entry }) => entry.quantity !== null),
    ({ entry }) => entry.symbol,
  )) {
    const split = find(symbol)
      ?.splits.filter(({ entryIds }) => !entryIds.some((id) => ownIds.has(id)))
      .pop();
    const older = split ? lots.filter(({ entry }) => entry.purchased_on < split.date) : [];
    if (!split || older.length === 0) continue;
    const { date, ratio_new, ratio_old } = split;
    const { restated } = work.interview.ask({
      kind: 'restated',
      key: `restated/${symbol}`,
      symbol,
      date,
      ratio: { ratio_new, ratio_old },
    });
    if (!restated) continue;
    for (const draft of older) draft.entry = { ...draft.entry, shares_as_of: date };
    isChanged = true;
  }
  return isChanged;
}
