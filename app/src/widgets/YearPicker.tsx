import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useMessages } from '../i18n';
import { ActionMenu, Chip, Segmented } from '../ui';

interface YearPickerProps {
  years: readonly number[];
  value: number;
  onChange: (year: number) => void;
}

/** More years than this do not fit in a narrow header side by side. */
const MOST_SIDE_BY_SIDE = 2;

export function YearPicker({ years, value, onChange }: YearPickerProps): ReactElement {
  const t = useMessages('tax');
  const [isOpen, setOpen] = useState(false);
  const newestFirst = [...new Set([...years, value])].sort((a, b) => b - a);

  if (newestFirst.length <= MOST_SIDE_BY_SIDE) {
    const options = newestFirst.map((year) => ({
      value: year,
      label: String(year),
      testID: `year-${year}`,
    }));
    return (
      <Segmented compact label={t.chooseYear} options={options} value={value} onChange={onChange} />
    );
  }
  return (
    <>
      <Chip
        label={t.year(value)}
        icon={ChevronDown}
        testID="choose-year"
        onPress={() => setOpen(true)}
      />
      <ActionMenu
        visible={isOpen}
        title={t.chooseYear}
        actions={newestFirst.map((year) => ({
          label: t.year(year),
          testID: `year-${year}`,
          chosen: year === value,
          onPress: () => onChange(year),
        }))}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
