import type { history as ko } from '../ko/history';

export const history: typeof ko = {};
