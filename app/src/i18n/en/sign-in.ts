import type { signIn as ko } from '../ko/sign-in';

export const signIn: typeof ko = {};
