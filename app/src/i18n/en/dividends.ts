import type { dividends as ko } from '../ko/dividends';

export const dividends: typeof ko = {};
