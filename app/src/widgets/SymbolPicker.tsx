import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useMessages } from '../i18n';
import { useSymbolName } from '../state/market';
import { PickerField, Sheet } from '../ui';
import { SymbolSearchList } from './SymbolSearchList';

interface SymbolSearchSheetProps {
  visible: boolean;
  onPick: (symbol: string) => void;
  onClose: () => void;
}

export function SymbolSearchSheet({
  visible,
  onPick,
  onClose,
}: SymbolSearchSheetProps): ReactElement {
  return (
    <Sheet tall visible={visible} title={useMessages('search').title} onClose={onClose}>
      <SymbolSearchList
        onPick={(symbol) => {
          onPick(symbol);
          onClose();
        }}
      />
    </Sheet>
  );
}

interface SymbolPickerProps {
  label: string;
  /** Empty while nothing is chosen. */
  value: string;
  onChange: (symbol: string) => void;
  error?: string | null;
  testID?: string;
}

export function SymbolPicker({ value, onChange, ...field }: SymbolPickerProps): ReactElement {
  const t = useMessages('search');
  const name = useSymbolName(value);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        text={name === value ? value : `${name} · ${value}`}
        placeholder={t.choose}
        icon={Search}
        onPress={() => {
          setOpen(true);
        }}
      />
      <SymbolSearchSheet
        visible={isOpen}
        onPick={onChange}
        onClose={() => {
          setOpen(false);
        }}
      />
    </>
  );
}
