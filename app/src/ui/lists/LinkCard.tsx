import type { ComponentProps, ReactElement } from 'react';
import { Card } from '../Card';
import { space } from '../theme';
import { ListRow } from './ListRow';

/** A card of one row that leads to another screen. */
export function LinkCard(row: ComponentProps<typeof ListRow>): ReactElement {
  return (
    <Card style={{ paddingVertical: space.sm }}>
      <ListRow {...row} />
    </Card>
  );
}
