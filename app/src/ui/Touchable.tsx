import type { KeyboardEvent, ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Read by screen readers in place of the text inside. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** react-native-web leaves Enter on a link to the browser, and takes Space only on a button. */
function missingKey(role: PressableProps['role']): object | undefined {
  if (role === 'button') return undefined;
  return {
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      if (event.key !== (role === 'link' ? 'Enter' : ' ')) return;
      if (event.repeat || event.target !== event.currentTarget) return;
      event.preventDefault();
      event.currentTarget.click();
    },
  };
}

/** Anything that can be tapped: a role, a thumb-sized target and a pressed state. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...(Platform.OS === 'web' && missingKey(role))}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
