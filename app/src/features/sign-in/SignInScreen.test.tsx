import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import * as AppleAuthentication from 'expo-apple-authentication';
import * as SecureStore from 'expo-secure-store';
import { getDefaultStore } from 'jotai';
import { Platform } from 'react-native';
import { credentialsAtom, endSession } from '../../state/session';
import { renderScreen, serve } from '../../testing';
import { sessionOf } from '../../testing/session';
import { sentCodeAtom } from './sent-code';
import { SignInScreen } from './SignInScreen';

jest.mock('expo-secure-store', () => ({ getItem: jest.fn(), setItem: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual<object>('expo-apple-authentication'),
  AppleAuthenticationButton: 'AppleAuthenticationButton',
  signInAsync: jest.fn(),
}));

const store = getDefaultStore();
const newcomer = sessionOf({ nickname_chosen: false });

beforeEach(() => {
  endSession();
  store.set(sentCodeAtom, null);
});

test('takes an address and a code, keeps the token in secure storage, and checks the nickname', async () => {
  serve('POST /auth/code', { challenge: 'challenge' });
  serve('POST /auth/verify', newcomer);
  await renderScreen(<SignInScreen />);
  await fireEventAsync.changeText(screen.getByLabelText('이메일'), 'ant@example.com');
  await userEvent.press(screen.getByText('인증번호 받기'));
  await fireEventAsync.changeText(await screen.findByTestId('sign-in-code'), '1234 5678');

  await fireEventAsync.changeText(await screen.findByTestId('nickname-input'), 'ㅋ');
  await userEvent.press(screen.getByText('저장'));
  expect(
    await screen.findByText('한글, 영문, 숫자, 밑줄(_)로 2~16자를 입력해 주세요.'),
  ).toBeOnTheScreen();
  expect(SecureStore.setItem).toHaveBeenLastCalledWith(
    'seohak.session',
    expect.stringContaining(newcomer.token),
    expect.anything(),
  );
});

test('stays a guest and offers a retry when the server is unreachable', async () => {
  await renderScreen(<SignInScreen />, { language: 'en' });
  await userEvent.press(screen.getByText('Send code'));
  expect(await screen.findByText('Retry')).toBeOnTheScreen();
  expect(store.get(credentialsAtom)).toBeNull();
});

test("shows only the providers that are set up for this platform, and uses Apple's sheet on iOS", async () => {
  serve('GET /auth/providers', {
    apple: { bundle_id: 'app.seohak' },
    google: { android: 'android.example' },
  });
  const [offered, absent] = Platform.OS === 'ios' ? ['apple', 'google'] : ['google', 'apple'];
  await renderScreen(<SignInScreen />);
  const button = await screen.findByTestId(`sign-in-${offered}`);
  expect(screen.queryByTestId(`sign-in-${absent}`)).toBeNull();
  if (Platform.OS !== 'ios') return;

  const credential = { identityToken: 'token', authorizationCode: 'code' };
  jest
    .mocked(AppleAuthentication.signInAsync)
    .mockResolvedValue(credential as AppleAuthentication.AppleAuthenticationCredential);
  let sent: unknown;
  serve('POST /auth/apple', async (request: Request) => {
    sent = await request.json();
    return newcomer;
  });
  await fireEventAsync.press(button);
  await screen.findByTestId('nickname-input');
  expect(sent).toMatchObject({ identity_token: 'token', authorization_code: 'code' });
});
