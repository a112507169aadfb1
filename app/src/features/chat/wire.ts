import type { Schemas } from '@seohak/contract';

export type ChatMessage = Schemas['ChatMessage'];
export type ChatEvent = Schemas['ChatEvent'];
export type ChatPage = Schemas['ChatPage'];
export type Standing = Schemas['ChatStanding'];
/** Someone whose account still exists. */
export type Author = Schemas['BlockedAuthor'];
