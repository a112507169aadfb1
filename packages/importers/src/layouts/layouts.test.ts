import { describe, expect, it } from 'vitest';
import { pdfText } from '../files/pdf-text';
import { openFile } from '../index';
import { Device, fixture, fixtureText, imported } from '../testing/device';

const FIFO = [[2024, '18976634', '3295320', '329530']];
const AVERAGE = [[2024, '17710794', '3042150', '304210']];
const NVDA = ['NVDA', '50', '4666.67', '6308067'];

describe('the NVDA story', () => {
  it.each([
    ['kiwoom-history-cp949.csv', 'kiwoom', FIFO, '3.00'],
    ['mirae-history-cp949.csv', 'mirae-history', FIFO, '3.00'],
    ['namuh-overseas-html-cp949.xls', 'namuh', FIFO, '3.00'],
    ['meritz-history-cp949.csv', 'meritz', FIFO, '0.00'],
    ['samsung-history.xlsx', 'samsung', AVERAGE, '3.00'],
    ['kis-history-html.xls', 'kis', AVERAGE, '0.00'],
    ['toss-statement-pdf-text.txt', 'toss', AVERAGE, '0.00'],
    ['toss-statement.pdf', 'toss', AVERAGE, '0.00'],
    ['yahoo-portfolio.csv', 'yahoo', FIFO, '0.00'],
    ['reference-ledger.csv', 'ledger', FIFO, '3.00'],
  ])("in %s gives 50 shares and the broker's tax, once", async (name, layout, tax, dividends) => {
    const bytes = fixture(`brokers/${name}`);
    expect(await openFile(bytes, pdfText)).toMatchObject({ layout: { id: layout } });
    const { device, plan } = await imported(bytes);
    expect(plan.problems).toEqual([]);
    expect(plan.balances.filter(({ agrees }) => !agrees)).toEqual([]);
    expect(device.figures()).toMatchObject({
      tax,
      dividends,
      realized: '11666.67',
      fees: '158.48',
    });
    expect(device.figures().holdings).toContainEqual(NVDA);
    expect(device.figures('fifo').tax).toEqual(FIFO);
    expect(device.figures('average').tax).toEqual(AVERAGE);
    expect((await device.import(bytes)).entries).toEqual([]);
  });

  it.each(['shinhan-orders-cp949.csv', 'ibkr-activity-statement.csv'])(
    'in %s gets the split that it omits',
    async (name) => {
      const { device, plan } = await imported(fixture(`brokers/${name}`));
      expect(plan.addedSplits).toMatchObject([
        { symbol: 'NVDA', purchased_on: '2024-06-10', ratio_new: 10, ratio_old: 1 },
      ]);
      expect(device.shares).toEqual({ NVDA: '50' });
      expect(device.figures().realized).toBe('11666.67');
    },
  );

  it.each(['namuh-overseas-html-cp949.xls', 'meritz-history-cp949.csv'])(
    'in %s needs no rates of ours',
    async (name) => {
      const { device } = await imported(fixture(`brokers/${name}`));
      device.rates = [];
      expect(device.figures().tax).toEqual(FIFO);
    },
  );
});

it("makes one split of Kiwoom's out and in rows, and dates trades back from their booking", async () => {
  const { plan } = await imported(fixture('brokers/kiwoom-history-cp949.csv'));
  const entries = [...plan.entries].sort((a, b) => a.sequence - b.sequence);
  expect(
    entries.map(({ kind, purchased_on, settled_on }) => [kind, purchased_on, settled_on]),
  ).toEqual([
    ['buy', '2024-03-04', '2024-03-07'],
    ['buy', '2024-05-29', '2024-05-31'],
    ['split', '2024-06-10', null],
    ['dividend', '2024-07-01', '2024-07-01'],
    ['sell', '2024-12-03', '2024-12-05'],
  ]);
  expect(entries[3]).toMatchObject({
    amount_usd: '3',
    tax_usd: '0.45',
    base_rate: '1382.4',
    unit_price_usd: null,
  });
});

