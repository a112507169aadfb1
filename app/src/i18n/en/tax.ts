import type { tax as ko } from '../ko/tax';

export const tax: typeof ko = {
  defaultAccount: 'Default account',
  unnamedAccount: 'Unnamed account',
};
