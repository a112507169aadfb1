import type { Feature } from '../../navigation';

export const watchlist: Feature = {};
