import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, use } from 'react';
import { View } from 'react-native';
import { useMessages } from '../i18n';
import { FeaturesContext } from '../navigation';
import { makeStyles, Text, Touchable, useTheme } from '../ui';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useMessages('common');
  const { colors } = useTheme();
  const styles = useStyles();
  const tabs = use(FeaturesContext).flatMap(({ tab }) => tab ?? []);
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, icon: Icon }, index) => {
          const isCurrent = index === state.index;
          const tone = isCurrent ? 'ink' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isCurrent}
              testID={`tab-${name}`}
              style={styles.tab}
              onPress={() => {
                const target = state.routes[index]?.key;
                navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
                navigation.navigate(name);
              }}
            >
              <Icon size={23} color={colors[tone]} strokeWidth={isCurrent ? 2.2 : 1.7} />
              <Text variant="micro" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {t.tabs[name]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', gap: 3 },
}));
