import { dayOf, decimal, groupBy, subtract, ZERO } from '@seohak/ledger';
import { isNear } from './corporate-actions';
import { type Draft, type Placed, positionKey, stored, type Workspace } from './draft';

/** Moves tax that a file lists in rows of its own onto the nearest dividend of that security. */
export function attachWithholding(
  rows: Placed[],
  dividends: Draft[],
  { problems }: Workspace,
): void {
  const byPosition = groupBy(dividends, ({ from }) => positionKey(from));
  const byDay = groupBy(dividends, ({ from }) => positionKey(from) + from.activity.date);
  // Charges come first, so that a refund finds something to return.
  const ordered = [...rows].sort(
    (a, b) =>
      Number((a.activity.amount ?? ZERO) > ZERO) - Number((b.activity.amount ?? ZERO) > ZERO),
  );
  for (const row of ordered) {
    const { date, amount } = row.activity;
    const distance = ({ entry }: Draft): number =>
      Math.abs(dayOf(entry.purchased_on) - dayOf(date));
    const taxAfter = ({ entry }: Draft): bigint =>
      subtract(decimal(entry.tax_usd ?? 0), amount ?? ZERO);
    const candidates = byDay.get(positionKey(row) + date) ?? byPosition.get(positionKey(row)) ?? [];
    const [dividend] = candidates
      .filter((draft) => isNear(draft.entry.purchased_on, date) && taxAfter(draft) >= ZERO)
      .sort((a, b) => distance(a) - distance(b));
    if (dividend)
      dividend.entry.tax_usd = stored(
        subtract(decimal(dividend.entry.tax_usd ?? 0), amount ?? ZERO),
      );
    else problems.push({ row: row.activity.row, reason: 'no-dividend', isHarmless: true });
  }
}
