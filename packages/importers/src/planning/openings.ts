import { groupBy, type Ledger } from '@seohak/ledger';
import { findGaps } from './balances';
import { bare, type Draft, draftOf, positionKey, stored, type Workspace } from './draft';

/** Opening positions for a history that starts midway, at the broker's own average where it gives one. */
export function openingDrafts(ledger: Ledger, added: readonly Draft[], work: Workspace): Draft[] {
  return findGaps(ledger, added, work.balances).flatMap(({ from, date, quantity }) => {
    const { symbol, activity } = from;
    const stated =
      activity.action === 'sell' && activity.averagePrice !== null
        ? { price: activity.averagePrice, rate: activity.averageRate }
        : null;
    const cost =
      stated ??
      work.interview.ask({
        kind: 'opening',
        key: `opening/${positionKey(from)}`,
        symbol,
        date,
        quantity,
      }).cost;
    if (!cost) return [];
    const figures = {
      quantity: stored(quantity),
      unit_price_usd: stored(cost.price, 4),
      rate: stored(cost.rate),
    };
    return [draftOf(bare(from, date), 'opening', work, figures)];
  });
}

/** A broker can list a day's sale above the purchase that it sold. Returns whether any day changed. */
export function buyBeforeSelling(ledger: Ledger, added: readonly Draft[]): boolean {
  const dayKey = ({ account_id, symbol, purchased_on }: Draft['entry']): string =>
    `${account_id}/${symbol}/${purchased_on}`;
  const short = new Set(
    [...ledger.securities.values()].flatMap(({ oversales }) =>
      oversales.map(({ entry }) => dayKey(entry)),
    ),
  );
  if (short.size === 0) return false;
  const days = groupBy(
    added.filter(({ entry }) => short.has(dayKey(entry))),
    ({ entry }) => dayKey(entry),
  );
  for (const day of days.values()) {
    const sequences = day.map(({ entry }) => entry.sequence).sort((a, b) => a - b);
    day.sort((a, b) => Number(b.entry.kind === 'buy') - Number(a.entry.kind === 'buy'));
    day.forEach((draft, index) => {
      draft.entry = { ...draft.entry, sequence: sequences[index] ?? draft.entry.sequence };
    });
  }
  return days.size > 0;
}

/** Symbols whose opening position may hold the very shares that the file's older purchases add. */
export function overlappedOpenings(added: readonly Draft[], { existing }: Workspace): string[] {
  const openings = groupBy(
    existing.filter(({ kind }) => kind === 'opening'),
    ({ symbol }) => symbol,
  );
  const overlapping = added.filter(
    ({ entry }) =>
      (entry.kind === 'buy' || entry.kind === 'opening') &&
      openings
        .get(entry.symbol)
        ?.some(
          ({ account_id, purchased_on }) =>
            (account_id === entry.account_id || account_id === null) &&
            purchased_on >= entry.purchased_on,
        ),
  );
  return [...new Set(overlapping.map(({ entry }) => entry.symbol))];
}
