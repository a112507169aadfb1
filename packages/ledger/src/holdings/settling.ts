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

function settlingAt(rates: BaseRates, isForeign: boolean): Settle {
  const on = memoize((date: string): Settlement => ({ date, rate: rates(dayOf(date)) }));
  const ofTrade = memoize((day: number) =>
    on(defaultSettlementDate('buy', dateOfDay(day), isForeign)),
  );
  const usual: Settle = ({ kind, day, statedSettlement }) => {
    if (statedSettlement !== null) return on(statedSettlement);
    if (kind === 'buy' || kind === 'sell') return ofTrade(day);
    return on(defaultSettlementDate(kind, dateOfDay(day), isForeign));
  };
  return (parsed) =>
    parsed.baseRate ? { date: usual(parsed).date, rate: parsed.baseRate } : usual(parsed);
}

const byRates = new WeakMap<BaseRates, Record<'inKorea' | 'abroad', Settle>>();

/** Gives an entry's settlement date and base rate: its own, else that day's. An edit leaves every day worked out. */
export function settling(rates: BaseRates, isForeign: boolean): Settle {
  const known = byRates.get(rates) ?? {
    inKorea: settlingAt(rates, false),
    abroad: settlingAt(rates, true),
  };
  byRates.set(rates, known);
  return isForeign ? known.abroad : known.inKorea;
}
