import { answerOf } from '@seohak/contract';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n';
import { askApple, askGoogle, clientIdsOf } from '../../platform/identity-providers';
import { api } from '../../state/api';
import type { Session } from '../../state/session';
import { Notice, Text } from '../../ui';
import { type Provider, ProviderButton } from './ProviderButton';
import { useAttempt } from './useAttempt';

/** Each gives null if the user backed out. */
const signInWith: Record<Provider, (clientId: string) => Promise<Session | null>> = {
  async apple(clientId) {
    const body = await askApple(clientId);
    return body && answerOf(api.POST('/auth/apple', { body }));
  },
  async google(clientId) {
    const body = await askGoogle(clientId);
    return body && answerOf(api.POST('/auth/google', { body }));
  },
};

/** A button for each provider that the server is set up for on this platform. */
export function ProviderButtons({
  onSignedIn,
}: {
  onSignedIn: (session: Session) => void;
}): ReactElement | null {
  const t = useMessages('signIn');
  const attempt = useAttempt();
  const { data: clientIds } = useQuery({
    queryKey: ['sign-in-providers'],
    queryFn: () => answerOf(api.GET('/auth/providers')),
    select: clientIdsOf,
  });
  const offered = (['apple', 'google'] as const).flatMap((provider) => {
    const clientId = clientIds?.[provider];
    return clientId ? [{ provider, clientId }] : [];
  });
  if (offered.length === 0) return null;

  return (
    <>
      <Text variant="caption" tone="muted" align="center">
        {t.or}
      </Text>
      {offered.map(({ provider, clientId }) => (
        <ProviderButton
          key={provider}
          provider={provider}
          onPress={() =>
            void attempt.run(async () => {
              const session = await signInWith[provider](clientId);
              if (session) onSignedIn(session);
            })
          }
        />
      ))}
      {attempt.refusal !== undefined && <Notice tone="danger" message={attempt.refusal} />}
    </>
  );
}
