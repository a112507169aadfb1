import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useMessages } from '../../i18n';
import { Text } from '../Text';
import { makeStyles } from '../theme';
import { Touchable } from '../Touchable';

interface SwipeToDeleteProps {
  /** What a screen reader calls the button, such as "Delete AAPL". */
  label: string;
  onDelete: () => void;
  enabled?: boolean;
  /** The uncovered button gets this with `-delete` appended. */
  testID?: string;
  children: ReactNode;
}

/** A row on a card that slides left to uncover Delete. Offer a plain button for the same too. */
export function SwipeToDelete({
  label,
  onDelete,
  enabled = true,
  testID,
  children,
}: SwipeToDeleteProps): ReactElement {
  const t = useMessages('common');
  const styles = useStyles();
  const row = useRef<SwipeableMethods>(null);
  const [open, setOpen] = useState(false);
  useEffect(() => {
    if (!enabled && open) row.current?.close();
  }, [enabled, open]);
  return (
    <Swipeable
      ref={row}
      enabled={enabled}
      overshootRight={false}
      onSwipeableWillOpen={() => {
        setOpen(true);
      }}
      onSwipeableWillClose={() => {
        setOpen(false);
      }}
      renderRightActions={() => (
        <Touchable
          label={label}
          aria-hidden={!open}
          tabIndex={open ? 0 : -1}
          testID={testID && `${testID}-delete`}
          style={styles.action}
          onPress={() => {
            row.current?.close();
            onDelete();
          }}
        >
          <Text variant="row" tone="onInk">
            {t.delete}
          </Text>
        </Touchable>
      )}
    >
      <View testID={testID} style={styles.cover}>
        {children}
      </View>
    </Swipeable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cover: { backgroundColor: colors.card },
  action: { minWidth: 80, alignItems: 'center', backgroundColor: colors.danger },
}));
