import { decimal, readAccounts, toPlain } from '@seohak/ledger';
import { describe, expect, it } from 'vitest';
import { readBatches, undoBatch } from '../index';
import { Device, fixture, fixtureText, imported } from '../testing/device';

const ledgerFile = (...rows: string[]) =>
  ['date,type,symbol,quantity,price,account', ...rows].join('\n');
const KIWOOM = '거래일자,종목코드,적요명,종목명,통화,거래수량,거래단가/환율,수수료(외),유가금잔';
const kiwoom = (...rows: string[]) => [KIWOOM, ...rows].join('\n');
const MERITZ = '거래일자,주문일자,거래구분,종목코드,거래수량,거래단가(외화),수수료(외화),거래번호';
const cost = (price: number, rate: number) => ({
  cost: { price: decimal(price), rate: decimal(rate) },
});

describe('importing again', () => {
  it('keeps twin fills, and adds neither a second time', async () => {
    const file = ledgerFile('2025-01-02,buy,ZZZ,1,50,', '2025-01-02,buy,ZZZ,1,50,');
    const { device } = await imported(file);
    expect(device.shares).toEqual({ ZZZ: '2' });
    expect((await device.import(file)).duplicates).toHaveLength(2);
    expect(device.shares).toEqual({ ZZZ: '2' });
  });

  it('adds only the new part of an overlapping period', async () => {
    const lines = fixtureText('brokers/kiwoom-history-cp949.csv').trim().split(/\r?\n/);
    const { device } = await imported(lines.slice(0, 6).join('\n'));
    const plan = await device.import([lines[1], ...lines.slice(3)].join('\n'));
    expect(plan.entries.map(({ kind }) => kind)).toEqual(['dividend', 'sell']);
    expect(device.figures()).toEqual((await imported(lines.join('\n'))).device.figures());
  });

  it("tells twins in two files apart by the broker's numbers", async () => {
    const fill = (number: number) =>
      `${MERITZ}\n2025-01-06,2025-01-02,해외주식매수,ZZZ.OQ,1,50,0,${number}`;
    const { device } = await imported(fill(1));
    await device.import(fill(2));
    await device.import(fill(1));
    expect(device.shares).toEqual({ ZZZ: '2' });
  });

  it('gives the same row to each of two accounts', async () => {
    const device = new Device();
    for (const name of ['A', 'B'])
      await device.import(ledgerFile('2025-01-02,buy,ZZZ,1,50,'), { account: { name } });
    expect(device.ledger.securities.get('ZZZ')?.positions.size).toBe(2);
    expect(device.shares).toEqual({ ZZZ: '2' });
  });

  it('knows a trade that was typed in, and one that was corrected after its import', async () => {
    const file = ledgerFile('2025-01-02,buy,ZZZ,1,50,', '2025-01-03,buy,ZZZ,2,60,');
    const { device } = await imported(file);
    const [first, second] = device.entries;
    device.entries = [
      { ...first!, id: crypto.randomUUID(), import_id: null, quantity: '1.000000' },
      { ...second!, unit_price_usd: '61' },
    ];
    expect((await device.import(file)).entries).toEqual([]);
  });

  it('knows a dividend that was confirmed on its ex-date', async () => {
    const dividend = (date: string, amount: string) =>
      `date,type,symbol,amount\n${date},dividend,ZZZ,${amount}`;
    const { device } = await imported(dividend('2025-03-03', '3.01'));
    device.entries = device.entries.map((entry) => ({ ...entry, import_id: null }));
    expect((await device.import(dividend('2025-04-01', '3'))).entries).toEqual([]);
    expect((await device.import(dividend('2025-07-01', '3'))).entries).toHaveLength(1);
  });

  it('gives two devices the same ids, so that their imports merge', async () => {
    const ids = async () =>
      (await imported(fixture('brokers/kiwoom-history-cp949.csv'))).plan.entries.map(
        ({ id }) => id,
      );
    expect(await ids()).toEqual(await ids());
  });
});

