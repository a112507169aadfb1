import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMessages } from '../../i18n';
import { makeStyles, space, Text } from '../../ui';

interface ConnectionBarProps {
  isOnline: boolean;
  isReconnecting: boolean;
}

export function ConnectionBar({ isOnline, isReconnecting }: ConnectionBarProps): ReactElement {
  const t = useMessages('chat');
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite">
      {(!isOnline || isReconnecting) && (
        <Text variant="caption" align="center" testID="chat-connection" style={styles.bar}>
          {isOnline ? t.reconnecting : t.offline}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { paddingVertical: 6, paddingHorizontal: space.lg, backgroundColor: colors.fill },
}));
