import { isWeekday, type SessionState, usTradeDate } from '@seohak/contract';

const FULL_SESSION_MS = 6.5 * 3_600_000;

/** How New York's day differs from an ordinary one. Korea's calendar gives no hint of either. */
export function unusualDay(
  { hours, lastOpened }: SessionState,
  now: number,
): 'holiday' | 'earlyClose' | null {
  const today = usTradeDate(now);
  if (today === hours.date) return hours.close - hours.open < FULL_SESSION_MS ? 'earlyClose' : null;
  return isWeekday(today) && today !== lastOpened.date ? 'holiday' : null;
}
