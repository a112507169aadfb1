import { useMessages } from '../i18n';

const MOST_NAMED = 3;

/** Names symbols in a notice: "A, B, C and 2 more". */
export function useSymbolList(): (symbols: readonly string[]) => string {
  const t = useMessages('portfolio');
  return (symbols) => {
    const named = symbols.slice(0, MOST_NAMED).join(', ');
    return symbols.length > MOST_NAMED ? t.andMore(named, symbols.length - MOST_NAMED) : named;
  };
}
