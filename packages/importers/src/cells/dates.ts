import { toPlain } from '@seohak/ledger';
import { readNumber } from './numbers';
import { plainText } from './text';

export const DATE_ORDERS = ['ymd', 'mdy', 'dmy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const HOUR = 3_600_000;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const THREE_PARTS = /^(\d{4}|\d\d?) ?[-./년] ?(\d\d?) ?[-./월] ?(\d{4}|\d\d?)(?!\d)/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)($|[;, T])/;
const DAY_THEN_NAME = /^(\d\d?)[-./ ]+([a-z]{3})[a-z]*[-./, ]+(\d{4}|\d\d)(?!\d)/i;
const NAME_THEN_DAY = /^([a-z]{3})[a-z]*[-./ ]+(\d\d?)[a-z]{0,2}[-./, ]+(\d{4}|\d\d)(?!\d)/i;
const ZONED_TIME = /^\d{4}-\d\d-\d\dT(?!00:00)\d\d:\d\d[\d:.]*(Z|[+-]\d\d:\d\d)$/;

export function utcDate(milliseconds: number): string | null {
  return Number.isNaN(milliseconds) ? null : new Date(milliseconds).toISOString().slice(0, 10);
}

/** Standard time all year: no trade falls in the hour at which daylight saving would matter. */
export function newYorkDate(milliseconds: number): string | null {
  return utcDate(milliseconds - 5 * HOUR);
}

function calendarDate(year = '', month: string | number = '', day = ''): string | null {
  if (year.length === 1 || day.length > 2) return null;
  const century = year.length === 4 ? 0 : Number(year) < 70 ? 2000 : 1900;
  const date = new Date(Date.UTC(century + Number(year), Number(month) - 1, Number(day)));
  const exists = date.getUTCMonth() === Number(month) - 1 && century + Number(year) >= 1900;
  return exists ? utcDate(date.getTime()) : null;
}

function monthNumber(name = ''): number {
  return MONTHS.indexOf(name.toLowerCase()) + 1;
}

/** A spreadsheet's serial day, or `20240304` after it was formatted as a number. */
function numericDate(text: string): string | null {
  const value = readNumber(text, 'point') ?? readNumber(text, 'comma');
  const digits = value === null ? '' : toPlain(value);
  const compact = COMPACT.exec(digits);
  if (compact) return calendarDate(compact[1], compact[2], compact[3]);
  if (!/^[2-7]\d{4}(\.|$)/.test(digits)) return null;
  return utcDate(SPREADSHEET_EPOCH + Math.floor(Number(digits)) * 24 * HOUR);
}

/** `order` settles only spellings such as `03/04/2024`; the others read alike under any. */
export function readDate(cell: string, order: DateOrder): string | null {
  const text = plainText(cell).replace(/^'|^.* as of /i, '');
  if (ZONED_TIME.test(text)) return newYorkDate(Date.parse(text));
  const [, first, second, third] = THREE_PARTS.exec(text) ?? COMPACT.exec(text) ?? [];
  if (first) {
    if (first.length === 4 || order === 'ymd' || text.includes('년'))
      return calendarDate(first, second, third);
    return order === 'mdy'
      ? calendarDate(third, first, second)
      : calendarDate(third, second, first);
  }
  const dayFirst = DAY_THEN_NAME.exec(text);
  if (dayFirst) return calendarDate(dayFirst[3], monthNumber(dayFirst[2]), dayFirst[1]);
  const nameFirst = NAME_THEN_DAY.exec(text);
  if (nameFirst) return calendarDate(nameFirst[3], monthNumber(nameFirst[1]), nameFirst[2]);
  return numericDate(text);
}

export interface DateDoubt {
  example: string;
  readings: { order: DateOrder; date: string }[];
}

/** The one order that reads all of a file's dates, or a date that shows the doubt. */
export function findDateOrder(cells: Iterable<string>, usual?: DateOrder): DateOrder | DateDoubt {
  const dates = [...cells]
    .map((example) => ({
      example,
      readings: DATE_ORDERS.flatMap((order) => {
        const date = readDate(example, order);
        return date ? [{ order, date }] : [];
      }),
    }))
    .filter(({ readings }) => readings.length > 0);
  const fitting = DATE_ORDERS.filter((order) =>
    dates.every(({ readings }) => readings.some((reading) => reading.order === order)),
  );
  if (usual && fitting.includes(usual)) return usual;
  const candidates: readonly DateOrder[] = fitting.length > 0 ? fitting : DATE_ORDERS;
  for (const { example, readings } of dates) {
    const possible = readings.filter(({ order }) => candidates.includes(order));
    if (new Set(possible.map(({ date }) => date)).size > 1) return { example, readings: possible };
  }
  return (
    fitting[0] ?? dates.find(({ readings }) => readings.length === 1)?.readings[0]?.order ?? 'ymd'
  );
}
