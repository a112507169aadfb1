import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  testID?: string;
}

export function ProgressBar({ value, label, testID }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID={testID}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.fill },
  done: { height: 6, borderRadius: radius.pill, backgroundColor: colors.ink },
}));
