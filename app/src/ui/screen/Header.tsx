import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n';
import { useAppNavigation, useGoBack } from '../../navigation';
import { IconButton } from '../Button';
import { Row } from '../layout';
import { Text } from '../Text';
import { space } from '../theme';

interface HeaderProps {
  title?: string;
  tab: boolean;
  children: ReactNode;
}

/** A tab has a large title and the gear; any other screen has a back button. */
export function Header({ title, tab, children }: HeaderProps): ReactElement {
  const t = useMessages('common');
  const navigation = useAppNavigation();
  const goBack = useGoBack();
  // A browser shows it in its tab and its history.
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <Row gap={0} wrap={tab} style={[styles.header, tab && styles.tab]}>
      {!tab && (
        <IconButton icon={ChevronLeft} size={26} label={t.back} testID="back" onPress={goBack} />
      )}
      {title !== undefined && (
        <Text
          variant={tab ? 'title' : 'heading'}
          role="heading"
          aria-level={1}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <Row gap={0} justify="flex-end" style={styles.actions}>
        {children}
        {tab && (
          <IconButton
            icon={Settings}
            label={t.settings}
            testID="open-settings"
            onPress={() => {
              navigation.navigate('Settings');
            }}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingVertical: space.sm, paddingLeft: space.xs, paddingRight: 14 },
  tab: { paddingLeft: 20, paddingRight: 6 },
  title: { flexShrink: 1 },
  actions: { flexGrow: 1 },
});
