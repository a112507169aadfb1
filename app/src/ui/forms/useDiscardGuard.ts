import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useMessages } from '../../i18n';
import { useAppNavigation, useGoBack } from '../../navigation';
import { useConfirm } from '../overlays/confirm';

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

  // A browser can also leave by reloading or closing the tab.
  useEffect(() => {
    if (Platform.OS !== 'web' || !isDirty) return;
    const ask = (event: Event): void => {
      event.preventDefault();
    };
    addEventListener('beforeunload', ask);
    return () => {
      removeEventListener('beforeunload', ask);
    };
  }, [isDirty]);

  return useCallback(() => {
    saved.current = true;
    goBack();
  }, [goBack]);
}
