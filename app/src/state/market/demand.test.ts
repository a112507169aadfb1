import { afterAll, expect, test, vi } from 'vitest';
import { Demand } from './demand';

vi.useFakeTimers();
afterAll(() => vi.useRealTimers());

test('a retry asks only for what is still needed, and ends with the last need', () => {
  const ask = vi.fn();
  const demand = new Demand(() => {});
  const [dropApple, dropTesla] = [demand.add(['AAPL']), demand.add(['TSLA'])];
  demand.retry(['AAPL', 'TSLA'], 2000, ask);
  dropApple();
  vi.advanceTimersByTime(2000);
  expect(ask.mock.calls).toEqual([[['TSLA']]]);

  demand.retry(['TSLA'], 2000, ask);
  dropTesla();
  expect(vi.getTimerCount()).toBe(0);
});
