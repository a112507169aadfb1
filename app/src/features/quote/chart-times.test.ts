import { expect, test } from 'vitest';
import { timeMarks } from './chart-times';

const marks = (range, ...times) =>
  timeMarks(times.map(Date.parse), range, 'ko').map(({ index, label }) => `${index} ${label}`);

test('a day is marked at its open and on each hour in Korea', () => {
  const times = ['14:30', '14:55', '15:00', '15:05', '16:00'].map((at) => `2027-01-05T${at}Z`);
  expect(marks('1d', ...times)).toEqual(['0 23:30', '2 00:00', '4 01:00']);
});

test('a week is marked at each open, and not at Korea’s midnight', () => {
  const times = ['2027-01-05T14:30Z', '2027-01-05T15:00Z', '2027-01-06T14:30Z'];
  expect(marks('1w', ...times)).toEqual(['0 1월 5일', '2 1월 6일']);
});

test('long ranges are marked where a month or a year begins', () => {
  const times = [
    '2026-11-30T14:30Z',
    '2026-12-07T14:30Z',
    '2026-12-14T14:30Z',
    '2027-01-04T14:30Z',
  ];
  expect(marks('1y', ...times)).toEqual(['0 2026.11', '1 2026.12', '3 2027.01']);
  expect(marks('5y', ...times)).toEqual(['3 2027']);
});
