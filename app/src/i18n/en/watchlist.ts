import type { watchlist as ko } from '../ko/watchlist';

export const watchlist: typeof ko = {};
