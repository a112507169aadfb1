import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../i18n';
import { Button } from '../Button';
import { Text } from '../Text';
import { makeStyles, radius, space, useTheme } from '../theme';

export interface Action {
  label: string;
  onPress: () => void;
  testID?: string;
}

interface EmptyStateProps {
  icon?: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
  testID?: string;
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  action,
  testID,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.state}>
      {Icon && (
        <View style={styles.disc}>
          <Icon size={26} color={colors.muted} />
        </View>
      )}
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="muted" align="center">
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button compact {...action} />
        </View>
      )}
      {children}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry: () => void;
  testID?: string;
}

export function ErrorState({ title, message, onRetry, testID }: ErrorStateProps): ReactElement {
  const t = useMessages('common');
  return (
    <EmptyState
      icon={CircleAlert}
      title={title ?? t.loadFailed}
      message={message ?? t.serverError}
      action={{ label: t.retry, onPress: onRetry }}
      testID={testID}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  state: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: 32 },
  disc: {
    alignSelf: 'center',
    padding: space.lg,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  action: { alignSelf: 'center', minWidth: 140, marginTop: space.md },
}));
