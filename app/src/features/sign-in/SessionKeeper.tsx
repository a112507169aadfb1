import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useEffect, useEffectEvent } from 'react';

import { useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { currencyAtom } from '../../state/preferences';
import {
  credentialsAtom,
  endTokenOnServer,
  signedOutByServerAtom,
  syncProfile,
  tokensToEndAtom,
} from '../../state/session';
import { toast } from '../../ui';

const REFRESH_MS = 15_000;

/** Keeps the profile and the currency in step with the server, and delivers sign-outs made offline. */
export function SessionKeeper(): null {
  const t = useMessages('signIn');
  const navigation = useAppNavigation();
  const userId = useAtomValue(credentialsAtom)?.userId;
  const currency = useAtomValue(currencyAtom);
  const tokensToEnd = useAtomValue(tokensToEndAtom);
  const signedOutByServer = useAtomValue(signedOutByServerAtom);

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

  const announceSignOut = useEffectEvent(() => {
    toast.error(t.expired, {
      action: {
        label: t.title,
        onClick: () => {
          navigation.navigate('SignIn');
        },
      },
    });
  });
  useEffect(() => {
    if (signedOutByServer) announceSignOut();
  }, [signedOutByServer]);
  return null;
}
