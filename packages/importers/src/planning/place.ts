import { yearOf } from '@seohak/ledger';
import { type Activity, countSkip } from '../reading/activity';
import type { Placed, Workspace } from './draft';
import type { SecurityResolver } from './securities';

interface Placing {
  securities: SecurityResolver;
  /** For the rows that name no account. */
  accountId: string;
  firstSequence: number;
}

/** The old side of a reverse split stands under a CUSIP; it is the security of the new side. */
function withSplitSecurities(activities: readonly Activity[]): Activity[] {
  const isReverse = ({ action }: Activity): boolean => action === 'reverseSplit';
  const newSides = activities.filter((side) => isReverse(side) && (side.quantity ?? 0n) > 0n);
  return activities.map((activity) => {
    if (!isReverse(activity)) return activity;
    if ((activity.quantity ?? 0n) > 0n) return { ...activity, action: 'splitIn' };
    const [nearest] = newSides
      .filter(({ date }) => date === activity.date)
      .sort((a, b) => Math.abs(a.row - activity.row) - Math.abs(b.row - activity.row));
    return { ...activity, action: 'splitOut', security: (nearest ?? activity).security };
  });
}

export function place(
  activities: readonly Activity[],
  placing: Placing,
  { accounts, skipped }: Workspace,
): Placed[] {
  const placed: Placed[] = [];
  for (const activity of withSplitSecurities(activities)) {
    const resolution = placing.securities.resolve(activity.security);
    if ('skip' in resolution) {
      countSkip(skipped, resolution.skip);
      continue;
    }
    const accountId = activity.account
      ? accounts.named(activity.account, activity.broker)
      : placing.accountId;
    if (activity.method || activity.isRia)
      accounts.adopt(accountId, yearOf(activity.settled ?? activity.date), activity);
    placed.push({
      activity,
      symbol: resolution.symbol,
      accountId,
      sequence: placing.firstSequence + placed.length,
    });
  }
  return placed;
}
