import calendar from '../generated/calendar.json' with { type: 'json' };
import { isListed, isWeekday, nearest } from './dates';
import { isTradingDay } from './trading-days';

export function isKoreanBankDay(date: string): boolean {
  return isWeekday(date) && !isListed(calendar.korean_banks_closed, date);
}

/** On Columbus Day and Veterans Day shares trade, but no money moves. */
function isUsSettlementDay(date: string): boolean {
  return isTradingDay(date) && !isListed(calendar.us_banks_only_closed, date);
}

/** SEC Rule 15c6-1, as amended in 2017 and 2024. */
function settlementCycle(tradeDate: string): number {
  if (tradeDate >= '2024-05-28') return 1;
  return tradeDate >= '2017-09-05' ? 2 : 3;
}

export function usSettlementDate(tradeDate: string): string {
  let date = tradeDate;
  for (let left = settlementCycle(tradeDate); left > 0; left -= 1) {
    date = nearest(date, 1, isUsSettlementDay);
  }
  return date;
}

/** Korean brokers book a trade on the first Korean bank day after it settles in the US. */
export function koreanSettlementDate(tradeDate: string): string {
  return nearest(usSettlementDate(tradeDate), 1, isKoreanBankDay);
}

/** Works back from a settlement date. Where several trading days share it, gives the last. */
export function tradeDateOfSettlement(
  settledOn: string,
  settlementDate: (tradeDate: string) => string = koreanSettlementDate,
): string {
  return nearest(settledOn, -1, (date) => isTradingDay(date) && settlementDate(date) <= settledOn);
}
