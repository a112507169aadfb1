import type { Entry } from '@seohak/contract';
import { abs, decimal, DEFAULT_ACCOUNT_ID, toStoredAccountId, ZERO } from '@seohak/ledger';
import { countSkip } from '../reading/activity';
import { isNear } from './corporate-actions';
import { type Draft, draftOf, type Placed, stored, type Workspace } from './draft';

/**
 * Rows that move shares with no trade. Each is one half of a transfer that the other account's
 * file may have brought already; otherwise only the user knows where the shares came from or went.
 */
export function sharesMoved(rows: Placed[], pricesAreCosts: boolean, work: Workspace): Draft[] {
  const unmatched = new Set(
    work.existing.filter(({ kind }) => kind === 'transfer' || kind === 'opening'),
  );

  return rows.flatMap((from): Draft[] => {
    const { symbol, accountId, activity } = from;
    const { date, price } = activity;
    const quantity = abs(activity.quantity ?? ZERO);
    const isIn = activity.action !== 'sharesOut' && (activity.quantity ?? ZERO) > ZERO;
    const ownSide = (entry: Entry): string | null =>
      isIn && entry.kind === 'transfer' ? entry.to_account_id : entry.account_id;
    const recorded = [...unmatched].find(
      (entry) =>
        entry.symbol === symbol &&
        (ownSide(entry) ?? DEFAULT_ACCOUNT_ID) === accountId &&
        (entry.kind === 'transfer'
          ? isNear(entry.purchased_on, date)
          : isIn && entry.purchased_on === date) &&
        decimal(entry.quantity ?? 0) === quantity,
    );
    if (recorded) {
      unmatched.delete(recorded);
      return [{ entry: recorded, from }];
    }
    const shares = { quantity: stored(quantity) };
    if (isIn && pricesAreCosts && price !== null) return [draftOf(from, 'opening', work, shares)];

    const kind = isIn ? 'shares-in' : 'shares-out';
    const { account, cost } = work.interview.ask({
      kind,
      key: `${kind}/${activity.row}`,
      symbol,
      date,
      quantity,
    });
    if (isIn && cost) {
      return [
        draftOf(from, 'opening', work, {
          ...shares,
          unit_price_usd: stored(cost.price, 4),
          rate: stored(cost.rate),
        }),
      ];
    }
    if (!account) {
      countSkip(work.skipped, 'left-out');
      return [];
    }
    const [own, other] = [accountId, work.accounts.idOf(account)].map(toStoredAccountId) as [
      string | null,
      string | null,
    ];
    return [
      draftOf(from, 'transfer', work, {
        ...shares,
        account_id: isIn ? other : own,
        to_account_id: isIn ? own : other,
      }),
    ];
  });
}
