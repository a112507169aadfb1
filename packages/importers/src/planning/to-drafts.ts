import { toStoredAccountId } from '@seohak/ledger';
import { tickerOf } from '../cells/tickers';
import type { Action, Layout } from '../layouts/layout';
import { forEachPaced, type OnProgress } from '../progress';
import { exchanges, pairedSplits } from './corporate-actions';
import { type Draft, draftOf, type Placed, type Workspace } from './draft';
import { sharesMoved } from './transfers';
import { attachWithholding } from './withholding';

export function rowsOf(placed: readonly Placed[], ...actions: Action[]): Placed[] {
  return placed.filter(({ activity }) => actions.includes(activity.action));
}

function directDraft(from: Placed, ownAccountId: string, work: Workspace): Draft | null {
  const { action, toAccount, toSecurity } = from.activity;
  switch (action) {
    case 'buy':
    case 'sell':
    case 'opening':
    case 'dividend':
    case 'split':
      return draftOf(from, action, work);
    case 'rename':
      return draftOf(from, action, work, { to_symbol: tickerOf(toSecurity?.symbol ?? '') });
    case 'transfer':
      return draftOf(from, action, work, {
        to_account_id: toStoredAccountId(toAccount ? work.accounts.named(toAccount) : ownAccountId),
      });
    default:
      return null;
  }
}

/** The entries that follow from the rows alone, whatever the account holds. */
export async function toDrafts(
  placed: readonly Placed[],
  layout: Layout,
  ownAccountId: string,
  work: Workspace,
  onProgress: OnProgress,
): Promise<Draft[]> {
  const direct: Draft[] = [];
  function visit(from: Placed): void {
    const { action, balance, date, settled } = from.activity;
    if (balance !== null && action !== 'splitOut' && action !== 'splitIn') {
      work.balances.push({
        from,
        date: settled ?? date,
        isBooked: settled !== null,
        quantity: balance,
      });
    }
    const draft = directDraft(from, ownAccountId, work);
    if (draft) direct.push(draft);
  }
  await forEachPaced(placed, visit, onProgress);
  attachWithholding(
    rowsOf(placed, 'withholding'),
    direct.filter(({ entry }) => entry.kind === 'dividend'),
    work,
  );
  // Half of an exchange is shares that came or went without a trade.
  const moved = rowsOf(placed, 'sharesIn', 'sharesOut');
  return direct.concat(
    pairedSplits(rowsOf(placed, 'splitOut', 'splitIn'), work),
    exchanges(rowsOf(placed, 'exchange'), (side) => moved.push(side), work),
    sharesMoved(moved, layout.handKept ?? false, work),
  );
}
