import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { currencyAtom } from '../../state/preferences';
import {
  credentialsAtom,
  endTokenOnServer,
  syncProfile,
  tokensToEndAtom,
} from '../../state/session';
import { useErasedAccount } from './useErasedAccount';

const REFRESH_MS = 15_000;

/** Keeps the profile in step with the server, and finishes sign-outs and deletions. */
export function SessionKeeper(): null {
  const userId = useAtomValue(credentialsAtom)?.userId;
  const currency = useAtomValue(currencyAtom);
  const tokensToEnd = useAtomValue(tokensToEndAtom);

  useQuery({
    queryKey: ['profile', userId, currency],
    queryFn: () => syncProfile().then(() => null),
    enabled: userId !== undefined,
    refetchInterval: REFRESH_MS,
  });
  useQuery({
    queryKey: ['sign-out', tokensToEnd],
    queryFn: () => Promise.all(tokensToEnd.map(endTokenOnServer)),
    enabled: tokensToEnd.length > 0,
    refetchInterval: REFRESH_MS,
    gcTime: 0,
  });
  useErasedAccount();
  return null;
}
