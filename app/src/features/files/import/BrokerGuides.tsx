import { type ReactElement, useState } from 'react';
import { type Messages, useMessages } from '../../../i18n';
import { Card, Chip, Row, Text } from '../../../ui';

type Guides = Messages['importing']['guides'];

/** Where each broker and tracker keeps its export. */
export function BrokerGuides(): ReactElement {
  const t = useMessages('importing');
  const [chosen, setChosen] = useState<keyof Guides>('toss');
  return (
    <Card title={t.guidesTitle}>
      <Row wrap gap={6} style={{ rowGap: 0 }}>
        {(Object.keys(t.guides) as (keyof Guides)[]).map((id) => (
          <Chip
            key={id}
            label={t.guides[id].name}
            selected={id === chosen}
            onPress={() => setChosen(id)}
          />
        ))}
      </Row>
      <Text testID="import-guide" aria-live="polite">
        {t.guides[chosen].where}
      </Text>
    </Card>
  );
}
