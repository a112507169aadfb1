import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { radius, useTheme } from '../theme';

const TINT_MS = 300;

interface TickTintProps {
  value: bigint | number | null | undefined;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Tints its children for a moment when the value rises or falls. */
export function TickTint({ value, style, children }: TickTintProps): ReactElement {
  const { colors } = useTheme();
  const reducedMotion = useReducedMotion();
  const [previous, setPrevious] = useState(value);
  const [tint, setTint] = useState<'up' | 'down' | null>(null);
  if (value !== previous) {
    setPrevious(value);
    if (value != null && previous != null && !reducedMotion) {
      setTint(value > previous ? 'up' : 'down');
    }
  }
  useEffect(() => {
    if (tint === null) return;
    const timer = setTimeout(setTint, TINT_MS, null);
    return () => {
      clearTimeout(timer);
    };
  }, [tint]);
  return (
    <View style={style}>
      {tint && <View style={[styles.tint, { backgroundColor: colors[tint] }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tint: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -3,
    right: -3,
    borderRadius: radius.badge,
    opacity: 0.14,
  },
});
