import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { useMessages } from '../i18n';
import { Row, Stack } from './layout';
import { radius, space, useTheme } from './theme';

export function Skeleton({
  width = '100%',
  height = 16,
}: {
  width?: DimensionValue;
  height?: number;
}): ReactElement {
  const backgroundColor = useTheme().colors.fill;
  return <View style={{ width, height, borderRadius: radius.badge, backgroundColor }} />;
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
