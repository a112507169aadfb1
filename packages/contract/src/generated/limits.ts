// Generated from the server by `npm run generate`.

export const BASES_PER_CHANGE = 8;
export const CHANGES_PER_PUSH = 1000;
export const DOCUMENT_BYTES = 65536;
export const DOCUMENT_BYTES_PER_USER = 16777216;
export const ENTRIES_PER_USER = 500000;
export const MAX_HISTORY_SYMBOLS = 60;
export const MAX_NEWS_SYMBOLS = 600;
export const MAX_QUOTE_SYMBOLS = 600;
export const MAX_SEARCH_CHARS = 100;
export const MAX_SEARCH_RESULTS = 30;
export const NICKNAME_MAX_CHARS = 16;
export const NICKNAME_MIN_CHARS = 2;
export const NOTE_CHARACTERS = 500;
export const PUSH_BYTES = 1048576;
export const RECORDS_PER_PAGE = 1000;
export const SIGN_IN_CODE_COOLDOWN_SECONDS = 60;
export const SIGN_IN_CODE_DIGITS = 8;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const WATCHLIST_SYMBOLS = 50;
