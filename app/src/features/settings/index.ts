import type { Feature } from '../../navigation';

export const settings: Feature = {};
