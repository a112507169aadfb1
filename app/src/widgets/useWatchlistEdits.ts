import { getDefaultStore } from 'jotai';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { useLanguage, useMessages } from '../i18n';
import { haptics } from '../platform/haptics';
import { displayName, knownSymbolsAtom } from '../state/market';
import { UserDataError, useUserDataActions, watchlistAtom } from '../state/user-data';
import { offerUndo, toast } from '../ui';

interface WatchlistEdits {
  add: (symbol: string) => void;
  /** Offers to undo, in a toast. */
  remove: (symbol: string) => void;
  /** Resolves to whether the order was saved. */
  reorder: (symbols: readonly string[]) => Promise<boolean>;
}

/** Edits to the watchlist that tell the user when they fail. */
export function useWatchlistEdits(): WatchlistEdits {
  const t = useMessages('watchlist');
  const { saveFailed } = useMessages('common');
  const language = useLanguage();
  const actions = useUserDataActions();
  return useMemo(() => {
    const report = (error: unknown): false => {
      const code = error instanceof UserDataError ? error.code : undefined;
      // Symbol Search keeps the keyboard open, and it would cover the toast.
      Keyboard.dismiss();
      // A store that fails is announced for the whole app, in one place.
      if (code !== 'store_failed') toast.error(code === 'watchlist_full' ? t.full : saveFailed);
      return false;
    };
    const restore = async (symbol: string, position: number): Promise<void> => {
      await actions.addSymbol(symbol);
      const order = getDefaultStore()
        .get(watchlistAtom)
        .filter((other) => other !== symbol);
      order.splice(position, 0, symbol);
      await actions.reorderSymbols(order);
    };
    return {
      add(symbol) {
        actions.addSymbol(symbol).then(haptics.saved, report);
      },
      remove(symbol) {
        const position = getDefaultStore().get(watchlistAtom).indexOf(symbol);
        actions.removeSymbol(symbol).then(() => {
          const info = getDefaultStore().get(knownSymbolsAtom).get(symbol);
          const name = info ? displayName(info, language) : symbol;
          offerUndo(t.removed(name), t.undo, () => void restore(symbol, position).catch(report));
        }, report);
      },
      reorder: (symbols) => actions.reorderSymbols(symbols).then(() => true, report),
    };
  }, [actions, language, saveFailed, t]);
}
