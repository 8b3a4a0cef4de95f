import { useTranslation } from 'react-i18next';
import { HeaderButton } from '@/components/layout';
import { Button, IconBox, ListRow, Notice } from '@/components/ui';
import { canManageTeam } from '@/domain/access/permissions';
import { canEditFollowUp } from '@/domain/followUps/followUpRecord';
import type { FollowUp } from '@/domain/followUps/schema';
import type { Person } from '@/domain/people/schema';
import { ContactActions, LeadLink, PersonCard } from '@/features/people';
import { MissingRecordScreen, Screen } from '@/features/shell';
import { useActor, useRecord, useStackNavigation } from '@/hooks';
import type { ScreenProps } from '@/types/navigation';
import { FollowUpSummary } from './FollowUpSummary';
import { ReminderNotice } from './ReminderNotice';
import { useFollowUpActions } from './useFollowUpActions';
import { useFollowUpStatus } from './useOverdue';

function RelatedRecords({ followUp: { eventId, conversationId }, person }: { followUp: FollowUp; person: Person }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      <PersonCard person={person} onPress={() => navigation.navigate('Person', { personId: person.id })} />
      <ContactActions person={person} />
      <LeadLink eventId={eventId} personId={person.id} />
      {conversationId !== null && (
        <ListRow
          title={t('followUps.openConversation')}
          leading={<IconBox icon="chat-3-line" />}
          onPress={() => navigation.navigate('Conversation', { conversationId })}
        />
      )}
    </>
  );
}

export function FollowUpDetails({ followUp }: { followUp: FollowUp }) {
  const { t } = useTranslation();
  const actor = useActor();
  const navigation = useStackNavigation();
  const { completeWithUndo, reopenAll } = useFollowUpActions();
  const person = useRecord('people', followUp.personId);
  const status = useFollowUpStatus(followUp);
  const isCompleted = status === 'completed';
  const canEdit = !isCompleted && canEditFollowUp(actor, followUp);
  const canReopen = isCompleted && canManageTeam(actor);

  const editButton = canEdit && (
    <HeaderButton
      icon="edit-line"
      label={t('followUps.editTitle')}
      onPress={() => navigation.push('EditFollowUp', { followUpId: followUp.id })}
    />
  );
  const completeButton = canEdit && (
    <Button icon="check-line" label={t('followUps.complete')} onPress={() => completeWithUndo(followUp)} />
  );
  const reopenButton = canReopen && (
    <Button
      variant="secondary"
      icon="arrow-go-back-line"
      label={t('followUps.reopen')}
      onPress={() => reopenAll([followUp])}
    />
  );
  return (
    <Screen
      title={t('followUps.detailTitle')}
      actions={editButton}
      footer={completeButton || reopenButton}
      footerKey={followUp.status}
    >
      {isCompleted && (
        <Notice icon="lock-line" message={canReopen ? t('followUps.reopenToEdit') : t('errors.follow_up_completed')} />
      )}
      {!isCompleted && !canEdit && <Notice icon="lock-line" message={t('followUps.belongsToColleague')} />}
      <FollowUpSummary followUp={followUp} />
      {person && <RelatedRecords followUp={followUp} person={person} />}
      {status === 'open' && followUp.assigneeId === actor.id && <ReminderNotice />}
    </Screen>
  );
}

export function FollowUpScreen({ route }: ScreenProps<'FollowUp'>) {
  const { t } = useTranslation();
  const followUp = useRecord('followUps', route.params.followUpId);
  return followUp ? (
    <FollowUpDetails followUp={followUp} />
  ) : (
    <MissingRecordScreen title={t('followUps.detailTitle')} />
  );
}
