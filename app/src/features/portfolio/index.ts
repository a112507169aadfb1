import type { Feature } from '../../navigation';

export const portfolio: Feature = {};
