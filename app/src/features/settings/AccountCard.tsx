import type { Schemas } from '@seohak/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useAccountData } from '../../state/user-data';
import { Card, ListRow, Stack, Text } from '../../ui';

export function AccountCard({ profile }: { profile: Schemas['Profile'] }): ReactElement {
  const t = useMessages('settings');
  const navigation = useAppNavigation();
  const account = useAccountData();
  const { data: guestHasData } = useQuery({
    queryKey: ['guest-has-data', profile.id],
    queryFn: () => account.guestHasData(),
    // Asked again on each return to the screen.
    enabled: useIsFocused(),
  });
  const to = (screen: 'Nickname' | 'MergeGuestData') => (): void => {
    navigation.navigate(screen);
  };

  return (
    <Card title={t.account}>
      <Stack gap={0}>
        <ListRow
          title={t.nickname}
          detail={profile.nickname}
          testID="settings-nickname"
          onPress={to('Nickname')}
        />
        <ListRow
          title={t.signedInWith}
          detail={profile.email ?? t.methods[profile.sign_in_method]}
        />
        {guestHasData && (
          <ListRow
            title={t.mergeGuestData}
            testID="settings-merge"
            onPress={to('MergeGuestData')}
          />
        )}
      </Stack>
      <Text selectable variant="micro" tone="muted">
        {t.userId} {profile.id}
      </Text>
    </Card>
  );
}
