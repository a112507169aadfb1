import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  onPress?: () => void;
  label?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Card({ title, onPress, label, style, testID, children }: CardProps): ReactElement {
  const styles = useStyles();
  const frame = { style: [styles.card, style], testID };
  const content = (
    <>
      {title !== undefined && (
        <Text variant="row" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable {...frame} label={label} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...frame}>{content}</View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    paddingHorizontal: 18,
    paddingVertical: space.lg,
    gap: space.sm,
  },
}));
