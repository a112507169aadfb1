import type { Layout } from './layout';

export const schwab: Layout = {
  id: 'schwab',
  broker: 'schwab',
  signature: ['Date', 'Action', 'Symbol', 'Quantity', 'Price', 'Fees & Comm', 'Amount'],
  columns: {
    date: 'Date',
    type: 'Action',
    symbol: 'Symbol',
    name: 'Description',
    quantity: 'Quantity',
    price: 'Price',
    fee: 'Fees & Comm',
    netAmount: 'Amount',
  },
  words: {
    buy: ['Buy', 'Reinvest Shares'],
    sell: ['Sell'],
    'not-shares': [/to(open|close)$/, 'Expired', 'Assigned', 'Exchange or Exercise'],
    withholding: ['NRA Withholding', 'NRA Tax Adj', 'Foreign Tax Paid'],
    splitAdded: ['Stock Split'],
    reverseSplit: ['Reverse Split'],
    exchange: ['Stock Merger', 'Name Change', 'Conversion'],
    sharesIn: [
      'Security Transfer',
      'Journaled Shares',
      'Spin-off',
      'Stock Div Dist',
      'Stock Plan Activity',
    ],
    cashInLieu: ['Cash In Lieu'],
    dividend: [/div|capgain/],
    cash: [/interest|fee|wire|moneylink|^journal$|transfer|deposit|funds/],
  },
  newestFirst: true,
  dateOrder: 'mdy',
  adapt(cells) {
    // Descriptions of cash rows hold people's names, and are no security's name.
    const symbol = cells.symbol ?? /\(([A-Z]{1,5})\)$/.exec(cells.name ?? '')?.[1];
    return symbol || cells.quantity ? { ...cells, symbol } : 'cash';
  },
};
