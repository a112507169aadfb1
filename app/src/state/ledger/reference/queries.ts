import { useQuery } from '@tanstack/react-query';
import { atom, useAtomValue } from 'jotai';
import { selectAtom } from 'jotai/utils';
import { feedStateAtom, marketMinuteAtom, providerAtom, sessionAtom } from '../../market';
import { entriesAtom } from '../../user-data';
import { demoEntriesAtom } from '../demo';
import { refreshActions } from './actions';
import { refreshCloses } from './closes';
import { isSameJson, signOutsAtom } from './device-cache';
import { refreshRates } from './rates';

export const BENCHMARK_SYMBOL = '^GSPC';

export interface ReferenceState {
  status: 'loading' | 'ready' | 'failed';
  retry: () => void;
}

const HOUR_MS = 3_600_000;
const PENDING_RETRY_MS = 3_000;
const FAILED_RETRY_MS = 60_000;

/** The symbols that entries name, and a date before the first of them that seldom changes. */
const needsAtom = selectAtom(
  atom((get) => {
    const symbols = new Set<string>();
    let first = '9999';
    for (const entries of [get(entriesAtom), get(demoEntriesAtom) ?? []]) {
      for (const { symbol, to_symbol, purchased_on } of entries) {
        symbols.add(to_symbol ?? symbol);
        if (purchased_on < first) first = purchased_on;
      }
    }
    return { symbols: [...symbols].sort(), from: `${Number(first.slice(0, 4)) - 1}-12-15` };
  }),
  (needs) => needs,
  isSameJson,
);

/** Changes with each session, and hourly in the regular one, when a split first shows. */
const roundAtom = atom((get) => {
  const { session, hours } = get(sessionAtom);
  const hour = session === 'REGULAR' ? Math.floor(get(marketMinuteAtom) / HOUR_MS) : '';
  return `${hours.date} ${session} ${hour} ${get(signOutsAtom)}`;
});

/** The server has yet to name its provider, so nothing could be asked of it. */
const isFirstPollAtom = atom(
  (get) => get(providerAtom) === null && get(feedStateAtom) === 'loading',
);

/** Asks about each symbol once a round, and again while the server is still fetching it. */
function oncePerRound(): (
  round: string,
  symbols: string[],
  refresh: (due: string[]) => Promise<string[]>,
) => Promise<number> {
  const answeredIn = new Map<string, string>();
  return async (round, symbols, refresh) => {
    const due = symbols.filter((symbol) => answeredIn.get(symbol) !== round);
    const pending = new Set(await refresh(due));
    for (const symbol of due) if (!pending.has(symbol)) answeredIn.set(symbol, round);
    return pending.size;
  };
}

const askForActions = oncePerRound();
const askForCloses = oncePerRound();

/** `refresh` fills a device cache and resolves to how many symbols are still to come. */
function useReferenceQuery(
  key: unknown[],
  refresh: (provider: string) => Promise<number>,
  staleTime: number,
): ReferenceState {
  const provider = useAtomValue(providerAtom);
  const { data, isError, refetch } = useQuery({
    queryKey: [provider, 'reference', ...key],
    queryFn: () => {
      if (provider === null) throw new Error('The server has not yet named its provider');
      return refresh(provider);
    },
    staleTime,
    refetchInterval: ({ state }) => {
      if (state.status === 'error') return FAILED_RETRY_MS;
      // A provider that stays away is asked about less and less often.
      return state.data ? PENDING_RETRY_MS * state.dataUpdateCount : HOUR_MS;
    },
  });
  const isFirstPoll = useAtomValue(isFirstPollAtom);
  const isWaiting = data === undefined || data > 0;
  return {
    status: isError && !isFirstPoll ? 'failed' : isWaiting ? 'loading' : 'ready',
    retry: () => void refetch(),
  };
}

export function useBaseRates(): ReferenceState {
  const signOuts = useAtomValue(signOutsAtom);
  return useReferenceQuery(
    ['rates', signOuts],
    (provider) => refreshRates(provider).then(() => 0),
    HOUR_MS,
  );
}

export function useCorporateActions(): ReferenceState {
  const { symbols } = useAtomValue(needsAtom);
  const round = useAtomValue(roundAtom);
  return useReferenceQuery(
    ['actions', round, symbols],
    (provider) =>
      askForActions(`${provider} ${round}`, symbols, (due) => refreshActions(provider, due)),
    Infinity,
  );
}

export function useCloses(): ReferenceState {
  const { symbols: own, from } = useAtomValue(needsAtom);
  const round = useAtomValue(roundAtom);
  const symbols = own.length > 0 ? [...own, BENCHMARK_SYMBOL] : [];
  return useReferenceQuery(
    ['closes', round, from, symbols],
    (provider) =>
      askForCloses(`${provider} ${round} ${from}`, symbols, (due) =>
        refreshCloses(provider, due, from),
      ),
    Infinity,
  );
}
