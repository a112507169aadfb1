import {
  answerOf,
  SIGN_IN_CODE_COOLDOWN_SECONDS,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@seohak/contract';
import { api } from '../../state/api';
import { storedAtom } from '../../state/preferences';

export interface SentCode {
  email: string;
  challenge: string;
  sentAt: number;
}

/** Stored, since a phone may close the app while the user is reading the mail. */
export const sentCodeAtom = storedAtom<SentCode | null>('sentCode', null);

export async function sendCode(email: string): Promise<SentCode> {
  const { challenge } = await answerOf(api.POST('/auth/code', { body: { email } }));
  return { email, challenge, sentAt: Date.now() };
}

export function isUsable(sent: SentCode): boolean {
  return Date.now() - sent.sentAt < SIGN_IN_CODE_LIFETIME_MINUTES * 60_000;
}

export function secondsUntilResend(sentAt: number): number {
  const elapsed = Math.floor(Math.abs(Date.now() - sentAt) / 1000);
  return Math.max(0, SIGN_IN_CODE_COOLDOWN_SECONDS - elapsed);
}
