import { expect, test } from 'vitest';
import { dividendProposals, dividendYear, receivedDividends, replay, ZERO } from '..';
import { account, buy, dividend, entry, plain, sell, split, transfer } from '../testing/entries';

const known = new Map([
  [
    'NVDA',
    [
      { date: '2024-03-05', amount: '0.04' },
      { date: '2024-06-11', amount: '0.01' },
      { date: '2024-09-12', amount: '0.01' },
    ],
  ],
]);
const proposed = (entries, today = '2024-12-31') =>
  plain(dividendProposals(replay(entries), known, today));
const held = [buy('2024-03-04', 30, 850), split('2024-06-10', 10, 1)];

test('a dividend is proposed on the shares of its day, with 15% withheld', () => {
  expect(proposed(held, '2024-09-11')).toMatchObject([
    { exDate: '2024-06-11', quantity: '300', gross: '3', withheld: '0.45', net: '2.55' },
    { exDate: '2024-03-05', quantity: '30', gross: '1.2', withheld: '0.18' },
  ]);
});

test('a buyer on the ex-date is not paid, and a seller is', () => {
  const entries = [buy('2024-03-05', 100, 850), sell('2024-06-11', 100, 900)];
  expect(proposed(entries)).toMatchObject([{ exDate: '2024-06-11', quantity: '100' }]);
});

test('a recorded payment answers for its own dividend and account only', () => {
  const entries = [
    ...held,
    transfer('2024-06-10', 100, null, 'b'),
    dividend('2024-03-05', '1.2', '0.18'),
    dividend('2024-06-28', '1', '0.15', { account_id: 'b' }),
  ];
  expect(proposed(entries, '2024-07-31')).toMatchObject([
    { exDate: '2024-06-11', accountId: 'default', quantity: '200' },
  ]);
});

test('shares of a merged company earn the survivor’s dividends only after the merger', () => {
  const entries = [
    buy('2024-01-02', 10, 500),
    buy('2024-01-02', 7, 50, { symbol: 'OLD' }),
    dividend('2024-03-20', '9', '1.35', { symbol: 'OLD' }),
    entry('rename', '2024-05-01', { symbol: 'OLD', to_symbol: 'NVDA' }),
  ];
  expect(proposed(entries, '2024-07-01')).toMatchObject([
    { exDate: '2024-06-11', quantity: '17' },
    { exDate: '2024-03-05', quantity: '10' },
  ]);
});

test('only a dividend of December may arrive in either year', () => {
  const dates = ['2025-11-28', '2025-12-19', '2025-12-31'];
  const ledger = replay(held);
  const ofDecember = new Map([['NVDA', dates.map((date) => ({ date, amount: '1' }))]]);
  const arrivals = dividendProposals(ledger, ofDecember, '2026-02-01').map(
    ({ nextYearArrival }) => nextYearArrival,
  );
  expect(arrivals).toEqual([null, '2026-01-02', null]);
});

test('dividends fall in the month and year in which they reach Korea', () => {
  const at = { base_rate: '1000' };
  const entries = [
    dividend('2025-03-14', '100', '15', at),
    dividend('2025-03-20', '100', '0', at),
    dividend('2025-12-31', '100', '15', { ...at, account_id: 'abroad' }),
    dividend('2025-12-31', '999', '15', at),
  ];
  const ledger = replay(entries, { accounts: [account('abroad', { broker: 'ibkr' })] });
  const year = plain(dividendYear(receivedDividends(ledger), 2025, ZERO));
  expect(year.months.map((month) => month.gross).join(' ')).toBe('0 0 200 0 0 0 0 0 0 0 0 100');
  expect(year).toMatchObject({ koreanTaxKrw: '15400', roomKrw: '19700000', hasPaidAbroad: true });
});

test('progress is unknown while a dividend has no rate', () => {
  const received = receivedDividends(replay([dividend('2025-03-14', '100', '15')]));
  expect(dividendYear(received, 2025, ZERO)).toMatchObject({ incomeKrw: null, progress: null });
});
