import { describe, expect, test } from 'vitest';
import {
  decimal,
  dividendYear,
  dueDates,
  lastTradeDate,
  readTypedAmounts,
  receivedDividends,
  replay,
  taxBook,
  taxYear,
  typedAmountKey,
  ZERO,
} from '..';
import {
  account,
  buy,
  dividend,
  officialRates,
  plain,
  sell,
  split,
  transfer,
} from '../testing/entries';

const yearOf = (entries, year, { method, typed, ...options } = {}) =>
  plain(taxYear(taxBook(replay(entries, options), method), year, typed));
const typedFor2026 = (amounts) =>
  readTypedAmounts(
    new Map(Object.entries(amounts).map(([name, won]) => [typedAmountKey(2026, name), won])),
  );
const AT_1000 = { base_rate: '1000' };

test('a published Kiwoom statement', () => {
  const trades = (symbol, shares, proceeds, cost, fee_usd) => [
    buy('2024-01-02', shares, 1, { ...AT_1000, symbol, amount_usd: cost }),
    sell('2024-06-03', shares, 1, { ...AT_1000, symbol, amount_usd: proceeds, fee_usd }),
  ];
  const entries = [
    ...trades('A', 38, '475.615', '1267.698', '4.032'),
    ...trades('B', 13, '3534.617', '181.086', '9.286'),
  ];
  const { lines, assessment } = yearOf(entries, 2024);
  expect(lines.map((line) => line.gainKrw).sort()).toEqual(['-796115', '3344245']);
  expect(assessment).toMatchObject({
    gain: '2548130',
    base: '48130',
    national: '9620',
    local: '960',
  });
});

test('a loss lowers the tax only if it settles within the year', () => {
  const gain = [buy('2026-01-05', 100, 100, AT_1000), sell('2026-03-03', 100, 200, AT_1000)];
  const loss = (date) => [
    buy('2026-01-05', 100, 100, { ...AT_1000, symbol: 'B' }),
    sell(date, 100, 50, { ...AT_1000, symbol: 'B' }),
  ];
  const total = (entries, year = 2026) => yearOf(entries, year).assessment.total;
  expect(total(gain)).toBe('1650000');
  expect(total([...gain, ...loss('2026-12-29')])).toBe('550000');
  expect(total([...gain, ...loss('2026-12-30')])).toBe('1650000');
  expect(yearOf([...gain, ...loss('2026-12-30')], 2027).gain).toBe('-5000000');
});

describe('NVDA across its split', () => {
  const entries = [
    buy('2024-03-04', 20, 850, { fee_usd: '42.50' }),
    buy('2024-05-29', 10, 1100, { fee_usd: '27.50' }),
    split('2024-06-10', 10, 1),
    sell('2024-12-03', 250, 140, { fee_usd: '87.50', tax_usd: '0.98' }),
  ];
  const rates = officialRates({
    '2024-03-07': '1335.70',
    '2024-05-31': '1376.50',
    '2024-12-05': '1413.00',
  });
  const amounts = (line) => [line.proceedsKrw, line.costKrw, line.expensesKrw, line.gainKrw];
  const costLeft = (method) =>
    plain(
      taxBook(replay(entries, { rates }), method)
        .openLots.get('NVDA')
        .get('default')
        .open(method)[0].costKrw,
      2,
    );

  test('by FIFO', () => {
    const { lines, assessment } = yearOf(entries, 2024, { rates, method: 'fifo' });
    expect(lines).toMatchObject([
      { quantity: '200', acquiredOn: '2024-03-07', settledOn: '2024-12-05' },
      { quantity: '50', acquiredOn: '2024-05-31' },
    ]);
    expect(lines.map(amounts)).toEqual([
      ['39564000', '22706900', '156785', '16700315'],
      ['9891000', '7570750', '43931', '2276319'],
    ]);
    expect(assessment).toMatchObject({ base: '16476634', national: '3295320', local: '329530' });
    expect(costLeft('fifo')).toBe('7570750');
  });

  test('by moving average', () => {
    const { lines, assessment } = yearOf(entries, 2024, { rates, method: 'average' });
    expect(lines.map(amounts)).toEqual([['49455000', '31540333', '203873', '17710794']]);
    expect(assessment).toMatchObject({ base: '15210794', national: '3042150', local: '304210' });
    expect(costLeft('average')).toBe('6308066.67');
  });
});

