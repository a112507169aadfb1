import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, type RefreshControlProps, View } from 'react-native';
import { Divider, Stack } from '../layout';
import { makeStyles, radius, space } from '../theme';

export const CARD_INSET = 18;

interface CardListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows pad themselves by `CARD_INSET`, and must redraw from their own state. */
  renderRow: (item: Item) => ReactElement;
  /** The card's first line. */
  heading: ReactNode;
  before?: ReactNode;
  after?: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
  testID: string;
}

/** A page of cards, one of which is a list of any length: only the rows in view are drawn. */
export function CardList<Item>({
  items,
  keyOf,
  renderRow,
  heading,
  before,
  after,
  refreshControl,
  testID,
}: CardListProps<Item>): ReactElement {
  const styles = useStyles();
  const hasRows = items.length > 0;
  return (
    <LegendList
      // In a browser the list is a plain element, which knows neither `testID` nor `paddingHorizontal`.
      {...Platform.select<object>({ web: { 'data-testid': testID }, default: { testID } })}
      refreshControl={refreshControl}
      data={items}
      keyExtractor={keyOf}
      // Drawn rows are kept, and would keep the colours of the last theme.
      extraData={styles}
      estimatedItemSize={70}
      recycleItems={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <View style={styles.inset}>
            <Divider />
          </View>
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={
        <Stack gap={space.gap}>
          {before}
          {hasRows && <View style={[styles.top, styles.inset]}>{heading}</View>}
        </Stack>
      }
      ListFooterComponent={
        <Stack gap={space.gap}>
          <View style={hasRows && styles.bottom} />
          {after}
        </Stack>
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: { flex: 1 },
  content: { paddingLeft: space.lg, paddingRight: space.lg, paddingBottom: space.xl },
  inset: { paddingHorizontal: CARD_INSET },
  row: { backgroundColor: colors.card },
  top: {
    minHeight: 52,
    justifyContent: 'center',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  bottom: {
    height: radius.card,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
