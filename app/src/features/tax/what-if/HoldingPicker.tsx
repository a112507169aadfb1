import { LegendList } from '@legendapp/list/react-native';
import type { Holding } from '@seohak/ledger';
import { type ReactElement, useState } from 'react';
import { formatQuantity, useMessages } from '../../../i18n';
import { useSymbolName } from '../../../state/market';
import { ListRow, PickerField, Sheet } from '../../../ui';

interface HoldingPickerProps {
  holdings: readonly Holding[];
  value: string;
  onChange: (symbol: string) => void;
}

function Choice({ holding, onPress }: { holding: Holding; onPress: () => void }): ReactElement {
  const t = useMessages('tax');
  return (
    <ListRow
      title={useSymbolName(holding.symbol)}
      subtitle={holding.symbol}
      detail={t.shares(formatQuantity(holding.quantity))}
      trailing={null}
      testID={`what-if-${holding.symbol}`}
      onPress={onPress}
    />
  );
}

export function HoldingPicker({ holdings, value, onChange }: HoldingPickerProps): ReactElement {
  const t = useMessages('tax');
  const [isOpen, setOpen] = useState(false);
  const name = useSymbolName(value);
  const choose = (symbol: string): void => {
    setOpen(false);
    onChange(symbol);
  };
  return (
    <>
      <PickerField
        label={t.holding}
        text={name === value ? value : `${name} · ${value}`}
        testID="what-if-holding"
        onPress={() => setOpen(true)}
      />
      <Sheet tall visible={isOpen} title={t.holding} onClose={() => setOpen(false)}>
        <LegendList
          data={holdings}
          keyExtractor={({ symbol }) => symbol}
          estimatedItemSize={48}
          recycleItems={false}
          style={{ flex: 1 }}
          contentContainerStyle={{ paddingLeft: 20, paddingRight: 20 }}
          renderItem={({ item }) => <Choice holding={item} onPress={() => choose(item.symbol)} />}
        />
      </Sheet>
    </>
  );
}
