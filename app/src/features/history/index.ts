import type { Feature } from '../../navigation';

export const history: Feature = {};
