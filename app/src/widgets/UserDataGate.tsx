import { useAtomValue } from 'jotai';
import type { ReactElement, ReactNode } from 'react';
import { userDataStatusAtom, useUserDataActions } from '../state/user-data';
import { Card, ErrorState, Screen, SkeletonRows } from '../ui';

interface UserDataGateProps {
  title: string;
  tab?: boolean;
  /** The screen itself. */
  children: ReactNode;
}

/** Stands in for a screen until the user's records are read, so that it never flashes as empty. */
export function UserDataGate({ children, ...screen }: UserDataGateProps): ReactElement {
  const status = useAtomValue(userDataStatusAtom);
  const { reopen } = useUserDataActions();
  if (status === 'ready') return <>{children}</>;
  return (
    <Screen {...screen}>
      <Card>{status === 'failed' ? <ErrorState onRetry={reopen} /> : <SkeletonRows />}</Card>
    </Screen>
  );
}
