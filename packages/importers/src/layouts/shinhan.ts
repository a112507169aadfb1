import { isNothing, type Layout } from './layout';

/** Lists orders, filled or not. */
export const shinhan: Layout = {
  id: 'shinhan',
  broker: 'shinhan',
  signature: ['주문일자', '매매구분', '종목코드', '주문수량', '체결수량', '체결단가', '기준통화'],
  columns: {
    date: '주문일자',
    reference: '주문번호',
    type: '매매구분',
    symbol: '종목코드',
    name: '종목명',
    currency: '기준통화',
    quantity: '체결수량',
    price: '체결단가',
    amount: '거래금액',
    fee: '수수료',
  },
  words: { buy: [/^매수(정정)?$/], sell: [/^매도(정정)?$/] },
  adapt: (cells) => (isNothing(cells.quantity) ? 'unfilled' : cells),
};
