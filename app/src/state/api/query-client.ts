import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { type Atom, getDefaultStore } from 'jotai';
import { foregroundAtom, onlineAtom } from '../network';

function follow(source: Atom<boolean>) {
  return (report: (value: boolean) => void): (() => void) => {
    const store = getDefaultStore();
    return store.sub(source, () => {
      report(store.get(source));
    });
  };
}

focusManager.setEventListener(follow(foregroundAtom));
onlineManager.setEventListener(follow(onlineAtom));

// Offline, a request fails and the screen says so, instead of waiting behind a skeleton.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: 1 },
    mutations: { networkMode: 'always' },
  },
});
