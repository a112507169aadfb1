import { KOREAN_WORDS } from './korean-words';
import type { Layout } from './layout';

export const samsung: Layout = {
  id: 'samsung',
  broker: 'samsung',
  signature: ['거래일자', '거래명', '종목명', '거래수량', '거래단가', '수수료/Fee'],
  columns: {
    settled: '거래일자',
    reference: '거래번호',
    type: '거래명',
    name: '종목명',
    currency: '통화코드',
    quantity: '거래수량',
    price: '거래단가',
    amount: '외화거래금액',
    fee: '수수료/Fee',
    tax: '제세금/대출이자',
    balance: '잔고수량/펀드평가금액',
  },
  words: { buy: [/^미국.*매수$/], sell: [/^미국.*매도$/], ...KOREAN_WORDS },
  adapt: (cells) => ({ currency: cells.type?.startsWith('미국') ? 'USD' : 'KRW', ...cells }),
};
