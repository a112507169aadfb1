import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { userDataStatusAtom, useUserDataActions } from '../state/user-data';
import { ErrorState, Screen, SkeletonRows } from '../ui';

/** Shows a screen of figures once the user's entries have been read from the device. */
export function LedgerGate({
  title,
  children,
}: {
  title: string;
  children: ReactElement;
}): ReactElement {
  const status = useAtomValue(userDataStatusAtom);
  const actions = useUserDataActions();
  if (status === 'ready') return children;
  return (
    <Screen title={title}>
      {status === 'failed' ? (
        <ErrorState onRetry={() => actions.reopen()} />
      ) : (
        <SkeletonRows count={5} />
      )}
    </Screen>
  );
}
