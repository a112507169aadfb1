import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles, radius, space, useTheme } from './theme';
import { Touchable } from './Touchable';

interface ShortcutTileProps {
  icon: LucideIcon;
  title: string;
  /** Something waits behind it: a dot shows, and screen readers say this. */
  waiting?: string;
  onPress: () => void;
  testID: string;
}

/** A small card that leads to another screen, and shares a wrapping row with its like. */
export function ShortcutTile({
  icon: Icon,
  title,
  waiting,
  ...press
}: ShortcutTileProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable {...press} label={waiting && `${title}, ${waiting}`} style={styles.tile}>
      <View>
        <Icon size={20} color={colors.ink} />
        {waiting !== undefined && <View style={styles.dot} />}
      </View>
      <Text variant="label" align="center">
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.gap,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  dot: {
    position: 'absolute',
    top: -1,
    right: -8,
    width: 7,
    height: 7,
    borderRadius: 4,
    backgroundColor: colors.warning,
  },
}));
