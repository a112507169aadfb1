import { addDays, answerOf, MAX_HISTORY_SYMBOLS, type Schemas } from '@seohak/contract';
import {
  calendarSeries,
  type CalendarValues,
  type DailySeries,
  extendCalendar,
} from '@seohak/ledger';
import { api } from '../../api';
import { inBatches } from '../../market/demand';
import { deviceCache, isSameJson } from './device-cache';

export interface SavedCloses extends CalendarValues {
  /** The first date that was asked for. */
  from: string;
  /** The splits that the values are adjusted for. */
  splits: Schemas['Closes']['splits'];
}

const cache = deviceCache<SavedCloses>('closes');
const parsed = new WeakMap<SavedCloses, DailySeries>();

export const savedClosesAtom = cache.valuesAtom;

export function seriesOf(closes: SavedCloses): DailySeries {
  const series = parsed.get(closes) ?? calendarSeries(closes);
  parsed.set(closes, series);
  return series;
}

async function fetchCloses(
  provider: string,
  wanted: ReadonlyMap<string, string>,
): Promise<{ items: (SavedCloses & { symbol: string })[]; pending: string[] }> {
  const fromOf = (symbol: string): string => wanted.get(symbol) ?? '';
  const byDate = [...wanted.keys()].sort((a, b) => (fromOf(a) < fromOf(b) ? -1 : 1));
  const answers = await Promise.all(
    inBatches(byDate, MAX_HISTORY_SYMBOLS).map(async (batch) => {
      const query = { symbols: batch.join(','), from: fromOf(batch[0] ?? '') };
      const answer = await answerOf(api.GET('/history/closes', { params: { query } }));
      const items = answer.provider === provider ? answer.items : [];
      return {
        items: items.map((item) => ({ ...item, from: query.from })),
        pending: answer.pending,
      };
    }),
  );
  return {
    items: answers.flatMap(({ items }) => items),
    pending: answers.flatMap(({ pending }) => pending),
  };
}

/**
 * Adds the latest days to the closes held. A symbol is fetched whole when earlier days are needed,
 * or when a new split has restated them. Resolves to the symbols that the server is still fetching.
 */
export async function refreshCloses(
  provider: string,
  symbols: string[],
  from: string,
): Promise<string[]> {
  const saved = await cache.load(provider, symbols);
  const latest = new Map<string, string>();
  const whole = new Map<string, string>();
  for (const symbol of symbols) {
    const held = saved.get(symbol);
    if (!held?.start || held.from > from) whole.set(symbol, from);
    else latest.set(symbol, addDays(held.start, held.values.length - 1));
  }

  const updated = new Map<string, SavedCloses>();
  const added = await fetchCloses(provider, latest);
  for (const item of added.items) {
    const held = saved.get(item.symbol);
    if (!held || !isSameJson(held.splits, item.splits)) whole.set(item.symbol, from);
    else updated.set(item.symbol, { ...held, ...extendCalendar(held, item) });
  }
  const fetched = await fetchCloses(provider, whole);
  for (const item of fetched.items) updated.set(item.symbol, item);
  await cache.save(provider, updated);
  return [...added.pending, ...fetched.pending];
}
