import { useIsFocused } from '@react-navigation/native';
import type { Schemas } from '@seohak/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { credentialsAtom } from '../../state/session';
import { guestHasData } from '../../state/user-data';
import { Card, Divider, ListRow, Stack, Text } from '../../ui';

export function AccountCard({ profile }: { profile: Schemas['Profile'] }): ReactElement {
  const t = useMessages('settings');
  const navigation = useAppNavigation();
  const account = useAtomValue(credentialsAtom);
  const { data: canMerge } = useQuery({
    queryKey: ['guest-has-data', profile.id],
    queryFn: account ? () => guestHasData(account) : skipToken,
    // Asked again on each return to the screen.
    enabled: useIsFocused(),
  });
  const to = (screen: 'Nickname' | 'MergeGuestData') => (): void => {
    navigation.navigate(screen);
  };

  return (
    <Card>
      <Stack gap={2}>
        <Text variant="heading" role="heading" aria-level={2} testID="settings-nickname">
          {profile.nickname}
        </Text>
        <Text tone="muted">{profile.email ?? t.methods[profile.sign_in_method]}</Text>
      </Stack>
      <Divider />
      <Stack gap={0}>
        <ListRow title={t.changeNickname} onPress={to('Nickname')} />
        {canMerge && (
          <ListRow
            title={t.mergeGuestData}
            testID="settings-merge"
            onPress={to('MergeGuestData')}
          />
        )}
      </Stack>
    </Card>
  );
}
