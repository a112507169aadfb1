import type { ReactElement } from 'react';
import { useMessages } from '../../../i18n';
import { Skeleton, space, Stack } from '../../../ui';

const BUBBLE_WIDTHS = [200, 150, 240, 180];

export function MessageSkeleton(): ReactElement {
  return (
    <Stack
      grow
      role="progressbar"
      aria-label={useMessages('common').loading}
      justify="flex-end"
      gap={space.md}
      style={{ padding: space.lg }}
    >
      {BUBBLE_WIDTHS.map((width) => (
        <Stack key={width} gap={space.xs}>
          <Skeleton width={90} height={14} />
          <Skeleton width={width} height={44} />
        </Stack>
      ))}
    </Stack>
  );
}
