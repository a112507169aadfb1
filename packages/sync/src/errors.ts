type UserDataErrorCode = 'store_failed' | 'watchlist_full' | 'ledger_full' | 'invalid';

/** An edit was not saved, and nothing of it was. */
export class UserDataError extends Error {
  constructor(
    readonly code: UserDataErrorCode,
    options?: ErrorOptions,
  ) {
    super(`The edit was not saved: ${code}`, options);
  }
}

export const isStoreFailure = (error: unknown): boolean =>
  error instanceof UserDataError && error.code === 'store_failed';
