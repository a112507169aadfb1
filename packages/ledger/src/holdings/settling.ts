import type { ParsedEntry } from '../entries/parse';
import type { BaseRates, Rate } from '../market/base-rates';
import { dateOfDay, dayOf } from '../market/days';
import { defaultSettlementDate } from '../market/settlement';
import { memoize } from '../memoize';

export interface Settlement {
  date: string;
  rate: Rate | null;
}

export type Settle = (parsed: ParsedEntry) => Settlement;

/** Gives an entry's settlement date and that day's rate, working each trading day out once. */
export function settling(rates: BaseRates, isForeign: boolean): Settle {
  const on = (date: string): Settlement => ({ date, rate: rates(dayOf(date)) });
  const ofTrade = memoize((day: number) =>
    on(defaultSettlementDate('buy', dateOfDay(day), isForeign)),
  );
  return ({ kind, day, statedSettlement }) => {
    if (statedSettlement !== null) return on(statedSettlement);
    if (kind === 'buy' || kind === 'sell') return ofTrade(day);
    return on(defaultSettlementDate(kind, dateOfDay(day), isForeign));
  };
}
