import { expect, it } from 'vitest';
import { openFile, readRates } from './index';

async function ratesIn(text: string) {
  const file = await openFile(text);
  return file.type === 'rates' ? readRates(file.table, {}) : file.type;
}

it.each([
  'date,rate\n2024-03-07,1335.70\n2024-03-08,\n',
  '2024-03-07,1335.70\n',
  '기간별 환율\n\n날짜\t통화명\t매매기준율\n2024.03.07\t미국 달러\t1,335.70\n',
  'Rate;Date\n1335,70;20240307\n',
])('reads the rates in %j', async (text) => {
  expect(await ratesIn(text)).toEqual({ rates: [['2024-03-07', '1335.7']], problems: [] });
});

it('lists a rate that is cut by its own comma, no number, or not won for a dollar', async () => {
  expect(
    await ratesIn('date,rate\n2024-03-07,1,335.70\n2024-03-08,n/a\n2024-03-11,0.00075\n'),
  ).toMatchObject({
    rates: [],
    problems: [
      { row: 2, reason: 'shifted' },
      { row: 3, reason: 'bad-number' },
      { row: 4, reason: 'out-of-range' },
    ],
  });
});

it('leaves a ledger with a rate column alone', async () => {
  expect(await ratesIn('date,type,symbol,quantity,price,rate\n2024-03-07,buy,ZZZ,1,5,1300')).toBe(
    'history',
  );
});
