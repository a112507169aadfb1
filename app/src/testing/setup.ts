import type * as SyncTesting from '@seohak/sync/testing';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { answerRequest } from './fake-server';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual<object>('expo-crypto'),
  randomUUID: jest.requireActual<Crypto>('node:crypto').randomUUID.bind(null),
}));
jest.mock('expo-linking', () => ({ createURL: (path: string) => `seohak://${path}` }));
jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    getItem: (key: string) => values.get(key) ?? null,
    setItem: (key: string, value: string) => values.set(key, value),
    deleteItemAsync: (key: string) => Promise.resolve(void values.delete(key)),
  };
});
jest.mock('expo-sqlite/kv-store', () => {
  const values = new Map<string, string>();
  return {
    getItemSync: (key: string) => values.get(key) ?? null,
    setItemSync: (key: string, value: string) => values.set(key, value),
    removeItemSync: (key: string) => values.delete(key),
    getAllKeysAsync: () => Promise.resolve([...values.keys()]),
    multiRemove: (keys: string[]) => Promise.resolve(keys.forEach((key) => values.delete(key))),
    getItemAsync: (key: string) => Promise.resolve(values.get(key) ?? null),
    setItemAsync: (key: string, value: string) => Promise.resolve(void values.set(key, value)),
  };
});
jest.mock('../platform/store', () => {
  const { MemoryJournal } = jest.requireActual<typeof SyncTesting>('@seohak/sync/testing');
  return { openJournal: () => Promise.resolve(new MemoryJournal()) };
});

globalThis.fetch = answerRequest;
// A socket that never opens.
Object.assign(globalThis, { WebSocket: jest.fn(() => ({ close: jest.fn() })) });
setUpTests();
// With a cold cache, a lazily loaded chart is compiled while a test waits for it.
configure({ asyncUtilTimeout: 240_000 });
