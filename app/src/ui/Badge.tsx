import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, type Tone } from './Text';
import { makeStyles, radius } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  testID?: string;
}

export function Badge({ label, tone = 'ink', testID }: BadgeProps): ReactElement {
  return (
    <View style={useStyles().badge}>
      <Text variant="micro" tone={tone} testID={testID}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.badge,
    backgroundColor: colors.fill,
  },
}));
