import { KOREAN_WORDS } from './korean-words';
import type { Layout } from './layout';

export const meritz: Layout = {
  id: 'meritz',
  broker: 'meritz',
  signature: [
    '거래일자',
    '주문일자',
    '거래구분',
    '종목코드',
    '거래수량',
    '거래단가(외화)',
    '수수료(외화)',
  ],
  columns: {
    date: '주문일자',
    settled: '거래일자',
    reference: '거래번호',
    type: '거래구분',
    symbol: '종목코드',
    name: '종목명',
    currency: '통화',
    quantity: '거래수량',
    price: '거래단가(외화)',
    amount: '매매금액(외화)',
    fee: '수수료(외화)',
    tax: '제비용(외화)',
    baseRate: '기준환율',
    balance: '유가잔고',
  },
  words: { buy: ['해외주식매수'], sell: ['해외주식매도'], ...KOREAN_WORDS },
  // Codes end in their exchange: NVDA.OQ, BRK.B.NY.
  adapt: (cells) => ({ ...cells, symbol: cells.symbol?.replace(/\.[A-Z]{2}$/i, '') }),
};
