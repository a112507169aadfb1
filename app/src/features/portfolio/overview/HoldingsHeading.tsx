import { useAtom } from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useMessages } from '../../../i18n';
import { ActionMenu, Row, Text, Touchable, useTheme } from '../../../ui';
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
      <ActionMenu
        visible={isChoosing}
        title={t.sortBy}
        actions={ORDERS.map((option) => ({
          label: t.orders[option],
          chosen: option === order,
          testID: `sort-${option}`,
          onPress: () => setOrder(option),
        }))}
        onClose={() => setChoosing(false)}
      />
    </Row>
  );
}
