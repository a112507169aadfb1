import { MAX_SEARCH_CHARS } from '@seohak/contract';
import { bundledSymbols } from '@seohak/contract/symbols';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLanguage, useMessages } from '../i18n';
import { displayName, rememberSymbols, type SymbolInfo, useSymbolSearch } from '../state/market';
import { EmptyState, Notice, Row, SearchField, SkeletonRows, space, Text, Touchable } from '../ui';

const POPULAR = bundledSymbols.slice(0, 12);

interface SymbolSearchListProps {
  onPick: (symbol: string) => void;
  /** A control at the end of each result. */
  renderAction?: (symbol: string) => ReactNode;
}

/** A search field over its results. Until something is typed, it lists popular stocks. */
export function SymbolSearchList({ onPick, renderAction }: SymbolSearchListProps): ReactElement {
  const t = useMessages('search');
  const language = useLanguage();
  const [text, setText] = useState('');
  const { items, isLoading, isPartial } = useSymbolSearch(text);
  const isBlank = text.trim() === '';
  const shown: readonly SymbolInfo[] = isBlank ? POPULAR : items;
  const pick = (info: SymbolInfo): void => {
    rememberSymbols([info]);
    onPick(info.symbol);
  };
  // Enter takes a result only where there is no doubt which is meant.
  const pickMeant = (): void => {
    const exact = items.find(({ symbol }) => symbol === text.trim().toUpperCase());
    const meant = exact ?? (items.length === 1 && !isLoading ? items[0] : undefined);
    if (meant) pick(meant);
  };
  return (
    <>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t.title}
          placeholder={t.placeholder}
          maxLength={MAX_SEARCH_CHARS}
          testID="search-input"
          value={text}
          onChangeText={setText}
          onSubmitEditing={pickMeant}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {isPartial && <Notice message={t.partial} />}
        {isBlank && (
          <Text variant="label" tone="muted" style={styles.heading}>
            {t.popular}
          </Text>
        )}
        {shown.map((info) => (
          <Row key={info.symbol}>
            <Touchable
              testID={`search-result-${info.symbol}`}
              style={styles.result}
              onPress={() => pick(info)}
            >
              <Text variant="row" numberOfLines={1}>
                {displayName(info, language)}
              </Text>
              <Text variant="caption" tone="muted">
                {`${info.symbol} · ${info.exchange}`}
              </Text>
            </Touchable>
            {renderAction?.(info.symbol)}
          </Row>
        ))}
        {shown.length === 0 &&
          (isLoading ? (
            <SkeletonRows />
          ) : (
            <EmptyState icon={SearchX} title={t.noResults} message={t.noResultsHint} />
          ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { paddingHorizontal: 20, paddingBottom: space.xl },
  heading: { paddingTop: space.md, paddingBottom: space.xs },
  result: { flex: 1, paddingVertical: space.gap },
});
