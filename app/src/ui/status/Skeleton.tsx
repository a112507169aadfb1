import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import { useMessages } from '../../i18n';
import { Row, Stack } from '../layout';
import { radius, space, useTheme } from '../theme';

export function Skeleton({
  width = '100%',
  height = 16,
  isRound = false,
}: {
  width?: DimensionValue;
  height?: number;
  isRound?: boolean;
}): ReactElement {
  const backgroundColor = useTheme().colors.fill;
  const borderRadius = isRound ? height / 2 : radius.badge;
  return <View testID="skeleton" style={{ width, height, borderRadius, backgroundColor }} />;
}

export function SkeletonRows({ count = 4 }: { count?: number }): ReactElement {
  return (
    <Stack
      role="progressbar"
      aria-label={useMessages('common').loading}
      gap={space.xl}
      style={{ paddingVertical: space.md }}
    >
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} justify="space-between">
          <Stack grow>
            <Skeleton width="55%" />
            <Skeleton width="30%" height={12} />
          </Stack>
          <Skeleton width={84} />
        </Row>
      ))}
    </Stack>
  );
}
