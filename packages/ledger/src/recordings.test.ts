import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { buy, opening, sell } from './testing/entries';
import {
  ALL_ACCOUNTS,
  baseRates,
  dailySeries,
  historyRange,
  holdingsOf,
  portfolioHistory,
  replay,
  toFloat,
} from '.';

const DATA = new URL('../../../../shared/data/', import.meta.url);

function readTable(path) {
  const [header, ...rows] = readFileSync(new URL(path, DATA), 'utf8').trim().split(/\r?\n/);
  const names = header.split(',');
  return rows.map((row) => Object.fromEntries(row.split(',').map((cell, at) => [names[at], cell])));
}

describe.skipIf(!existsSync(DATA))('real data', () => {
  test('won gains agree with a Mirae Asset trade journal', () => {
    const sales = readTable('brokers/public/mirae-trade-journal-excerpt.csv').filter(
      (row) => row['통화'] === 'USD' && row['매도 수량'] !== '0',
    );
    expect(sales).toHaveLength(10);
    for (const row of sales) {
      const held = Number(row['잔고 수량']) + Number(row['매도 수량']);
      const { realizedKrw } = holdingsOf(
        replay([
          opening('2026-02-03', held, row['원매수평균가'], { rate: row['매입평균환율'] }),
          sell('2026-02-04', row['매도 수량'], row['매도단가'], {
            amount_usd: row['매도금액'],
            rate: row['매매일환율'],
          }),
        ]),
      );
      expect(Math.abs(toFloat(realizedKrw) - row['총평가손익'])).toBeLessThanOrEqual(2);
    }
  });

  describe.each(['USD', 'KRW'])('a history in %s', (currency) => {
    const SPLITS = new Map([
      ['AAPL', [{ date: '2020-08-31', ratio_new: 4, ratio_old: 1 }]],
      [
        'NVDA',
        [
          { date: '2021-07-20', ratio_new: 4, ratio_old: 1 },
          { date: '2024-06-10', ratio_new: 10, ratio_old: 1 },
        ],
      ],
    ]);
    const closesOf = (symbol) =>
      readTable(`market/prices/daily/${symbol}.csv`).map((row) => [row.Date, row.Close]);

    test('crosses NVDA’s and AAPL’s splits with no jump', () => {
      const rateRows = readTable('market/fx/DEXKOUS.csv').map((row) => [
        row.observation_date,
        row.DEXKOUS,
      ]);
      const prices = { AAPL: closesOf('AAPL'), NVDA: closesOf('NVDA') };
      // At that day's closes as they were quoted then.
      const entries = [
        buy('2020-01-02', 10, '239.91'),
        buy('2020-01-02', 10, '300.35', { symbol: 'AAPL' }),
      ];
      const history = portfolioHistory({
        ledger: replay(entries, {
          splits: SPLITS,
          rates: baseRates([{ source: 'estimated', rows: rateRows }]),
        }),
        accountFilter: ALL_ACCOUNTS,
        closes: new Map(
          Object.entries(prices).map(([symbol, rows]) => [symbol, dailySeries(rows)]),
        ),
        benchmark: dailySeries(closesOf('SPY')),
        currency,
        today: '2024-12-31',
      });
      const { points, timeWeighted } = historyRange(history, null);
      expect(points).toHaveLength(1258);
      expect(history.estimated).toEqual([]);

      const [aapl, nvda, rates] = [prices.AAPL, prices.NVDA, rateRows].map((rows) => new Map(rows));
      let rate = 1;
      const values = points.map(({ date, value }) => {
        if (currency === 'KRW') rate = Number(rates.get(date)) || rate;
        const expected = (400 * nvda.get(date) + 40 * aapl.get(date)) * rate;
        expect(toFloat(value) / expected).toBeCloseTo(1, 10);
        return toFloat(value);
      });
      expect(values[0] / toFloat(points[0].putIn)).toBeCloseTo(1, currency === 'USD' ? 4 : 1);
      for (const { date } of [...SPLITS.values()].flat()) {
        const at = points.findIndex((point) => point.date === date);
        expect(Math.abs(values[at] / values[at - 1] - 1)).toBeLessThan(0.04);
      }
      expect(toFloat(timeWeighted)).toBeCloseTo(values.at(-1) / toFloat(points[0].putIn) - 1, 6);
    });
  });
});
