import { expect, test } from 'vitest';
import { decimal, divide, parseDecimal, parseTypedNumber, toFixed, toPlain, truncate } from '..';

test.each([
  ['2.5', 0, '3'],
  ['-2.5', 0, '-3'],
  ['1.005', 2, '1.01'],
  ['-0.004', 2, '0.00'],
  ['1234567890123.4', 2, '1234567890123.40'],
])('%s to %i places is %s', (value, places, expected) => {
  expect(toFixed(decimal(value), places)).toBe(expected);
});

test('division rounds half away from zero whatever the signs', () => {
  expect(toPlain(divide(decimal(2), decimal(-3)))).toBe('-0.666666666666666667');
  expect(toPlain(divide(decimal(-2), decimal(-3)))).toBe('0.666666666666666667');
});

test('plain notation keeps the zeros of a whole number', () => {
  expect([100, 0, 0.5, 1e-7].map((value) => toPlain(decimal(value), 8))).toEqual([
    '100',
    '0',
    '0.5',
    '0.0000001',
  ]);
  expect(toPlain(truncate(decimal('-1.99'), 0))).toBe('-1');
});

test.each(['', '1e3', 'NaN', '0x10', ' 1', '1.', '1'.repeat(40)])('%j is no decimal', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test.each([
  ['1,250.5', '1250.5'],
  [' $120 ', '120'],
  ['１，２５０．５', '1250.5'],
  ['＄１２０', '120'],
  ['.5', '0.5'],
  ['5.', '5'],
  ['1,380원', '1380'],
  ['−₩2,500,000', '-2500000'],
])('typed %j is %s', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(decimal(expected));
});

test.each(['', '.', '$', '1,5', '0,500', '1.2.3', '--1', '1e3', '1 2'])(
  'typed %j is refused',
  (text) => expect(parseTypedNumber(text)).toBeNull(),
);
