import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';
import { startSessionAtom } from '../../state/session';
import { renderScreen, serve } from '../../testing';
import { sessionOf } from '../../testing/session';
import { ChatScreen } from './ChatScreen';

const message = {
  id: 'm1',
  author_id: 'other',
  nickname: '새벽매수',
  from_moderator: false,
  body: '$TSLA 프리마켓부터 강하네요',
  ticker: null,
  created_at: '2027-01-06T12:16:00.000000Z',
};

async function enterRoom(ticker: string | null = null) {
  const socket = { onopen() {}, onclose() {}, close() {} };
  globalThis.WebSocket = jest.fn(() => socket) as never;
  serve('GET /chat/messages', { items: [{ ...message, ticker }], has_older: false });
  const rendered = await renderScreen(<ChatScreen />);
  await act(async () => socket.onopen());
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  fireEvent(await screen.findByTestId('chat-list'), 'layout', { nativeEvent: { layout } });
  await screen.findByText(message.body);
  return { ...rendered, socket };
}

function signIn(standing = {}) {
  getDefaultStore().set(startSessionAtom, sessionOf());
  serve('GET /chat/me', {
    author_id: 'me',
    is_moderator: false,
    muted_until: null,
    blocked: [],
    ...standing,
  });
}

test('a guest reads in Korea time, and is asked to sign in', async () => {
  const { navigated, socket } = await enterRoom('TSLA');
  expect(screen.getByText('21:16')).toBeTruthy();
  expect(screen.getByText('$TSLA')).toBeTruthy();
  fireEvent.press(screen.getByText('로그인하고 채팅하기'));
  expect(navigated).toMatchObject([{ name: 'SignIn' }]);

  await act(async () => socket.onclose());
  expect(screen.getByText(/다시 연결하는 중…/)).toBeTruthy();
});

test('a failed send keeps its text, and its retry keeps its id', async () => {
  signIn();
  await enterRoom();
  const posts: { id: string }[] = [];
  serve('POST /chat/messages', async (request: Request) => {
    const post = await request.json();
    return posts.push(post) === 1
      ? new Response(JSON.stringify({ code: 'unavailable', message: '' }), { status: 503 })
      : {
          ...message,
          ...post,
          author_id: 'me',
          ticker: null,
          created_at: '2027-01-06T12:17:00.000000Z',
        };
  });
  const input = screen.getByTestId('chat-input');
  fireEvent.changeText(input, ' 가자🚀 ');
  expect(screen.getByText('3/300')).toBeTruthy();

  fireEvent.press(screen.getByLabelText('보내기'));
  await screen.findByTestId('chat-error');
  expect(input.props.value).toBe(' 가자🚀 ');
  fireEvent.press(screen.getByLabelText('보내기'));
  await waitFor(() => expect(input.props.value).toBe(''));
  expect(posts).toEqual(Array(2).fill({ id: expect.any(String), body: '가자🚀' }));
  expect(posts[0]).toEqual(posts[1]);
});

test('a moderator’s menu and review sheet open', async () => {
  signIn({ is_moderator: true });
  serve('GET /chat/moderation/queue', {
    items: [{ ...message, id: 'm0', body: '신고된 글' }],
    total: 1,
  });
  await enterRoom();
  fireEvent(screen.getByText(message.body), 'longPress');
  for (const action of ['신고', '사용자 차단', '숨기기', '채팅 제한']) {
    expect(screen.getByText(action)).toBeTruthy();
  }
  fireEvent.press(screen.getByLabelText('닫기'));
  fireEvent.press(await screen.findByText('신고로 숨겨진 메시지 1개'));
  expect(await screen.findByText('신고된 글')).toBeTruthy();
});
