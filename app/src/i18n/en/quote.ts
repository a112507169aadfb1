import type { quote as ko } from '../ko/quote';

export const quote: typeof ko = {
  range: 'Chart range',
  ranges: { '1d': '1D', '1w': '1W', '1m': '1M', '3m': '3M', '1y': '1Y', '5y': '5Y' },
  chart: (name, range) => `${name} candlestick chart, ${range}`,
  chartFailed: 'Could not load the chart',
  noCandles: 'No trades in this period',
  chartDelayed: 'The chart may be out of date',
  open: 'Open',
  high: 'High',
  low: 'Low',
  close: 'Close',
  previousClose: 'Previous close',
  volume: 'Volume',
  myAverageCost: 'My average cost',
  asOf: (time) => `As of ${time}`,
  addToWatchlist: 'Add to watchlist',
  removeFromWatchlist: 'Remove from watchlist',
  recordPurchase: 'Record purchase',
  unknownTitle: 'No prices found',
  unknownMessage: 'The stock may have been delisted, or its symbol may have changed.',
  findStock: 'Find another stock',
};
