import { usTradeDate } from '@seohak/contract';
import { type History, type HistoryCurrency, portfolioHistory } from '@seohak/ledger';
import { atom, useAtomValue } from 'jotai';
import { atomFamily } from 'jotai-family';
import { marketMinuteAtom } from '../market';
import { accountFilterAtom } from './accounts';
import { savedClosesAtom, seriesOf } from './reference/closes';
import { BENCHMARK_SYMBOL, type ReferenceState, useCloses } from './reference/queries';
import { shownLedgerAtom } from './replay';

/** The calendar date in New York. */
export const usDateAtom = atom((get) => usTradeDate(get(marketMinuteAtom)));

const closesAtom = atom(
  (get) => new Map([...get(savedClosesAtom)].map(([symbol, saved]) => [symbol, seriesOf(saved)])),
);

const historyAtom = atomFamily((currency: HistoryCurrency) =>
  atom((get) =>
    portfolioHistory({
      ledger: get(shownLedgerAtom),
      accountFilter: get(accountFilterAtom),
      closes: get(closesAtom),
      benchmark: get(closesAtom).get(BENCHMARK_SYMBOL) ?? null,
      currency,
      today: get(usDateAtom),
    }),
  ),
);

interface HistoryState extends ReferenceState {
  history: History;
  /** The latest closes did not arrive, and it rests on the saved ones. */
  isStale: boolean;
}

/** The history is ready as soon as the device holds closes, whether or not the server answers. */
export function useHistory(currency: HistoryCurrency): HistoryState {
  const history = useAtomValue(historyAtom(currency));
  const hasCloses = useAtomValue(closesAtom).size > 0;
  const { status, retry } = useCloses();
  const isStale = hasCloses && status === 'failed';
  const isUsable = isStale || (hasCloses && history.estimated.length === 0);
  return { history, status: isUsable ? 'ready' : status, isStale, retry };
}
