import { answerOf, MAX_QUOTE_SYMBOLS } from '@seohak/contract';
import { getDefaultStore } from 'jotai';
import { api } from '../api';
import { foregroundAtom, onlineAtom, serverReachableAtom } from '../network';
import {
  answeredSymbolsAtom,
  feedStateAtom,
  overviewAtom,
  quotesAtom,
  updatedAtAtom,
} from './atoms';
import { clockShiftAtom, marketNow, tickClock } from './clock';
import { clockShift } from './clock-shift';
import { Demand, inBatches } from './demand';
import { mergeQuotes } from './merge-quotes';
import { adoptProvider, restoreLastSnapshot, saveSnapshot } from './snapshot';
import { loadSparklines, sparklineDemand } from './sparklines';

const POLL_MS = 15_000;
const SPARKLINE_POLL_MS = 120_000;
/** The server prices a symbol that is new to it within this time. */
const FIRST_PRICE_MS = 2000;
const RECONNECT_MS = 500;

const store = getDefaultStore();

/** The server's revision at which each held quote was last confirmed. */
const revisions = new Map<string, number>();

async function expectFrom(provider: string): Promise<void> {
  if (!(await adoptProvider(provider))) return;
  revisions.clear();
  void refreshSparklines();
}

/** Resolves to whether the server calls the prices stale. */
async function loadOverview(): Promise<boolean> {
  const overview = await answerOf(api.GET('/market'));
  await expectFrom(overview.provider);
  store.set(overviewAtom, overview);
  store.set(clockShiftAtom, clockShift(overview, Date.now()));
  tickClock();
  return overview.stale;
}

async function loadQuotes(symbols: string[], since?: number): Promise<boolean> {
  const { quotes, unpriced, provider, revision, stale } = await answerOf(
    api.GET('/quotes', { params: { query: { symbols: symbols.join(','), since } } }),
  );
  await expectFrom(provider);
  const priced = new Set(quotes.map(({ symbol }) => symbol));
  // A whole answer also leaves out the symbols that are no longer listed.
  const gone = since === undefined ? symbols.filter((symbol) => !priced.has(symbol)) : unpriced;
  for (const symbol of symbols) revisions.set(symbol, revision);
  for (const symbol of gone) revisions.delete(symbol);
  store.set(quotesAtom, (held) => mergeQuotes(held, quotes, stale ? [] : gone));
  store.set(answeredSymbolsAtom, (answered) =>
    symbols.every((symbol) => answered.has(symbol)) ? answered : new Set([...answered, ...symbols]),
  );
  return stale;
}

/** Asks for whole quotes where none is held, and only for the changed ones among the rest. */
function requestQuotes(symbols: string[]): Promise<boolean>[] {
  const batches = (confirmed: boolean): string[][] =>
    inBatches(
      symbols.filter((symbol) => revisions.has(symbol) === confirmed),
      MAX_QUOTE_SYMBOLS,
    );
  return [
    ...batches(false).map((batch) => loadQuotes(batch)),
    ...batches(true).map((batch) =>
      loadQuotes(batch, Math.min(...batch.map((symbol) => revisions.get(symbol) ?? 0))),
    ),
  ];
}

async function poll(): Promise<void> {
  const answers = await Promise.allSettled([loadOverview(), ...requestQuotes(quoteDemand.symbols)]);
  if (answers.every((answer) => answer.status === 'fulfilled' && !answer.value)) {
    store.set(feedStateAtom, 'live');
    store.set(updatedAtAtom, marketNow());
  } else {
    store.set(feedStateAtom, store.get(serverReachableAtom) ? 'delayed' : 'unreachable');
  }
  await saveSnapshot();
}

/** A failure here is left for the next poll to report. */
async function loadNewlyNeeded(symbols: string[]): Promise<void> {
  await Promise.allSettled(requestQuotes(symbols));
  await saveSnapshot();
  const unpriced = symbols.filter((symbol) => !revisions.has(symbol));
  if (!store.get(onlineAtom)) return;
  quoteDemand.retry(
    unpriced,
    FIRST_PRICE_MS,
    (rest) => void Promise.allSettled(requestQuotes(rest)),
  );
}

export const quoteDemand = new Demand((symbols) => void loadNewlyNeeded(symbols));

async function refreshSparklines(): Promise<void> {
  await loadSparklines(sparklineDemand.symbols);
}

/** Fetches every price on screen afresh. It never rejects: `feedStateAtom` tells how it went. */
export async function refreshMarket(): Promise<void> {
  revisions.clear();
  await Promise.all([poll(), refreshSparklines()]);
}

/** Paints the saved prices, then polls while the app is in the foreground. Returns its stop. */
export function startFeed(): () => void {
  restoreLastSnapshot();

  let timers: ReturnType<typeof setInterval>[] = [];
  const pause = (): void => {
    timers.forEach(clearInterval);
    timers = [];
  };
  const resume = (): void => {
    pause();
    if (!store.get(foregroundAtom)) return;
    timers = [
      setInterval(() => void poll(), POLL_MS),
      setInterval(() => void refreshSparklines(), SPARKLINE_POLL_MS),
      setInterval(tickClock, 1000),
    ];
    tickClock();
    void refreshMarket();
  };
  const stops = [
    pause,
    store.sub(foregroundAtom, resume),
    store.sub(onlineAtom, () => {
      if (!store.get(onlineAtom) || store.get(feedStateAtom) === 'live') return;
      // After a pause, or a connection that fails every other request would be asked without end.
      timers.push(setTimeout(resume, RECONNECT_MS));
    }),
  ];
  resume();
  return () => {
    for (const stop of stops) stop();
  };
}
