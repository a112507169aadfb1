import type { ChatEvent, ChatMessage } from '../wire';

/** An unbroken run of the room's messages, oldest first, that ends with the newest. */
export interface History {
  messages: readonly ChatMessage[];
  hasOlder: boolean;
}

/** The server's order. Its instants have a fixed width, so they compare as text. */
export function isBefore(a: ChatMessage, b: ChatMessage): boolean {
  return a.created_at === b.created_at ? a.id < b.id : a.created_at < b.created_at;
}

/** Applying an event that the history already reflects changes nothing. */
export function applyEvent(history: History, { event, payload }: ChatEvent): History {
  const { messages } = history;
  switch (event) {
    case 'new_message':
    case 'restore_message':
      return insert(history, payload);
    case 'hide_message':
      return { ...history, messages: messages.filter(({ id }) => id !== payload.id) };
    case 'forget_author':
      return {
        ...history,
        messages: messages.map((message) =>
          message.author_id === payload.author_id
            ? { ...message, author_id: null, from_moderator: false }
            : message,
        ),
      };
    default:
      return history;
  }
}

export function keepNewest(history: History, count: number): History {
  return history.messages.length > count
    ? { messages: history.messages.slice(-count), hasOlder: true }
    : history;
}

function insert(history: History, message: ChatMessage): History {
  const { messages, hasOlder } = history;
  const next = messages.findIndex((other) => isBefore(message, other));
  const at = next === -1 ? messages.length : next;
  const isKnown = messages[at - 1]?.id === message.id;
  // Ahead of the run it would leave a gap; it comes with its page.
  const isOlderThanLoaded = at === 0 && hasOlder && messages.length > 0;
  if (isKnown || isOlderThanLoaded) return history;
  return { hasOlder, messages: [...messages.slice(0, at), message, ...messages.slice(at)] };
}
