export * from './atoms';
export { marketMinuteAtom, marketNow, sessionAtom, sessionNameAtom } from './clock';
export { refreshMarket, startFeed } from './feed';
export { forgetViewedSymbols } from './forget';
export { FX_SYMBOL, type Instrument, instrumentOf } from './instruments';
export { providerAtom, providerCache } from './provider-cache';
export * from './quotes';
export { forgetIdleAnswers, recentItems } from './recent-items';
export { useSymbolSearch } from './search';
export { useSparkline } from './sparklines';
export {
  displayName,
  knownSymbolsAtom,
  rememberSymbols,
  useSymbolInfo,
  useSymbolName,
} from './symbols';
export type * from './types';
