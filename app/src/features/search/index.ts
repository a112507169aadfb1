import type { Feature } from '../../navigation';

export const search: Feature = {};
