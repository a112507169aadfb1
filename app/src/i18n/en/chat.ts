import type { chat as ko } from '../ko/chat';

export const chat: typeof ko = {};
