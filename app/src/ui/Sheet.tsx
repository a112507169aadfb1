import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMessages } from '../i18n';
import { IconButton } from './Button';
import { KeyboardSafe } from './KeyboardSafe';
import { Row } from './layout';
import { Text } from './Text';
import { COLUMN_WIDTH, makeStyles, space } from './theme';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Takes the screen's height and leaves scrolling to its children. */
  tall?: boolean;
  testID?: string;
  children: ReactNode;
}

/** A panel over the bottom of the screen. Android's back button and Escape close it. */
export function Sheet({
  visible,
  title,
  onClose,
  tall,
  testID,
  children,
}: SheetProps): ReactElement | null {
  const t = useMessages('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // Unmounted rather than faded out: iOS refuses a new modal while another is still leaving.
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardSafe style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
        <View
          testID={testID}
          style={[styles.sheet, tall && styles.tall, { paddingBottom: insets.bottom }]}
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
        </View>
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
