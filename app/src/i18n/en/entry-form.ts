import type { entryForm as ko } from '../ko/entry-form';

export const entryForm: typeof ko = {};
