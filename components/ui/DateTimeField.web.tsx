import { useState } from 'react';
import { View } from 'react-native';
import { spacing, typography, useTheme } from '@/theme';
import type { DateTimeFieldProps } from './dateTimeValue';
import { Field, useFieldBoxStyle } from './Field';

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused, error: fieldProps.error });
  return (
    <Field {...fieldProps}>
      <View style={boxStyle}>
        <input
          type={mode}
          aria-label={fieldProps.label}
          aria-invalid={Boolean(fieldProps.error)}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{
            flex: 1,
            alignSelf: 'stretch',
            minWidth: 0,
            paddingRight: spacing.md,
            border: 'none',
            outline: 'none',
            background: 'none',
            color: theme.colors.text,
            colorScheme: theme.dark ? 'dark' : 'light',
            fontFamily: typography.body.fontFamily,
            fontSize: typography.body.fontSize,
          }}
        />
      </View>
    </Field>
  );
}
