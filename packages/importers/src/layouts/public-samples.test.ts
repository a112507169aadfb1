import { existsSync, readFileSync } from 'node:fs';
import { decimal, holdingsOf, toFloat, toPlain } from '@seohak/ledger';
import { describe, expect, it } from 'vitest';
import { openFile, type Question, readRates } from '../index';
import { Device, imported } from '../testing/device';

const FOLDER = new URL('../../../../../shared/data/brokers/public/', import.meta.url);
const sample = (name: string) => readFileSync(new URL(name, FOLDER));
const brief = (question: Question) =>
  'quantity' in question
    ? `${question.kind} ${question.symbol} ${toPlain(question.quantity)}`
    : question.kind;

describe.skipIf(!existsSync(FOLDER))('public samples', () => {
  it.each([
    ['ghostfolio-sample.csv', { MSFT: '5' }, '3.10', { cash: 1, 'not-shares': 1 }, 1],
    ['ghostfolio-sample.json', { MSFT: '5' }, '3.10', { cash: 1, 'not-shares': 1 }, 1],
    ['ghostfolio-novn-buy-and-sell-partially.json', {}, '0.00', { foreign: 2 }, 0],
    ['ghostfolio-jnug-buy-and-sell-and-buy-and-sell.json', {}, '0.00', {}, 0],
    ['ibkr-flex-all-columns.csv', { VTI: '17' }, '0.00', {}, 0],
    ['ibkr-flex-trades.csv', { VT: '323' }, '0.00', { cash: 3, foreign: 1 }, 0],
    ['ibkr-flex-dividends.csv', {}, '393.56', { foreign: 4 }, 0],
    [
      'wealthfolio-activities.csv',
      { AAPL: '5', GOOGL: '2', MSFT: '5' },
      '64.90',
      { cash: 6, foreign: 1 },
      0,
    ],
    [
      'wealthfolio-holdings.csv',
      { AAPL: '55', MSFT: '30', VOO: '25' },
      '0.00',
      { cash: 4, foreign: 2, 'older-snapshot': 3 },
      0,
    ],
  ])('%s', async (name, shares, dividends, skipped, problemCount) => {
    const naming = ({ key }: Question) =>
      key === 'security/US9220427424' ? { symbol: 'VT' } : undefined;
    const { device, plan } = await imported(sample(name), { answers: naming });
    expect(device.shares).toEqual(shares);
    expect(device.figures().dividends).toBe(dividends);
    expect(plan.skipped).toEqual(skipped);
    expect(plan.problems).toHaveLength(problemCount);
    expect((await device.import(sample(name))).entries).toEqual([]);
  });

  it("puts IBKR's scattered tax rows on their dividends", async () => {
    expect((await imported(sample('ibkr-flex-dividends.csv'))).device.figures().withheld).toBe(
      '58.95',
    );
  });

  it("asks for a cut name, then for the opening costs, in Mirae's history of 2019", async () => {
    const [device, bytes] = [new Device(), sample('mirae-history-2019-cp949.csv')];
    expect(await device.questions(bytes)).toMatchObject([
      { security: { name: 'VANGUARD EMERGING MARKETS GOVERN' } },
    ]);
    const naming = ({ kind }: Question) => (kind === 'security' ? { symbol: 'VWOB' } : undefined);
    expect((await device.questions(bytes, { answers: naming })).map(brief)).toEqual([
      'opening NVDA 76',
      'opening AMZN 5',
    ]);
    const plan = await device.import(bytes, {
      answers: (question) => naming(question) ?? { cost: { price: decimal(100), rate: null } },
    });
    expect(device.shares).toEqual({ AAPL: '3', AMZN: '4', NVDA: '77' });
    expect(plan.entries.find(({ kind }) => kind === 'dividend')).toMatchObject({
      amount_usd: '7.87',
      tax_usd: '1.18',
      base_rate: '1211.8',
    });
  });

  it("agrees with the won gain on each sale in Mirae's journal", async () => {
    const bytes = sample('mirae-trade-journal-excerpt.csv');
    const { device, plan } = await imported(bytes, {
      answers: () => ({ cost: { price: decimal(1), rate: null } }),
    });
    expect(plan.balances.filter(({ agrees }) => agrees)).toHaveLength(18);
    const { open, closed } = holdingsOf(device.ledger);
    const sales = bytes
      .toString()
      .trim()
      .split('\n')
      .slice(1)
      .map((line) => line.split(','))
      .filter((cells) => cells[11] !== '0');
    expect(sales).toHaveLength(10);
    for (const cells of sales) {
      const gain = [...open, ...closed].find(({ symbol }) => symbol === cells[2])?.realizedKrw;
      expect(Math.abs(toFloat(gain!) - Number(cells[22])), cells[2]).toBeLessThanOrEqual(2);
    }
  });

  it("explains every row of Schwab's history", async () => {
    const leaveNames = ({ kind }: Question) =>
      kind === 'security' || kind.startsWith('shares') ? {} : undefined;
    const [device, bytes] = [new Device(), sample('schwab-history.csv')];
    expect((await device.questions(bytes, { answers: leaveNames })).map(brief).sort()).toEqual([
      'opening FIHBX 519.608',
      'opening SNAXX 500135',
    ]);
    const plan = await device.import(bytes, { answers: () => ({}) });
    expect(device.shares).toMatchObject({ AVGO: '10', SPY: '7.0976', SNSXX: '4136.58' });
    expect(plan.problems.map(({ reason }) => reason)).toEqual(['no-dividend', 'no-fraction']);
  });

  it("skips Schwab's title, options and total", async () => {
    const { device, plan } = await imported(sample('schwab-with-title-row.csv'), {
      answers: () => ({}),
    });
    expect(device.shares).toEqual({ BND: '45.025' });
    expect(plan.skipped).toEqual({ cash: 6, 'not-shares': 2, 'left-out': 2 });
  });

  it('reads the base rates', async () => {
    const file = await openFile(sample('usdkrw-base-rate-excerpt.csv'));
    expect(file.type === 'rates' && readRates(file.table, {})).toMatchObject({
      problems: [],
      rates: { length: 27, 0: ['2024-01-03', '1299.3'] },
    });
  });
});
