import type { market as ko } from '../ko/market';

export const market: typeof ko = {};
