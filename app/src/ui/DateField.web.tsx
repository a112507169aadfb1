import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { DateFieldProps } from './DateField';
import { Field, useFieldStyles } from './Field';
import { fonts } from './fonts';
import { useTheme } from './theme';

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps): ReactElement {
  const { colors, dark } = useTheme();
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...field}>
      <View style={[styles.box, focused && styles.focused, !!field.error && styles.invalid]}>
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={!!field.error}
          data-testid={field.testID}
          value={value}
          min={min}
          max={max ?? '9999-12-31'}
          onChange={(event) => {
            onChange(event.target.value);
          }}
          onFocus={() => {
            setFocused(true);
          }}
          onBlur={() => {
            setFocused(false);
          }}
          style={{
            flex: 1,
            minWidth: 0,
            height: 46,
            padding: 0,
            border: 0,
            outline: 0,
            background: 'none',
            color: colors.ink,
            colorScheme: dark ? 'dark' : 'light',
            fontFamily: fonts.regular.fontFamily,
            fontSize: 16,
          }}
        />
      </View>
    </Field>
  );
}
