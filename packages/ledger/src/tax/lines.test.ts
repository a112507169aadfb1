import { expect, test } from 'vitest';
import {
  accountKey,
  decimal,
  loadedRateDocuments,
  methodOf,
  readAccounts,
  readLoadedRates,
  replay,
  taxBook,
  taxYear,
  taxYears,
} from '..';
import { account, buy, opening, plain, sell, transfer } from '../testing/entries';

const inAccount = (account_id) => ({ base_rate: '1000', account_id });
const A = inAccount('a');
const yearOf = (entries, year, accounts = [account('a', { broker: 'kiwoom' })]) =>
  plain(taxYear(taxBook(replay(entries, { accounts })), year));

test('each account follows its broker’s method, and an unknown one is FIFO and says so', () => {
  const entries = ['a', 'b', null].flatMap((id) => [
    buy('2024-03-04', 1, 100, inAccount(id)),
    buy('2024-03-05', 1, 200, inAccount(id)),
    sell('2024-03-11', 1, 300, inAccount(id)),
  ]);
  const accounts = [account('a', { broker: 'kiwoom' }), account('b', { broker: 'toss' })];
  expect(yearOf(entries, 2024, accounts)).toMatchObject({
    gain: '550000',
    doubts: ['assumedMethod'],
    accounts: [
      { method: 'fifo', gainKrw: '200000', isMethodAssumed: false },
      { method: 'average', gainKrw: '150000', isMethodAssumed: false },
      { method: 'fifo', gainKrw: '200000', isMethodAssumed: true },
    ],
  });
});

test('a change of method holds from its year and loses no cost', () => {
  const changed = account('a', { broker: 'kiwoom', methods: { 2024: 'average', 2026: 'fifo' } });
  expect([2023, 2024, 2025, 2026].map((year) => methodOf(changed, year))).toEqual([
    'fifo',
    'average',
    'average',
    'fifo',
  ]);
  const entries = [
    buy('2024-03-04', 1, 100, A),
    buy('2024-03-05', 1, 200, A),
    sell('2024-03-11', 1, 300, A),
    buy('2026-03-09', 1, 400, A),
    sell('2026-03-10', 2, 300, A),
  ];
  const costs = (year) => yearOf(entries, year, [changed]).lines.map((line) => line.costKrw);
  expect([costs(2024), costs(2026)]).toEqual([['150000'], ['150000', '400000']]);
});

test('transferred lots keep their cost and their place in time', () => {
  const entries = [
    buy('2024-03-04', 1, 100, inAccount('b')),
    buy('2024-03-05', 1, 200, A),
    transfer('2024-03-11', 1, 'b', 'a'),
    sell('2024-03-12', 1, 300, A),
  ];
  expect(yearOf(entries, 2024).lines).toMatchObject([
    { costKrw: '100000', acquiredOn: '2024-03-07' },
  ]);
});

test('an opening position is the oldest lot, at its own rate, and marks the tax as estimated', () => {
  const entries = [
    buy('2024-03-04', 1, 200, A),
    opening('2024-03-05', 1, 100, { account_id: 'a', rate: '1100' }),
    sell('2024-03-12', 1, 300, A),
  ];
  expect(yearOf(entries, 2024)).toMatchObject({ gain: '190000', doubts: ['openingPosition'] });
});

test('a missing rate or purchase makes that year’s tax unknown, with the cause', () => {
  const sold = sell('2024-03-12', 2, 300, A);
  expect(yearOf([buy('2024-03-04', 2, 100, { account_id: 'a' }), sold], 2024)).toMatchObject({
    assessment: null,
    doubts: ['missingRate'],
  });
  expect(yearOf([buy('2024-03-04', 1, 100, A), sold], 2024)).toMatchObject({
    assessment: null,
    lines: [{ gainKrw: '200000' }, { proceedsKrw: '300000', costKrw: null }],
    doubts: ['oversold'],
  });
});

test('a foreign broker settles a day earlier, which can change the year', () => {
  const entries = [buy('2026-03-09', 1, 100, A), sell('2026-12-30', 1, 200, A)];
  const years = (broker) =>
    taxYears(taxBook(replay(entries, { accounts: [account('a', { broker })] })));
  expect([years('ibkr'), years('kiwoom')]).toEqual([[2026], [2027]]);
});

test('doubtful days are flagged: across a holiday, and a repurchase under moving average', () => {
  const bought = buy('2024-03-04', 1, 100, A);
  expect(yearOf([bought, sell('2024-09-12', 1, 90, A)], 2024).doubts).toEqual([
    'holidaySettlement',
  ]);
  const again = [bought, sell('2024-03-12', 1, 90, A), buy('2024-03-12', 1, 90, A)];
  expect(yearOf(again, 2024).doubts).toEqual([]);
  expect(yearOf(again, 2024, [account('a', { broker: 'toss' })]).doubts).toEqual([
    'sameDayRepurchase',
  ]);
});

test('thirds of a lot do not lose a won to rounding noise', () => {
  const entries = [
    buy('2024-03-04', 3, 1, { ...A, amount_usd: '100' }),
    sell('2024-03-11', 1, 50, A),
  ];
  const rest = [sell('2024-03-12', '0.5', 50, A), sell('2024-03-13', '1.5', 50, A)];
  expect(yearOf([...entries, ...rest], 2024).lines[2].costKrw).toBe('50000');
});

test('large national tax may be paid in two parts', () => {
  const book = taxBook(replay([]));
  const deferrable = (gain) =>
    plain(taxYear(book, 2025, () => decimal(gain)).assessment.deferrable);
  expect([52_500_000, 77_500_000, 152_500_000].map(deferrable)).toEqual([
    '0',
    '5000000',
    '15000000',
  ]);
});

test('an account from a newer version keeps what can be read', () => {
  const documents = new Map([
    [accountKey('a'), { name: 'Main', broker: 'a-new-broker', extra: 1 }],
    [accountKey('b'), 'nonsense'],
  ]);
  expect(readAccounts(documents)).toEqual([account('default'), account('a', { name: 'Main' })]);
});

test('loaded rates join those already there', () => {
  const load = (documents, rows) =>
    new Map([
      ...documents,
      ...loadedRateDocuments(documents, rows).map(({ key, value }) => [key, value]),
    ]);
  const [first, second] = [
    ['2024-03-07', '1335.70'],
    ['2024-05-31', '1376.50'],
  ];
  expect(readLoadedRates(load(load(new Map(), [first]), [second])).rows).toEqual([first, second]);
});
