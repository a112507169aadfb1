import { answerOf } from '@seohak/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useDebounce } from 'use-debounce';
import { api } from '../api';
import { searchKnown } from './search-known';
import { knownSymbolsAtom } from './symbols';
import type { SymbolInfo } from './types';

const DEBOUNCE_MS = 200;

export interface SymbolSearch {
  items: readonly SymbolInfo[];
  /** The items are not yet the answer to the text. */
  isLoading: boolean;
  /** The server failed, so only the symbols known on this device were searched. */
  isPartial: boolean;
}

export function useSymbolSearch(text: string): SymbolSearch {
  const typed = text.trim();
  const [q] = useDebounce(typed, DEBOUNCE_MS);
  const known = useAtomValue(knownSymbolsAtom);
  const { data, isError, isPending, isPlaceholderData } = useQuery({
    queryKey: ['symbols', q],
    queryFn: () => answerOf(api.GET('/symbols', { params: { query: { q } } })),
    enabled: q !== '',
    placeholderData: keepPreviousData,
    staleTime: 60_000,
    retry: false,
  });
  if (typed === '') return { items: [], isLoading: false, isPartial: false };
  if (isError) {
    return { items: searchKnown(known.values(), typed), isLoading: false, isPartial: true };
  }
  return {
    items: q === '' ? [] : (data?.items ?? []),
    isLoading: q !== typed || isPending || isPlaceholderData,
    isPartial: false,
  };
}
