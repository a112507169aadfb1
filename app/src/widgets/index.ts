export { CurrencyToggle } from './CurrencyToggle';
export { MarketStatusBar } from './MarketStatusBar';
export { SymbolPicker, SymbolSearchSheet } from './SymbolPicker';
export { SymbolSearchList } from './SymbolSearchList';
export { TickerChip } from './TickerChip';
