import { KOREAN_WORDS } from './korean-words';
import type { Layout } from './layout';

// The statement names no currency, so the rate is the only sign of a dollar row.
const DOLLAR_RATE = /^[12][\s,.]?\d{3}([.,]|$)/;

export const kis: Layout = {
  id: 'kis',
  broker: 'kis',
  signature: ['거래일', '종목명', '거래수량', '환율', '유가잔고', '거래종류', '거래단가', '거래세'],
  rowsPerRecord: 2,
  columns: {
    settled: '거래일',
    type: '거래종류',
    name: '종목명',
    quantity: '거래수량',
    price: '거래단가',
    amount: '거래금액',
    fee: '수수료',
    tax: '세금',
    levy: '거래세',
    baseRate: '환율',
    balance: '유가잔고',
  },
  words: { ...KOREAN_WORDS, buy: [/매수(?!.*(취소|정정))/], sell: [/매도(?!.*(취소|정정))/] },
  adapt: (cells) => ({
    ...cells,
    currency: DOLLAR_RATE.test(cells.baseRate ?? '') ? 'USD' : 'other',
  }),
};
