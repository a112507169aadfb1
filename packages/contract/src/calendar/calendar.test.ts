import { describe, expect, test } from 'vitest';
import {
  addDays,
  koreanSettlementDate,
  sessionAt,
  tradeDateOfSettlement,
  usSettlementDate,
  usTradeDate,
} from '.';

describe('settlement', () => {
  test.each([
    ['2017-08-31', '2017-09-06', '2017-09-07'],
    ['2022-12-27', '2022-12-29', '2022-12-30'],
    ['2024-05-24', '2024-05-29', '2024-05-30'],
    ['2024-05-28', '2024-05-29', '2024-05-30'],
    ['2024-09-12', '2024-09-13', '2024-09-19'],
    ['2025-10-01', '2025-10-02', '2025-10-10'],
    ['2025-11-10', '2025-11-12', '2025-11-13'],
    ['2026-12-29', '2026-12-30', '2026-12-31'],
    ['2026-12-30', '2026-12-31', '2027-01-04'],
  ])('a trade of %s settles on %s, and in Korea on %s', (traded, us, korea) => {
    expect(usSettlementDate(traded)).toBe(us);
    expect(koreanSettlementDate(traded)).toBe(korea);
  });

  test.each(['2023-12-26', '2024-12-27', '2025-12-29', '2026-12-29', '2027-12-29'])(
    '%s is the last trade that settles in its year',
    (traded) => {
      expect(tradeDateOfSettlement(`${traded.slice(0, 4)}-12-31`)).toBe(traded);
    },
  );

  test('a US broker’s settlement date leads back to its trade', () => {
    expect(tradeDateOfSettlement('2024-06-10', usSettlementDate)).toBe('2024-06-07');
  });
});

describe('sessions', () => {
  test.each([
    ['2027-01-06T08:59:59Z', 'CLOSED', 'PRE', '2027-01-06T09:00:00Z', '2027-01-05'],
    ['2027-01-06T09:00:00Z', 'PRE', 'REGULAR', '2027-01-06T14:30:00Z', '2027-01-05'],
    ['2027-07-06T13:30:00Z', 'REGULAR', 'POST', '2027-07-06T20:00:00Z', '2027-07-06'],
    ['2027-01-07T00:59:00Z', 'POST', 'CLOSED', '2027-01-07T01:00:00Z', '2027-01-06'],
    ['2027-01-16T02:00:00Z', 'CLOSED', 'PRE', '2027-01-19T09:00:00Z', '2027-01-15'],
    ['2027-03-13T12:00:00Z', 'CLOSED', 'PRE', '2027-03-15T08:00:00Z', '2027-03-12'],
    ['2027-11-26T18:00:00Z', 'POST', 'CLOSED', '2027-11-26T22:00:00Z', '2027-11-26'],
  ])('%s is %s, then %s from %s', (now, session, next, startsAt, lastOpened) => {
    expect(sessionAt(Date.parse(now))).toMatchObject({
      session,
      next: { session: next, startsAt: Date.parse(startsAt) },
      lastOpened: { date: lastOpened },
    });
  });

  test('a one-off closure is skipped', () => {
    expect(sessionAt(Date.parse('2027-01-06T15:00:00Z'), ['2027-01-06'])).toMatchObject({
      session: 'CLOSED',
      hours: { date: '2027-01-07' },
      lastOpened: { date: '2027-01-05' },
    });
  });

  test('the date changes at midnight in New York, also when the clocks do', () => {
    const inNewYork = new Intl.DateTimeFormat('sv', { timeZone: 'America/New_York' });
    for (let date = '2026-01-01'; date < '2028-01-01'; date = addDays(date, 1)) {
      for (const time of ['03:59', '04:00', '04:59', '05:00', '15:30']) {
        const now = Date.parse(`${date}T${time}:00Z`);
        expect(usTradeDate(now)).toBe(inNewYork.format(now));
      }
    }
  });
});
