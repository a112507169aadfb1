import { tradeDateOfSettlement } from '@seohak/contract';
import { describe, expect, test, vi } from 'vitest';
import {
  ALL_ACCOUNTS,
  dailySeries,
  dailyValues,
  dayOf,
  holdingsOf,
  replay,
  taxBook,
  taxYear,
} from '..';
import {
  buy,
  officialRates,
  plain,
  portfolioOf,
  providerSplit,
  sell,
  split,
} from '../testing/entries';

const holding = (entries, options) => plain(holdingsOf(replay(entries, options)).open[0]);

describe('faults that trackers are prone to', () => {
  test('the gain from the won is shown when the price has not moved', () => {
    const ledger = replay([buy('2024-01-02', 10, 100, { rate: '1200' })]);
    expect(plain(portfolioOf(ledger, { NVDA: [100] }, { rate: 1450 }))).toMatchObject({
      gain: '0',
      currencyGainKrw: '250000',
      totalGainPercent: '0.2083',
    });
  });

  test('a split changes quantity and average cost', () => {
    const ledger = replay([buy('2024-03-04', 2, 900), split('2024-06-10', 10, 1)]);
    expect(plain(portfolioOf(ledger, { NVDA: [120] }).holdings[0])).toMatchObject({
      holding: { quantity: '20', averageCost: '90' },
      gainPercent: '0.3333',
    });
  });

  test('a split that three sources report applies once', () => {
    const entries = [
      buy('2024-03-04', 10, 100, { account_id: 'a' }),
      buy('2024-03-04', 4, 100, { account_id: 'b' }),
      split('2024-06-11', 2, 1, { account_id: 'a' }),
      split('2024-06-13', 4, 2, { account_id: 'b' }),
    ];
    for (const splits of [providerSplit('2024-06-10', 2, 1), undefined]) {
      expect(holding(entries, { splits })).toMatchObject({
        accounts: [{ quantity: '20' }, { quantity: '8' }],
        splits: [{ date: splits ? '2024-06-10' : '2024-06-11' }],
      });
    }
  });

  test.each(['2024-06-07', tradeDateOfSettlement('2024-06-11')])(
    'a purchase of %s that settles after a split is split, for tax too',
    (traded) => {
      const splits = providerSplit('2024-06-10', 10, 1);
      const bought = buy(traded, 1, 1200, { settled_on: '2024-06-11', base_rate: '1000' });
      expect(holding([bought], { splits }).quantity).toBe('10');
      const sold = sell('2024-07-01', 10, 130, { base_rate: '1000' });
      expect(plain(taxYear(taxBook(replay([bought, sold], { splits })), 2024).lines)).toMatchObject(
        [{ quantity: '10', costKrw: '1200000', gainKrw: '100000' }],
      );
    },
  );

  test('a past quantity is not multiplied by a price adjusted for a later split', () => {
    const entries = [buy('2024-01-10', 3, 600), sell('2024-03-05', 3, 850)];
    const ledger = replay(entries, { splits: providerSplit('2024-06-10', 10, 1) });
    const closes = dailySeries([
      ['2024-01-10', '60'],
      ['2024-06-28', '120'],
    ]);
    const daily = dailyValues(
      ledger,
      ALL_ACCOUNTS,
      new Map([['NVDA', closes]]),
      dayOf('2024-06-28'),
    );
    expect(plain(daily.values)).toEqual(['1800', '0', '0']);
  });

  test('shares bought today count from the previous close, and on a second line from their price', () => {
    const ledger = replay([buy('2026-01-05', 10, 90), buy('2027-01-05', 10, 108)]);
    expect(plain(portfolioOf(ledger, { NVDA: [110, 100] }))).toMatchObject({
      dayGain: '200',
      dayGainPercent: '0.1',
      tradedToday: true,
      dayGainWithTrades: '120',
    });
  });

  test('a closed position in a delisted symbol keeps its gain and needs no price', () => {
    const ledger = replay([buy('2020-01-06', 5, 100), sell('2021-01-06', 5, 140)]);
    expect(plain(holdingsOf(ledger))).toMatchObject({ open: [], closed: [{ realized: '200' }] });
    expect(portfolioOf(ledger, {}).missingPrice).toEqual([]);
  });

  test.each([
    ['Asia/Seoul', '2026-01-02'],
    ['America/Los_Angeles', '2026-03-02'],
  ])('in %s a date stays as it was entered', (zone, date) => {
    vi.stubEnv('TZ', zone);
    const ledger = replay([buy(date, 1, 100), sell(date, 1, 100)]);
    expect(taxYear(taxBook(ledger), 2026).lines[0].tradedOn).toBe(date);
    expect(new Date(dayOf(date) * 86_400_000).toISOString()).toBe(`${date}T00:00:00.000Z`);
    vi.unstubAllEnvs();
  });

  test('fractions leave no dust', () => {
    const entries = [buy('2024-01-02', 0.1, 100), buy('2024-01-03', 0.2, 101)];
    const { closed } = holdingsOf(replay([...entries, sell('2024-01-04', 0.3, 110)]));
    expect(plain(closed, 18)).toMatchObject([{ quantity: '0', cost: '0', realized: '2.8' }]);
  });

  test('won paid is unknown without a rate on the day or the ten before it', () => {
    const rates = officialRates({ '2023-12-25': '1300', '2024-01-08': '1310' });
    const ledger = replay([buy('2024-01-02', 1, 100)], { rates });
    expect(portfolioOf(ledger, { NVDA: [100] }, { rate: 1450 })).toMatchObject({
      paidKrw: null,
      currencyGainKrw: null,
      missingRate: ['NVDA'],
    });
  });

  test('a gap in the rates is filled from the earlier day', () => {
    const rates = officialRates({ '2025-10-02': '1406.00', '2025-10-10': '1401.90' });
    const entries = [buy('2025-10-01', 1, 100, { settled_on: '2025-10-07' })];
    expect(holding(entries, { rates })).toMatchObject({ paidKrw: '140600', rateDoubt: null });
  });

  test('the entry’s own rate comes before the series', () => {
    const rates = officialRates({ '2024-01-05': '1390' });
    const paid = (fields) => holding([buy('2024-01-02', 10, 100, fields)], { rates }).paidKrw;
    expect(paid({ rate: '1380', base_rate: '1385' })).toBe('1380000');
    expect(paid({ base_rate: '1385' })).toBe('1385000');
    expect(paid({})).toBe('1390000');
  });
});

test('the cost methods agree with the Portfolio Performance manual', () => {
  // At ₩1,000, a won figure is the manual's with three more zeros.
  const at = { base_rate: '1000' };
  const ledger = replay([
    buy('2024-01-02', 100, 95, at),
    buy('2024-02-02', 200, 105, at),
    buy('2024-03-04', 100, 107, at),
    sell('2024-04-02', 150, 110, at),
  ]);
  expect(plain(holdingsOf(ledger).open)).toMatchObject([{ realized: '1050', averageCost: '103' }]);
  expect(plain(taxYear(taxBook(ledger, 'average'), 2024).gain)).toBe('1050000');
  const fifo = taxBook(ledger, 'fifo');
  expect(plain(taxYear(fifo, 2024).gain)).toBe('1750000');
  // 250 shares at 105.80.
  const rest = fifo.openLots.get('NVDA').get('default').open('average');
  expect(plain(rest)).toMatchObject([{ costKrw: '26450000' }]);
});
