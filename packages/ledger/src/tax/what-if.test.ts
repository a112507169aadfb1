import { expect, test } from 'vitest';
import { decimal, lossesWorthRealizing, planSale, replay, taxBook, taxYear } from '..';
import { account, buy, plain, sell, split } from '../testing/entries';

const AT_1000 = { base_rate: '1000' };
const target = (price, symbol = 'NVDA') => ({
  symbol,
  accountId: 'default',
  price: decimal(price),
});
const gainOf = (won) => [
  buy('2026-01-05', 1, 1, { ...AT_1000, symbol: 'SOLD' }),
  sell('2026-02-02', 1, 1 + won / 1000, { ...AT_1000, symbol: 'SOLD' }),
];

function contextOf(entries, { tradeDate = '2026-12-01', rate = 1000, accounts } = {}) {
  const book = taxBook(replay(entries, { accounts }));
  return { book, taxYearOf: (year) => taxYear(book, year), tradeDate, rate: decimal(rate) };
}

test.each([{ broker: 'kiwoom' }, { broker: 'toss' }, { broker: 'toss', isRia: true }])(
  'a preview equals the sale once recorded, in %j',
  (settings) => {
    const accounts = [account('default', settings)];
    const entries = [
      buy('2025-03-04', 20, 850, { base_rate: '1335.7', fee_usd: '42.5' }),
      buy('2025-05-29', 10, 1100, { base_rate: '1376.5' }),
      split('2025-06-10', 10, 1),
    ];
    const plan = planSale(contextOf(entries, { rate: 1413, accounts }), target(140));
    for (const quantity of [0.5, 200, 250, 300]) {
      const sold = sell('2026-12-01', quantity, 140, { base_rate: '1413' });
      const recorded = taxYear(taxBook(replay([...entries, sold], { accounts })), 2026).assessment;
      expect(plan.preview(decimal(quantity))).toMatchObject({
        after: recorded,
        taxChange: recorded.total,
      });
    }
  },
);

test('a sale after the last trading date falls in the next year', () => {
  const entries = [...gainOf(10_000_000), buy('2026-01-05', 100, 100, AT_1000)];
  const on = (tradeDate) =>
    plain(planSale(contextOf(entries, { tradeDate }), target(50)).preview(decimal(100)));
  expect(on('2026-12-29')).toMatchObject({ year: 2026, taxChange: '-1100000' });
  expect(on('2026-12-30')).toMatchObject({ year: 2027, taxChange: '0' });
});

test('the shares that fit in the allowance allow for earlier gains and later losing lots', () => {
  const fitting = (entries) => plain(planSale(contextOf(entries), target(200)).withinAllowance());
  const cheap = buy('2026-01-05', 100, 100, AT_1000);
  expect(fitting([cheap])).toBe('25');
  expect(fitting([cheap, ...gainOf(1_050_000)])).toBe('14');
  expect(fitting([cheap, ...gainOf(3_000_000)])).toBe('0');
  expect(fitting([buy('2026-01-05', 2.5, 100, AT_1000)])).toBe('2.5');
  const dear = buy('2026-01-06', 100, 290, AT_1000);
  expect(fitting([cheap, dear, buy('2026-01-07', 100, 100, AT_1000)])).toBe('215');
});

test('losses are judged in won, and no more is sold than saves tax', () => {
  const entries = [
    ...gainOf(3_500_000),
    buy('2026-01-05', 100, 100, { base_rate: '900', symbol: 'WON_GAIN' }),
    buy('2026-01-05', 100, 128, { ...AT_1000, symbol: 'DEEP' }),
    buy('2026-01-05', 10, 108, { ...AT_1000, symbol: 'FIRST_LOT' }),
    buy('2026-01-06', 10, 50, { ...AT_1000, symbol: 'FIRST_LOT' }),
  ];
  const targets = ['WON_GAIN', 'FIRST_LOT', 'DEEP'].map((symbol) => target(98, symbol));
  expect(plain(lossesWorthRealizing(contextOf(entries), targets))).toMatchObject([
    { symbol: 'DEEP', quantity: '34', gainKrw: '-1020000', taxChange: '-220000' },
    { symbol: 'FIRST_LOT', quantity: '10', gainKrw: '-100000', taxChange: '-22000' },
  ]);
  expect(lossesWorthRealizing(contextOf(entries.slice(2)), targets)).toEqual([]);
});

test('a lot without a rate gives no figure', () => {
  const plan = planSale(contextOf([buy('2026-01-05', 1, 100)]), target(200));
  expect(plan.preview(decimal(1))).toMatchObject({ gainKrw: null, taxChange: null });
  expect(plan.withinAllowance()).toBeNull();
});
