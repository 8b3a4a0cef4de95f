import { useTranslation } from 'react-i18next';
import { FormControl } from '@/components/form';
import { showToast } from '@/components/ui';
import { createFollowUp } from '@/domain/followUps/commands';
import type { Person } from '@/domain/people/schema';
import { PersonCard } from '@/features/people';
import { MissingRecordScreen, SaveBar, Screen } from '@/features/shell';
import { useActor, useCurrentStand, useDraftForm, useRecord, useWorkspace } from '@/hooks';
import { useCurrentDay } from '@/i18n/useCurrentTime';
import type { ScreenProps } from '@/types/navigation';
import { getDefaultDue, toDueAt } from './dueTime';
import { FollowUpFields } from './FollowUpFields';
import { followUpFormSchema } from './followUpForm';
import { LeadField } from './LeadField';

function NewFollowUpForm({ route, navigation, person }: ScreenProps<'NewFollowUp'> & { person: Person | undefined }) {
  const { t } = useTranslation();
  const actor = useActor();
  const { records } = useWorkspace().engine;
  const { event } = useCurrentStand();
  const today = useCurrentDay();
  const { followUpId: id, conversationId } = route.params;
  const { form, saver } = useDraftForm({
    schema: followUpFormSchema,
    initialValues: {
      ...getDefaultDue(today),
      title: person ? t('followUps.suggestions.contact') : '',
      assigneeId: actor.id,
      note: '',
      leadId: route.params.leadId ?? '',
    },
    draftKey: `newFollowUp/${id}`,
    getSubject: (values) => values.title,
  });

  const saveFollowUp = form.handleSubmit(async ({ dueDate, dueTime, leadId, ...fields }) => {
    const links = { eventId: event.id, leadId: leadId || undefined, conversationId };
    const input = { ...fields, ...links, id, dueAt: toDueAt({ dueDate, dueTime }) };
    if (!(await saver.save(createFollowUp, input, { subject: fields.title }))) return;
    const name = records.get('users', fields.assigneeId)?.displayName;
    showToast({ message: fields.assigneeId === actor.id ? t('followUps.saved') : t('followUps.savedFor', { name }) });
    navigation.goBack();
  });

  return (
    <Screen title={t('followUps.new')} footer={<SaveBar saver={saver} onSave={saveFollowUp} />}>
      {person ? (
        <PersonCard person={person} />
      ) : (
        <FormControl form={form} name="leadId" render={(props) => <LeadField {...props} />} />
      )}
      <FollowUpFields form={form} canAssign />
    </Screen>
  );
}

export function NewFollowUpScreen(props: ScreenProps<'NewFollowUp'>) {
  const { t } = useTranslation();
  const { leadId, conversationId } = props.route.params;
  const lead = useRecord('leads', leadId);
  const conversation = useRecord('conversations', conversationId);
  const person = useRecord('people', (lead ?? conversation)?.personId);
  if ((leadId || conversationId) && !person) return <MissingRecordScreen title={t('followUps.new')} />;
  return <NewFollowUpForm {...props} person={person} />;
}
