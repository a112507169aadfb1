import type { search as ko } from '../ko/search';

export const search: typeof ko = {
  title: 'Symbol Search',
  placeholder: 'Name or symbol',
  choose: 'Choose a stock',
  popular: 'Popular stocks',
  noResults: 'No stocks found',
  noResultsHint: 'Try a name or a symbol, such as Nvidia or NVDA.',
  partial: 'The server could not be reached, so only stocks saved on this device were searched.',
  add: (symbol) => `Add ${symbol} to watchlist`,
  added: (symbol) => `${symbol} is in your watchlist`,
};
