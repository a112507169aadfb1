import type { search as ko } from '../ko/search';

export const search: typeof ko = {};
