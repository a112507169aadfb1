import { KOREAN_WORDS, rateOnDividends } from './korean-words';
import type { Layout } from './layout';

export const miraeHistory: Layout = {
  id: 'mirae-history',
  broker: 'mirae',
  signature: [
    '거래일자',
    '거래종류',
    '종목명',
    '수량',
    '단가',
    '수수료',
    '제세금합',
    '외화거래금액',
  ],
  columns: {
    settled: '거래일자',
    reference: '거래번호',
    type: '거래종류',
    name: '종목명',
    currency: '통화코드',
    quantity: '수량',
    price: '단가',
    amount: '외화거래금액',
    fee: '수수료',
    tax: '제세금합',
    balance: ['외화유가증권', '유가잔고'],
  },
  words: {
    buy: ['해외주식매수입고', '소수해외매수입고'],
    sell: ['해외주식매도출고', '소수해외매도출고'],
    withholding: ['해외주식현지과세환급금'],
    foreign: [/^주식매[수도]/],
    ...KOREAN_WORDS,
  },
  newestFirst: true,
  // Won rows have no currency code.
  adapt: (cells) =>
    rateOnDividends({ currency: /해외|외화/.test(cells.type ?? '') ? 'USD' : 'KRW', ...cells }),
};
