import type { Feature } from '../../navigation';

export const chat: Feature = {};
