import { skipToken, useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { useMessages } from '../../i18n';
import { useGoBack } from '../../navigation';
import { credentialsAtom } from '../../state/session';
import { previewGuestData } from '../../state/user-data';
import { Button, ErrorState, Screen, SkeletonRows } from '../../ui';
import { MergeOffer } from './MergeOffer';
import { SignInFirst } from './SignInFirst';

/** Offers to merge the guest's data into the account. With nothing to merge it goes back by itself. */
export function MergeScreen(): ReactElement {
  const t = useMessages('signIn');
  const goBack = useGoBack();
  const account = useAtomValue(credentialsAtom);
  const preview = useQuery({
    queryKey: ['merge-preview', account?.userId],
    queryFn: account ? () => previewGuestData(account) : skipToken,
    gcTime: 0,
  });

  useEffect(() => {
    if (preview.data === null) goBack();
  }, [preview.data, goBack]);

  if (!account) return <SignInFirst />;
  if (preview.data) return <MergeOffer account={account} preview={preview.data} onDone={goBack} />;
  return (
    <Screen
      title={t.mergeTitle}
      footer={preview.isError && <Button variant="secondary" label={t.notNow} onPress={goBack} />}
    >
      {preview.isError ? (
        <ErrorState
          title={t.unreachable}
          message={t.declineHint}
          onRetry={() => void preview.refetch()}
        />
      ) : (
        <SkeletonRows count={3} />
      )}
    </Screen>
  );
}
