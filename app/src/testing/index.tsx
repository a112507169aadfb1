import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';
import type { ReactElement } from 'react';
import type { Language } from '../i18n';
import { Providers } from '../shell/Providers';
import { queryClient } from '../state/api';
import { providerAtom } from '../state/market';
import { adoptProvider } from '../state/market/snapshot';
import { serverReachableAtom } from '../state/network';
import { languageChoiceAtom } from '../state/preferences';
import { Toasts } from '../ui';

export { serve } from './fake-server';
export { appleInPreMarket, quoteOf, seedMarket, setClock } from './market';

const Stack = createNativeStackNavigator();

// Collection timers would keep Jest alive, and retries would only slow a failing request down.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity, retry: false },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

// Otherwise the first answer would replace a test's prices with the device's empty copy.
beforeAll(() => adoptProvider('sample'));

beforeEach(() => {
  queryClient.clear();
  getDefaultStore().set(providerAtom, 'sample');
  getDefaultStore().set(serverReachableAtom, true);
});

/**
 * Draws one screen inside the app's providers, in Korean unless told otherwise.
 * `navigated` lists what it asked to open, as `{ name, params }`.
 */
export async function renderScreen(
  element: ReactElement,
  { language = 'ko' }: { language?: Language } = {},
): Promise<{ navigated: unknown[] }> {
  const navigated: unknown[] = [];
  getDefaultStore().set(languageChoiceAtom, language);
  await renderAsync(
    <Providers>
      <NavigationContainer onUnhandledAction={({ payload }) => navigated.push(payload)}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="UnderTest">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
      <Toasts />
    </Providers>,
  );
  return { navigated };
}
