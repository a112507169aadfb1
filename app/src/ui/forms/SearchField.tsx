import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '../theme';
import { useFieldStyles } from './Field';

export function SearchField({ label, ...props }: TextInputProps & { label: string }): ReactElement {
  const { colors } = useTheme();
  const styles = useFieldStyles();
  return (
    <View style={styles.box}>
      <Search size={18} color={colors.muted} />
      <TextInput
        aria-label={label}
        inputMode="search"
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        {...props}
        style={styles.input}
      />
    </View>
  );
}
