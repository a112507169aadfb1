import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Stack } from './layout';
import { Text, type Tone } from './Text';

interface FigureProps {
  label: string;
  value: string;
  tone?: Tone;
  /** Goes on the value. */
  testID?: string;
}

/** A label above its value. */
export function Figure({ label, value, tone, testID }: FigureProps): ReactElement {
  return (
    <Stack gap={2}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="row" tone={tone} testID={testID}>
        {value}
      </Text>
    </Stack>
  );
}

/** A label on the left and its value on the right, or below it where both do not fit. */
export function FigureRow({
  label,
  value,
  hint,
  tone,
  strong,
  testID,
}: FigureProps & { hint?: string; strong?: boolean }): ReactElement {
  return (
    <Stack gap={0} style={styles.row}>
      <Row wrap style={styles.line}>
        <Text variant={strong ? 'row' : 'body'} tone={strong ? 'ink' : 'muted'}>
          {label}
        </Text>
        <Text
          variant={strong ? 'heading' : 'row'}
          tone={tone}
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
