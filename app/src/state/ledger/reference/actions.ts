import { answerOf, MAX_HISTORY_SYMBOLS, type Schemas } from '@seohak/contract';
import { atom } from 'jotai';
import { api } from '../../api';
import { inBatches } from '../../market/demand';
import { deviceCache } from './device-cache';

type ActionsBySymbol = Record<string, Schemas['CorporateActions']>;

// One value for all symbols, so that it is read while the entries still are.
const KEY = 'all';

const cache = deviceCache<ActionsBySymbol>('corporate-actions');

/** The splits and dividends that the provider knows. */
export const corporateActionsAtom = atom((get) =>
  Object.values(get(cache.valuesAtom).get(KEY) ?? {}),
);

export async function loadActions(provider: string): Promise<ActionsBySymbol> {
  return (await cache.load(provider, [KEY])).get(KEY) ?? {};
}

/** Resolves to the symbols that the server is still fetching. */
export async function refreshActions(provider: string, symbols: string[]): Promise<string[]> {
  const answers = await Promise.all(
    inBatches(symbols, MAX_HISTORY_SYMBOLS).map((batch) =>
      answerOf(api.GET('/history/actions', { params: { query: { symbols: batch.join(',') } } })),
    ),
  );
  const fresh = answers
    .flatMap((answer) => (answer.provider === provider ? answer.items : []))
    .map((actions) => [actions.symbol, actions] as const);
  const merged = { ...(await loadActions(provider)), ...Object.fromEntries(fresh) };
  await cache.save(provider, new Map([[KEY, merged]]));
  return answers.flatMap(({ pending }) => pending);
}
