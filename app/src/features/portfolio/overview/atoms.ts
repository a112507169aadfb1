import { type Atom, atom } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { atomFamily } from 'jotai-family';
import { holdingAtom, portfolioAtom } from '../../../state/ledger';
import { quoteLoadingAtom } from '../../../state/market';
import { storedAtom } from '../../../state/preferences';
import { pendingAtom } from '../../../state/user-data';
import { type Order, symbolsInOrder } from './order';

export const orderAtom = storedAtom<Order>('holdingsOrder', 'value');

/** Keeps its identity through a tick that moves no row, so that the list is not redrawn. */
export const orderedSymbolsAtom: Atom<string[]> = selectAtom(
  atom((get) => symbolsInOrder(get(portfolioAtom).holdings, get(orderAtom))),
  (symbols) => symbols,
  (a, b) => a.join() === b.join(),
);

/** Unpriced holdings for which no answer is awaited any more. */
export const unpricedSymbolsAtom = atom((get) =>
  get(portfolioAtom).missingPrice.filter((symbol) => !get(quoteLoadingAtom(symbol))),
);

/** A total without the prices that are still coming would flash a wrong figure. */
export const pricesLoadingAtom = atom(
  (get) => get(portfolioAtom).missingPrice.length > get(unpricedSymbolsAtom).length,
);

export const holdingPendingAtom = atomFamily((symbol: string) =>
  atom((get) => {
    const pending = get(pendingAtom).entries;
    if (pending.size === 0) return false;
    return get(holdingAtom(symbol))?.security.entries.some(({ entry }) => pending.has(entry.id));
  }),
);
