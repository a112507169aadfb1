import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../layout';
import { Text } from '../Text';
import { radius, space, useTheme } from '../theme';
import { Touchable } from '../Touchable';
import type { Action } from './EmptyState';

interface NoticeProps {
  tone?: 'info' | 'warning' | 'danger';
  title?: string;
  message: string;
  action?: Action;
  testID?: string;
}

const FAINT = '1F';

export function Notice({
  tone = 'info',
  title,
  message,
  action,
  testID,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const color = colors[tone === 'info' ? 'muted' : tone];
  // The warning's own colour is dark enough for text, and turns muddy as a tint.
  const tint = tone === 'warning' ? colors.preMarket : color;
  const Icon = tone === 'info' ? Info : TriangleAlert;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      testID={testID}
      style={[styles.notice, { backgroundColor: tint + FAINT }]}
    >
      <View style={styles.icon}>
        <Icon size={16} color={color} />
      </View>
      <Stack gap={2} grow>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="caption">{message}</Text>
        {action && (
          <Touchable {...action} style={styles.action}>
            <Text variant="label" style={styles.link}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.control },
  icon: { paddingTop: 1 },
  action: { alignSelf: 'flex-start', marginTop: -6, marginBottom: -space.md },
  link: { textDecorationLine: 'underline' },
});
