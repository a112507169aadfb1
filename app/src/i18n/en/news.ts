import type { news as ko } from '../ko/news';

export const news: typeof ko = {};
