import { addDays } from '@seohak/contract';

const DAYS_BACK = { month: 30, quarter: 91, year: 365, fiveYears: 1826, all: null };

export type RangeName = keyof typeof DAYS_BACK;
export const RANGE_NAMES = Object.keys(DAYS_BACK) as RangeName[];

/** Null is all time. */
export function startOfRange(range: RangeName, today: string): string | null {
  const days = DAYS_BACK[range];
  return days === null ? null : addDays(today, -days);
}
