import { describe, expect, test } from 'vitest';
import {
  allocation,
  baseRates,
  dailySeries,
  decimal,
  holdingsOf,
  oversaleCausedBy,
  quantityForAmount,
  replay,
  restatedTrades,
  restatementQuestions,
} from '..';
import {
  buy,
  dividend,
  entry,
  officialRates,
  opening,
  plain,
  portfolioOf,
  providerSplit,
  sell,
  split,
  transfer,
} from '../testing/entries';

const holdings = (entries, options, filter) => plain(holdingsOf(replay(entries, options), filter));

test('entries count by date, then by order of entry, and deleted ones not at all', () => {
  const entries = [
    buy('2024-01-02', 10, 100),
    sell('2024-01-03', 10, 120),
    buy('2024-01-03', 10, 200),
    buy('2024-01-02', 99, 1, { deleted: true }),
  ];
  expect(holdings(entries.reverse()).open).toMatchObject([{ realized: '200', averageCost: '200' }]);
});

test('fees and dividends stay out of cost and realised P/L', () => {
  const entries = [
    buy('2024-01-02', 10, 100, { fee_usd: '2.5' }),
    dividend('2024-02-01', '3', '0.45'),
    sell('2024-03-01', 5, 110, { fee_usd: '1', tax_usd: '0.02' }),
  ];
  expect(holdings(entries)).toMatchObject({
    open: [{ cost: '500' }],
    realized: '50',
    fees: '3.52',
    dividends: '3',
    withheld: '0.45',
  });
});

test('shares bought by amount cost exactly that amount', () => {
  const quantity = plain(quantityForAmount(decimal(100), decimal('351.31')), 18);
  expect(quantity).toBe('0.284648');
  const bought = buy('2024-01-02', quantity, '351.31', { amount_usd: '100' });
  expect(holdingsOf(replay([bought])).open[0].cost).toBe(decimal(100));
});

test('each account has its own average, and a transfer carries cost and won paid', () => {
  const entries = [
    buy('2024-01-02', 10, 100, { account_id: 'a', rate: '1200' }),
    buy('2024-01-02', 10, 200, { rate: '1400' }),
    transfer('2024-02-01', 5, 'a', null),
    sell('2024-03-01', 5, 150, { account_id: 'a', rate: '1300' }),
  ];
  expect(holdings(entries, {}, 'a').closed).toMatchObject([
    { realized: '250', realizedKrw: '375000' },
  ]);
  expect(holdings(entries, {}, 'default').open).toMatchObject([
    { quantity: '15', cost: '2500', paidKrw: '3400000', averageRate: '1360' },
  ]);
});

test('a rename carries earlier entries along, and frees the old symbol', () => {
  const entries = [
    buy('2020-01-02', 10, 100, { symbol: 'A' }),
    entry('rename', '2021-01-04', { symbol: 'A', to_symbol: 'B' }),
    entry('rename', '2022-01-04', { symbol: 'B', to_symbol: 'NVDA' }),
    buy('2023-01-04', 1, 50, { symbol: 'A' }),
  ];
  expect(holdings(entries, { splits: providerSplit('2024-06-10', 10, 1) }).open).toMatchObject([
    { symbol: 'A', quantity: '1' },
    { symbol: 'NVDA', quantity: '100', cost: '1000' },
  ]);
});

test('an entry of an unknown kind or without its numbers is reported, not counted', () => {
  const odd = [
    entry('spinoff', '2024-01-03'),
    buy('2024-01-04', 'x', 1),
    split('2024-01-05', 0, 1),
  ];
  const ledger = replay([buy('2024-01-02', 1, 100), ...odd]);
  expect(ledger.unreadable).toEqual(odd);
  expect(plain(holdingsOf(ledger).open)).toMatchObject([{ quantity: '1' }]);
});

test('won paid says when it rests on a stand-in rate', () => {
  const doubt = (source, date) => {
    const rates = baseRates([{ source, rows: [[date, '1300']] }]);
    return holdings([buy('2024-01-02', 1, 100)], { rates }).open[0].rateDoubt;
  };
  expect(doubt('official', '2024-01-05')).toBeNull();
  expect(doubt('official', '2024-01-03')).toBe('provisional');
  expect(doubt('estimated', '2024-01-05')).toBe('estimated');
  expect(doubt('sample', '2024-01-05')).toBe('sample');
});

describe('splits', () => {
  const splits = providerSplit('2024-06-10', 10, 1);

  test('only later ones apply to an opening position or a trade on the ex-date', () => {
    expect(holdings([opening('2024-06-07', 1, 900)], { splits }).open[0].quantity).toBe('10');
    const later = [opening('2024-07-01', 5, 90), buy('2024-06-10', 1, 120)];
    expect(holdings(later, { splits }).open).toMatchObject([{ quantity: '6', splits: [] }]);
  });

  test('a third of a share stays exact, and can be sold to six decimals', () => {
    const third = [buy('2024-01-02', 1, 90), split('2024-02-01', 1, 3)];
    const restored = holdingsOf(replay([...third, split('2024-03-01', 3, 1)]));
    expect(restored.open[0].quantity).toBe(decimal(1));
    expect(holdings([...third, sell('2024-02-05', '0.333333', 300)])).toMatchObject({
      open: [],
      closed: [{ cost: '0', oversales: [] }],
    });
  });

  test('a chart gets trades in today’s shares', () => {
    const [holding] = holdingsOf(replay([buy('2024-03-04', 2, 850)], { splits })).open;
    expect(plain(restatedTrades(holding))).toMatchObject([{ quantity: '20', price: '85' }]);
  });

  test('a price that is already restated raises a question, which either answer ends', () => {
    const closes = dailySeries([
      ['2024-03-04', '85.24'],
      ['2024-07-01', '124.3'],
    ]);
    const outcome = (price, shares_as_of = null) => {
      const ledger = replay([buy('2024-03-04', 200, price, { shares_as_of })], { splits });
      const asked = restatementQuestions(ledger.securities.get('NVDA'), closes);
      return [
        asked.map((question) => question.split.date),
        plain(holdingsOf(ledger).open[0].quantity),
      ];
    };
    expect(outcome(850)).toEqual([[], '2000']);
    expect(outcome(85)).toEqual([['2024-06-10'], '2000']);
    expect(outcome(85, '2024-06-10')).toEqual([[], '200']);
    expect(outcome(85, '2024-03-04')).toEqual([[], '2000']);
  });
});

