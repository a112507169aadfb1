import { abs, divide, multiply, ONE, round, subtract, toPlain, ZERO } from '@seohak/ledger';
import { readNumber } from '../cells/numbers';
import { keyOf, plainText } from '../cells/text';
import type { Source } from '../files/source';
import type { Table, TableRecord } from '../reading/table';
import { KOREAN_WORDS } from './korean-words';
import type { Layout } from './layout';

const LEADING = ['거래일자', '거래구분', '종목명', '종목코드', '통화'];
const NUMBERS = '환율 거래수량 거래대금 정산금액 단가 수수료 제세금 변제/연체합 잔고 잔액'.split(
  ' ',
);
const RECORD = /^(\d{4}\.\d\d\.\d\d) (\S+) ?(.*)$/;
const SECURITY = /^(.*?) ?\(([A-Z]{2}[A-Z0-9]{9}\d|A?\d[0-9A-Z]{5})\) ?(.*)$/;
// Extracted text can run the rate into the quantity: 1,332.400.123456.
const JOINED_RATE = /^(\d,\d{3}\.\d\d)(?=\d)/;

/** The statement is a PDF, and its text has one record to a line, under a header on each page. */
function tabulate({ text = '' }: Source): Table | null {
  if (!/거래일자\s*거래구분\s*종목명\s*\(종목코드\)/.test(text.slice(0, 20_000).normalize('NFC')))
    return null;
  const lines = text.split('\n').map(plainText);
  const records: TableRecord[] = [];
  let currency = 'USD';
  let headers = NUMBERS;
  lines.forEach((line, index) => {
    if (/^(원화|달러)거래내역/.test(keyOf(line)))
      currency = line.startsWith('달러') ? 'USD' : 'KRW';
    if (line.startsWith('거래일자')) headers = line.replace(/^.*\(종목코드\) ?/, '').split(' ');
    const [, date, type = '', rest = ''] = RECORD.exec(line) ?? [];
    if (!date || type === '~') return;
    // A long name wraps, which carries its code and the numbers to the next line.
    const next = lines[index + 1] ?? '';
    const wrapped = RECORD.test(next) ? null : SECURITY.exec(`${rest} ${next}`);
    const [, name = '', code = '', numbers = ''] = SECURITY.exec(rest) ?? wrapped ?? [];
    const values = numbers.replace(JOINED_RATE, '$1 ').split(' ');
    const isWhole = values.length === headers.length;
    const cells = NUMBERS.map((header) => (isWhole ? (values[headers.indexOf(header)] ?? '') : ''));
    records.push({ row: index + 1, cells: [date, type, name, code, currency, ...cells] });
  });
  return { header: [...LEADING, ...NUMBERS], records };
}

/** Whole won lose the dollar figure's last digits; whole cents are taken where they explain it. */
function inDollars(wonCell = '', rateCell = ''): string {
  const won = readNumber(wonCell, 'point');
  const rate = readNumber(rateCell, 'point');
  if (won === null || rate === null || rate === ZERO) return '';
  const dollars = divide(won, rate);
  const isCents = abs(subtract(multiply(round(dollars, 2), rate), won)) <= ONE;
  return toPlain(dollars, isCents ? 2 : 4);
}

export const toss: Layout = {
  id: 'toss',
  broker: 'toss',
  signature: [],
  tabulate,
  columns: {
    settled: '거래일자',
    type: '거래구분',
    name: '종목명',
    symbol: '종목코드',
    currency: '통화',
    baseRate: '환율',
    quantity: '거래수량',
    price: '단가',
    amount: '거래대금',
    fee: '수수료',
    tax: '제세금',
    balance: '잔고',
  },
  words: { buy: ['구매'], sell: ['판매'], ...KOREAN_WORDS },
  adapt: (cells) => ({
    ...cells,
    price: inDollars(cells.price, cells.baseRate),
    amount: inDollars(cells.amount, cells.baseRate),
    fee: inDollars(cells.fee, cells.baseRate),
    tax: inDollars(cells.tax, cells.baseRate),
  }),
};
