import { answerOf, createClient } from '@seohak/contract';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { Room } from '../../app/src/features/chat/room/room';

/** The app's own chat client. Each new socket goes to the next URL, as behind a load balancer. */
export function enterRoom(urls: string[], { isFollowing = true } = {}) {
  let sockets = 0;
  let url = urls[0];
  const room = new Room({
    fetchPage: (before) =>
      answerOf(
        createClient({ baseUrl: url }).GET('/chat/messages', { params: { query: { before } } }),
      ),
    openSocket({ onOpen, onEvent, onClose }) {
      url = urls[sockets++ % urls.length];
      const socket = new WebSocket(`${url}/chat/ws`);
      socket.on('open', onOpen).on('close', onClose).on('error', onClose);
      socket.on('message', (frame) => onEvent(JSON.parse(String(frame))));
      return () => socket.close();
    },
  });
  room.setFollowing(isFollowing);
  room.enter();
  onTestFinished(() => room.leave());
  return { room, sockets: () => sockets };
}