describe('selling more than is held', () => {
  const bought = buy('2024-01-02', 10, 100);
  const sold = sell('2024-03-01', 8, 120);

  test('is flagged, realises only the shares held and leaves nothing negative', () => {
    const entries = [bought, sell('2024-02-01', 15, 120), buy('2024-03-01', 2, 50)];
    expect(holdings(entries).open).toMatchObject([
      { quantity: '2', cost: '100', realized: '200', oversales: [{ available: '10' }] },
    ]);
  });

  test('is foreseen for a new sale, an earlier sale and a deleted purchase', () => {
    const caused = (edited) => plain(oversaleCausedBy(edited, [bought, sold], {}));
    expect(caused(sell('2024-04-01', 2, 100))).toBeNull();
    expect(caused(sell('2024-04-01', 3, 100))).toMatchObject({ available: '2' });
    expect(caused(sell('2024-02-01', 3, 100))).toMatchObject({ entry: sold, available: '7' });
    expect(caused({ ...bought, deleted: true })).toMatchObject({ entry: sold, available: '0' });
  });

  test('is foreseen across a rename, and for a purchase moved to another symbol', () => {
    const renamed = entry('rename', '2024-02-01', { to_symbol: 'NEW' });
    const soldAsNew = { ...sold, symbol: 'NEW' };
    expect(oversaleCausedBy(soldAsNew, [bought, renamed], {})).toBeNull();
    expect(oversaleCausedBy({ ...bought, symbol: 'A' }, [bought, sold], {}).entry).toBe(sold);
  });

  test('does not block an edit that leaves it no worse', () => {
    expect(oversaleCausedBy(buy('2024-01-02', 1, 100), [sold], {})).toBeNull();
    expect(oversaleCausedBy({ ...sold, note: 'checked' }, [sold], {})).toBeNull();
  });
});

describe('totals', () => {
  const of = (symbol, quantity) => buy('2024-01-02', quantity, 100, { symbol, rate: '1000' });

  test('leave out a holding without a price, and name it', () => {
    const ledger = replay([of('A', 1), of('B', 2), of('C', 4)]);
    expect(plain(portfolioOf(ledger, { A: [110, 105], B: [120] }))).toMatchObject({
      value: '350',
      cost: '300',
      paidKrw: '300000',
      dayGain: '5',
      missingPrice: ['C'],
      missingPreviousClose: ['B'],
    });
    expect(portfolioOf(ledger, {})).toMatchObject({ value: null, gain: null, dayGain: null });
  });

  test('count a position that was closed today on the second line only', () => {
    const ledger = replay([of('NVDA', 10), sell('2027-01-05', 10, 108)]);
    expect(plain(portfolioOf(ledger, { NVDA: [110, 100] }))).toMatchObject({
      holdings: [],
      dayGain: '0',
      dayGainWithTrades: '80',
    });
  });

  test('gather small holdings into one slice', () => {
    const ledger = replay([of('A', 1), of('B', 6), of('C', 3)]);
    const { holdings } = portfolioOf(ledger, { A: [1], B: [1], C: [1] });
    expect(plain(allocation(holdings, 1))).toMatchObject([
      { symbol: 'B', share: '0.6' },
      { symbol: null, share: '0.4', holdingCount: 2 },
    ]);
    expect(allocation(holdings, 2).map(({ symbol }) => symbol)).toEqual(['B', 'C', 'A']);
  });
});

test('won paid is marked while it rests on an opening position without its average rate', () => {
  const rates = officialRates({ '2024-01-02': '1300' });
  const marked = (...entries) => portfolioOf(replay(entries, { rates }), {}).missingAverageRate;
  const held = opening('2024-01-02', 10, 100);
  expect(holdings([held], { rates }).open[0].paidKrw).toBe('1300000');
  expect(marked(held, transfer('2024-01-03', 10, null, 'b'))).toEqual(['NVDA']);
  expect(marked({ ...held, rate: '1200' })).toEqual([]);
  expect(marked(held, sell('2024-01-03', 10, 100), buy('2024-01-04', 1, 100))).toEqual([]);
});

test('a stored rate that cannot be one gives way to the base rate', () => {
  const rates = officialRates({ '2024-01-02': '1300' });
  const entries = [buy('2024-01-02', 1, 100, { rate: '1.35', base_rate: '135000' })];
  expect(holdings(entries, { rates }).open[0].paidKrw).toBe('130000');
});
