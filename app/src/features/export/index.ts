import type { Feature } from '../../navigation';

export const exporting: Feature = {};
