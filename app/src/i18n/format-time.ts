// Written without Intl, whose time zones are unreliable on Hermes. Korea has no daylight saving.
import type { Language } from './language';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const KOREA_OFFSET = 9 * HOUR;
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function koreaTimestamp(instant: number): string {
  return new Date(instant + KOREA_OFFSET).toISOString();
}

/** The `YYYY-MM-DD` date in Korea at an instant in epoch milliseconds. */
export function koreaDate(instant: number): string {
  return koreaTimestamp(instant).slice(0, 10);
}

export function formatKoreaTime(instant: number): string {
  return koreaTimestamp(instant).slice(11, 16);
}

/** "1월 6일" or "Jan 6", from `YYYY-MM-DD`. */
export function formatMonthDay(date: string, language: Language): string {
  const month = Number(date.slice(5, 7));
  const day = Number(date.slice(8, 10));
  return language === 'ko' ? `${month}월 ${day}일` : `${MONTHS[month - 1] ?? ''} ${day}`;
}

/** "2027년 1월 6일" or "Jan 6, 2027", from `YYYY-MM-DD`. */
export function formatDate(date: string, language: Language): string {
  const year = date.slice(0, 4);
  const monthDay = formatMonthDay(date, language);
  return language === 'ko' ? `${year}년 ${monthDay}` : `${monthDay}, ${year}`;
}

export function formatKoreaDateTime(instant: number, language: Language): string {
  return `${formatMonthDay(koreaDate(instant), language)} ${formatKoreaTime(instant)}`;
}

/** The time alone on today's date in Korea, else with its date. */
export function formatRecentTime(instant: number, now: number, language: Language): string {
  return koreaDate(instant) === koreaDate(now)
    ? formatKoreaTime(instant)
    : formatKoreaDateTime(instant, language);
}

/** "3분 전" up to a week back, then the date. */
export function formatRelativeTime(instant: number, now: number, language: Language): string {
  const age = now - instant;
  const ago = (unit: number, ko: string, en: string): string =>
    `${Math.floor(age / unit)}${language === 'ko' ? `${ko} 전` : `${en} ago`}`;
  if (age < MINUTE) return language === 'ko' ? '방금 전' : 'Just now';
  if (age < HOUR) return ago(MINUTE, '분', 'm');
  if (age < DAY) return ago(HOUR, '시간', 'h');
  if (age < 7 * DAY) return ago(DAY, '일', 'd');
  return formatDate(koreaDate(instant), language);
}

/** A wait, rounded up to the minute, in its two largest units: "2시간 10분" or "2h 10m". */
export function formatDuration(milliseconds: number, language: Language): string {
  const minutes = Math.max(1, Math.ceil(milliseconds / MINUTE));
  const days = Math.floor(minutes / (24 * 60));
  const parts = [
    { size: days, ko: '일', en: 'd' },
    { size: Math.floor(minutes / 60) % 24, ko: '시간', en: 'h' },
    { size: days > 0 ? 0 : minutes % 60, ko: '분', en: 'm' },
  ];
  return parts
    .filter(({ size }) => size > 0)
    .map((part) => `${part.size}${part[language]}`)
    .join(' ');
}
