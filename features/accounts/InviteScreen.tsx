import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormControl } from '@/components/form';
import { Field, MultipleChoiceChips, Notice, showToast } from '@/components/ui';
import { buildEventFilter } from '@/domain/events/filters';
import {
  invitationFieldsSchema,
  invitedUserSchema,
  type InvitationFields,
  type InvitedUser,
} from '@/domain/users/accounts';
import type { Language } from '@/domain/users/schema';
import { useSignInOptions } from '@/features/auth';
import { RequestBar, Screen } from '@/features/shell';
import { reportDraftError, useDraftForm, useFormRequest, useRecords, useWorkspace } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { AccountFormFields } from './AccountFormFields';
import { UndeliveredInvitationSheet, type DeliveryProblem } from './UndeliveredInvitationSheet';
import { useAccountApi } from './useAccountApi';

function EventsField({ value, onChange }: { value: string[]; onChange: (eventIds: string[]) => void }) {
  const { t } = useTranslation();
  const options = useRecords('events', buildEventFilter()).map((event) => ({ value: event.id, label: event.name }));
  if (options.length === 0) return null;
  return (
    <Field label={t('common.optional', { label: t('accounts.events') })} hint={t('accounts.invite.eventsHint')}>
      <MultipleChoiceChips label={t('accounts.events')} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

export function InviteScreen({ route, navigation }: ScreenProps<'InviteAccount'>) {
  const { userId } = route.params;
  const { t, i18n } = useTranslation();
  const { drafts } = useWorkspace();
  const callAccountApi = useAccountApi();
  const options = useSignInOptions();
  const [deliveryProblem, setDeliveryProblem] = useState<DeliveryProblem>();
  const draftKey = `invitation/${userId}`;
  const { form } = useDraftForm({
    schema: invitationFieldsSchema,
    initialValues: { displayName: '', email: '', role: 'staff', language: i18n.language as Language, eventIds: [] },
    draftKey,
    getSubject: (values) => values.displayName,
  });

  async function inviteUser(fields: InvitationFields): Promise<InvitedUser> {
    const body = { ...fields, id: userId };
    const user = await callAccountApi({ method: 'POST', path: '/users', body }, invitedUserSchema);
    await drafts.remove(draftKey).catch(reportDraftError);
    return user;
  }

  function handleInvited({ mailDelivery }: InvitedUser) {
    if (mailDelivery !== 'sent') return setDeliveryProblem(mailDelivery);
    showToast({ message: t('accounts.invite.sent') });
    navigation.popTo('Accounts');
  }

  const request = useFormRequest(form, inviteUser, handleInvited);
  return (
    <Screen
      title={t('accounts.invite.title')}
      footer={<RequestBar request={request} label={t('accounts.invite.submit')} />}
    >
      {options?.hasMail === false && <Notice tone="warning" message={t('accounts.invitation.not_configured')} />}
      <FormProvider {...form}>
        <AccountFormFields userId={userId} />
      </FormProvider>
      <FormControl form={form} name="eventIds" render={(field) => <EventsField {...field} />} />
      {deliveryProblem && (
        <UndeliveredInvitationSheet
          userId={userId}
          problem={deliveryProblem}
          onClose={() => navigation.popTo('Accounts')}
        />
      )}
    </Screen>
  );
}
