import type { Feature } from '../../navigation';

export const tax: Feature = {};
