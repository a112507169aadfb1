import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Menu from 'lucide-react-native/icons/menu';
import { memo, type ReactElement, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { useMessages } from '../../i18n';
import { haptics } from '../../platform/haptics';
import { useSymbolName } from '../../state/market';
import { ActionMenu, IconButton, SwipeToDelete, TOUCH_TARGET, useTheme } from '../../ui';
import { useWatchlistEdits } from '../../widgets';
import { movesOf } from './moves';
import { RowName, useRowStyles } from './row-parts';

interface EditableRowProps {
  symbol: string;
  onMenu: (symbol: string) => void;
}

const EditableRow = memo(function EditableRow({ symbol, onMenu }: EditableRowProps): ReactElement {
  const t = useMessages('watchlist');
  const { colors } = useTheme();
  const rowStyles = useRowStyles();
  const edits = useWatchlistEdits();
  const name = useSymbolName(symbol);
  const remove = (): void => {
    edits.remove(symbol);
  };
  return (
    <SwipeToDelete label={t.remove(name)} testID={`watch-row-${symbol}`} onDelete={remove}>
      <View style={[rowStyles.row, styles.row]}>
        <IconButton
          icon={CircleMinus}
          tone="danger"
          label={t.remove(name)}
          testID={`watch-remove-${symbol}`}
          onPress={remove}
        />
        <RowName symbol={symbol} />
        <IconButton
          icon={ArrowUpDown}
          tone="muted"
          size={18}
          label={t.move(name)}
          testID={`watch-move-${symbol}`}
          onPress={() => {
            onMenu(symbol);
          }}
        />
        <Sortable.Handle>
          <View testID={`watch-handle-${symbol}`} style={styles.handle}>
            <Menu size={22} color={colors.muted} />
          </View>
        </Sortable.Handle>
      </View>
    </SwipeToDelete>
  );
});

interface EditableListProps {
  symbols: readonly string[];
  scroller: AnimatedRef<Animated.ScrollView>;
}

export function EditableList({ symbols, scroller }: EditableListProps): ReactElement {
  const t = useMessages('watchlist');
  const { reorder } = useWatchlistEdits();
  const [moving, setMoving] = useState<string>();
  const movingName = useSymbolName(moving ?? '');
  // The grid keeps the order in which rows were dropped; a new key returns it to the saved one.
  const [failures, setFailures] = useState(0);
  const data = useMemo(() => [...symbols], [symbols]);
  const renderItem = useCallback(
    ({ item }: { item: string }) => <EditableRow symbol={item} onMenu={setMoving} />,
    [],
  );
  const save = (order: string[]): void => {
    void reorder(order).then((isSaved) => {
      if (!isSaved) setFailures((count) => count + 1);
    });
  };
  return (
    <>
      <Sortable.Grid
        key={failures}
        columns={1}
        customHandle
        overDrag="vertical"
        dragActivationDelay={0}
        activeItemScale={1}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scroller}
        data={data}
        renderItem={renderItem}
        onDragStart={haptics.drag}
        onOrderChange={haptics.drag}
        onDragEnd={({ data: order, fromIndex, toIndex }) => {
          if (fromIndex !== toIndex) save(order);
        }}
      />
      {moving !== undefined && (
        <ActionMenu
          visible
          title={t.move(movingName)}
          actions={movesOf(symbols, moving).map(([move, order]) => ({
            label: t.moves[move],
            onPress: () => {
              save(order);
            },
          }))}
          onClose={() => {
            setMoving(undefined);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, marginHorizontal: 8 },
  handle: { width: TOUCH_TARGET, height: 60, alignItems: 'center', justifyContent: 'center' },
});
