import Constants from 'expo-constants';
import { useAtomValue } from 'jotai';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n';
import { Sections, useAppNavigation } from '../../navigation';
import { profileAtom } from '../../state/session';
import { Button, Card, ListRow, Screen, space, Stack, Text } from '../../ui';
import { useLegalPages } from '../../widgets';
import { AccountCard } from './AccountCard';
import { DeleteAccountRow } from './DeleteAccountRow';
import { DisplayCard } from './DisplayCard';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen(): ReactElement {
  const t = useMessages('settings');
  const common = useMessages('common');
  const navigation = useAppNavigation();
  const openPage = useLegalPages();
  const profile = useAtomValue(profileAtom);
  const to =
    (screen: 'SignIn' | 'BrokerAccounts' | 'Import' | 'Export' | 'Attribution') => (): void => {
      navigation.navigate(screen);
    };

  return (
    <Screen title={common.settings} testID="settings">
      {profile ? (
        <AccountCard profile={profile} />
      ) : (
        <Card>
          <Stack gap={2} style={{ marginBottom: space.xs }}>
            <Text variant="heading">{t.guestTitle}</Text>
            <Text tone="muted">{t.guestPitch}</Text>
          </Stack>
          <Button compact label={t.signIn} testID="settings-sign-in" onPress={to('SignIn')} />
        </Card>
      )}
      <DisplayCard />
      <Card title={t.records}>
        <Stack gap={0}>
          <ListRow
            icon={Landmark}
            title={t.brokerAccounts}
            testID="settings-broker-accounts"
            onPress={to('BrokerAccounts')}
          />
          <ListRow
            icon={FileDown}
            title={t.importing}
            testID="settings-import"
            onPress={to('Import')}
          />
          <ListRow
            icon={FileUp}
            title={t.exporting}
            testID="settings-export"
            onPress={to('Export')}
          />
        </Stack>
      </Card>
      <Sections slot="settings" />
      <Card title={t.about}>
        <Stack gap={0}>
          <ListRow title={t.attribution} onPress={to('Attribution')} />
          {(['terms', 'privacy', 'account-deletion'] as const).map((page) => (
            <ListRow
              key={page}
              title={t.legal[page]}
              onPress={() => {
                openPage(page);
              }}
            />
          ))}
          <ListRow title={t.version} detail={Constants.expoConfig?.version} />
        </Stack>
      </Card>
      {profile && (
        <Card style={{ gap: 0, paddingVertical: space.sm }}>
          <SignOutRow userId={profile.id} />
          <DeleteAccountRow userId={profile.id} />
        </Card>
      )}
      {profile && (
        <Text selectable variant="caption" tone="muted" align="center">
          {`${t.userId}\n${profile.id}`}
        </Text>
      )}
    </Screen>
  );
}
