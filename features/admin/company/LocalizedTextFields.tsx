import type { FieldPath, FieldValues } from 'react-hook-form';
import { FormTextField, type FormBinding } from '@/components/form';
import { Section, Text } from '@/components/ui';
import { LANGUAGES } from '@/domain/users/schema';
import { LANGUAGE_NAMES } from '@/features/settings';

interface LocalizedTextFieldsProps<Values extends FieldValues, Output> extends FormBinding<Values, Output> {
  title: string;
  description: string;
}

/** One field per language for the record of texts at `name`. All are visible, so a missing one is noticed. */
export function LocalizedTextFields<Values extends FieldValues, Output>(
  props: LocalizedTextFieldsProps<Values, Output>,
) {
  const { form, name, title, description } = props;
  return (
    <Section title={title}>
      <Text variant="small" color="caption">
        {description}
      </Text>
      {LANGUAGES.map((language) => (
        <FormTextField
          key={language}
          multiline
          form={form}
          name={`${name}.${language}` as FieldPath<Values>}
          label={LANGUAGE_NAMES[language]}
          aria-label={`${title}, ${LANGUAGE_NAMES[language]}`}
        />
      ))}
    </Section>
  );
}
