import type { quote as ko } from '../ko/quote';

export const quote: typeof ko = {};
