import { useAtom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { signedOutByServerAtom } from '../../state/session';
import { Notice, space } from '../../ui';

/** Stays until it is acted on: a missed toast would leave the user believing their records lost. */
export function SignedOutNotice(): ReactElement | null {
  const t = useMessages('signIn');
  const navigation = useAppNavigation();
  const [signedOut, setSignedOut] = useAtom(signedOutByServerAtom);
  if (!signedOut) return null;
  const onPress = (): void => {
    setSignedOut(false);
    navigation.navigate('SignIn');
  };
  return (
    <View style={{ paddingHorizontal: space.lg, paddingBottom: space.gap }}>
      <Notice
        tone="warning"
        message={t.expired}
        action={{ label: t.title, onPress }}
        testID="signed-out-notice"
      />
    </View>
  );
}