describe('splits', () => {
  it('count once when the provider and two brokers report them on different days', async () => {
    const device = new Device();
    device.splits.set('ZZZ', [{ date: '2025-03-03', ratio_new: 2, ratio_old: 1 }]);
    for (const [name, held, day] of [
      ['A', 10, '04'],
      ['B', 4, '06'],
    ] as const) {
      const rows = [
        `2025/01/06,ZZZ,매수,,USD,${held},10,0,`,
        `2025/03/${day},ZZZ,액면분할병합출고,,USD,${held},0,0,`,
        `2025/03/${day},ZZZ,액면분할병합입고,,USD,${held * 2},0,0,`,
      ];
      await device.import(kiwoom(...rows), { account: { name } });
    }
    expect(device.shares).toEqual({ ZZZ: '28' });
  });

  it('apply to a purchase that was traded before and booked after', async () => {
    const { device, plan } = await imported(
      kiwoom(
        '2024/05/31,ZZZ,매수,,USD,2,900,0,2',
        '2024/06/10,ZZZ,액면분할병합출고,,USD,2,0,0,0',
        '2024/06/10,ZZZ,액면분할병합입고,,USD,20,0,0,20',
        '2024/06/11,ZZZ,매수,,USD,1,1000,0,30',
      ),
    );
    expect(device.shares).toEqual({ ZZZ: '30' });
    expect(plan.balances).toMatchObject([{ agrees: true }]);
  });

  it('that the provider knows are asked about for a typed file', async () => {
    const device = new Device();
    device.splits.set('NVDA', [{ date: '2024-06-10', ratio_new: 10, ratio_old: 1 }]);
    const bytes = fixture('brokers/yahoo-portfolio.csv');
    expect(await device.questions(bytes)).toMatchObject([
      { kind: 'restated', symbol: 'NVDA', date: '2024-06-10' },
    ]);
    await device.import(bytes, { answers: () => ({ restated: true }) });
    expect(device.shares).toEqual({ NVDA: '50' });
  });

  it('list half a pair, and never read it as a trade', async () => {
    const { plan } = await imported(
      kiwoom('2025/01/06,ZZZ,매수,,USD,3,10,0,', '2025/03/04,ZZZ,액면분할병합입고,,USD,6,0,0,'),
    );
    expect(plan.problems).toEqual([{ row: 3, reason: 'unpaired' }]);
  });
});

describe('a history that starts midway', () => {
  it('asks for the cost of the shares that its balance shows', async () => {
    const [device, file] = [new Device(), kiwoom('2025/01/06,ZZZ,매수,,USD,3,10,0,10')];
    expect(await device.questions(file)).toMatchObject([
      { kind: 'opening', symbol: 'ZZZ', quantity: decimal(7) },
    ]);
    const plan = await device.import(file, { answers: () => cost(8, 1300) });
    expect(plan.entries[1]).toMatchObject({
      kind: 'opening',
      quantity: '7',
      unit_price_usd: '8',
      rate: '1300',
      purchased_on: '2025-01-01',
    });
    expect(plan.balances).toMatchObject([{ agrees: true }]);
  });

  it('counts the shares that a sale needs as they stood before a split', async () => {
    const [question] = await new Device().questions(
      kiwoom('2024/05/31,NVDA,매수,,USD,1,1000,0,', '2024/12/05,NVDA,매도,,USD,50,140,0,'),
    );
    expect(question?.kind === 'opening' && toPlain(question.quantity)).toBe('4');
  });

  it('can go in without the cost, flagged and with its balance in doubt', async () => {
    const { plan, device } = await imported(kiwoom('2025/01/06,ZZZ,매도,,USD,3,10,0,2'), {
      answers: () => ({}),
    });
    expect(plan.holdings[0]?.oversales).toHaveLength(1);
    expect(plan.balances).toMatchObject([{ agrees: false, stated: decimal(2) }]);
    expect(device.shares).toEqual({});
  });

  it('warns when the earlier file then arrives', async () => {
    const { device } = await imported(kiwoom('2025/01/06,ZZZ,매수,,USD,3,10,0,10'), {
      answers: () => cost(8, 1300),
    });
    expect(
      (await device.import(kiwoom('2024/01/05,ZZZ,매수,,USD,7,8,0,7'))).overlappedOpenings,
    ).toEqual(['ZZZ']);
  });

  it('is not what a sale listed above its purchase is', async () => {
    const { device, plan } = await imported(
      kiwoom('2025/01/06,ZZZ,매도,,USD,3,12,0,0', '2025/01/06,ZZZ,매수,,USD,3,10,0,3'),
    );
    expect(plan.holdings[0]?.oversales).toEqual([]);
    expect(device.figures().realized).toBe('6.00');
  });
});

