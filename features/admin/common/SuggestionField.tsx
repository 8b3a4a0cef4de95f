import type { FieldValues } from 'react-hook-form';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from '@/components/form';
import { SingleChoiceChips, Stack } from '@/components/ui';

/** A text field with chips that fill in its usual values. */
export function SuggestionField<Values extends FieldValues, Output>({
  suggestions,
  ...props
}: FormTextFieldProps<Values, Output> & { suggestions: string[] }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control: props.form.control, name: props.name }).field;
  return (
    <Stack gap="xs">
      <FormTextField {...props} />
      {suggestions.length > 0 && (
        <SingleChoiceChips<string>
          isScrollable
          label={t('admin.suggestions', { label: props.label })}
          options={suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }))}
          value={value}
          onChange={onChange}
        />
      )}
    </Stack>
  );
}
