import type { market as ko } from '../ko/market';

export const market: typeof ko = {
  sessions: { PRE: 'Pre-market', REGULAR: 'Regular', POST: 'After-hours', CLOSED: 'Closed' },
  extended: { PRE: 'Pre', POST: 'After' },
  nextSession: (session, when) => `${session} ${when} KST`,
  endsAt: (when) => `Ends ${when} KST`,
  today: (time) => `today ${time}`,
  tomorrow: (time) => `tomorrow ${time}`,
  startsIn: (wait) => `in ${wait}`,
  timeline: (open, close) => `Regular hours are ${open} to ${close}, Korea time`,
  indices: { NASDAQ: 'Nasdaq', SP500: 'S&P 500', DOW: 'Dow Jones' },
  sources: { INDEX: 'Index', FUTURES: 'Futures' },
  nasdaqMeasures: { INDEX: 'Composite', FUTURES: 'Nasdaq-100' },
  fx: 'USD/KRW',
  delayedBy: (minutes) => `${minutes} min delay`,
  noQuote: 'No price',
  offline: 'Offline',
  delayed: 'Delayed',
  quotesDelayed: 'Quotes delayed',
  lastUpdated: (time) => `Last updated ${time}`,
  sampleData: 'Sample data',
};
