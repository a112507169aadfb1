import { expect, test } from 'vitest';
import { placeLabels, slotScale, spreadIndexes, tradeMarks, valueScale } from './geometry';

const candles = [100, 200, 300].map((time) => ({
  time,
  open: 1,
  high: 1,
  low: 1,
  close: 1,
  volume: 0,
}));

test('a flat series is drawn in the middle, at zero too', () => {
  expect(valueScale([5, 5], 0, 100)(5)).toBeCloseTo(50);
  expect(valueScale([0], 0, 100)(0)).toBeCloseTo(50);
});

test('the highest value is at the top', () => {
  const y = valueScale([3, 9, 6], 10, 70);
  expect([y(9), y(3)]).toEqual([10, 70]);
});

test('a point sits in the middle of its slot', () => {
  const x = slotScale(4, 100);
  expect([x(0), x(3)]).toEqual([12.5, 87.5]);
});

test('axis labels span the series and never repeat', () => {
  expect(spreadIndexes(79, 4)).toEqual([0, 26, 52, 78]);
  expect(spreadIndexes(2, 4)).toEqual([0, 1]);
  expect(spreadIndexes(1, 4)).toEqual([0]);
  expect(spreadIndexes(0, 4)).toEqual([]);
});

test('fills in one candle share a mark, and earlier trades have none', () => {
  const trades = [
    { time: 350, side: 'sell' },
    { time: 50, side: 'buy' },
    { time: 200, side: 'buy' },
    { time: 299, side: 'buy' },
  ] as const;
  expect(tradeMarks(candles, trades)).toEqual([
    { index: 1, side: 'buy' },
    { index: 2, side: 'sell' },
  ]);
});

test('a label is centred under its point, stays inside the chart, and yields to an earlier one', () => {
  const marks = [0, 1, 5, 9].map((index) => ({ index, label: `0${index}` }));
  expect(placeLabels(marks, slotScale(10, 100), 100)).toEqual([
    { label: '00', left: 0 },
    { label: '05', left: expect.closeTo(48) },
    { label: '09', left: 86 },
  ]);
});
