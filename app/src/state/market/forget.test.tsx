import { getDefaultStore } from 'jotai';
import { quoteOf, seedMarket } from '../../testing';
import { forgetViewedSymbols, providerCache, quotesAtom, refreshMarket } from '.';

const savedSymbols = async () =>
  (await providerCache<{ quotes: { symbol: string }[] }>('market').read('sample'))?.quotes.map(
    ({ symbol }) => symbol,
  );

test('a forgotten quote is not saved again by the next poll', async () => {
  seedMarket([]);
  await refreshMarket();
  getDefaultStore().set(quotesAtom, new Map([['AAPL', quoteOf('AAPL')]]));
  await refreshMarket();
  expect(await savedSymbols()).toEqual(['AAPL']);

  await forgetViewedSymbols();
  await refreshMarket();
  expect(await savedSymbols()).toEqual([]);
});
