import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { EmptyState, Screen } from '../../ui';

/** For a guest who follows a link to an account's screen. */
export function SignInFirst(): ReactElement {
  const t = useMessages('signIn');
  const navigation = useAppNavigation();
  const onPress = (): void => {
    navigation.replace('SignIn');
  };
  return (
    <Screen>
      <EmptyState icon={UserRound} title={t.signInFirst} action={{ label: t.title, onPress }} />
    </Screen>
  );
}
