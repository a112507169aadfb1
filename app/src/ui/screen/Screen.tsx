import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sections } from '../../navigation';
import { space, useTheme } from '../theme';
import { Header } from './Header';
import { KeyboardSafe } from './KeyboardSafe';
import { useRefresh } from './useRefresh';

interface ScreenProps {
  title?: string;
  tab?: boolean;
  /** Buttons at the right of the header. */
  actions?: ReactNode;
  /** Stays under the header. */
  banner?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for a screen with a list of its own, which takes its pull from `useRefresh`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  surface?: 'page' | 'card';
  onRefresh?: () => Promise<unknown>;
  testID?: string;
  children?: ReactNode;
}

export function Screen({
  title,
  tab = false,
  actions,
  banner,
  footer,
  scroll = true,
  scrollRef,
  surface = 'page',
  onRefresh,
  testID,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refresh = useRefresh(onRefresh);
  return (
    <KeyboardSafe style={{ backgroundColor: colors[surface] }}>
      <View
        role="main"
        testID={testID}
        style={[styles.fill, { paddingTop: insets.top, paddingBottom: tab ? 0 : insets.bottom }]}
      >
        <Header title={title} tab={tab}>
          {actions}
          {refresh.button}
        </Header>
        {banner}
        {tab && <Sections slot="tabNotice" />}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            testID={testID && `${testID}-scroll`}
            keyboardShouldPersistTaps="handled"
            refreshControl={refresh.control}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer != null && footer !== false && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardSafe>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: space.gap, paddingHorizontal: space.lg, paddingBottom: space.xl },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
});
