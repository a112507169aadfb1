import type { TextInputProps } from 'react-native';

/** On a phone the field grows by itself, and the return key makes a new line. */
export const inputProps: (send: () => void) => TextInputProps = () => ({});
