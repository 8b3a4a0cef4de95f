import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function FormPasswordField<Values extends FieldValues, Output>(props: FormTextFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const visibilityButton = (
    <IconButton
      icon={isVisible ? 'eye-off-line' : 'eye-line'}
      label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={visibilityButton}
      {...props}
    />
  );
}
