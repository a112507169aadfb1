import { createClient } from '@seohak/contract';
import { atom, getDefaultStore } from 'jotai';
import { serverUrl } from '../../platform/server-address';
import { serverReachableAtom } from '../network';

export { queryClient } from './query-client';
export { serverUrl };

const store = getDefaultStore();

/** The sign-in token that requests carry. The session sets it. */
export const tokenAtom = atom<string | null>(null);

export async function fetchAndReport(request: Request): Promise<Response> {
  try {
    const response = await fetch(request);
    store.set(serverReachableAtom, true);
    return response;
  } catch (error) {
    store.set(serverReachableAtom, false);
    throw error;
  }
}

export const api = createClient({
  baseUrl: serverUrl,
  token: () => store.get(tokenAtom),
  fetch: fetchAndReport,
});
