import type { ReactElement } from 'react';
import { useMessages } from '../../i18n';
import { Card, Skeleton, space, Stack } from '../../ui';

export function StorySkeletons({ count }: { count: number }): ReactElement {
  return (
    <Stack
      role="progressbar"
      aria-label={useMessages('common').loading}
      gap={space.gap}
      style={{ paddingHorizontal: space.lg, flexShrink: 1, overflow: 'hidden' }}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Skeleton width="90%" height={18} />
          <Skeleton width="40%" height={14} />
          <Skeleton width={96} height={26} />
        </Card>
      ))}
    </Stack>
  );
}
