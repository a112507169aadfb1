import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, useTheme } from './theme';

interface BoxProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left, and gives way when there is none. */
  grow?: boolean;
}

export function Stack({
  gap = space.sm,
  align,
  justify,
  grow,
  style,
  ...props
}: BoxProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        { rowGap: gap, columnGap: gap, alignItems: align, justifyContent: justify },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...props
}: BoxProps & { wrap?: boolean }): ReactElement {
  return (
    <Stack
      {...props}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.line }} />;
}
