import type { Cells, Layout } from './layout';

/** Cash rows name their security only in the description: `VT(US9220427424) CASH DIVIDEND …`. */
export function securityIn(description = ''): Cells {
  const [, symbol, isin] = /^([^(]{1,12}?) ?\((\w+)\)/.exec(description) ?? [];
  return symbol ? { symbol, isin, name: undefined } : {};
}

export const ibkrTrades: Layout = {
  id: 'ibkr-trades',
  broker: 'ibkr',
  signature: ['Buy/Sell', 'TradeDate', 'Quantity', 'TradePrice'],
  columns: {
    date: 'TradeDate',
    settled: 'SettleDateTarget',
    type: 'Buy/Sell',
    symbol: 'Symbol',
    isin: 'ISIN',
    name: 'Description',
    currency: 'CurrencyPrimary',
    quantity: 'Quantity',
    price: 'TradePrice',
    amount: 'TradeMoney',
    fee: 'IBCommission',
    tax: 'Taxes',
  },
  words: { buy: ['buy'], sell: ['sell'] },
  adapt(cells, cell) {
    const assetClass = cell('AssetClass');
    const isPair = /^[A-Z]{3}\.[A-Z]{3}$/.test(cells.symbol ?? '');
    if (assetClass === 'CASH' || isPair || !(cells.symbol ?? cells.isin)) return 'cash';
    return /^(STK|FUND|)$/.test(assetClass) ? cells : 'not-shares';
  },
};

export const ibkrCash: Layout = {
  id: 'ibkr-cash',
  broker: 'ibkr',
  signature: ['Type', 'SettleDate', 'Description', 'Amount', 'CurrencyPrimary'],
  columns: {
    settled: 'SettleDate',
    type: 'Type',
    symbol: 'Symbol',
    isin: 'ISIN',
    name: 'Description',
    currency: 'CurrencyPrimary',
    amount: 'Amount',
  },
  words: {
    dividend: ['Dividends', 'Payment In Lieu Of Dividends'],
    withholding: ['Withholding Tax'],
    cash: [/deposit|withdrawal|interest|fee/],
  },
  adapt: (cells) => ({ ...cells, ...securityIn(cells.name) }),
};
