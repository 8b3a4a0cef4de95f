import type { ReactNode } from 'react';
import { CONTROL_HEIGHT, createStylesHook, radii, spacing } from '@/theme';
import { Stack } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** Puts a label above a control and its error or hint below. */
export function Field({ label, isLabelHidden, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap="xs">
      {!isLabelHidden && (
        <Text variant="label" color="secondaryText">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error || hint) && (
        <Text role={error ? 'alert' : undefined} variant="caption" color={error ? 'error' : 'caption'}>
          {error || hint}
        </Text>
      )}
    </Stack>
  );
}

/** The outline that all input controls share. */
export function useFieldBoxStyle(state: { isFocused?: boolean; error?: string; isReadOnly?: boolean }) {
  const styles = useStyles();
  return [
    styles.box,
    state.isReadOnly && styles.readOnly,
    state.isFocused && styles.focused,
    Boolean(state.error) && styles.invalid,
  ];
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  readOnly: { borderColor: colors.divider, backgroundColor: colors.raised },
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
