import { answerOf } from '@seohak/contract';
import { api, serverUrl } from '../../../state/api';
import type { ChatEvent } from '../wire';
import type { RoomTransport } from './room';

export const transport: RoomTransport = {
  fetchPage: (before) => answerOf(api.GET('/chat/messages', { params: { query: { before } } })),

  openSocket({ onOpen, onEvent, onClose }) {
    const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/chat/ws`);
    socket.onopen = onOpen;
    socket.onclose = onClose;
    socket.onmessage = ({ data }) => {
      onEvent(JSON.parse(data as string) as ChatEvent);
    };
    return () => {
      socket.close();
    };
  },
};
