export const DAY_MS = 86_400_000;

/** Midnight UTC of a `YYYY-MM-DD` date. */
export function startOf(date: string): number {
  return Date.parse(`${date}T00:00:00Z`);
}

/** The UTC date of an instant. */
export function dateOf(ms: number): string {
  return new Date(ms).toISOString().slice(0, 10);
}

export function addDays(date: string, days: number): string {
  return dateOf(startOf(date) + days * DAY_MS);
}

export function isWeekday(date: string): boolean {
  const weekday = new Date(startOf(date)).getUTCDay();
  return weekday !== 0 && weekday !== 6;
}

/** A year's dates as `MM-DD`, separated by spaces. */
export type DatesByYear = Partial<Record<string, string>>;

export function isListed(dates: DatesByYear, date: string): boolean {
  return dates[date.slice(0, 4)]?.includes(date.slice(5)) ?? false;
}

/** The nearest date after (`step` 1) or before (`step` -1) `date` that passes the test. */
export function nearest(date: string, step: 1 | -1, passes: (date: string) => boolean): string {
  let candidate = addDays(date, step);
  while (!passes(candidate)) candidate = addDays(candidate, step);
  return candidate;
}
