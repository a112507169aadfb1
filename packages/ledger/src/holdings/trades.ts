import { toShares } from '../entries/share-scale';
import { type Decimal, ratio } from '../numbers/decimal';
import { type Holding, isInFilter } from './holdings';

export interface RestatedTrade {
  entryId: string;
  kind: 'buy' | 'sell';
  date: string;
  quantity: Decimal;
  price: Decimal;
}

/** A holding's trades in today's shares, as a split-adjusted chart needs them. */
export function restatedTrades({ security, accountFilter }: Holding): RestatedTrade[] {
  return security.movements.flatMap(({ parsed, units, missingUnits }) => {
    const { kind, entry } = parsed;
    if ((kind !== 'buy' && kind !== 'sell') || !isInFilter(parsed.accountId, accountFilter)) {
      return [];
    }
    const quantity = toShares(units + missingUnits, security.scale.current);
    const price = ratio(parsed.amount, quantity);
    if (price === null) return [];
    return [{ entryId: entry.id, kind, date: entry.purchased_on, quantity, price }];
  });
}
