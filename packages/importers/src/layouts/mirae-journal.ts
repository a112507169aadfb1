import { type Cells, isNothing, type Layout } from './layout';

/** A row holds a day's purchases and sales of one security, side by side. */
export const miraeJournal: Layout = {
  id: 'mirae-journal',
  broker: 'mirae',
  signature: ['매매일', '종목번호', '매수 수량', '매수단가', '매도 수량', '매도단가'],
  columns: {
    date: '매매일',
    symbol: '종목번호',
    name: '종목명',
    currency: '통화',
    // The trade day's rate, so not the one that tax uses.
    rate: '매매일환율',
    fee: '수수료',
    tax: '세금',
    balance: '잔고 수량',
    averagePrice: '원매수평균가',
    averageRate: '매입평균환율',
  },
  words: { buy: ['매수'], sell: ['매도'] },
  adapt(cells, cell) {
    const sides: Cells[] = ['매수', '매도']
      .map((type) => ({
        ...cells,
        type,
        quantity: cell(`${type}수량`),
        price: cell(`${type}단가`),
        amount: cell(`${type}금액`),
      }))
      .filter(({ quantity }) => !isNothing(quantity));
    const [first, second] = sides;
    if (!first) return 'unfilled';
    // The day's costs are one figure, which goes with the sale.
    return second
      ? [{ ...first, fee: undefined, tax: undefined, balance: undefined }, second]
      : first;
  },
};
