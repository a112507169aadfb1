import { useAtom, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCount, useLanguage, useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { deletedAccountAtom, signedOutByServerAtom } from '../../state/session';
import { Notice, space } from '../../ui';
import { useErasedAccount } from './useErasedAccount';

/** Stays until it is acted on: a missed toast would leave the user believing their records lost. */
export function SignedOutNotice(): ReactElement | null {
  const t = useMessages('signIn');
  const { close } = useMessages('common');
  const language = useLanguage();
  const navigation = useAppNavigation();
  const [signedOut, setSignedOut] = useAtom(signedOutByServerAtom);
  const setDeletedAccount = useSetAtom(deletedAccountAtom);
  const keptEdits = useErasedAccount();
  if (!signedOut && keptEdits === undefined) return null;

  function signInAgain(): void {
    setSignedOut(false);
    navigation.navigate('SignIn');
  }

  return (
    <View style={{ paddingHorizontal: space.lg, paddingBottom: space.gap }}>
      {keptEdits === undefined ? (
        <Notice
          tone="warning"
          message={t.expired}
          action={{ label: t.title, onPress: signInAgain }}
          testID="signed-out-notice"
        />
      ) : (
        <Notice
          title={t.accountDeleted}
          message={keptEdits > 0 ? t.editsKept(formatCount(keptEdits, language)) : t.copyErased}
          action={{ label: close, onPress: () => setDeletedAccount(null) }}
          testID="account-deleted-notice"
        />
      )}
    </View>
  );
}
