import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate, useLanguage } from '../../i18n';
import { fonts } from '../fonts';
import { Text } from '../Text';
import { useTheme } from '../theme';
import type { DateFieldProps } from './DateField';
import { Field, useFieldStyles } from './Field';

/**
 * A browser writes a date field in its own language. Until the field is typed in, the date is shown
 * in the app's instead.
 */
export function DateField({ value, onChange, min, max, ...field }: DateFieldProps): ReactElement {
  const language = useLanguage();
  const { colors, dark } = useTheme();
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...field}>
      <View style={[styles.box, focused && styles.focused, !!field.error && styles.invalid]}>
        {!focused && value !== '' && (
          <Text aria-hidden numberOfLines={1} style={[styles.input, own.shown]}>
            {formatDate(value, language)}
          </Text>
        )}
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
            WebkitTextFillColor: focused ? undefined : 'transparent',
            colorScheme: dark ? 'dark' : 'light',
            fontFamily: fonts.regular.fontFamily,
            fontSize: 16,
          }}
        />
      </View>
    </Field>
  );
}

const own = StyleSheet.create({
  shown: { position: 'absolute', left: 14, right: 40, pointerEvents: 'none' },
});
