import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../../layout';
import { Text } from '../../Text';
import { makeStyles } from '../../theme';
import type { Reading } from '../types';

/** Any larger and a candle's reading would not fit inside its chart. */
const SCALING = { maxFontSizeMultiplier: 1.3 };

export function spoken({ title, lines = [], figures = [] }: Reading): string {
  return [title, ...lines, ...figures.map(({ label, value }) => `${label} ${value}`)].join(', ');
}

interface Props {
  reading: Reading;
  side: 'left' | 'right';
}

/** The crosshair's reading, in a top corner of the chart. */
export function ReadingBox({ reading, side }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View testID="crosshair" style={[styles.box, { [side]: 0 }]}>
      <Text {...SCALING} variant="micro" tone="muted">
        {reading.title}
      </Text>
      {reading.lines?.map((line) => (
        <Text {...SCALING} key={line} variant="label">
          {line}
        </Text>
      ))}
      {reading.figures?.map(({ label, value }) => (
        <Row key={label} justify="space-between">
          <Text {...SCALING} variant="small" tone="muted">
            {label}
          </Text>
          <Text {...SCALING} variant="small">
            {value}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
