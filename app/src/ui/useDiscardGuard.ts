import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useMessages } from '../i18n';
import { useAppNavigation, useGoBack } from '../navigation';
import { useConfirm } from './confirm';

/** Asks before a screen with unsaved input is left. Returns the way to leave after saving. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const t = useMessages('common');
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  const confirm = useConfirm();
  const saved = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (saved.current) {
      navigation.dispatch(action);
      return;
    }
    void confirm({
      title: t.discardTitle,
      message: t.discardMessage,
      confirmLabel: t.discard,
      cancelLabel: t.keepEditing,
      destructive: true,
    }).then((agreed) => {
      if (agreed) navigation.dispatch(action);
    });
  });

  return useCallback(() => {
    saved.current = true;
    goBack();
  }, [goBack]);
}
