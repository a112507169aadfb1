import type { Feature } from '../../navigation';

export const importing: Feature = {};
