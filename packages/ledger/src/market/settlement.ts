import { addDays, isKoreanBankDay, koreanSettlementDate, usSettlementDate } from '@seohak/contract';
import { memoize } from '../memoize';
import { dateOfDay } from './days';

const inKorea = memoize(koreanSettlementDate);
const inUs = memoize(usSettlementDate);

export function koreanBankDayFrom(date: string): string {
  return isKoreanBankDay(date) ? date : koreanBankDayFrom(addDays(date, 1));
}

const nextKoreanBankDay = memoize((date: string) => koreanBankDayFrom(addDays(date, 1)));

/** The day money moves for an entry that does not state it. */
export function defaultSettlementDate(kind: string, date: string, isForeign: boolean): string {
  if (kind === 'buy' || kind === 'sell') return isForeign ? inUs(date) : inKorea(date);
  return kind === 'dividend' && !isForeign ? nextKoreanBankDay(date) : date;
}

/** Brokers differ in how they count a holiday that falls before settlement. */
export const settlesAcrossHoliday = memoize((tradeDay: number): boolean => {
  const tradeDate = dateOfDay(tradeDay);
  const usualWeekdays = tradeDate >= '2024-05-28' ? 2 : tradeDate >= '2017-09-05' ? 3 : 4;
  let weekdays = 0;
  for (let date = inKorea(tradeDate); date > tradeDate; date = addDays(date, -1)) {
    if (new Date(date).getUTCDay() % 6 !== 0) weekdays += 1;
  }
  return weekdays > usualWeekdays;
});
