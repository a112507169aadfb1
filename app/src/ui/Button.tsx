import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text, type Tone } from './Text';
import { radius, space, TOUCH_TARGET, useTheme } from './theme';
import { Touchable } from './Touchable';

interface ControlProps {
  label: string;
  onPress: () => void;
  disabled?: boolean;
  testID?: string;
}

const looks = {
  primary: { ground: 'ink', tone: 'onInk' },
  secondary: { ground: 'fill', tone: 'ink' },
  danger: { ground: 'danger', tone: 'onInk' },
  plain: { ground: null, tone: 'ink' },
} as const;

interface ButtonProps extends ControlProps {
  variant?: keyof typeof looks;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  compact?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Button({
  variant = 'primary',
  icon: Icon,
  busy = false,
  disabled = false,
  compact,
  grow,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { ground, tone } = looks[variant];
  return (
    <Touchable
      {...props}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        compact && (ground ? styles.compact : styles.bare),
        ground && { backgroundColor: colors[ground] },
        grow && styles.grow,
        disabled && styles.disabled,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!busy && Icon && <Icon size={18} color={colors[tone]} />}
      <Text variant="row" tone={tone} align="center" style={styles.label}>
        {props.label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon: Icon,
  tone = 'ink',
  size = 22,
  ...props
}: ControlProps & { icon: LucideIcon; tone?: Tone; size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable {...props} style={[styles.icon, props.disabled && styles.disabled]}>
      <Icon size={size} color={colors[tone]} />
    </Touchable>
  );
}

export function Chip({
  selected,
  icon: Icon,
  ...props
}: ControlProps & { selected?: boolean; icon?: LucideIcon }): ReactElement {
  const { colors } = useTheme();
  const tone = selected ? 'onInk' : 'ink';
  return (
    <Touchable
      {...props}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={[styles.chipTarget, props.disabled && styles.disabled]}
    >
      <View style={[styles.chip, { backgroundColor: selected ? colors.ink : colors.fill }]}>
        {Icon && <Icon size={14} color={colors[tone]} />}
        <Text variant="label" tone={tone} style={styles.label}>
          {props.label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.lg, borderRadius: radius.control },
  bare: { minHeight: TOUCH_TARGET, paddingHorizontal: space.sm },
  grow: { flex: 1 },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
  icon: { alignItems: 'center' },
  chipTarget: { paddingVertical: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
});
