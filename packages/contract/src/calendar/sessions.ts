import calendar from '../generated/calendar.json' with { type: 'json' };
import { dateOf, type DatesByYear, isListed, startOf } from './dates';
import { isTradingDay, nextTradingDay, previousTradingDay } from './trading-days';

export type Session = 'PRE' | 'REGULAR' | 'POST' | 'CLOSED';

/** The boundaries of a trading day's sessions, in epoch milliseconds. */
export interface TradingHours {
  date: string;
  preStart: number;
  open: number;
  close: number;
  postEnd: number;
}

export interface SessionState {
  session: Session;
  /** The trading day under way; while closed, the one to come. */
  hours: TradingHours;
  /** The trading day whose regular session opened last: the one that regular prices describe. */
  lastOpened: TradingHours;
  /** What follows this session, and when, in epoch milliseconds. */
  next: { session: Session; startsAt: number };
}

const MINUTE_MS = 60_000;
const HOUR_MS = 3_600_000;
const daylightSaving: DatesByYear = calendar.daylight_saving;

/** How far New York is behind UTC from 02:00 on that date. */
function offsetOn(date: string): number {
  const [from = '', until = ''] = daylightSaving[date.slice(0, 4)]?.split(' ') ?? [];
  const day = date.slice(5);
  return (day >= from && day < until ? 4 : 5) * HOUR_MS;
}

/** The calendar date in New York, whether or not the market opens on it. */
export function usTradeDate(nowMs: number): string {
  // Clocks change at 02:00, so midnight still has the offset of the day before.
  const earliest = dateOf(nowMs - 5 * HOUR_MS);
  return dateOf(nowMs - offsetOn(earliest));
}

export function tradingHours(date: string): TradingHours {
  const minutes = calendar.session_minutes;
  const at = (minute: number): number => startOf(date) + offsetOn(date) + minute * MINUTE_MS;
  const close = isListed(calendar.us_early_close, date) ? minutes.early_close : minutes.close;
  return {
    date,
    preStart: at(minutes.pre),
    open: at(minutes.open),
    close: at(close),
    postEnd: at(close + minutes.after_hours),
  };
}

/** `extraClosures` are one-off closing days that the server knows and this build does not. */
export function sessionAt(nowMs: number, extraClosures: readonly string[] = []): SessionState {
  const skipClosures = (from: string, step: (date: string) => string): TradingHours => {
    let date = from;
    while (!isTradingDay(date) || extraClosures.includes(date)) date = step(date);
    return tradingHours(date);
  };
  const first = skipClosures(usTradeDate(nowMs), nextTradingDay);
  const hours =
    nowMs < first.postEnd ? first : skipClosures(nextTradingDay(first.date), nextTradingDay);
  const lastOpened =
    nowMs >= hours.open ? hours : skipClosures(previousTradingDay(hours.date), previousTradingDay);
  const state = (session: Session, next: Session, startsAt: number): SessionState => ({
    session,
    hours,
    lastOpened,
    next: { session: next, startsAt },
  });

  if (nowMs < hours.preStart) return state('CLOSED', 'PRE', hours.preStart);
  if (nowMs < hours.open) return state('PRE', 'REGULAR', hours.open);
  if (nowMs < hours.close) return state('REGULAR', 'POST', hours.close);
  return state('POST', 'CLOSED', hours.postEnd);
}
