import type { portfolio as ko } from '../ko/portfolio';

export const portfolio: typeof ko = {};
