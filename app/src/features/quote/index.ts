import type { Feature } from '../../navigation';

export const quote: Feature = {};
