import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { canManageTeam } from '@/domain/access/permissions';
import { updateFollowUp } from '@/domain/followUps/commands';
import { canEditFollowUp } from '@/domain/followUps/followUpRecord';
import type { FollowUp } from '@/domain/followUps/schema';
import { createPatch } from '@/domain/records/patch';
import { PersonCard } from '@/features/people';
import { ForbiddenScreen, MissingRecordScreen, SaveBar, Screen } from '@/features/shell';
import { useActor, useDraftForm, useRecord, useStackNavigation, useWorkspace } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { toDueAt, toLocalDue } from './dueTime';
import { FollowUpFields } from './FollowUpFields';
import { followUpFormSchema } from './followUpForm';
import { FollowUpDetails } from './FollowUpScreen';

const getFollowUpDraftKey = (followUpId: string) => `followUp/${followUpId}`;

function EditFollowUpForm({ followUp }: { followUp: FollowUp }) {
  const { t } = useTranslation();
  const actor = useActor();
  const navigation = useStackNavigation();
  const { id, personId, title, dueAt, assigneeId, note, status } = followUp;
  const person = useRecord('people', personId);
  const { form, baseValues, saver } = useDraftForm({
    schema: followUpFormSchema,
    initialValues: { ...toLocalDue(dueAt), title, assigneeId, note },
    draftKey: getFollowUpDraftKey(id),
    getSubject: (values) => values.title,
  });

  const saveFollowUp = form.handleSubmit(async (values) => {
    const { dueDate, dueTime, ...patch } = createPatch(baseValues, values);
    const input = { ...patch, id, dueAt: dueDate || dueTime ? toDueAt(values) : undefined, baseNote: baseValues.note };
    if (await saver.save(updateFollowUp, input, { subject: values.title })) navigation.goBack();
  });

  return (
    <Screen title={t('followUps.editTitle')} footer={<SaveBar saver={saver} onSave={saveFollowUp} />}>
      {status === 'completed' && !saver.error && <Notice tone="warning" message={t('errors.follow_up_completed')} />}
      {person && <PersonCard person={person} />}
      <FollowUpFields form={form} canAssign={canManageTeam(actor)} />
    </Screen>
  );
}

function FollowUpEditor({ followUp }: { followUp: FollowUp }) {
  const { drafts } = useWorkspace();
  // Decided once, so that typed text stays on screen when a colleague completes the follow-up meanwhile.
  const [isReadOnly] = useState(
    () => followUp.status === 'completed' && !drafts.find(getFollowUpDraftKey(followUp.id)),
  );
  return isReadOnly ? <FollowUpDetails followUp={followUp} /> : <EditFollowUpForm followUp={followUp} />;
}

export function EditFollowUpScreen({ route }: ScreenProps<'EditFollowUp'>) {
  const { t } = useTranslation();
  const actor = useActor();
  const followUp = useRecord('followUps', route.params.followUpId);
  if (!followUp) return <MissingRecordScreen title={t('followUps.editTitle')} />;
  if (!canEditFollowUp(actor, followUp)) return <ForbiddenScreen title={t('followUps.editTitle')} />;
  return <FollowUpEditor followUp={followUp} />;
}