test('a dollar loss can be a won gain, whatever rate the user exchanged at', () => {
  const entries = [
    buy('2023-12-28', 100, 100, { settled_on: '2024-01-03', base_rate: '1299.30', rate: '1500' }),
    sell('2024-12-26', 100, 98, { settled_on: '2024-12-30', base_rate: '1474.10' }),
  ];
  expect(yearOf(entries, 2024).gain).toBe('1453180');
});

describe('the 2026 deductions', () => {
  const accounts = [account('ria', { isRia: true })];
  const inRia = { ...AT_1000, account_id: 'ria' };
  const outside = { ...AT_1000, symbol: 'B' };
  const held = [buy('2025-06-02', 1000, 60, AT_1000), transfer('2026-02-02', 1000, null, 'ria')];
  const assessed = (entries, options) => yearOf(entries, 2026, { accounts, ...options }).assessment;

  test('purchases elsewhere reduce the RIA deduction, recorded or typed', () => {
    const sold = [...held, sell('2026-03-03', 500, 100, inRia)];
    const expected = { riaDeduction: '16000000', base: '1500000', total: '330000' };
    expect(assessed([...sold, buy('2026-03-10', 100, 100, outside)])).toMatchObject(expected);
    expect(assessed(sold, { typed: typedFor2026({ riaOutside1: '10000000' }) })).toMatchObject(
      expected,
    );
    expect(assessed(sold, { accounts: [] }).total).toBe('3850000');
  });

  test('each period has its weight', () => {
    const entries = [
      ...held,
      sell('2026-05-27', 300, 100, inRia),
      sell('2026-05-28', 100, 100, inRia),
      sell('2026-07-30', 100, 100, inRia),
      buy('2026-07-29', 100, 100, outside),
      sell('2026-09-01', 100, 100, outside),
    ];
    expect(yearOf(entries, 2026, { accounts })).toMatchObject({
      ria: { proceeds: '43000000', outsideNet: '3000000', gain: '17200000' },
      assessment: { riaDeduction: '16000000' },
    });
  });

  test('only ₩50M of proceeds count, and only shares held on 2025-12-23', () => {
    expect(assessed([...held, sell('2026-03-03', 1000, 100, inRia)]).riaDeduction).toBe('20000000');
    const late = [buy('2025-12-23', 100, 60, inRia), buy('2025-12-24', 400, 60, inRia)];
    expect(assessed([...late, sell('2026-03-03', 500, 100, inRia)]).riaDeduction).toBe('4000000');
  });

  test('the hedge deduction is capped at ₩5M and at what the allowance leaves', () => {
    const hedged = (otherGain) =>
      assessed([], { typed: typedFor2026({ otherGain, hedgeDeduction: '9000000' }) });
    expect(hedged('10000000')).toMatchObject({ hedgeDeduction: '5000000', base: '2500000' });
    expect(hedged('3000000')).toMatchObject({ hedgeDeduction: '500000', total: '0' });
  });

  test('end with the year', () => {
    expect(
      yearOf([...held, sell('2026-12-30', 500, 100, inRia)], 2027, { accounts }),
    ).toMatchObject({
      assessment: { riaDeduction: '0', total: '3850000' },
      doubts: expect.arrayContaining(['unconfirmedRules']),
    });
  });
});

test('a US dividend owes no Korean tax and counts before tax toward ₩20M', () => {
  const rates = officialRates({ '2024-06-28': '1389.20', '2024-07-01': '1382.40' });
  const received = receivedDividends(replay([dividend('2024-06-28', '3.00', '0.45')], { rates }));
  expect(plain(dividendYear(received, 2024, ZERO))).toMatchObject({
    net: '2.55',
    koreanTaxKrw: '0',
    incomeKrw: '4147',
  });
  expect(plain(dividendYear(received, 2024, decimal(9_995_853)).progress)).toBe('0.5');
});

test('deadlines move off weekends, and the last trade allows for settlement', () => {
  expect(dueDates(2026)).toEqual({ national: '2027-05-31', local: '2027-08-02' });
  expect(dueDates(2024).national).toBe('2025-06-02');
  expect([2023, 2024, 2025, 2026].map((year) => lastTradeDate(year))).toEqual([
    '2023-12-26',
    '2024-12-27',
    '2025-12-29',
    '2026-12-29',
  ]);
  expect(lastTradeDate(2026, true)).toBe('2026-12-30');
});
