import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EMAIL_INPUT_PROPS, FormTextField, type FormTextFieldProps } from '@/components/form';

/** The email with which the user signs in. Password managers treat it as the user name. */
export function AccountEmailField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('signIn.email')}
      placeholder={t('signIn.emailPlaceholder')}
      autoComplete="username"
      {...EMAIL_INPUT_PROPS}
      {...props}
    />
  );
}
