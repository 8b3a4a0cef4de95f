import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/ui';
import { formatNumber } from '@/domain/numbers/formatNumber';
import { getDecimalSeparator, parseNumber } from '@/domain/numbers/parseNumber';

/** Text that is not a number stays text, so that validation refuses it and a draft keeps it. */
export type NumberInput = number | string;

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: NumberInput;
  onChange: (value: NumberInput) => void;
  /** Decides how ambiguous text is read and how the value is shown. Defaults to the app's language. */
  language?: string;
  minimumFractionDigits?: number;
}

export function NumberField({
  value,
  onChange,
  language: fieldLanguage,
  minimumFractionDigits = 0,
  hint,
  onBlur,
  ...props
}: NumberFieldProps) {
  const { t, i18n } = useTranslation();
  const language = fieldLanguage ?? i18n.language;
  const [typed, setTyped] = useState<{
    text: string;
    value: NumberInput;
    language: string;
    isAmbiguous: boolean;
  } | null>(null);
  const activeInput = typed?.value === value && typed.language === language ? typed : null;
  // Without group separators, so that editing the text never changes how it is read.
  const formattedValue =
    typeof value === 'string'
      ? value
      : formatNumber(value, language, { useGrouping: false, minimumFractionDigits, maximumFractionDigits: 20 });

  function handleChangeText(text: string) {
    const parsed = parseNumber(text, getDecimalSeparator(language)) ?? { value: text, isAmbiguous: false };
    setTyped({ ...parsed, text, language });
    onChange(parsed.value);
  }

  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      selectTextOnFocus
      value={activeInput?.text ?? formattedValue}
      hint={activeInput?.isAmbiguous ? t('common.readAs', { value: formattedValue, lng: language }) : hint}
      onChangeText={handleChangeText}
      onBlur={(event) => {
        setTyped(null);
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
