import { KOREAN_WORDS, rateOnDividends } from './korean-words';
import type { Layout } from './layout';

export const kiwoom: Layout = {
  id: 'kiwoom',
  broker: 'kiwoom',
  signature: ['거래일자', '종목코드', '적요명', '거래수량', '거래단가/환율', '수수료(외)'],
  columns: {
    settled: '거래일자',
    type: '적요명',
    symbol: '종목코드',
    name: '종목명',
    currency: '통화',
    quantity: '거래수량',
    price: '거래단가/환율',
    amount: '거래금액(외)',
    fee: '수수료(외)',
    tax: '외국납부세액',
    levy: '인지세',
    balance: '유가금잔',
  },
  words: { buy: ['매수', '소수점매수'], sell: ['매도', '소수점매도'], ...KOREAN_WORDS },
  adapt: rateOnDividends,
};
