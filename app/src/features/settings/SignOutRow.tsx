import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { formatCount, useLanguage, useMessages } from '../../i18n';
import { endSession } from '../../state/session';
import { eraseCopy, sendUnsentEdits } from '../../state/user-data';
import { Button, ListRow, Sheet, Text, toast, useConfirm } from '../../ui';

/** Erases the device's copy. Edits that the server lacks go with it only if the user says so. */
export function SignOutRow({ userId }: { userId: string }): ReactElement {
  const t = useMessages('settings');
  const { cancel } = useMessages('common');
  const language = useLanguage();
  const confirm = useConfirm();
  const [unsent, setUnsent] = useState(0);

  function leave(unsentEdits: 'keep' | 'discard'): void {
    endSession();
    eraseCopy(userId, unsentEdits).then(
      () => toast(t.signedOut),
      () => toast.error(t.copyNotErased),
    );
  }
  const sending = useMutation({
    mutationFn: () => sendUnsentEdits(userId),
    onSuccess: (onlyHere) => (onlyHere > 0 ? setUnsent(onlyHere) : leave('keep')),
    // A store that cannot be read must not keep the user signed in.
    onError: () => leave('keep'),
  });

  async function ask(): Promise<void> {
    if (
      await confirm({ title: t.signOutTitle, message: t.signOutMessage, confirmLabel: t.signOut })
    )
      sending.mutate();
  }
  const stay = (): void => {
    setUnsent(0);
  };

  return (
    <>
      <ListRow
        title={t.signOut}
        trailing={sending.isPending ? <ActivityIndicator aria-label={t.signOut} /> : null}
        testID="settings-sign-out"
        onPress={sending.isPending ? undefined : () => void ask()}
      />
      <Sheet
        visible={unsent > 0}
        title={t.unsentTitle(formatCount(unsent, language))}
        testID="unsent-edits"
        onClose={stay}
      >
        <Text tone="muted">{t.unsentMessage}</Text>
        <Button label={t.keepAndSignOut} onPress={() => leave('keep')} />
        <Button variant="danger" label={t.discardAndSignOut} onPress={() => leave('discard')} />
        <Button variant="secondary" label={cancel} onPress={stay} />
      </Sheet>
    </>
  );
}
