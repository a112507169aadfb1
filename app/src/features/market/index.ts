import type { Feature } from '../../navigation';

export const market: Feature = {};
