import type { Feature } from '../../navigation';

export const news: Feature = {};
