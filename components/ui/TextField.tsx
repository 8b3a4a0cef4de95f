import { use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStylesHook, spacing, typography, useTheme } from '@/theme';
import { Field, useFieldBoxStyle, type FieldProps } from './Field';
import { IsInputLockedContext } from './inputLock';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shows only the outline of an error, for a narrow field whose message the caller places. */
  isErrorTextHidden?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isErrorTextHidden,
  leading,
  trailing,
  textAlign,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const theme = useTheme();
  const isLocked = use(IsInputLockedContext);
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused, error, isReadOnly: inputProps.readOnly });
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={isErrorTextHidden ? undefined : error}>
      <View style={boxStyle}>
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={theme.colors.placeholder}
          keyboardAppearance={theme.dark ? 'dark' : 'light'}
          style={[
            styles.input,
            textAlign && styles[textAlign],
            Boolean(leading) && styles.afterLeading,
            inputProps.multiline && styles.multiline,
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
          // Unlike `readOnly`, this leaves the input focusable for an error that ends the lock.
          onChangeText={isLocked ? undefined : inputProps.onChangeText}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingLeft: 0,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The surrounding box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  afterLeading: { paddingLeft: spacing.sm },
  multiline: { minHeight: 4 * typography.body.lineHeight, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
