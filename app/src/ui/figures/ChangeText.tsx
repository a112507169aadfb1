import type { ReactElement } from 'react';
import { MINUS } from '../../i18n';
import { Text, type TextProps, type Tone } from '../Text';

/** The colour of a formatted change. Read from its first sign, so that the two always agree. */
export function toneOf(text: string): Tone {
  const sign = new RegExp(`[+${MINUS}]`).exec(text)?.[0];
  if (sign === undefined) return 'muted';
  return sign === '+' ? 'up' : 'down';
}

export function ChangeText({
  text,
  variant = 'row',
  ...props
}: Omit<TextProps, 'tone' | 'children'> & { text: string }): ReactElement {
  return (
    <Text {...props} variant={variant} tone={toneOf(text)}>
      {text}
    </Text>
  );
}
