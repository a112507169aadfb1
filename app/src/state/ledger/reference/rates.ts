import { addDays, answerOf, type Schemas } from '@seohak/contract';
import { type CalendarValues, extendCalendar, type RateTable } from '@seohak/ledger';
import { atom } from 'jotai';
import { api } from '../../api';
import { deviceCache } from './device-cache';

type Source = Schemas['BaseRates']['source'];
type SavedRates = CalendarValues & { source: Source };

const KEY = 'USDKRW';
const SOURCES = { ecos: 'official', ecb: 'estimated', sample: 'sample' } as const;

const cache = deviceCache<SavedRates>('base-rates');

export const serverRatesAtom = atom((get): RateTable | null => {
  const saved = get(cache.valuesAtom).get(KEY);
  return saved ? { ...saved, source: SOURCES[saved.source] } : null;
});

export async function loadRates(provider: string): Promise<SavedRates | undefined> {
  return (await cache.load(provider, [KEY])).get(KEY);
}

function fetchRates(from?: string): Promise<SavedRates> {
  return answerOf(api.GET('/history/rates', { params: { query: { from } } }));
}

/** Asks only for the days after those held, unless the server has changed its source. */
export async function refreshRates(provider: string): Promise<void> {
  const saved = await loadRates(provider);
  const from = saved?.start ? addDays(saved.start, saved.values.length - 1) : undefined;
  let rates = await fetchRates(from);
  if (saved && from) {
    rates =
      rates.source === saved.source
        ? { ...saved, ...extendCalendar(saved, rates) }
        : await fetchRates();
  }
  // The server may have switched between sample and live data since it last said which it serves.
  if ((rates.source === 'sample') !== (provider === 'sample')) return;
  await cache.save(provider, new Map([[KEY, rates]]));
}
