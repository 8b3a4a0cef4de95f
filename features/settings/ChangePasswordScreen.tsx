import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardGuard, FormPasswordField } from '@/components/form';
import { Notice, showToast } from '@/components/ui';
import { passwordChangeSchema } from '@/domain/users/passwords';
import { emptyResponseSchema } from '@/domain/users/signIn';
import { RequestBar, Screen } from '@/features/shell';
import { useFormRequest, useSchemaForm, useWorkspace } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { NewPasswordField } from './NewPasswordField';

/** Keeps no draft, because a draft would write the passwords to disk. */
export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { requestApi } = useWorkspace();
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
  const { isDirty } = useFormState({ control: form.control });
  const request = useFormRequest(
    form,
    (body) => requestApi({ method: 'PUT', path: '/me/password', body }, emptyResponseSchema),
    () => {
      showToast({ message: t('password.changed') });
      navigation.goBack();
    },
  );
  return (
    <Screen title={t('password.change')} footer={<RequestBar request={request} label={t('common.save')} />}>
      <FormPasswordField
        form={form}
        name="currentPassword"
        next="newPassword"
        label={t('password.current')}
        autoComplete="current-password"
      />
      <NewPasswordField form={form} name="newPassword" onSubmitEditing={request.submit} />
      <Notice message={t('password.otherDevices')} />
      <DiscardGuard hasInput={isDirty && !request.isPending} />
    </Screen>
  );
}
