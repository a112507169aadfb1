import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../layout';
import { Text, type Tone } from '../Text';
import { toneOf } from './ChangeText';

interface FigureProps {
  label: string;
  value: string;
  tone?: Tone;
  /** Coloured by its sign. */
  isChange?: boolean;
  /** Goes on the value. */
  testID?: string;
}

/** A label above its value. */
export function Figure({ label, value, tone, isChange, testID }: FigureProps): ReactElement {
  return (
    <Stack gap={2}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="row" tone={isChange ? toneOf(value) : tone} testID={testID}>
        {value}
      </Text>
    </Stack>
  );
}

interface FigureRowProps extends FigureProps {
  hint?: string;
  strong?: boolean;
  /** A smaller label, for a card of many lines. */
  dense?: boolean;
}

/** A label on the left and its value on the right, or below it where both do not fit. */
export function FigureRow({
  label,
  value,
  hint,
  tone,
  isChange,
  strong,
  dense,
  testID,
}: FigureRowProps): ReactElement {
  return (
    <Stack gap={0} style={!dense && styles.row}>
      <Row wrap style={styles.line}>
        <Text variant={strong ? 'row' : dense ? 'caption' : 'body'} tone={strong ? 'ink' : 'muted'}>
          {label}
        </Text>
        <Text
          variant={strong ? 'heading' : 'row'}
          tone={isChange ? toneOf(value) : tone}
          align="right"
          testID={testID}
          style={styles.value}
        >
          {value}
        </Text>
      </Row>
      {hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 2 },
  line: { rowGap: 0 },
  value: { flexGrow: 1, flexShrink: 1 },
});
