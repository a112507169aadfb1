import type { sync as ko } from '../ko/sync';

export const sync: typeof ko = {};
