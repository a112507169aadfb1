import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { watchlistAtom } from '../../state/user-data';
import { IconButton, Screen, TOUCH_TARGET, useTheme } from '../../ui';
import { SymbolSearchList, useWatchlistEdits } from '../../widgets';

function AddButton({ symbol }: { symbol: string }): ReactElement {
  const t = useMessages('search');
  const { colors } = useTheme();
  const { add } = useWatchlistEdits();
  return useAtomValue(watchlistAtom).includes(symbol) ? (
    <View
      role="img"
      aria-label={t.added(symbol)}
      testID={`search-added-${symbol}`}
      style={styles.mark}
    >
      <Check size={22} color={colors.success} />
    </View>
  ) : (
    <IconButton
      icon={Plus}
      label={t.add(symbol)}
      testID={`search-add-${symbol}`}
      onPress={() => {
        add(symbol);
      }}
    />
  );
}

export function SearchScreen(): ReactElement {
  const t = useMessages('search');
  const navigation = useAppNavigation();
  return (
    <Screen title={t.title} surface="card" scroll={false}>
      <SymbolSearchList
        renderAction={(symbol) => <AddButton symbol={symbol} />}
        onPick={(symbol) => {
          navigation.navigate('QuoteDetail', { symbol });
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ mark: { width: TOUCH_TARGET, alignItems: 'center' } });
