import { groupBy } from '@seohak/ledger';
import { compareText } from '../compare-text';
import type { Activity } from './activity';

/** Whether the rows run from new to old; null where they do not tell. */
function runsBackwards(activities: readonly Activity[]): boolean | null {
  const dated = activities.filter(({ isUndated }) => !isUndated);
  const tradeDates = dated.map(({ date }) => date);
  const settlementDates = dated.flatMap(({ settled }) => settled ?? []);
  for (const dates of [tradeDates, settlementDates]) {
    const steps = new Set(
      dates.slice(1).map((date, index) => compareText(date, dates[index] ?? date)),
    );
    if (steps.has(1) !== steps.has(-1)) return steps.has(-1);
  }
  return null;
}

function byReference(a: Activity, b: Activity): number {
  const [first, second] = [a.settled ?? '', b.settled ?? ''];
  return (
    compareText(first, second) ||
    a.reference.length - b.reference.length ||
    compareText(a.reference, b.reference)
  );
}

/** Oldest first. A day's rows follow the broker's numbers, or else the file's direction. */
export function inTimeOrder(activities: Activity[], newestFirst = false): Activity[] {
  const forwards =
    (runsBackwards(activities) ?? newestFirst) ? [...activities].reverse() : activities;
  return [...groupBy(forwards, ({ date }) => date)]
    .sort(([a], [b]) => compareText(a, b))
    .flatMap(([, day]) => (day.every(({ reference }) => reference) ? day.sort(byReference) : day));
}
