import type { Feature } from '../../navigation';

export const dividends: Feature = {};
