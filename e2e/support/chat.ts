import { once } from 'node:events';
import { answerOf, type Schemas } from '@seohak/contract';
import { WebSocket } from 'ws';
import type { TestServer } from './server';
import { signIn, type TestUser } from './sign-in';

export const chatSocketUrl = (server: TestServer) => `ws://127.0.0.1:${server.port}/chat/ws`;

/** An open chat socket that keeps every event but the heartbeats. */
export async function listen(server: TestServer) {
  const socket = new WebSocket(chatSocketUrl(server));
  const events: Schemas['ChatEvent'][] = [];
  socket.on('message', (frame) => {
    const event = JSON.parse(String(frame));
    if (event.event !== 'heartbeat') events.push(event);
  });
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return { socket, events, closed };
}

/** Posts as if the user's last message were long past. */
export async function say(server: TestServer, user: TestUser, body: string) {
  await server.sql('UPDATE chat_authors SET last_message_at = NULL WHERE user_id = $1', [
    user.profile.id,
  ]);
  return answerOf(user.api.POST('/chat/messages', { body: { body } }));
}

export const report = (user: TestUser, message: { id: string }) =>
  answerOf(user.api.POST('/reports', { body: { message_id: message.id } }));

export const decide = (user: TestUser, action: 'hide' | 'restore', { id }: { id: string }) =>
  answerOf(user.api.POST(`/chat/moderation/messages/{id}/${action}`, { params: { path: { id } } }));

export async function signInModerator(server: TestServer, nickname?: string) {
  const moderator = await signIn(server, { nickname });
  await server.command('moderator', 'grant', moderator.profile.id);
  return moderator;
}

export const signInMany = (server: TestServer, count: number) =>
  Promise.all(Array.from({ length: count }, () => signIn(server)));

/** Stores `count` messages by the user, "message 1" and up, a minute apart and ending an hour ago. */
export async function seedHistory(server: TestServer, user: TestUser, count: number) {
  const { author_id } = await answerOf(user.api.GET('/chat/me'));
  await server.sql(
    `INSERT INTO chat_messages (id, author_id, body, created_at)
     SELECT gen_random_uuid(), $1, 'message ' || n || repeat(' and more', n % 7 * 2),
       now() - make_interval(mins => $2::int - n + 60)
     FROM generate_series(1, $2::int) n`,
    [author_id, count],
  );
}

/** The whole history as a guest pages through it, oldest first. */
export async function readHistory(server: TestServer) {
  const messages: Schemas['ChatMessage'][] = [];
  for (let hasOlder = true; hasOlder;) {
    const query = { before: messages.at(-1)?.id };
    const page = await answerOf(server.api.GET('/chat/messages', { params: { query } }));
    messages.push(...page.items);
    hasOlder = page.has_older;
  }
  return messages.reverse();
}
