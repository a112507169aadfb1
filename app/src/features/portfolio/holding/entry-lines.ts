import {
  isInFilter,
  type Ledger,
  type Movement,
  type ParsedEntry,
  receivingAccountOf,
  type Security,
} from '@seohak/ledger';

/** An entry, with what it did to the holding where it moved shares or money. */
export interface EntryLine {
  parsed: ParsedEntry;
  movement: Movement | undefined;
}

/** The security that has this symbol, or had it before a rename. */
export function findSecurity({ securities }: Ledger, symbol: string): Security | undefined {
  return (
    securities.get(symbol) ??
    [...securities.values()].find(({ entries }) =>
      entries.some(({ kind, entry }) => kind === 'rename' && entry.symbol === symbol),
    )
  );
}

/** Newest first. Splits and renames concern every account, and a transfer concerns two. */
export function entryLines({ entries, movements }: Security, filter: string): EntryLine[] {
  const movementOf = new Map(movements.map((movement) => [movement.parsed, movement]));
  return entries
    .map((parsed) => ({ parsed, movement: movementOf.get(parsed) }))
    .filter(
      ({ parsed, movement }) =>
        !movement ||
        isInFilter(parsed.accountId, filter) ||
        (parsed.kind === 'transfer' && isInFilter(receivingAccountOf(movement), filter)),
    )
    .reverse();
}
