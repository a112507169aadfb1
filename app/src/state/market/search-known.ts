import { MAX_SEARCH_RESULTS } from '@seohak/contract';
import type { SymbolInfo } from './types';

const NOT_INITIAL_CONSONANTS = /[^\u1100-\u1112]/g;

/** Takes Hangul apart into its letters, so that a half-typed syllable matches. */
function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s.\-/$]/g, '');
}

/** A plain search for when the server's cannot be reached: the exact symbol, then any that match. */
export function searchKnown(known: Iterable<SymbolInfo>, text: string): SymbolInfo[] {
  const wanted = fold(text);
  if (wanted === '') return [];
  const isExact = ({ symbol }: SymbolInfo): number => Number(fold(symbol) === wanted);
  return [...known]
    .filter(
      ({ symbol, name, name_ko }) =>
        fold(symbol).startsWith(wanted) ||
        fold(name).includes(wanted) ||
        fold(name_ko ?? '').includes(wanted) ||
        fold(name_ko ?? '')
          .replace(NOT_INITIAL_CONSONANTS, '')
          .startsWith(wanted),
    )
    .sort((a, b) => isExact(b) - isExact(a))
    .slice(0, MAX_SEARCH_RESULTS);
}