it("mends Kiwoom's unquoted 1,000", async () => {
  const [, header, buy = ''] = fixtureText('brokers/kiwoom-history-cp949.csv').split(/\r?\n/);
  const row = buy.replace(',20,850.00,', ',1,000,17.00,').replace(',0.00,20,', ',0.00,1,000,');
  expect((await imported(`${header}\n${row}\n`)).device.shares).toEqual({ NVDA: '1000' });
});

it('counts cash legs, unfilled orders and watch-only rows', async () => {
  const skipped = async (name: string) => (await imported(fixture(`brokers/${name}`))).plan.skipped;
  expect(await skipped('mirae-history-cp949.csv')).toEqual({ cash: 3 });
  expect(await skipped('shinhan-orders-cp949.csv')).toEqual({ unfilled: 1 });
  expect(await skipped('yahoo-portfolio.csv')).toEqual({ 'no-holding': 1 });
});

it("parts Toss's joined rate and quantity, follows a wrapped name, and skips the won section", async () => {
  const text = fixtureText('brokers/toss-statement-pdf-text.txt').replace('애플(', '애플\n(');
  const won =
    '원화 거래내역\n거래일자 거래구분 종목명(종목코드) 거래수량 거래대금 단가\n2024.01.02 구매 삼성전자(A005930) 1 70,000 70,000\n';
  const { plan } = await imported(won + text);
  expect(plan.entries.find(({ symbol }) => symbol === 'AAPL')).toMatchObject({
    quantity: '0.123456',
    unit_price_usd: '225',
    amount_usd: '27.78',
  });
  expect(plan.skipped).toEqual({ foreign: 1 });
});

it("reads Namuh's merged cells", async () => {
  const merged = fixtureText('brokers/namuh-overseas-html-cp949.xls')
    .replace(/<tr><td>(?=[^<])/g, '<tr><td rowspan="2">')
    .replaceAll('<tr><td></td>', '<tr>');
  expect((await imported(merged)).device.figures().tax).toEqual(FIFO);
});

it("takes Meritz's exchange off a class share", async () => {
  const text = fixtureText('brokers/meritz-history-cp949.csv').replaceAll('NVDA.OQ', 'BRK.B.NY');
  expect((await imported(text)).device.shares).toEqual({ 'BRK.B': '50' });
});

it("reads the dividends, tax and splits of IBKR's statement", async () => {
  const { device, plan } = await imported(
    [
      'Trades,Header,DataDiscriminator,Asset Category,Currency,Symbol,Date/Time,Quantity,T. Price,Proceeds,Comm/Fee',
      'Trades,Data,Order,Stocks,USD,ZZZ,"2025-01-02, 10:00:00",10,30,-300,-1',
      'Trades,Data,Trade,Stocks,USD,ZZZ,"2025-01-02, 10:00:00",10,30,-300,-1',
      'Trades,Data,Order,Forex,USD,EUR.USD,"2025-01-02, 10:00:00",10,1.1,-11,0',
      'Corporate Actions,Header,Asset Category,Currency,Date/Time,Description,Quantity',
      'Corporate Actions,Data,Stocks,USD,"2025-02-03, 20:25:00",ZZZ(US0000000001) Split 3 for 2 (ZZZ),5',
      'Dividends,Header,Currency,Date,Description,Amount',
      'Dividends,Data,USD,2025-03-03,ZZZ(US0000000001) Cash Dividend,10',
      'Dividends,Data,Total,,,10',
      'Withholding Tax,Header,Currency,Date,Description,Amount',
      'Withholding Tax,Data,USD,2025-03-03,ZZZ(US0000000001) Cash Dividend - US Tax,-1.5',
    ].join('\n'),
  );
  expect(plan).toMatchObject({ problems: [], skipped: { cash: 1 } });
  expect(device.shares).toEqual({ ZZZ: '15' });
  expect(device.figures()).toMatchObject({ dividends: '10.00', withheld: '1.50' });
});

