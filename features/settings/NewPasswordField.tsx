import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormPasswordField, type FormTextFieldProps } from '@/components/form';
import { MIN_PASSWORD_LENGTH } from '@/domain/users/passwords';

export function NewPasswordField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <FormPasswordField
      label={t('password.new')}
      hint={t('password.hint', { length: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      enterKeyHint="done"
      {...props}
    />
  );
}
