import { type ReactElement, useState } from 'react';
import { useMessages } from '../../../i18n';
import { Button, Card } from '../../../ui';
import { counted } from '../counted';

const PAGE = 50;

interface ListCardProps<Item> {
  title: string;
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  /** How many show before the user asks for more. */
  initially?: number;
  testID?: string;
}

/** A card that opens its list a page at a time, since a file can have 250,000 rows. Empty, it is not drawn. */
export function ListCard<Item>({
  title,
  items,
  renderItem,
  initially = 5,
  testID,
}: ListCardProps<Item>): ReactElement {
  const t = useMessages('importing');
  const [shown, setShown] = useState(initially);
  if (items.length === 0) return <></>;
  return (
    <Card title={title} testID={testID}>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button
          compact
          variant="secondary"
          label={t.showMore(counted(items.length - shown))}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Card>
  );
}
