import { WATCHLIST_SYMBOLS } from '@seohak/contract';
import type { watchlist as ko } from '../ko/watchlist';

export const watchlist: typeof ko = {
  add: 'Add a stock',
  emptyTitle: 'Add your first stock',
  emptyMessage: 'See its price and how the day is going at a glance.',
  search: 'Search',
  popular: 'Popular stocks',
  inviteTitle: 'Start your watchlist',
  openWatchlist: 'Open watchlist',
  full: `A watchlist holds up to ${WATCHLIST_SYMBOLS} stocks.`,
  remove: (name) => `Delete ${name}`,
  removed: (name) => `Removed ${name}`,
  undo: 'Undo',
  move: (name) => `Move ${name}`,
  moves: { top: 'Move to top', up: 'Move up', down: 'Move down', bottom: 'Move to bottom' },
  pending: 'Waiting to sync',
  unreadable: 'The watchlist saved on this device could not be read.',
};
