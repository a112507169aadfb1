import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { Touchable } from '../Touchable';
import { Field, type FieldProps, useFieldStyles } from './Field';

interface PickerFieldProps extends FieldProps {
  /** The choice, as the user reads it. Empty shows the placeholder. */
  text: string;
  placeholder?: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** A field whose value is chosen elsewhere, such as in a sheet. */
export function PickerField({
  text,
  placeholder = '',
  icon: Icon = ChevronDown,
  onPress,
  ...field
}: PickerFieldProps): ReactElement {
  const { colors } = useTheme();
  const styles = useFieldStyles();
  return (
    <Field {...field}>
      <Touchable
        label={`${field.label}: ${text || placeholder}`}
        testID={field.testID}
        style={[styles.box, !!field.error && styles.invalid]}
        onPress={onPress}
      >
        <Text numberOfLines={1} style={[styles.input, !text && { color: colors.muted }]}>
          {text || placeholder}
        </Text>
        <Icon size={18} color={colors.muted} />
      </Touchable>
    </Field>
  );
}