it('asks about an unknown name once, and remembers', async () => {
  const device = new Device();
  const row = (day: string) => `2025/01/${day},,매수,어느 작은 회사,USD,1,10,0,`;
  expect(await device.questions(kiwoom(row('06'), row('07')))).toHaveLength(1);
  await device.import(kiwoom(row('06')), { answers: () => ({ symbol: 'TINY' }) });
  await device.import(kiwoom(row('07')));
  expect(device.shares).toEqual({ TINY: '2' });
});

it('settles a ticker, a name, a cut name and an ISIN on one security', async () => {
  const names = [
    'VTI',
    'vti',
    '뱅가드 미국 전체 주식',
    'VANGUARD TOTAL STOCK MARK',
    'US9229087690',
  ];
  expect(
    (await imported(ledgerFile(...names.map((name) => `2025-01-02,buy,${name},1,10,`)))).device
      .shares,
  ).toEqual({ VTI: '5' });
});

it.each([
  ['0.12345644', '0.37036932'],
  ['0.12345656', '0.37036968'],
])('sells out exactly after three purchases of %s', async (bought, sold) => {
  const purchase = `2025/01/06,ZZZ,매수,,USD,${bought},10,0,`;
  const { device, plan } = await imported(
    kiwoom(purchase, purchase, purchase, `2025/02/03,ZZZ,매도,,USD,${sold},10,0,0`),
  );
  expect(device.shares).toEqual({});
  expect(plan.holdings[0]?.oversales).toEqual([]);
});

it('accepts a delisted symbol', async () => {
  const { device } = await imported(
    ledgerFile('2021-01-04,buy,GONE,5,100,', '2021-06-01,sell,GONE,5,140,'),
  );
  expect(device.figures()).toMatchObject({ holdings: [], realized: '200.00' });
});

it("makes one transfer of two brokers' out and in rows", async () => {
  const { device } = await imported(
    kiwoom('2025/01/06,ZZZ,매수,,USD,5,10,0,5', '2025/02/03,ZZZ,타사대체출고,,USD,5,0,0,0'),
    {
      answers: () => ({ account: { name: '메리츠' } }),
    },
  );
  const plan = await device.import(
    `${MERITZ}\n2025-02-05,,타사대체입고,ZZZ.OQ,5,0,0,1\n2025-03-06,2025-03-04,해외주식매도,ZZZ.OQ,2,15,0,1`,
  );
  expect(plan.entries.map(({ kind }) => kind)).toEqual(['sell']);
  expect(device.figures()).toMatchObject({
    holdings: [['ZZZ', '3', '30.00', null]],
    realized: '10.00',
  });
});

it('undoes an import with its account, and nothing else', async () => {
  const { device } = await imported(ledgerFile('2025-01-02,buy,ZZZ,1,50,'));
  const before = { entries: device.entries, documents: new Map(device.documents) };
  const { entries } = await device.import(fixture('brokers/kiwoom-history-cp949.csv'));
  expect(readAccounts(device.documents)).toHaveLength(2);
  const batch = readBatches(device.documents).find(({ id }) => id === entries[0]?.import_id);
  const { deleteEntries, deleteDocuments } = undoBatch(batch!, device.entries);
  expect(device.entries.filter(({ id }) => !deleteEntries.includes(id))).toEqual(before.entries);
  expect(new Map([...device.documents].filter(([key]) => !deleteDocuments.includes(key)))).toEqual(
    before.documents,
  );
});
