import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMessages } from '../../i18n';
import { holdFocus } from '../../platform/focus';
import { IconButton } from '../Button';
import { Row } from '../layout';
import { KeyboardSafe } from '../screen/KeyboardSafe';
import { Text } from '../Text';
import { COLUMN_WIDTH, makeStyles, space } from '../theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Takes the screen's height and leaves scrolling to its children. */
  tall?: boolean;
  testID?: string;
  children: ReactNode;
}

const RISE = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 48 }] } },
  animationDuration: 180,
  animationTimingFunction: 'ease-out',
} as const;

/** A panel over the bottom of the screen. Android's back button and Escape close it. */
export function Sheet({
  visible,
  ...props
}: SheetProps & { visible: boolean }): ReactElement | null {
  // Unmounted rather than faded out: iOS refuses a new modal while another is still leaving.
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, tall, testID, children }: SheetProps): ReactElement {
  const t = useMessages('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isStill = useReducedMotion();
  // Taken while rendering: by the time that Modal looks, a field in the sheet may have the focus.
  const [returnFocus] = useState(holdFocus);
  useEffect(() => returnFocus, [returnFocus]);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardSafe style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
        <Animated.View
          testID={testID}
          style={[
            styles.sheet,
            tall && styles.tall,
            !isStill && RISE,
            { paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.header}>
            <Text variant="heading" role="heading" aria-level={2} style={styles.tall}>
              {title}
            </Text>
            <IconButton icon={X} tone="muted" label={t.close} onPress={onClose} />
          </Row>
          {tall ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </Animated.View>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      </KeyboardSafe>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scrim: { justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.card,
  },
  tall: { flex: 1 },
  header: { paddingTop: space.md, paddingLeft: 20, paddingRight: space.sm },
  content: { gap: space.gap, paddingHorizontal: 20, paddingTop: space.xs, paddingBottom: 20 },
}));
