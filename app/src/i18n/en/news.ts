import type { news as ko } from '../ko/news';

export const news: typeof ko = {
  filter: 'Which news',
  all: 'All',
  mine: 'My stocks',
  sample: 'Sample',
  untranslated: 'Translation unavailable',
  related: 'Related news',
  loadMore: 'Show more',
  end: 'You have seen all the news',
  emptyTitle: 'No news yet',
  emptyMessage: 'New stories will appear here.',
  noStocksTitle: 'You have no stocks yet',
  noStocksMessage: 'This shows news about your watchlist and holdings.',
  addStocks: 'Find a stock',
  original: 'English original',
  openOriginal: 'Open original article',
  cannotOpen: 'The article could not be opened.',
  machineNote: 'This is a machine translation, and may differ from the original.',
  sampleNote: 'This is a made-up sample, not real news.',
  gone: 'This story is no longer available',
};
