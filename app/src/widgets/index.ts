export { CurrencyToggle } from './CurrencyToggle';
export { IndexName } from './IndexName';
export { MarketStatusBar } from './MarketStatusBar';
export { SymbolPicker, SymbolSearchSheet } from './SymbolPicker';
export { SymbolSearchList } from './SymbolSearchList';
export { TickerChip } from './TickerChip';
export { useWatchlistEdits } from './useWatchlistEdits';
export { useLegalPages } from './useLegalPages';
