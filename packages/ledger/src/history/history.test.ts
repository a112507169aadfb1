import { describe, expect, test } from 'vitest';
import {
  ALL_ACCOUNTS,
  dailySeries,
  dayOf,
  decimal,
  historyRange,
  portfolioHistory,
  replay,
  toFloat,
  ZERO,
} from '..';
import {
  buy,
  dividend,
  entry,
  officialRates,
  opening,
  plain,
  sell,
  transfer,
} from '../testing/entries';
import { moneyWeightedReturn, timeWeightedReturn } from './returns';

describe('published returns', () => {
  const xirr = (flows) =>
    toFloat(
      moneyWeightedReturn(
        Object.entries(flows).map(([date, amount]) => ({
          day: dayOf(date),
          amount: decimal(amount),
        })),
      ).annual,
    );

  test('Microsoft’s XIRR example', () => {
    const flows = {
      '2008-01-01': -10_000,
      '2008-03-01': 2750,
      '2008-10-30': 4250,
      '2009-02-15': 3250,
      '2009-04-01': 2750,
    };
    expect(xirr(flows)).toBeCloseTo(0.3733625, 7);
  });

  test('Portfolio Performance’s near-total loss', () => {
    const flows = { '2019-05-24': -1560.94, '2020-01-13': -1160, '2020-06-29': 42.8 };
    expect(xirr(flows)).toBeCloseTo(-0.9992516, 7);
  });

  test('Portfolio Performance’s time-weighted return', () => {
    const periods = [
      [0, 160.26],
      [84, 264.57],
      [67, 426.82],
    ].map(([inflow, end]) => ({ inflow: decimal(inflow), outflow: ZERO, endValue: decimal(end) }));
    expect(plain(timeWeightedReturn(decimal(177.94), periods))).toBe('0.2558');
  });
});

const DATES = ['2024-03-04', '2024-03-05', '2024-03-06', '2024-03-07'];
const [MON, TUE, WED, THU] = DATES;
const series = (values) => dailySeries(values.map((value, index) => [DATES[index], String(value)]));

function rangeOf(entries, { from = null, rates, ...input } = {}) {
  const history = portfolioHistory({
    ledger: replay(entries, { rates }),
    accountFilter: ALL_ACCOUNTS,
    closes: new Map([['NVDA', series([100, 200, 100, 150])]]),
    benchmark: series([50, 55, 55, 66]),
    currency: 'USD',
    today: THU,
    ...input,
  });
  const range = plain(historyRange(history, from));
  const line = (name) => range.points.map((point) => point[name]);
  return {
    ...range,
    ...history,
    value: line('value'),
    putIn: line('putIn'),
    index: line('benchmark'),
  };
}

test('value, money put in and the same money in the index', () => {
  expect(rangeOf([buy(MON, 10, 100), buy(WED, 10, 100)])).toMatchObject({
    value: ['1000', '2000', '2000', '3000'],
    putIn: ['1000', '1000', '2000', '2000'],
    index: ['1000', '1100', '2100', '2520'],
    gain: '1000',
    benchmarkReturn: '0.32',
    moneyWeighted: { annual: null },
  });
});

test('the index starts with the money paid, not with the first close', () => {
  expect(rangeOf([buy(MON, 10, 120)]).index).toEqual(['1200', '1320', '1320', '1584']);
});

test('a range starts from the value of its first day', () => {
  expect(rangeOf([buy(MON, 10, 100)], { from: TUE })).toMatchObject({
    value: ['2000', '1000', '1500'],
    index: ['2000', '2000', '2400'],
    gain: '-500',
    timeWeighted: '-0.25',
    moneyWeighted: { overall: '-0.25' },
  });
});

test('fees, sales and a dividend after the last sale all count', () => {
  const entries = [
    buy(MON, 10, 99, { fee_usd: '10' }),
    sell(TUE, 10, 200),
    dividend(THU, '100', '15'),
  ];
  expect(rangeOf(entries)).toMatchObject({
    value: ['1000', '0', '0', '0'],
    putIn: ['1000', '-1000', '-1000', '-1085'],
    gain: '1085',
    timeWeighted: '1.085',
  });
});

test('the earlier gain of an opening position or a transfer is no return of that day', () => {
  const expected = { putIn: ['100', '100'], gain: '500', timeWeighted: '0.5' };
  expect(rangeOf([opening(WED, 10, 10)])).toMatchObject(expected);
  const moved = [buy(MON, 10, 10), transfer(WED, 10, null, 'b')];
  expect(rangeOf(moved, { accountFilter: 'b' })).toMatchObject(expected);
});

test('in won each day has its own rate, and a day without one has no value', () => {
  const rates = officialRates({ [TUE]: '1000', [THU]: '1200' });
  expect(rangeOf([buy(MON, 1, 100, { rate: '900' })], { rates, currency: 'KRW' })).toMatchObject({
    value: [null, '200000', '100000', '180000'],
    putIn: ['90000', '90000', '90000', '90000'],
    timeWeighted: null,
  });
});

test('a symbol without closes stands at its last traded price, and is named', () => {
  const gone = { symbol: 'GONE' };
  expect(rangeOf([buy(MON, 5, 100, gone), sell(WED, 1, 140, gone)])).toMatchObject({
    value: ['500', '560'],
    estimated: ['GONE'],
  });
});

test('an empty ledger has no points', () => {
  expect(rangeOf([])).toMatchObject({ points: [], gain: null, timeWeighted: null });
});

test('a merged company stands at its own last price until the merger, and is named', () => {
  const entries = [
    buy(MON, 1, 100),
    buy(MON, 10, 7, { symbol: 'OLD' }),
    entry('split', WED, { symbol: 'OLD', ratio_new: 1, ratio_old: 10 }),
    entry('rename', WED, { symbol: 'OLD', to_symbol: 'NVDA' }),
  ];
  for (const accountFilter of [ALL_ACCOUNTS, 'default']) {
    expect(rangeOf(entries, { accountFilter })).toMatchObject({
      value: ['170', '270', '200', '300'],
      estimated: ['OLD'],
    });
  }
});
