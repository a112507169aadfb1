import type { ReactElement } from 'react';
import { space, Stack, Text } from '../../ui';

export function Headline({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <Stack style={{ paddingTop: space.sm, paddingBottom: space.md }}>
      <Text variant="title" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text tone="muted">{detail}</Text>
    </Stack>
  );
}
