import calendar from '../generated/calendar.json' with { type: 'json' };
import { isListed, isWeekday, nearest } from './dates';

/** Outside the calendar's years, 2000 to 2035, every weekday counts as open. */
export function isTradingDay(date: string): boolean {
  return isWeekday(date) && !isListed(calendar.us_market_closed, date);
}

/** The last trading day strictly before `date`. */
export function previousTradingDay(date: string): string {
  return nearest(date, -1, isTradingDay);
}

/** The first trading day strictly after `date`. */
export function nextTradingDay(date: string): string {
  return nearest(date, 1, isTradingDay);
}
