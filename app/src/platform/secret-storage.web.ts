import type * as phone from './secret-storage';

/** A browser has no keychain. */
export const secretStorage: typeof phone.secretStorage = localStorage;
