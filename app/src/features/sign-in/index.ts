import type { Feature } from '../../navigation';

export const signIn: Feature = {};
