import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { makeStyles, radius, space } from '../theme';
import { Touchable } from '../Touchable';

interface SegmentedProps<Value> {
  label: string;
  /** `spokenLabel` is for an option whose label is a sign. */
  options: readonly { value: Value; label: string; spokenLabel?: string; testID?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** As wide as its labels, for a header. */
  compact?: boolean;
  testID?: string;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  compact,
  testID,
}: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} testID={testID} style={styles.group}>
      <View style={styles.track} />
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            label={option.spokenLabel ?? option.label}
            testID={option.testID}
            style={[styles.option, !compact && styles.shared]}
            onPress={() => {
              onChange(option.value);
            }}
          >
            <View style={[styles.thumb, !compact && styles.sharedThumb, chosen && styles.chosen]}>
              <Text
                variant="label"
                tone={chosen ? 'ink' : 'muted'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

// The track is drawn shorter than the options, which keep a full touch target.
const useStyles = makeStyles(({ colors }) => ({
  group: { flexDirection: 'row' },
  track: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: 0,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  option: { paddingHorizontal: 3, paddingVertical: 7 },
  shared: { flexGrow: 1, flexShrink: 1 },
  // Its option is already wider than the label, unless many share a narrow screen.
  sharedThumb: { paddingHorizontal: 2 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.control - 3,
  },
  chosen: { backgroundColor: colors.raised },
}));
