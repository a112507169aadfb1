import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { Field, type FieldProps, useFieldStyles } from './Field';

interface TextFieldProps extends FieldProps, TextInputProps {
  prefix?: string;
  suffix?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  prefix,
  suffix,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} error={error} hint={hint} testID={props.testID}>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {prefix !== undefined && <Text tone="muted">{prefix}</Text>}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          {...props}
          style={[styles.input, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {suffix !== undefined && <Text tone="muted">{suffix}</Text>}
      </View>
    </Field>
  );
}
