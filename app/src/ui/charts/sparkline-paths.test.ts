import { expect, test } from 'vitest';
import { linePath, mergeCandles, verticalScale } from './sparkline-paths';

test('merged candles keep the first open, the extremes and the last close', () => {
  const candles = [
    { open: 10, high: 15, low: 9, close: 12 },
    { open: 12, high: 13, low: 7, close: 8 },
    { open: 8, high: 9, low: 8, close: 9 },
  ];
  expect(mergeCandles(candles, 2)).toEqual([{ open: 10, high: 15, low: 7, close: 8 }, candles[2]]);
});

test('a day without movement is a line through the middle', () => {
  expect(linePath([5, 5], 60, verticalScale([5, 5], 30))).toBe('M0.0 15.0L60.0 15.0');
});
