import { decimal, type ValuedHolding } from '@seohak/ledger';
import { expect, test } from 'vitest';
import { symbolsInOrder } from './order';

const holdings = Object.entries({ A: null, B: -5, C: 7, D: 7, E: 0 }).map(
  ([symbol, gain]) =>
    ({ holding: { symbol }, dayGain: gain === null ? null : decimal(gain) }) as ValuedHolding,
);

test('the largest comes first, ties keep their order and an unknown figure is below a loss', () => {
  expect(symbolsInOrder(holdings, 'dayGain')).toEqual(['C', 'D', 'E', 'B', 'A']);
});
