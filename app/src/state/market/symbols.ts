import { answerOf, MAX_QUOTE_SYMBOLS } from '@seohak/contract';
import { bundledSymbols } from '@seohak/contract/symbols';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { atomFamily } from 'jotai-family';
import { useEffect } from 'react';
import { type Language, useLanguage } from '../../i18n';
import { api } from '../api';
import { onlineAtom } from '../network';
import { storedAtom } from '../preferences';
import { Demand, inBatches } from './demand';
import type { SymbolInfo } from './types';

const MAX_REMEMBERED = 1000;

const store = getDefaultStore();

/** Names are the same whichever provider prices the symbol. */
export const rememberedAtom = storedAtom<SymbolInfo[]>('symbols', []);

/** The symbols that can be named and searched without the server, best known first. */
export const knownSymbolsAtom = atom<ReadonlyMap<string, SymbolInfo>>(
  (get) => new Map([...bundledSymbols, ...get(rememberedAtom)].map((info) => [info.symbol, info])),
);

const symbolInfoAtom = atomFamily((symbol: string) =>
  atom((get) => get(knownSymbolsAtom).get(symbol)),
);

export function rememberSymbols(infos: readonly SymbolInfo[]): void {
  const known = store.get(knownSymbolsAtom);
  const unknown = infos.filter(({ symbol }) => !known.has(symbol));
  if (unknown.length === 0) return;
  store.set(rememberedAtom, (held) => [...held, ...unknown].slice(-MAX_REMEMBERED));
}

async function lookUp(symbols: string[]): Promise<void> {
  const query = { symbols: symbols.join(',') };
  rememberSymbols((await answerOf(api.GET('/symbols/lookup', { params: { query } }))).items);
}

// Where a look-up fails, the symbol stands in for its name.
const nameDemand = new Demand(
  (symbols) => void Promise.allSettled(inBatches(symbols, MAX_QUOTE_SYMBOLS).map(lookUp)),
);

export function useSymbolInfo(symbol: string): SymbolInfo | undefined {
  const info = useAtomValue(symbolInfoAtom(symbol));
  const isWanted = useAtomValue(onlineAtom) && !info && symbol !== '';
  useEffect(() => (isWanted ? nameDemand.add([symbol]) : undefined), [isWanted, symbol]);
  return info;
}

export function displayName(info: SymbolInfo, language: Language): string {
  return (language === 'ko' ? info.name_ko : null) ?? info.name;
}

export function useSymbolName(symbol: string): string {
  const info = useSymbolInfo(symbol);
  const language = useLanguage();
  return info ? displayName(info, language) : symbol;
}
