import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { formatCount, useLanguage, useMessages } from '../../i18n';
import { endSession } from '../../state/session';
import { useAccountData } from '../../state/user-data';
import { Button, ListRow, Sheet, Text, toast, useConfirm } from '../../ui';

/** Erases the device's copy only when the server has everything, or the user says to. */
export function SignOutRow(): ReactElement {
  const t = useMessages('settings');
  const { cancel } = useMessages('common');
  const language = useLanguage();
  const confirm = useConfirm();
  const account = useAccountData();
  const [unsent, setUnsent] = useState(0);
  const onError = (): void => void toast.error(t.signOutFailed);

  const leave = useMutation({
    async mutationFn(deviceCopy: 'keep' | 'erase') {
      setUnsent(0);
      if (deviceCopy === 'erase') await account.wipe();
      endSession();
      toast(t.signedOut);
    },
    onError,
  });
  const flush = useMutation({
    mutationFn: () => account.flush(),
    onSuccess(onlyHere) {
      if (onlyHere > 0) setUnsent(onlyHere);
      else leave.mutate('erase');
    },
    onError,
  });

  async function ask(): Promise<void> {
    if (
      await confirm({ title: t.signOutTitle, message: t.signOutMessage, confirmLabel: t.signOut })
    )
      flush.mutate();
  }
  const stay = (): void => {
    setUnsent(0);
  };
  const leaveAnd = (deviceCopy: 'keep' | 'erase') => (): void => {
    leave.mutate(deviceCopy);
  };
  const busy = flush.isPending || leave.isPending;

  return (
    <>
      <ListRow
        title={t.signOut}
        trailing={busy ? <ActivityIndicator aria-label={t.signOut} /> : null}
        testID="settings-sign-out"
        onPress={busy ? undefined : () => void ask()}
      />
      <Sheet
        visible={unsent > 0}
        title={t.unsentTitle(formatCount(unsent, language))}
        testID="unsent-edits"
        onClose={stay}
      >
        <Text tone="muted">{t.unsentMessage}</Text>
        <Button label={t.keepAndSignOut} onPress={leaveAnd('keep')} />
        <Button variant="danger" label={t.discardAndSignOut} onPress={leaveAnd('erase')} />
        <Button variant="secondary" label={cancel} onPress={stay} />
      </Sheet>
    </>
  );
}
