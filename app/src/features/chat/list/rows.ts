import { koreaDate } from '../../../i18n/format-time';
import type { History } from '../room/history';
import type { ChatMessage, Standing } from '../wire';

export interface MessageRow {
  kind: 'message';
  key: string;
  message: ChatMessage;
  isOwn: boolean;
  hasMenu: boolean;
}

export type Row = MessageRow | { kind: 'day'; key: string; date: string };

/** What the viewer sees: no blocked author, and a separator where a day begins in Korea. */
export function toRows({ messages, hasOlder }: History, standing: Standing | undefined): Row[] {
  const blocked = new Set<string | null>(standing?.blocked.map(({ author_id }) => author_id));
  const rows: Row[] = [];
  let previousDate: string | null = null;
  for (const message of messages) {
    if (blocked.has(message.author_id)) continue;
    const date = koreaDate(Date.parse(message.created_at));
    // The oldest loaded day may have begun earlier, and its separator would move with each page.
    if (previousDate === null ? !hasOlder : date !== previousDate) {
      rows.push({ kind: 'day', key: date, date });
    }
    previousDate = date;
    const isOwn = message.author_id === standing?.author_id;
    const hasMenu = !isOwn || standing.is_moderator;
    rows.push({ kind: 'message', key: message.id, message, isOwn, hasMenu });
  }
  return rows;
}

export function nicknameOf(message: ChatMessage, texts: { deletedUser: string }): string {
  return message.author_id === null ? texts.deletedUser : message.nickname;
}

const MOST_LINES = 10;

/** Joins the lines past the tenth, so that one message cannot fill the screen. */
export function limitLines(body: string): string {
  const lines = body.split(/\s*[\n\r\u2028\u2029]\s*/);
  return [...lines.slice(0, MOST_LINES - 1), lines.slice(MOST_LINES - 1).join(' ')]
    .join('\n')
    .trimEnd();
}
