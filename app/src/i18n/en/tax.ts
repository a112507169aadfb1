import type { tax as ko } from '../ko/tax';

export const tax: typeof ko = {};
