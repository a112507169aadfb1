import {
  dayOf,
  type Decimal,
  DEFAULT_ACCOUNT_ID,
  type Ledger,
  type Movement,
  type Security,
  toShares,
} from '@seohak/ledger';

/** What a movement asks of an account, in its security's units, whether or not the shares were there. */
export function unitsMoved({ parsed, units, missingUnits }: Movement, accountId: string): bigint {
  const wanted = units + missingUnits;
  if (
    parsed.kind === 'transfer' &&
    (parsed.entry.to_account_id ?? DEFAULT_ACCOUNT_ID) === accountId
  )
    return wanted;
  if (parsed.accountId !== accountId) return 0n;
  return parsed.kind === 'sell' || parsed.kind === 'transfer' ? -wanted : wanted;
}

/** Units held after the movements that pass the test. Negative where more was sold than bought. */
export function unitsAfter(
  security: Security,
  accountId: string,
  counts: (movement: Movement) => boolean,
): bigint {
  let units = 0n;
  for (const movement of security.movements)
    if (counts(movement)) units += unitsMoved(movement, accountId);
  return units;
}

/** Finds a security by any symbol that it has had. */
export function securityFinder(ledger: Ledger): (symbol: string) => Security | undefined {
  const bySymbol = new Map<string, Security>();
  for (const security of ledger.securities.values()) {
    for (const { entry } of security.entries) bySymbol.set(entry.symbol, security);
  }
  return (symbol) => bySymbol.get(symbol) ?? ledger.securities.get(symbol);
}

/** Shares held as a day opens, after that day's split. */
export function sharesAtOpen(
  security: Security | undefined,
  accountId: string,
  date: string,
): Decimal {
  if (!security) return toShares(0n, 1n);
  const day = dayOf(date);
  return toShares(
    unitsAfter(security, accountId, ({ parsed }) => parsed.day < day),
    security.scale.on(day),
  );
}
