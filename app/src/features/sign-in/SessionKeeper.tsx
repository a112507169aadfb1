import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { currencyAtom } from '../../state/preferences';
import {
  credentialsAtom,
  endTokenOnServer,
  syncProfile,
  tokensToEndAtom,
} from '../../state/session';

const REFRESH_MS = 15_000;

/** Keeps the profile and the currency in step with the server, and delivers sign-outs made offline. */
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
  return null;
}
