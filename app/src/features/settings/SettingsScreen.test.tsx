import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';
import { cacheStorage, settingsStorage } from '../../platform/key-value';
import { knownSymbolsAtom, quotesAtom, rememberSymbols } from '../../state/market';
import { currencyAtom } from '../../state/preferences';
import { credentialsAtom, startSessionAtom } from '../../state/session';
import { useUserDataActions as userDataActions } from '../../state/user-data';
import { quoteOf, renderScreen } from '../../testing';
import { sessionOf } from '../../testing/session';
import { AttributionScreen } from './AttributionScreen';
import { SettingsScreen } from './SettingsScreen';

const store = getDefaultStore();
const press = async (text: string) => userEvent.press(await screen.findByText(text));
const agree = async () => userEvent.press(await screen.findByTestId('confirm-accept'));

test('a guest sets the currency and language, and is offered sign-in but no sign-out', async () => {
  const { navigated } = await renderScreen(<SettingsScreen />);
  await press('원화');
  await press('English');
  await press('Sign in');
  expect(store.get(currencyAtom)).toBe('KRW');
  expect(navigated).toMatchObject([{ name: 'SignIn' }]);
  expect(screen.queryByText('Sign out')).toBeNull();
});

test('a deletion that does not reach the server says so, and the user stays signed in', async () => {
  store.set(startSessionAtom, sessionOf());
  await renderScreen(<SettingsScreen />, { language: 'en' });
  await press('Delete account');
  await agree();
  expect(await screen.findByText(/^Could not delete your account/)).toBeOnTheScreen();
  expect(store.get(credentialsAtom)).not.toBeNull();
});

test('unsent edits are dropped only when the user says so', async () => {
  store.set(startSessionAtom, sessionOf());
  await userDataActions().addSymbol('AAPL');
  await renderScreen(<SettingsScreen />, { language: 'en' });
  await press('Sign out');
  await agree();
  await press('Cancel');
  expect(store.get(credentialsAtom)).not.toBeNull();

  await press('Sign out');
  await agree();
  await press('Discard them and sign out');
  await waitFor(() => {
    expect(store.get(credentialsAtom)).toBeNull();
  });
});

test('signing out clears the cached prices and names, and no setting', async () => {
  store.set(startSessionAtom, sessionOf());
  await cacheStorage.write('cache/sample/closes', { AAPL: [] });
  store.set(quotesAtom, new Map([['RARE', quoteOf('RARE')]]));
  rememberSymbols([{ ...store.get(knownSymbolsAtom).get('AAPL'), symbol: 'RARE' }]);
  await renderScreen(<SettingsScreen />, { language: 'en' });
  await press('Sign out');
  await agree();
  await screen.findByText('Signed out');
  expect(await cacheStorage.read('cache/sample/closes')).toBeUndefined();
  expect(store.get(quotesAtom).has('RARE')).toBe(false);
  expect(settingsStorage.getItem('seohak.symbols')).not.toContain('RARE');
  expect(settingsStorage.getItem('seohak.currency')).not.toBeNull();
});

test('the attribution names the provider in use', async () => {
  await renderScreen(<AttributionScreen />);
  expect(screen.getByText('샘플 데이터예요. 실제 시세가 아니에요.')).toBeOnTheScreen();
});
