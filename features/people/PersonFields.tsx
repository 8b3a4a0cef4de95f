import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT_PROPS, FormControl, FormTextField } from '@/components/form';
import type { ContactField, NewPerson } from '@/domain/people/schema';
import type { SchemaForm } from '@/hooks';
import { ConsentFields } from './ConsentFields';
import { CountryField } from './CountryField';
import type { PersonFormValues } from './personFormValues';

interface PersonFieldsProps {
  form: SchemaForm<PersonFormValues, NewPerson>;
  focusedField?: ContactField;
}

export function PersonFields({ form, focusedField }: PersonFieldsProps) {
  const { t } = useTranslation();
  // Autofill would offer the user's own details instead of the visitor's.
  const bindField = (name: ContactField) =>
    ({
      form,
      name,
      label: t(`person.fields.${name}`),
      autoFocus: name === focusedField,
      autoComplete: 'off',
      autoCorrect: false,
    }) as const;
  return (
    <>
      <FormTextField {...bindField('firstName')} next="lastName" autoCapitalize="words" />
      <FormTextField {...bindField('lastName')} next="company" autoCapitalize="words" />
      <FormTextField {...bindField('company')} next="email" autoCapitalize="words" />
      <FormTextField {...bindField('email')} next="phone" hint={t('person.contactHint')} {...EMAIL_INPUT_PROPS} />
      <FormTextField {...bindField('phone')} next="jobTitle" inputMode="tel" />
      <FormTextField {...bindField('jobTitle')} label={t('common.optional', { label: t('person.fields.jobTitle') })} />
      <FormControl form={form} name="country" render={(props) => <CountryField {...props} />} />
      <ConsentFields form={form} />
    </>
  );
}
