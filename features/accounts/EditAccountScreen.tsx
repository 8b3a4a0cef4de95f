import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui';
import { createPatch } from '@/domain/records/patch';
import { accountFieldsSchema, type AccountFields } from '@/domain/users/accounts';
import { userSchema, type User } from '@/domain/users/schema';
import { MissingRecordScreen, RequestBar, Screen } from '@/features/shell';
import { reportDraftError, useDraftForm, useFormRequest, useRecord, useStackNavigation, useWorkspace } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { AccountFormFields } from './AccountFormFields';
import { useAccountApi } from './useAccountApi';

function AccountForm({ user: { id, displayName, email, role, language } }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { drafts, account } = useWorkspace();
  const callAccountApi = useAccountApi();
  const draftKey = `account/${id}`;
  const { form, baseValues } = useDraftForm({
    schema: accountFieldsSchema,
    initialValues: { displayName, email, role, language },
    draftKey,
    getSubject: (values) => values.displayName,
  });

  async function updateUser(fields: AccountFields): Promise<User> {
    const body = createPatch(baseValues, fields);
    const savedUser = await callAccountApi({ method: 'PUT', path: `/users/${id}`, body }, userSchema);
    await drafts.remove(draftKey).catch(reportDraftError);
    return savedUser;
  }

  function handleSaved(savedUser: User) {
    showToast({ message: t('accounts.saved') });
    const hasLostAccess = savedUser.id === account.userId && savedUser.role !== 'admin';
    if (hasLostAccess) navigation.popToTop();
    else navigation.goBack();
  }

  const request = useFormRequest(form, updateUser, handleSaved);
  return (
    <Screen title={t('accounts.editTitle')} footer={<RequestBar request={request} label={t('common.save')} />}>
      <FormProvider {...form}>
        <AccountFormFields userId={id} />
      </FormProvider>
    </Screen>
  );
}

export function EditAccountScreen({ route }: ScreenProps<'EditAccount'>) {
  const { t } = useTranslation();
  const user = useRecord('users', route.params.userId);
  return user ? <AccountForm user={user} /> : <MissingRecordScreen title={t('accounts.editTitle')} />;
}
