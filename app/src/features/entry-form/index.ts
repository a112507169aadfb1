import type { Feature } from '../../navigation';

export const entryForm: Feature = {};
