import type { settings as ko } from '../ko/settings';

export const settings: typeof ko = {};
