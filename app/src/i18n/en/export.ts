import type { exporting as ko } from '../ko/export';

export const exporting: typeof ko = {};
