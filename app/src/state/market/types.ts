import type { Schemas } from '@seohak/contract';

export type Quote = Schemas['Quote'];
export type MarketOverview = Schemas['MarketOverview'];
export type SymbolInfo = Schemas['SymbolInfo'];
