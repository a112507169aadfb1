import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text, toneOf } from '../../../ui';

interface FigureLineProps {
  label: string;
  value: string;
  /** Coloured by its sign. */
  isChange?: boolean;
  testID?: string;
}

/** A small label and its figure, which drops below where both do not fit. */
export function FigureLine({ label, value, isChange, testID }: FigureLineProps): ReactElement {
  return (
    <Row wrap style={styles.line}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text
        variant="row"
        tone={isChange ? toneOf(value) : 'ink'}
        align="right"
        testID={testID}
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 0 }, value: { flexGrow: 1, flexShrink: 1 } });
