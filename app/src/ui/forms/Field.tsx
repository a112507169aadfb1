import type { ReactElement, ReactNode } from 'react';
import { fonts } from '../fonts';
import { Stack } from '../layout';
import { Text } from '../Text';
import { makeStyles, radius, space } from '../theme';

export interface FieldProps {
  label: string;
  error?: string | null;
  hint?: string;
  /** The error gets this with `-error` appended. */
  testID?: string;
}

/** A control with its label above and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  testID,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Stack gap={6}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="caption" tone="danger" role="alert" testID={testID && `${testID}-error`}>
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        )
      )}
    </Stack>
  );
}

export const useFieldStyles = makeStyles(({ colors }) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.ink },
  invalid: { borderColor: colors.danger },
  // Under 16 px, Safari on a phone zooms the page when the field is focused.
  input: {
    ...fonts.regular,
    flex: 1,
    minWidth: 0,
    paddingVertical: space.md,
    fontSize: 16,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
