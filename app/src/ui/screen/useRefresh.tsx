import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { useMessages } from '../../i18n';
import { IconButton } from '../Button';
import { useTheme } from '../theme';

interface Refresh {
  /** For a scroll view's `refreshControl`. */
  control?: ReactElement<RefreshControlProps>;
  /** For the header: in a browser a pull never reaches the control. */
  button?: ReactElement;
}

export function useRefresh(onRefresh: (() => Promise<unknown>) | undefined): Refresh {
  const t = useMessages('common');
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return {};
  const refresh = (): void => {
    setRefreshing(true);
    void onRefresh().finally(() => {
      setRefreshing(false);
    });
  };
  return Platform.OS === 'web'
    ? {
        button: (
          <IconButton
            icon={RotateCw}
            size={20}
            tone={refreshing ? 'muted' : 'ink'}
            label={t.refresh}
            testID="refresh"
            onPress={refresh}
          />
        ),
      }
    : {
        control: (
          <RefreshControl refreshing={refreshing} tintColor={colors.muted} onRefresh={refresh} />
        ),
      };
}
