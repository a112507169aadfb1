import type { Feature } from '../../navigation';

export const sync: Feature = {};
