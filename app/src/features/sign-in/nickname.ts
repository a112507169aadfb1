import { NICKNAME_MAX_CHARS, NICKNAME_MIN_CHARS } from '@seohak/contract';

const SHAPE = new RegExp(`^[가-힣A-Za-z0-9_]{${NICKNAME_MIN_CHARS},${NICKNAME_MAX_CHARS}}$`);

/** Only the server knows whether a name is reserved or taken. */
export function isWellFormedNickname(typed: string): boolean {
  return SHAPE.test(typed.trim().normalize('NFKC'));
}
