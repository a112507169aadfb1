import type { Schemas } from '@seohak/contract';

type IndexQuote = Schemas['IndexQuote'];

export type Instrument =
  | { kind: 'stock' }
  | { kind: 'fx' }
  | { kind: 'index'; code: IndexQuote['code']; source: IndexQuote['source'] };

export const FX_SYMBOL = 'KRW=X';

const NOT_STOCKS = new Map<string, Instrument>([
  [FX_SYMBOL, { kind: 'fx' }],
  ['^IXIC', { kind: 'index', code: 'NASDAQ', source: 'INDEX' }],
  ['^GSPC', { kind: 'index', code: 'SP500', source: 'INDEX' }],
  ['^DJI', { kind: 'index', code: 'DOW', source: 'INDEX' }],
  ['NQ=F', { kind: 'index', code: 'NASDAQ', source: 'FUTURES' }],
  ['ES=F', { kind: 'index', code: 'SP500', source: 'FUTURES' }],
  ['YM=F', { kind: 'index', code: 'DOW', source: 'FUTURES' }],
]);

export function instrumentOf(symbol: string): Instrument {
  return NOT_STOCKS.get(symbol) ?? { kind: 'stock' };
}
