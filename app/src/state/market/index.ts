export * from './atoms';
export { marketMinuteAtom, marketNow, sessionAtom } from './clock';
export { refreshMarket, startFeed } from './feed';
export { FX_SYMBOL, type Instrument, instrumentOf } from './instruments';
export { providerAtom, providerCache, useCachedQuery } from './provider-cache';
export * from './quotes';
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