it("follows Schwab's added shares, reverse split, cash in lieu and new name", async () => {
  const file = [
    'Date,Action,Symbol,Description,Quantity,Price,Fees & Comm,Amount',
    '06/02/2025,Name Change,NEWCO,NEW CO,7,,,',
    '06/02/2025,Name Change,123456789,OLD CO,-7,,,',
    '05/05/2025,Cash In Lieu,OLDCO,OLD CO,,,,$20.00',
    '05/01/2025,Reverse Split,OLDCO,OLD CO,7,,,',
    '05/01/2025,Reverse Split,987654321,OLD CO XXXREVERSE SPLIT,-75,,,',
    '03/04/2025 as of 03/03/2025,Stock Split,OLDCO,OLD CO,50,,,',
    '01/02/2025,Buy,OLDCO,OLD CO,25,$12.00,$1.00,-$301.00',
  ].join('\n');
  const device = new Device();
  expect(await device.questions(file)).toMatchObject([
    { kind: 'ratio', symbol: 'OLDCO', date: '2025-05-01' },
  ]);
  const answers = () => ({ ratio: { ratio_new: 1, ratio_old: 10 } });
  expect((await device.import(file, { answers })).problems).toEqual([]);
  expect(device.figures()).toMatchObject({
    holdings: [['NEWCO', '7', '280.00', null]],
    realized: '0.00',
  });
  expect((await device.import(file)).entries).toEqual([]);
});

it("dates Ghostfolio's local midnights on their own day, and keeps its accounts apart", async () => {
  const trade = {
    type: 'BUY',
    symbol: 'MSFT',
    currency: 'USD',
    quantity: 1,
    unitPrice: 400,
    fee: 0,
  };
  const { plan } = await imported(
    JSON.stringify({
      accounts: [
        { id: 'a', name: '키움' },
        { id: 'b', name: '토스' },
      ],
      activities: [
        { ...trade, accountId: 'a', date: '2025-03-03T15:00:00.000Z' },
        { ...trade, accountId: 'b', date: '2025-03-04T08:00:00.000Z' },
        { ...trade, accountId: 'b', date: '2025-03-04T20:41:07.000Z' },
      ],
    }),
  );
  expect(plan.entries.map(({ purchased_on }) => purchased_on)).toEqual([
    '2025-03-04',
    '2025-03-04',
    '2025-03-04',
  ]);
  expect(plan.documents.map(({ value }) => value)).toMatchObject([
    { broker: 'kiwoom' },
    { broker: 'toss' },
    {},
  ]);
});

describe('an unknown table', () => {
  it.each([
    [
      'Korean',
      '매매일\t종목명\t구분\t수량\t단가($)\t수수료\n2025. 3. 4.\t애플\t매수\t10주\t$200\t1\n2025. 4. 1.\t애플\t매도\t4주\t$210\t1',
    ],
    [
      'English',
      'Date,Type,Symbol,Shares,Price,Commission\n2025-03-04,Bought,aapl,10,200,1\n2025-04-01,Sold,Apple,4,210,1',
    ],
    [
      'signed',
      'Trade Date;Ticker;Qty;Price;Fees\n4 Mar 2025;AAPL;10;200,00;1\n1 Apr 2025;AAPL;-4;210,00;1',
    ],
  ])('is mapped from its %s headers', async (_, text) => {
    expect(await openFile(text)).toMatchObject({ layout: null });
    const { device } = await imported(text);
    expect(device.figures()).toMatchObject({
      holdings: [['AAPL', '6', '1200.00', null]],
      realized: '40.00',
      fees: '2.00',
    });
  });

  it('keeps its first row when it has no header', async () => {
    expect(await openFile('2025-03-04\tAAPL\t10\t200\n2025-03-05\tMSFT\t1\t400')).toMatchObject({
      table: { header: ['#1', '#2', '#3', '#4'], records: [{ row: 1 }, { row: 2 }] },
    });
  });

  it('without dates is a list of opening positions, which a second import leaves alone', async () => {
    const text = '종목\t보유수량\t평단가\t환율\n테슬라\t3\t250\t1,400';
    const { device, plan } = await imported(text);
    expect(plan.entries).toMatchObject([
      { kind: 'opening', symbol: 'TSLA', purchased_on: '2027-01-06', rate: '1400' },
    ]);
    expect((await device.import(text)).entries).toEqual([]);
  });
});
