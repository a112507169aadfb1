import { isNothing, type Layout } from './layout';

export const wealthfolio: Layout = {
  id: 'wealthfolio',
  signature: ['date', 'symbol', 'quantity', 'unit_price', 'currency', 'fee', 'amount'],
  columns: {
    date: 'date',
    type: ['type', 'activityType'],
    symbol: 'symbol',
    currency: 'currency',
    quantity: 'quantity',
    price: 'unit_price',
    amount: 'amount',
    fee: 'fee',
    note: 'comment',
  },
  words: {
    buy: ['BUY'],
    sell: ['SELL'],
    dividend: ['DIVIDEND'],
    split: ['SPLIT'],
    sharesIn: ['TRANSFER_IN'],
    sharesOut: ['TRANSFER_OUT'],
    cash: ['DEPOSIT', 'WITHDRAWAL', 'INTEREST', 'FEE', 'TAX', 'CREDIT'],
  },
  handKept: true,
  adapt(cells, cell) {
    if (!cells.symbol || cells.symbol.startsWith('$CASH')) return 'cash';
    if (!/^(EQUITY|ETF|)$/i.test(cell('instrumentType'))) return 'not-shares';
    const type = cells.type?.toUpperCase();
    // The documentation puts a split's ratio in `amount`; the published sample, in `quantity`.
    if (type === 'SPLIT')
      return { ...cells, ratio: isNothing(cells.amount) ? cells.quantity : cells.amount };
    // A trade's amount may or may not include its fee.
    return type === 'DIVIDEND' ? cells : { ...cells, amount: undefined };
  },
};

export const wealthfolioHoldings: Layout = {
  id: 'wealthfolio-holdings',
  signature: ['date', 'symbol', 'quantity', 'price', 'currency'],
  columns: {
    date: 'date',
    symbol: 'symbol',
    quantity: 'quantity',
    price: 'price',
    currency: 'currency',
  },
  words: { opening: ['holding'] },
  snapshots: true,
  hasCommonHeaders: true,
  adapt: (cells) => (cells.symbol?.startsWith('$CASH') ? 'cash' : { ...cells, type: 'holding' }),
};
