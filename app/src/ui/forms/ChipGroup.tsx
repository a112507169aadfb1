import type { ReactElement } from 'react';
import { Chip } from '../Button';
import { Row } from '../layout';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Value[];
  nameOf: (option: Value) => string;
  value: Value | null;
  onChange: (value: Value) => void;
  /** Each chip gets this with its option appended. */
  testID?: string;
}

/** One choice among chips that wrap onto as many lines as they need. */
export function ChipGroup<Value extends string>({
  label,
  options,
  nameOf,
  value,
  onChange,
  testID,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Row wrap gap={6} role="group" aria-label={label} style={{ rowGap: 0 }}>
      {options.map((option) => (
        <Chip
          key={option}
          label={nameOf(option)}
          selected={option === value}
          testID={testID && `${testID}-${option}`}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}
