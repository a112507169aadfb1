import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, useWindowDimensions, View } from 'react-native';
import { Row, Stack } from '../layout';
import { Text, type Tone } from '../Text';
import { space, TOUCH_TARGET, useTheme } from '../theme';
import { Touchable } from '../Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** A short value on the right. */
  detail?: string;
  icon?: LucideIcon;
  /** Stands in place of the chevron; `null` leaves the place empty. */
  trailing?: ReactNode;
  tone?: Tone;
  onPress?: () => void;
  testID?: string;
}

/** A title wraps down to this width. With less, the detail takes a line of its own. */
const TITLE_WIDTH = 72;

export function ListRow({
  title,
  subtitle,
  detail,
  icon: Icon,
  trailing,
  tone = 'ink',
  onPress,
  testID,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {Icon && <Icon size={20} color={colors[tone]} />}
      <Row wrap grow gap={space.md} style={styles.texts}>
        <Stack gap={0} style={[styles.titles, { flexBasis: TITLE_WIDTH * fontScale }]}>
          <Text variant="row" tone={tone}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          )}
        </Stack>
        {detail !== undefined && (
          <Text tone="muted" align="right" style={styles.detail}>
            {detail}
          </Text>
        )}
      </Row>
      {trailing === undefined && onPress ? (
        <ChevronRight size={18} color={colors.muted} />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable style={styles.row} testID={testID} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
}

// The second is react-native-web's own, and is teal unless set.
const WHITE_THUMB = { thumbColor: 'white', activeThumbColor: 'white' };

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  testID?: string;
}

export function SwitchRow({
  label,
  detail,
  value,
  onChange,
  testID,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      title={label}
      subtitle={detail}
      trailing={
        <Switch
          aria-label={label}
          testID={testID}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.muted, true: colors.success }}
          {...WHITE_THUMB}
          style={styles.switch}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  texts: { rowGap: 0 },
  titles: { flexGrow: 1, flexShrink: 1 },
  detail: { flexShrink: 1, marginLeft: 'auto' },
  switch: { height: 28 },
});
