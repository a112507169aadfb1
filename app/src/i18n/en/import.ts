import type { importing as ko } from '../ko/import';

export const importing: typeof ko = {};
