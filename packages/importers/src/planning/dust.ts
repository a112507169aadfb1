import { abs, add, type Ledger, toShares, ZERO } from '@seohak/ledger';
import { DUST } from './balances';
import { type Draft, stored } from './draft';
import { unitsMoved } from './positions';

/**
 * Quantities rounded to six decimals need not add up. A sale that comes within that error of the
 * whole position is made to sell exactly it. Returns whether any sale changed.
 */
export function sellOutExactly(ledger: Ledger, added: readonly Draft[]): boolean {
  const drafts = new Map(added.map((draft) => [draft.entry, draft]));
  let isChanged = false;
  for (const { movements, positions, scale } of ledger.securities.values()) {
    for (const accountId of positions.keys()) {
      let units = 0n;
      for (const movement of movements) {
        const { entry, kind, quantity } = movement.parsed;
        const moved = unitsMoved(movement, accountId);
        units += moved;
        const draft = kind === 'sell' && moved !== 0n ? drafts.get(entry) : undefined;
        const left = toShares(units, scale.of(movement.parsed));
        if (!draft || left === ZERO || abs(left) >= DUST || add(quantity, left) <= ZERO) continue;
        draft.entry = { ...entry, quantity: stored(add(quantity, left)) };
        units = 0n;
        isChanged = true;
      }
    }
  }
  return isChanged;
}
