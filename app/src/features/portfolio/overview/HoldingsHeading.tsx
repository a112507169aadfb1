import { useAtom } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';

import { useMessages } from '../../../i18n';
import { ListRow, Row, Sheet, Text, Touchable, useTheme } from '../../../ui';
import { orderAtom } from './atoms';
import { ORDERS } from './order';

export function HoldingsHeading({ count }: { count: number }): ReactElement {
  const t = useMessages('portfolio');
  const { colors } = useTheme();
  const [order, setOrder] = useAtom(orderAtom);
  const [isChoosing, setChoosing] = useState(false);
  return (
    <Row wrap justify="space-between">
      <Text variant="row" role="heading" aria-level={2}>
        {t.holdings(count)}
      </Text>
      <Touchable
        label={`${t.sortBy}: ${t.orders[order]}`}
        testID="sort-holdings"
        onPress={() => setChoosing(true)}
      >
        <Row gap={2} justify="flex-end">
          <Text variant="caption" tone="muted">
            {t.orders[order]}
          </Text>
          <ChevronDown size={14} color={colors.muted} />
        </Row>
      </Touchable>
      <Sheet visible={isChoosing} title={t.sortBy} onClose={() => setChoosing(false)}>
        {ORDERS.map((option) => (
          <ListRow
            key={option}
            title={t.orders[option]}
            testID={`sort-${option}`}
            trailing={option === order ? <Check size={18} color={colors.ink} /> : null}
            onPress={() => {
              setOrder(option);
              setChoosing(false);
            }}
          />
        ))}
      </Sheet>
    </Row>
  );
}
