import { useMutation } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useMessages } from '../../i18n';
import { deleteAccount, deletedAccountAtom } from '../../state/session';
import { eraseCopy } from '../../state/user-data';
import { ListRow, toast, useConfirm } from '../../ui';

export function DeleteAccountRow({ userId }: { userId: string }): ReactElement {
  const t = useMessages('settings');
  const confirm = useConfirm();
  const setDeletedAccount = useSetAtom(deletedAccountAtom);
  const erasure = useMutation({
    mutationFn: () => eraseCopy(userId, 'discard'),
    onSuccess() {
      setDeletedAccount(null);
      toast(t.deleted);
    },
    onError: () => void toast.error(t.copyNotErased),
  });
  const deletion = useMutation({
    mutationFn: () => deleteAccount(userId),
    onSuccess: () => erasure.mutate(),
    onError: () => void toast.error(t.deleteFailed),
  });

  async function ask(): Promise<void> {
    const question = {
      title: t.deleteTitle,
      message: t.deleteMessage,
      confirmLabel: t.deleteAccount,
    };
    if (await confirm({ ...question, destructive: true })) deletion.mutate();
  }

  return (
    <ListRow
      title={t.deleteAccount}
      tone="danger"
      trailing={deletion.isPending ? <ActivityIndicator aria-label={t.deleteAccount} /> : null}
      testID="settings-delete-account"
      onPress={deletion.isPending ? undefined : () => void ask()}
    />
  );
}
