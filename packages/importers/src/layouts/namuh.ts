import { KOREAN_WORDS } from './korean-words';
import type { Layout } from './layout';

export const namuh: Layout = {
  id: 'namuh',
  broker: 'nh',
  signature: ['실거래일자', '상세내용', '종목코드', '수량', '단가', '국내수수료(외화)'],
  rowsPerRecord: 2,
  columns: {
    date: '실거래일자',
    settled: '거래일자',
    type: ['상세내용', '거래유형'],
    symbol: '종목코드',
    name: '종목명',
    currency: '통화',
    quantity: '수량',
    price: '단가',
    amount: '거래금액(외화)',
    fee: '국내수수료(외화)',
    tax: '해외세액(외화)',
    levy: '인지세(외화)',
    baseRate: '환율',
    balance: '유가증권잔고(후)',
  },
  words: {
    buy: ['외화증권매수', '소수점해외주식매수'],
    sell: ['외화증권매도', '소수점해외주식매도'],
    withholding: ['외화세금출금', '외화제세금환급'],
    ...KOREAN_WORDS,
  },
  adapt: (cells) =>
    cells.type === '외화세금출금' ? { ...cells, amount: `-${cells.amount}` } : cells,
};
