import { decimal } from '@seohak/ledger';
import { expect, test } from 'vitest';
import * as numbers from './format-number';
import * as times from './format-time';

const signed = { signed: true };

test('money is grouped, rounded half away from zero, and signed before its unit', () => {
  expect(numbers.formatKrw(decimal('135000'))).toBe('₩135,000');
  expect(numbers.formatKrw(decimal('1234567890122.5'))).toBe('₩1,234,567,890,123');
  expect(numbers.formatUsd(decimal('2200'))).toBe('$2,200.00');
  expect(numbers.formatUsd(decimal('60'), signed)).toBe('+$60.00');
  expect(numbers.formatUsd(decimal('-1.005'))).toBe('−$1.01');
});

test('what rounds to zero has no sign, and what is unknown is not zero', () => {
  expect(numbers.formatUsd(decimal('-0.004'), signed)).toBe('$0.00');
  expect(numbers.formatPercent(decimal('0.00004'))).toBe('0.00%');
  expect(numbers.formatKrw(null)).toBe('—');
  expect(numbers.formatChange('+$1.00', null)).toBe('+$1.00');
});

test('a price under $1 has four decimals, and a change has as many as its price', () => {
  expect(numbers.formatPrice(decimal('0.8401'))).toBe('$0.8401');
  expect(numbers.formatPrice(decimal('0.99996'))).toBe('$1.00');
  expect(numbers.formatPrice(decimal('0.27'), { ...signed, of: decimal('139') })).toBe('+$0.27');
  expect(numbers.formatPrice(decimal('0.01'), { of: decimal('0.5') })).toBe('$0.0100');
});

test('percentages and quantities', () => {
  expect(numbers.formatPercent(decimal('0.208333'))).toBe('+20.83%');
  expect(numbers.formatQuantity(decimal('1234.123456'))).toBe('1,234.123456');
  expect(numbers.formatQuantity(decimal('20'))).toBe('20');
});

test.each([
  [99_999, '99,999', '99,999'],
  [214_800_000, '2억 1,480만', '214.8M'],
  [99_999_999, '1억', '100.0M'],
  [999_960, '100만', '1.0M'],
  [1_200_000_000_000, '1조 2,000억', '1,200.0B'],
  [1_250_000_000, '12억 5,000만', '1.3B'],
])('a count of %d', (count, korean, english) => {
  expect(numbers.formatCount(count, 'ko')).toBe(korean);
  expect(numbers.formatCount(count, 'en')).toBe(english);
});

test('times are in Korea, where the US open falls on the same date and the close on the next', () => {
  expect(times.formatKoreaDateTime(Date.parse('2027-01-05T14:30Z'), 'ko')).toBe('1월 5일 23:30');
  expect(times.formatKoreaDateTime(Date.parse('2027-01-05T21:00Z'), 'en')).toBe('Jan 6 06:00');
});

test('ages and waits', () => {
  const now = Date.parse('2027-01-20T00:00Z');
  const minutes = 60_000;
  expect(times.formatRelativeTime(now + minutes, now, 'ko')).toBe('방금 전');
  expect(times.formatRelativeTime(now - 3 * minutes, now, 'ko')).toBe('3분 전');
  expect(times.formatRelativeTime(now - 150 * minutes, now, 'en')).toBe('2h ago');
  expect(times.formatRelativeTime(Date.parse('2027-01-05T16:00Z'), now, 'en')).toBe('Jan 6, 2027');
  expect(times.formatDuration(130 * minutes, 'ko')).toBe('2시간 10분');
  expect(times.formatDuration(50.5 * 60 * minutes, 'en')).toBe('2d 2h');
});
