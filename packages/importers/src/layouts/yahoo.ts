import type { Layout } from './layout';

export const yahoo: Layout = {
  id: 'yahoo',
  signature: ['Symbol', 'Trade Date', 'Purchase Price', 'Quantity', 'Commission'],
  columns: {
    date: 'Trade Date',
    type: 'Transaction Type',
    symbol: 'Symbol',
    quantity: 'Quantity',
    price: 'Purchase Price',
    fee: 'Commission',
    note: 'Comment',
  },
  words: { buy: ['buy'], sell: ['sell'] },
  handKept: true,
  datesOptional: true,
  typesOptional: true,
  newestFirst: true,
  adapt: (cells) => (cells.quantity || cells.price ? cells : 'no-holding'),
};
